import { Decimal, toAmountString } from '@orilla/contract/amount';
import type { Beneficiary } from '@orilla/contract/beneficiaries';
import type { Carrier } from '@orilla/contract/topups';
import type { Receipt } from '@orilla/contract/transactions';
import type { Recipient } from '@orilla/contract/usernames';
import type { Bill } from '../../types/Bill';
import { useCarrier } from './useCarrier';

export type RepeatablePayment = { amount: string } & (
  | { kind: 'payout'; beneficiary: Beneficiary }
  | { kind: 'instantTransfer'; recipient: Recipient }
  | { kind: 'bill'; bill: Bill }
  | { kind: 'topup'; phone: string; carrier: Carrier }
);

/** Undefined unless `receipt` is of a transfer, withdrawal, bill or top-up that can be made again. */
export function useRepeatablePayment(
  receipt: Receipt,
): RepeatablePayment | undefined {
  const { currency, beneficiary, instantTransfer, bill, topup } = receipt;
  const amount = toAmountString(new Decimal(receipt.amount).abs(), currency);
  const carrier = useCarrier(currency, topup?.carrier);

  if (beneficiary) {
    return { kind: 'payout', beneficiary, amount };
  }
  if (instantTransfer?.recipient) {
    return {
      kind: 'instantTransfer',
      recipient: instantTransfer.recipient,
      amount,
    };
  }
  if (bill) {
    const { biller, customerRef } = bill;
    return {
      kind: 'bill',
      bill: { biller, customerRef, nickname: null },
      amount,
    };
  }
  return (
    topup && carrier && { kind: 'topup', phone: topup.phone, carrier, amount }
  );
}
