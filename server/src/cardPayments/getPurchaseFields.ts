import { getMerchantCategory } from '@orilla/contract/cardPayments';
import type { PricedPair } from '@orilla/contract/exchangeMath';
import { addHours } from 'date-fns/addHours';
import { negateAmount } from '../ledger/journal';
import type { TransactionRow } from '../ledger/tables';
import { getDebitAmount } from './pricing';
import type { PurchaseSummary } from './summarizePurchase';
import type { CardPaymentRow } from './tables';

const HOLD_HOURS = 7 * 24;
const HOTEL_HOLD_HOURS = 31 * 24;

interface PurchaseFields {
  transaction: Pick<
    TransactionRow,
    'status' | 'failureReason' | 'amount' | 'heldAmount'
  >;
  payment: Pick<
    CardPaymentRow,
    'merchantAmount' | 'billingAmount' | 'spentAmount' | 'holdExpiresAt'
  >;
}

/** Returns every stored value that follows from a purchase's `summary`. */
export function getPurchaseFields(
  { status, failureReason, merchantAmount, billingAmount }: PurchaseSummary,
  pair: PricedPair,
  { merchant, createdAt }: Pick<CardPaymentRow, 'merchant' | 'createdAt'>,
): PurchaseFields {
  const debitAmount = getDebitAmount(billingAmount, pair);
  const isHeld = status === 'pending';
  const holdHours =
    getMerchantCategory(merchant) === 'hotel' ? HOTEL_HOLD_HOURS : HOLD_HOURS;
  return {
    transaction: {
      status,
      failureReason,
      amount: negateAmount(debitAmount),
      heldAmount: isHeld ? debitAmount : '0',
    },
    payment: {
      merchantAmount,
      billingAmount,
      spentAmount: status === 'reversed' ? '0' : billingAmount,
      holdExpiresAt: isHeld ? addHours(createdAt, holdHours) : null,
    },
  };
}
