import {
  CARD_PROGRAMS,
  type CardCondition,
} from '@orilla/contract/cardPrograms';
import type { CardOffer } from '@orilla/contract/cards';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Timeline, { type TimelineStep } from '../../components/Timeline';

interface CardConditionsProps {
  offer: CardOffer;
}

/** A checklist in which each unmet condition leads to its fix. */
export default function CardConditions({
  offer,
}: CardConditionsProps): ReactElement {
  const { t } = useTranslation('cards');
  const { navigate } = useNavigation();
  const { conditions, currency } = CARD_PROGRAMS[offer.program];
  const fixes: Record<CardCondition, () => void> = {
    identity: () => navigate('Identity'),
    iban: () => navigate('Iban'),
    wallet: () => navigate('WalletDetail', { currency }),
  };

  function createStep(condition: CardCondition): TimelineStep {
    const title = t(`conditions.${condition}.title`, { currency });
    return offer.unmetConditions.includes(condition)
      ? {
          title,
          status: 'upcoming',
          action: {
            label: t(`conditions.${condition}.action`),
            onPress: fixes[condition],
          },
        }
      : { title, status: 'done' };
  }

  return <Timeline steps={conditions.map(createStep)} />;
}
