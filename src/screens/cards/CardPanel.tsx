import type { Card } from '@orilla/contract/cards';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import CardActions from './CardActions';
import CardDelivery from './CardDelivery';
import CardSettings from './CardSettings';
import RecentCardActivity from './RecentCardActivity';

interface CardPanelProps {
  card: Card;
}

/** Everything below the face of the selected card. */
export default function CardPanel({ card }: CardPanelProps): ReactElement {
  const { t } = useTranslation('cards');
  const { navigate } = useNavigation();
  const isInDelivery = card.status === 'ordered' || card.status === 'shipped';

  return (
    <>
      {card.isBlocked && (
        <Notice
          tone="warning"
          title={t('blocked.title')}
          message={t('blocked.message')}
          action={{
            label: t('remedies.support'),
            onPress: () => navigate('NewTicket', { topic: 'card' }),
          }}
        />
      )}
      {isInDelivery ? (
        <CardDelivery card={card} />
      ) : (
        <>
          <CardActions card={card} />
          <RecentCardActivity cardId={card.id} />
        </>
      )}
      <CardSettings card={card} />
    </>
  );
}
