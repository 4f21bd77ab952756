import type { Card } from '@orilla/contract/cards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import Notice from '../../components/Notice';
import SectionHeader from '../../components/SectionHeader';
import { useUpdateCard } from '../../hooks/cards/useUpdateCard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import CancelCardRow from './CancelCardRow';
import FundingWalletRow from './FundingWalletRow';
import ReportCardRow from './ReportCardRow';

interface CardSettingsProps {
  card: Card;
}

export default function CardSettings({
  card,
}: CardSettingsProps): ReactElement {
  const { t } = useTranslation('cards');
  const isOffline = !useIsOnline();
  const update = useUpdateCard(card);

  return (
    <>
      <SectionHeader title={t('settings')} />
      {update.error && (
        <Notice tone="error" message={getErrorMessage(update.error)} />
      )}
      <ListGroup>
        <FundingWalletRow
          currency={card.fundingCurrency}
          disabled={isOffline || update.isPending}
          onSelect={wallet => update.mutate({ fundingWalletId: wallet.id })}
        />
        {!card.isBlocked && card.status !== 'ordered' && (
          <ReportCardRow card={card} disabled={isOffline} />
        )}
        {!card.isBlocked && (
          <CancelCardRow cardId={card.id} disabled={isOffline} />
        )}
      </ListGroup>
    </>
  );
}
