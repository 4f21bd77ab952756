import { Decimal, sumDecimals } from '@orilla/contract/amount';
import type { PurchaseEventKind } from '@orilla/contract/partner/cards';
import type { TransactionRow } from '../ledger/tables';
import type { CardEventRow } from './tables';

/** The events that ask for a decision. */
export const REQUEST_KINDS: PurchaseEventKind[] = [
  'authorization',
  'increment',
  'cash_withdrawal',
];

type Amounts = Pick<CardEventRow, 'merchantAmount' | 'billingAmount'>;

export type PurchaseSummary = Amounts &
  Pick<TransactionRow, 'status' | 'failureReason'>;

function filterAccepted(
  events: CardEventRow[],
  kinds: PurchaseEventKind[],
): CardEventRow[] {
  return events.filter(
    event => event.declineReason === null && kinds.includes(event.kind),
  );
}

function hasAccepted(
  events: CardEventRow[],
  ...kinds: PurchaseEventKind[]
): boolean {
  return filterAccepted(events, kinds).length > 0;
}

/** Keeps the operands' decimal places, which are the only source for a merchant's currency. */
function sumField(
  field: keyof Amounts,
  added: Amounts[],
  subtracted: Amounts[],
): string {
  const operands = [
    ...added.map(event => event[field]),
    ...subtracted.map(event => `-${event[field]}`),
  ];
  const places = Math.max(
    ...operands.map(operand => operand.split('.')[1]?.length ?? 0),
  );
  return sumDecimals(operands).toFixed(places);
}

function sumAmounts(added: Amounts[], subtracted: Amounts[] = []): Amounts {
  return {
    merchantAmount: sumField('merchantAmount', added, subtracted),
    billingAmount: sumField('billingAmount', added, subtracted),
  };
}

function isPositive({ billingAmount }: Amounts): boolean {
  return new Decimal(billingAmount).gt('0');
}

/** A closed purchase can hold no more money. */
export function isPurchaseClosed(events: CardEventRow[]): boolean {
  return hasAccepted(
    events,
    'clearing',
    'cash_withdrawal',
    'reversal',
    'expiry',
  );
}

/**
 * Derives a purchase from the set of its events, so that their order cannot matter.
 * Returns undefined while no money has been approved or cleared.
 */
export function summarizePurchase(
  events: CardEventRow[],
): PurchaseSummary | undefined {
  const clearings = filterAccepted(events, ['clearing']);
  if (clearings.length > 0) {
    return {
      status: 'completed',
      failureReason: null,
      ...sumAmounts(clearings),
    };
  }
  const requests = filterAccepted(events, REQUEST_KINDS).filter(isPositive);
  if (requests.length === 0) {
    return undefined;
  }

  const remainder = sumAmounts(
    requests,
    filterAccepted(events, ['partial_reversal']),
  );
  if (hasAccepted(events, 'reversal') || !isPositive(remainder)) {
    return {
      status: 'reversed',
      failureReason: 'cancelled_by_merchant',
      ...sumAmounts(requests),
    };
  }
  if (hasAccepted(events, 'cash_withdrawal')) {
    return { status: 'completed', failureReason: null, ...remainder };
  }
  if (hasAccepted(events, 'expiry')) {
    return { status: 'reversed', failureReason: 'hold_expired', ...remainder };
  }
  return { status: 'pending', failureReason: null, ...remainder };
}
