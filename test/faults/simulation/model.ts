import type { Currency } from '@orilla/contract/currency';
import type { ErrorCode } from '@orilla/contract/errors';
import type { PayingHolder } from '../createPayingHolder';
import { getDecimalPlaces } from '../minorUnits';

export const PRICE_PLACES = 6;

/** Units per euro, with `PRICE_PLACES` implied decimal places. */
export type Prices = Record<Currency, bigint>;

export interface ModelWallet {
  balance: bigint;
  held: bigint;
  arrivalRule?: { targetCurrency: Currency; percent: number };
  restriction?: { status: 'maintenance' | 'frozen'; end(): Promise<unknown> };
}

export type ModelWallets = Record<Currency, ModelWallet>;

export interface ModelHolder extends PayingHolder {
  wallets: ModelWallets;
  /** Set once the holder has an @name. */
  recipientId?: string;
}

export interface Money {
  holder: ModelHolder;
  currency: Currency;
  amount: bigint;
}

export function convertUnits(
  amount: bigint,
  { from, to, prices }: { from: Currency; to: Currency; prices: Prices },
  rounding: 'up' | 'down',
): bigint {
  const dividend = amount * prices[to] * 10n ** BigInt(getDecimalPlaces(to));
  const divisor = prices[from] * 10n ** BigInt(getDecimalPlaces(from));
  return (dividend + (rounding === 'up' ? divisor - 1n : 0n)) / divisor;
}

export function getAvailable({ balance, held }: ModelWallet): bigint {
  return balance - held;
}

function findRestrictionRefusal({
  restriction,
}: ModelWallet): ErrorCode | undefined {
  return restriction && `wallet_${restriction.status}`;
}

function findDebtRefusal(wallets: ModelWallets): ErrorCode | undefined {
  return Object.values(wallets).some(wallet => getAvailable(wallet) < 0n)
    ? 'account_in_debt'
    : undefined;
}

function findBalanceRefusal(
  wallet: ModelWallet,
  amount: bigint,
): ErrorCode | undefined {
  return getAvailable(wallet) < amount ? 'insufficient_balance' : undefined;
}

export function findOutflowRefusal(
  wallets: ModelWallets,
  currency: Currency,
  amount: bigint,
): ErrorCode | undefined {
  return (
    findRestrictionRefusal(wallets[currency]) ??
    findDebtRefusal(wallets) ??
    findBalanceRefusal(wallets[currency], amount)
  );
}

/** The least amount of `from` that buys `money`. */
export function getCost(
  { holder, currency, amount }: Money,
  from: Currency,
  prices: Prices,
): Money {
  const pair = { from: currency, to: from, prices };
  return { holder, currency: from, amount: convertUnits(amount, pair, 'up') };
}

/** Returns the holder's wallets after an exchange, which apply unless there is a `refusal`. */
export function predictExchange(
  { holder: { wallets }, currency: from, amount }: Money,
  to: Currency,
  prices: Prices,
): { refusal: ErrorCode | undefined; wallets: ModelWallets } {
  const toAmount = convertUnits(amount, { from, to, prices }, 'down');
  const coversDebt = getAvailable(wallets[to]) < 0n;
  return {
    refusal:
      (toAmount === 0n ? 'amount_too_small' : undefined) ??
      findRestrictionRefusal(wallets[from]) ??
      findRestrictionRefusal(wallets[to]) ??
      (coversDebt ? undefined : findDebtRefusal(wallets)) ??
      findBalanceRefusal(wallets[from], amount),
    wallets: {
      ...wallets,
      [from]: { ...wallets[from], balance: wallets[from].balance - amount },
      [to]: { ...wallets[to], balance: wallets[to].balance + toAmount },
    },
  };
}
