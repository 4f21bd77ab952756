import { Decimal, toAmountString } from '@orilla/contract/amount';
import type { Currency } from '@orilla/contract/currency';
import { ApiError } from '@orilla/contract/errors';
import type { Conversion } from '@orilla/contract/transactions';
import { subHours } from 'date-fns/subHours';
import { assertPinUnlocked } from '../auth/pinLock';
import { getEuroValue, getLastKnownPrices } from '../rates/getPrices';
import {
  getAccount,
  getAvailableBalance,
  type Account,
  type WalletState,
} from './account';
import { assertCreditFits, assertValidPrecision } from './amounts';
import { assertHolderLocked } from './assertHolderLocked';
import type { Ledger } from './withLedger';

export interface Outflow {
  profileId: string;
  currency: Currency;
  /** Positive. */
  amount: string;
}

export interface OutflowAuthorization {
  wallet: WalletState;
  /** Store it on the transaction, where it counts until that fails or is reversed. */
  unverifiedValue: string | null;
}

const UNVERIFIED_WINDOW_HOURS = 30 * 24;

function isInDebt(wallet: WalletState): boolean {
  return getAvailableBalance(wallet).lt('0');
}

function assertUnlocked(account: Account, now: Date): void {
  if (account.isLocked) {
    throw new ApiError('account_locked', 'The account is locked');
  }
  assertPinUnlocked(account.pinLockedUntil, now);
}

function assertNoDebt(account: Account): void {
  const wallet = Object.values(account.wallets).find(isInDebt);
  if (wallet) {
    const { currency } = wallet;
    throw new ApiError(
      'account_in_debt',
      `The ${currency} wallet is below zero`,
      {
        currency,
        debtAmount: toAmountString(getAvailableBalance(wallet).neg(), currency),
      },
    );
  }
}

function assertWalletActive({ currency, restriction }: WalletState): void {
  if (restriction) {
    throw new ApiError(
      `wallet_${restriction.status}`,
      `The ${currency} wallet has the status "${restriction.status}"`,
      { currency },
    );
  }
}

export function assertSufficientBalance(
  wallet: WalletState,
  amount: string,
): void {
  const { currency } = wallet;
  const availableBalance = getAvailableBalance(wallet);
  if (availableBalance.lt(amount)) {
    throw new ApiError(
      'insufficient_balance',
      `Insufficient balance in the ${currency} wallet`,
      {
        currency,
        availableBalance: toAmountString(availableBalance, currency),
      },
    );
  }
}

async function assertWithinUnverifiedLimit(
  { database, settings, now }: Ledger,
  profileId: string,
  euroValue: string,
): Promise<void> {
  const { usedValue } = await database
    .selectFrom('transactions')
    .select(({ fn }) =>
      fn.sum<string | null>('unverifiedValue').as('usedValue'),
    )
    .where('profileId', '=', profileId)
    .where('unverifiedValue', 'is not', null)
    .where('createdAt', '>', subHours(now, UNVERIFIED_WINDOW_HOURS))
    .where('status', 'in', ['pending', 'completed'])
    .executeTakeFirstOrThrow();
  const limit = toAmountString(settings.UNVERIFIED_LIMIT_EUR, 'EUR');
  const remaining = new Decimal(limit).minus(usedValue ?? '0');
  if (remaining.lt(euroValue)) {
    throw new ApiError(
      'unverified_limit_exceeded',
      `At most ${limit} EUR may leave an unverified account in 30 days`,
      {
        limit,
        remaining: toAmountString(remaining.gt('0') ? remaining : '0', 'EUR'),
      },
    );
  }
}

/** Throws unless the state of the account lets money leave its `currency` wallet. */
export function assertOutflowsAllowed(
  account: Account,
  currency: Currency,
  now: Date,
): void {
  assertUnlocked(account, now);
  assertWalletActive(account.wallets[currency]);
  assertNoDebt(account);
}

/** Applies every guard on money that leaves the account. Only forced debits skip it. */
export async function authorizeOutflow(
  ledger: Ledger,
  { profileId, currency, amount }: Outflow,
): Promise<OutflowAuthorization> {
  assertHolderLocked(ledger, profileId);
  assertValidPrecision(amount, currency);
  const account = await getAccount(ledger, profileId);
  const wallet = account.wallets[currency];
  assertOutflowsAllowed(account, currency, ledger.now);
  assertSufficientBalance(wallet, amount);
  if (account.kycStatus === 'approved') {
    return { wallet, unverifiedValue: null };
  }
  const prices = await getLastKnownPrices(ledger.database);
  const unverifiedValue = getEuroValue(prices, currency, amount);
  await assertWithinUnverifiedLimit(ledger, profileId, unverifiedValue);
  return { wallet, unverifiedValue };
}

/** Applies every guard on an exchange. `dailyVolume` is in euros and includes `conversion`. */
export function assertExchangeAllowed(
  { settings, now }: Pick<Ledger, 'settings' | 'now'>,
  account: Account,
  conversion: Conversion,
  dailyVolume: Decimal,
): void {
  const source = account.wallets[conversion.from];
  const target = account.wallets[conversion.to];
  assertUnlocked(account, now);
  assertWalletActive(source);
  assertWalletActive(target);
  // An exchange into the indebted wallet is how a holder covers the debt.
  if (!isInDebt(target)) {
    assertNoDebt(account);
  }
  assertSufficientBalance(source, conversion.fromAmount);
  assertCreditFits(target, conversion.toAmount);
  if (dailyVolume.gt(settings.DAILY_EXCHANGE_LIMIT_EUR)) {
    const limit = toAmountString(settings.DAILY_EXCHANGE_LIMIT_EUR, 'EUR');
    throw new ApiError(
      'exchange_limit_exceeded',
      `At most ${limit} EUR may be exchanged in a UTC day`,
      { limit },
    );
  }
}
