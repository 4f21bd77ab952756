import { Decimal } from '@orilla/contract/amount';
import {
  declineReasonSchema,
  type DeclineReason,
} from '@orilla/contract/cardPayments';
import { CARD_PROGRAMS } from '@orilla/contract/cardPrograms';
import { ApiError } from '@orilla/contract/errors';
import type { PricedPair } from '@orilla/contract/exchangeMath';
import type { AmountMessage } from '@orilla/contract/partner/cards';
import type { Account } from '../ledger/account';
import {
  assertOutflowsAllowed,
  assertSufficientBalance,
} from '../ledger/guards';
import type { Ledger } from '../ledger/withLedger';
import { getPriceExpiry } from '../rates/getPrices';
import type { CardState } from './cardState';
import { getCurrentPair, getDebitAmount } from './pricing';

type Scope = Pick<Ledger, 'settings' | 'now'>;

/** A card is valid to the end of the month of its `MM/YY` expiry. */
function isExpired(expiry: string, now: Date): boolean {
  const [month, year] = expiry.split('/');
  return `20${year}-${month}` < now.toISOString().slice(0, 7);
}

function findStatusReason(
  { card }: CardState,
  now: Date,
): DeclineReason | null {
  switch (card.status) {
    case 'ordered':
    case 'shipped':
      return 'card_inactive';
    case 'frozen':
      return card.isBlocked ? 'card_blocked' : 'card_frozen';
    case 'cancelled':
      return 'card_cancelled';
    case 'active':
      return card.expiry && isExpired(card.expiry, now) ? 'card_expired' : null;
  }
}

function findControlReason(
  { card }: CardState,
  { channel, merchant, billingAmount }: AmountMessage,
): DeclineReason | null {
  const { domesticCountries } = CARD_PROGRAMS[card.program];
  if (channel === 'online' && !card.allowsOnline) {
    return 'online_disabled';
  }
  if (channel === 'atm' && !card.allowsCash) {
    return 'cash_disabled';
  }
  if (!card.allowsAbroad && !domesticCountries.includes(merchant.country)) {
    return 'abroad_disabled';
  }
  const isOverLimit =
    card.monthlyLimit !== null &&
    new Decimal(card.monthlySpent).plus(billingAmount).gt(card.monthlyLimit);
  return isOverLimit ? 'monthly_limit_exceeded' : null;
}

function hasStalePrice(
  { settings, now }: Scope,
  { prices }: CardState,
  { from, to }: PricedPair,
): boolean {
  return (
    from !== to &&
    prices.some(
      price =>
        [from, to].includes(price.currency) &&
        getPriceExpiry(settings, price) < now,
    )
  );
}

function findLedgerReason(
  account: Account,
  pair: PricedPair,
  billingAmount: string,
  now: Date,
): DeclineReason | null {
  // This makes the limit on unverified holders, the one guard that needs a query, unnecessary.
  if (account.kycStatus !== 'approved') {
    return 'identity_unverified';
  }
  const amount = getDebitAmount(billingAmount, pair);
  try {
    assertOutflowsAllowed(account, pair.from, now);
    assertSufficientBalance(account.wallets[pair.from], amount);
    return null;
  } catch (error) {
    if (error instanceof ApiError) {
      return declineReasonSchema.parse(error.code);
    }
    throw error;
  }
}

/** Decides a request without any query; null approves it. An increment passes its `pinnedPair`. */
export function findDeclineReason(
  scope: Scope,
  state: CardState,
  message: AmountMessage,
  pinnedPair?: PricedPair,
): DeclineReason | null {
  const pair = pinnedPair ?? getCurrentPair(state);
  const isRateUnavailable = !pinnedPair && hasStalePrice(scope, state, pair);
  return (
    findStatusReason(state, scope.now) ??
    findControlReason(state, message) ??
    (state.isOutgoingPaused ? 'wallet_maintenance' : null) ??
    findLedgerReason(state.account, pair, message.billingAmount, scope.now) ??
    (isRateUnavailable ? 'rate_unavailable' : null)
  );
}
