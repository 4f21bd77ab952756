import type { PurchaseEventKind } from '@orilla/contract/partner/cards';
import { useState, type FormEvent, type ReactElement } from 'react';
import { cardCalls } from '../../cards/contract';
import {
  MERCHANT_IDS,
  MERCHANTS,
  type MerchantId,
} from '../../cards/merchants';
import { useSandboxMutation, useSandboxQuery } from '../sandboxQueries';
import AmountInput from './AmountInput';
import ErrorNotice from './ErrorNotice';
import PillSwitch from './PillSwitch';
import PurchaseRow from './PurchaseRow';

/** An offline terminal clears with no authorization. */
const DEVICE_OPTIONS: { value: PurchaseEventKind; label: string }[] = [
  { value: 'authorization', label: 'Terminal' },
  { value: 'clearing', label: 'Offline' },
  { value: 'cash_withdrawal', label: 'Cash machine' },
];

interface CardTerminalProps {
  cardId: string;
}

export default function CardTerminal({
  cardId,
}: CardTerminalProps): ReactElement {
  const params = { id: cardId };
  const purchases = useSandboxQuery(cardCalls.listPurchases, { params }).data
    ?.items;
  const payment = useSandboxMutation(cardCalls.sendEvent);
  const [kind, setKind] = useState<PurchaseEventKind>('authorization');
  const [merchantId, setMerchantId] = useState<MerchantId>('supermarket');
  const [amount, setAmount] = useState(MERCHANTS.supermarket.defaultAmount);
  const isCash = kind === 'cash_withdrawal';

  function selectMerchant(id: MerchantId): void {
    setMerchantId(id);
    setAmount(MERCHANTS[id].defaultAmount);
  }

  function selectDevice(deviceKind: PurchaseEventKind): void {
    setKind(deviceKind);
    selectMerchant(
      deviceKind === 'cash_withdrawal' ? 'limaAtm' : 'supermarket',
    );
  }

  function submitPayment(event: FormEvent): void {
    event.preventDefault();
    payment.mutate({ params, body: { kind, merchantId, amount } });
  }

  return (
    <>
      <PillSwitch
        label="Device"
        options={DEVICE_OPTIONS}
        value={kind}
        onChange={selectDevice}
      />
      <label>
        Merchant
        <select
          value={merchantId}
          onChange={event => selectMerchant(event.target.value as MerchantId)}
        >
          {MERCHANT_IDS.filter(
            id => (MERCHANTS[id].channel === 'atm') === isCash,
          ).map(id => (
            <option key={id} value={id}>
              {MERCHANTS[id].name} · {MERCHANTS[id].country}
              {MERCHANTS[id].channel === 'online' && ' · online'}
            </option>
          ))}
        </select>
      </label>
      <form className="inline-form" onSubmit={submitPayment}>
        <AmountInput
          label={`Total in ${MERCHANTS[merchantId].currency}`}
          value={amount}
          onChange={setAmount}
        />
        <button className="primary" disabled={payment.isPending}>
          {isCash ? 'Withdraw cash' : 'Tap card'}
        </button>
      </form>
      <ErrorNotice error={payment.error} />
      <ul className="rows" aria-label="Latest purchases">
        {purchases?.map(purchase => (
          <PurchaseRow key={purchase.id} cardId={cardId} purchase={purchase} />
        ))}
      </ul>
    </>
  );
}
