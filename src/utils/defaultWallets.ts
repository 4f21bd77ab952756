import { Decimal } from '@orilla/contract/amount';
import type { Currency } from '@orilla/contract/currency';
import type { Wallet } from '@orilla/contract/wallets';
import type { CurrencyPair } from '../types/ConversionTerms';
import { PRESET_AMOUNTS } from './presetAmounts';

const HOME_CURRENCIES: Partial<Record<string, Currency>> = {
  AR: 'ARS',
  PE: 'PEN',
};

/** Returns the currency of the most valuable wallet that can be spent from. */
export function findLargestBalance(
  wallets: readonly Wallet[],
): Currency | undefined {
  return wallets
    .filter(
      wallet =>
        wallet.status === 'active' &&
        new Decimal(wallet.availableBalance).gt('0'),
    )
    .sort((left, right) =>
      new Decimal(right.displayValue ?? '0').cmp(left.displayValue ?? '0'),
    )[0]?.currency;
}

/** Prefers paying without conversion, unless that wallet holds too little. */
export function getDefaultSource(
  wallets: readonly Wallet[],
  target: Currency,
  targetAmount: string = PRESET_AMOUNTS[target][0],
): Currency {
  const isCovered = wallets.some(
    wallet =>
      wallet.currency === target &&
      wallet.status === 'active' &&
      new Decimal(wallet.availableBalance).gte(targetAmount),
  );
  return isCovered ? target : (findLargestBalance(wallets) ?? target);
}

/** Prefers to buy euros, then the home currency, then a stablecoin. */
export function getDefaultExchangePair(
  wallets: readonly Wallet[],
  homeCountry: string,
  from: Currency = findLargestBalance(wallets) ?? 'EUR',
): CurrencyPair {
  const candidates: Currency[] = [
    'EUR',
    HOME_CURRENCIES[homeCountry] ?? 'USDT',
    'USDT',
  ];
  const inactiveCurrencies = wallets
    .filter(wallet => wallet.status !== 'active')
    .map(wallet => wallet.currency);
  const to = candidates.find(
    currency => currency !== from && !inactiveCurrencies.includes(currency),
  );
  return { from, to: to ?? (from === 'USDC' ? 'EUR' : 'USDC') };
}
