import { useState, type FormEvent, type ReactElement } from 'react';
import { cardCalls, type Purchase } from '../../cards/contract';
import { MERCHANTS } from '../../cards/merchants';
import { useSandboxMutation } from '../sandboxQueries';
import AmountInput from './AmountInput';
import ErrorNotice from './ErrorNotice';

const ACTIONS = {
  clearing: { label: 'Clear', hasAmount: true },
  increment: { label: 'Add to hold', hasAmount: true },
  partial_reversal: { label: 'Reverse part', hasAmount: true },
  reversal: { label: 'Reverse all', hasAmount: false },
  expiry: { label: 'Expire hold', hasAmount: false },
  refund: { label: 'Refund', hasAmount: true },
  repeat: { label: 'Repeat last event', hasAmount: false },
};
type ActionName = keyof typeof ACTIONS;

interface PurchaseEventFormProps {
  cardId: string;
  purchase: Purchase;
}

export default function PurchaseEventForm({
  cardId,
  purchase,
}: PurchaseEventFormProps): ReactElement {
  const { id, merchantId } = purchase;
  const { currency } = MERCHANTS[merchantId];
  const nextEvent = useSandboxMutation(cardCalls.sendEvent);
  const repeat = useSandboxMutation(cardCalls.repeatEvent);
  const [action, setAction] = useState<ActionName>('clearing');
  const [amount, setAmount] = useState(purchase.amount);

  function submitAction(event: FormEvent): void {
    event.preventDefault();
    if (action === 'repeat') {
      repeat.mutate({ params: { id } });
    } else {
      nextEvent.mutate({
        params: { id: cardId },
        body: { kind: action, merchantId, amount, purchaseId: id },
      });
    }
  }

  return (
    <>
      <form className="inline-form" onSubmit={submitAction}>
        <label className="grow">
          Next event
          <select
            value={action}
            onChange={event => setAction(event.target.value as ActionName)}
          >
            {Object.entries(ACTIONS).map(([value, { label }]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        </label>
        {ACTIONS[action].hasAmount && (
          <AmountInput label={currency} value={amount} onChange={setAmount} />
        )}
        <button disabled={nextEvent.isPending}>Apply</button>
      </form>
      <ErrorNotice error={nextEvent.error ?? repeat.error} />
    </>
  );
}
