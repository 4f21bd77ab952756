import type { Card } from '@orilla/contract/cards';
import { staffCardRoutes } from '@orilla/contract/staff/cards';
import type { ReactElement } from 'react';
import { sendRequest } from '../api/sendRequest';
import ActionButton from '../components/ActionButton';
import { formatCardName } from './formatCardName';

interface CardFreezeButtonProps {
  card: Card;
}

export default function CardFreezeButton({
  card,
}: CardFreezeButtonProps): ReactElement | null {
  const params = { id: card.profileId, cardId: card.id };

  if (card.status !== 'active' && card.status !== 'frozen') {
    return null;
  }
  return card.isBlocked ? (
    <ActionButton
      label="Release card"
      title={`Release ${formatCardName(card)}?`}
      description="It stays frozen until the holder unfreezes it in the app. They are told that they can."
      successMessage="Card released"
      onSubmit={() => sendRequest(staffCardRoutes.unblockCard, { params })}
    />
  ) : (
    <ActionButton
      label="Freeze card"
      title={`Freeze ${formatCardName(card)}?`}
      description="New payments are declined. The holder is told, and cannot unfreeze or replace the card until it is released."
      successMessage="Card frozen"
      isDestructive
      onSubmit={() => sendRequest(staffCardRoutes.blockCard, { params })}
    />
  );
}
