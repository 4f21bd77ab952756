import { purchaseEvents } from '@orilla/contract/partner/cards';
import type { ReactElement } from 'react';
import type { Purchase } from '../../cards/contract';
import { MERCHANTS } from '../../cards/merchants';
import PurchaseEventForm from './PurchaseEventForm';

interface PurchaseRowProps {
  cardId: string;
  purchase: Purchase;
}

export default function PurchaseRow({
  cardId,
  purchase,
}: PurchaseRowProps): ReactElement {
  const { merchantId, outcome, lastEvent } = purchase;
  const { name, currency } = MERCHANTS[merchantId];
  const isDeclined = outcome !== 'approved' && !(outcome in purchaseEvents);
  // A declined increment leaves the first hold, which can still be cleared.
  const isFinal =
    isDeclined && lastEvent.type === purchaseEvents.authorization.type;

  return (
    <li className="stack">
      <p>
        <strong>
          {purchase.amount} {currency}
        </strong>{' '}
        {name}{' '}
        <span className={`badge ${isDeclined ? 'error' : 'success'}`}>
          {isDeclined && 'declined: '}
          {outcome.replaceAll('_', ' ')}
        </span>
      </p>
      {!isFinal && <PurchaseEventForm cardId={cardId} purchase={purchase} />}
    </li>
  );
}
