import { Decimal } from '@orilla/contract/amount';
import type { Currency } from '@orilla/contract/currency';
import { shortenRate } from '@orilla/contract/exchangeMath';
import { requirePrice, type Prices } from './getPrices';

/** Returns the units of `counter` for one `base`, to the digits that Exchange shows. */
export function getPairRate(
  prices: Prices,
  { base, counter }: { base: Currency; counter: Currency },
): string {
  return shortenRate(
    new Decimal(requirePrice(prices, counter)).div(requirePrice(prices, base)),
  );
}
