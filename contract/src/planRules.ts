import { Decimal, sumDecimals, toAmountString } from './amount';
import { getDisplayName, type Beneficiary } from './beneficiaries';
import { amountBoundsSchema } from './billers';
import type { SavedBill } from './bills';
import type { Currency } from './currency';
import { formatPhone } from './phone';
import {
  PLAN_CURRENCIES,
  type PlanCurrency,
  type PlanItem,
  type PlanItemRequest,
  type PlanSchedule,
  type PlanTerms,
} from './plans';
import type { Carrier } from './topups';

export function isPlanCurrency(currency: Currency): currency is PlanCurrency {
  return PLAN_CURRENCIES.some(planCurrency => planCurrency === currency);
}

export function buildTransferItem(
  beneficiary: Beneficiary,
  amount: string,
): PlanItem {
  return {
    kind: 'transfer',
    beneficiaryId: beneficiary.id,
    amount,
    name: getDisplayName(beneficiary),
  };
}

export function buildBillItem(
  { id, biller, nickname }: SavedBill,
  amount: string | null,
): PlanItem {
  return {
    kind: 'bill',
    savedBillId: id,
    amount,
    name: nickname ?? biller.name,
    category: biller.category,
    bounds: amountBoundsSchema.parse(biller),
  };
}

export function buildTopupItem(
  phone: string,
  carrier: Carrier,
  amount: string,
): PlanItem {
  return {
    kind: 'topup',
    phone,
    carrier: carrier.name,
    amount,
    name: formatPhone(phone),
    bounds: amountBoundsSchema.parse(carrier),
  };
}

/** Identifies the payee, of which a plan has each at most once. */
export function getItemKey(item: PlanItemRequest): string {
  switch (item.kind) {
    case 'transfer':
      return item.beneficiaryId;
    case 'bill':
      return item.savedBillId;
    case 'topup':
      return item.phone;
  }
}

export function sumAmounts(
  entries: { amount: string | null }[],
  currency: Currency,
): string {
  const total = sumDecimals(entries.map(({ amount }) => amount ?? '0'));
  return toAmountString(total, currency);
}

/** Null stands for an unlimited `amount` or `limit`. */
export function exceedsLimit(
  amount: string | null,
  limit: string | null,
): boolean {
  return limit !== null && (amount === null || new Decimal(amount).gt(limit));
}

export function isSameSchedule(
  left: PlanSchedule | null,
  right: PlanSchedule | null,
): boolean {
  return (
    left?.frequency === right?.frequency &&
    left?.day === right?.day &&
    left?.timeZone === right?.timeZone
  );
}

/** Whether `next` could pay more, sooner, to someone else or from another wallet than `current`. */
export function requiresConfirmation(
  current: PlanTerms | undefined,
  next: PlanTerms,
): boolean {
  if (!current) {
    return true;
  }
  const hasRaisedItem = next.items.some(item => {
    const currentItem = current.items.find(
      candidate => getItemKey(candidate) === getItemKey(item),
    );
    return !currentItem || exceedsLimit(item.amount, currentItem.amount);
  });
  return (
    hasRaisedItem ||
    next.fundingCurrency !== current.fundingCurrency ||
    exceedsLimit(next.costCap, current.costCap) ||
    (next.schedule !== null && !isSameSchedule(next.schedule, current.schedule))
  );
}
