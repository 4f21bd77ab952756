import { CARD_SWITCHES, type Card } from '@orilla/contract/cards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import Notice from '../../components/Notice';
import SectionHeader from '../../components/SectionHeader';
import SwitchRow from '../../components/SwitchRow';
import { useUpdateCard } from '../../hooks/cards/useUpdateCard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/getErrorMessage';

const SWITCH_ICONS = {
  allowsOnline: 'web',
  allowsCash: 'cash',
  allowsAbroad: 'airplane',
} as const;

interface CardSwitchesProps {
  card: Card;
}

export default function CardSwitches({
  card,
}: CardSwitchesProps): ReactElement {
  const { t } = useTranslation('cards');
  const isOnline = useIsOnline();
  const update = useUpdateCard(card);
  const pendingChanges = update.isPending ? update.variables : {};

  return (
    <>
      <SectionHeader title={t('switches.title')} />
      {update.error && (
        <Notice tone="error" message={getErrorMessage(update.error)} />
      )}
      <ListGroup>
        {CARD_SWITCHES.map(name => (
          <SwitchRow
            key={name}
            icon={SWITCH_ICONS[name]}
            title={t(`switches.${name}.title`)}
            subtitle={t(`switches.${name}.hint`, {
              region: t(`programs.${card.program}.domesticRegion`),
            })}
            value={pendingChanges[name] ?? card[name]}
            disabled={!isOnline || update.isPending}
            onValueChange={value => update.mutate({ [name]: value })}
          />
        ))}
      </ListGroup>
    </>
  );
}
