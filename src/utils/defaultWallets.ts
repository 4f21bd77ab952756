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
function findLargestBalance(wallets: readonly Wallet[]): Currency | undefined {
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

/** Euros go to the home currency, and anything else goes to euros. */
export function getDefaultExchangePair(
  wallets: readonly Wallet[],
  homeCountry: string,
  from: Currency = findLargestBalance(wallets) ?? 'EUR',
): CurrencyPair {
  if (from !== 'EUR') {
    return { from, to: 'EUR' };
  }
  const homeWallet = wallets.find(
    wallet =>
      wallet.currency === HOME_CURRENCIES[homeCountry] &&
      wallet.status === 'active',
  );
  return { from, to: homeWallet?.currency ?? 'USDT' };
}
