import { CARD_PROGRAMS } from '@orilla/contract/cardPrograms';
import {
  getRequiredFromAmount,
  type PricedPair,
} from '@orilla/contract/exchangeMath';
import type { Currency } from '@orilla/contract/currency';
import { assertStorableAmount } from '../ledger/amounts';
import { requirePrice, type Prices } from '../rates/getPrices';
import type { CardState } from './cardState';
import type { CardPaymentRow } from './tables';

// A payment's `PricedPair` runs from its wallet's currency to the card's billing currency.

/** Uses the last known prices. */
export function getCurrentPair(
  { card, prices }: CardState,
  from: Currency = card.fundingCurrency,
): PricedPair {
  const to = CARD_PROGRAMS[card.program].currency;
  if (from === to) {
    return { from, to, fromPrice: '1', toPrice: '1' };
  }
  const unitsPerEuro: Prices = { EUR: '1' };
  for (const price of prices) {
    unitsPerEuro[price.currency] = price.unitsPerEuro;
  }
  return {
    from,
    to,
    fromPrice: requirePrice(unitsPerEuro, from),
    toPrice: requirePrice(unitsPerEuro, to),
  };
}

export function getPinnedPair(
  payment: CardPaymentRow,
  walletCurrency: Currency,
): PricedPair {
  return {
    from: walletCurrency,
    to: payment.billingCurrency,
    fromPrice: payment.walletPrice,
    toPrice: payment.billingPrice,
  };
}

/** Returns the least amount of the wallet's currency that covers `billingAmount`. */
export function getDebitAmount(
  billingAmount: string,
  pair: PricedPair,
): string {
  const amount = getRequiredFromAmount(billingAmount, pair);
  assertStorableAmount(amount);
  return amount;
}
