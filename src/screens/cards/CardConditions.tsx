import {
  CARD_PROGRAMS,
  type CardCondition,
} from '@orilla/contract/cardPrograms';
import type { CardOffer } from '@orilla/contract/cards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Timeline, { type TimelineStep } from '../../components/Timeline';

interface CardConditionsProps {
  offer: CardOffer;
}

export default function CardConditions({
  offer,
}: CardConditionsProps): ReactElement {
  const { t } = useTranslation('cards');
  const { conditions, currency } = CARD_PROGRAMS[offer.program];

  function createStep(condition: CardCondition): TimelineStep {
    return {
      title: t(`conditions.${condition}.title`, { currency }),
      status: offer.unmetConditions.includes(condition) ? 'upcoming' : 'done',
    };
  }

  return <Timeline steps={conditions.map(createStep)} />;
}
