import { Decimal, toAmountString } from '@orilla/contract/amount';
import { ApiError } from '@orilla/contract/errors';
import {
  QUOTE_VALIDITY_SECONDS,
  type QuoteRequest,
} from '@orilla/contract/exchange';
import {
  convertAmount,
  getQuoteRate,
  getRequiredFromAmount,
  type PricedPair,
} from '@orilla/contract/exchangeMath';
import { addSeconds } from 'date-fns/addSeconds';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../context';
import { assertStorableAmount, assertValidPrecision } from '../ledger/amounts';
import {
  getEuroValue,
  requirePrice,
  toQuotablePrices,
} from '../rates/getPrices';
import type { CurrentPriceRow } from '../rates/tables';
import type { QuoteRow } from './tables';

function getFromAmount(
  { fromAmount, toAmount }: QuoteRequest,
  pair: PricedPair,
): string {
  if (fromAmount !== undefined) {
    assertValidPrecision(fromAmount, pair.from);
    return fromAmount;
  }
  if (toAmount !== undefined) {
    assertValidPrecision(toAmount, pair.to);
    return getRequiredFromAmount(toAmount, pair);
  }
  throw new Error('A quote request needs "fromAmount" or "toAmount"');
}

/** Prices an exchange. Balances and limits are checked when the quote is executed. */
export function buildQuote(
  context: Pick<ServerContext, 'settings' | 'clock'>,
  priceRows: CurrentPriceRow[],
  profileId: string,
  request: QuoteRequest,
): QuoteRow {
  const { from, to } = request;
  const prices = toQuotablePrices(context, priceRows, request);
  const pair = {
    from,
    to,
    fromPrice: requirePrice(prices, from),
    toPrice: requirePrice(prices, to),
  };
  const fromAmount = getFromAmount(request, pair);
  const toAmount = convertAmount(fromAmount, pair);
  assertStorableAmount(fromAmount);
  assertStorableAmount(toAmount);
  if (new Decimal(toAmount).eq('0')) {
    throw new ApiError(
      'amount_too_small',
      `${fromAmount} ${from} rounds down to zero ${to}`,
    );
  }

  return {
    id: uuidv7(),
    profileId,
    fromCurrency: from,
    toCurrency: to,
    fromAmount,
    toAmount,
    targetAmount: request.toAmount
      ? toAmountString(request.toAmount, to)
      : null,
    rate: getQuoteRate(fromAmount, pair),
    euroValue: getEuroValue(prices, from, fromAmount),
    expiresAt: addSeconds(context.clock.now(), QUOTE_VALIDITY_SECONDS),
  };
}
