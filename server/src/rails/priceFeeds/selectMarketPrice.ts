import { Decimal } from '@orilla/contract/amount';

/** How far from the median a feed may be and still agree with it. */
const MAX_DEVIATION = '0.01';
/** A larger move from the last price needs every feed to agree. */
const MAX_MAJORITY_MOVE = '0.02';
const PRICE_DECIMAL_PLACES = 8;

interface MarketState {
  /** The current price of each feed that gave one. */
  feedPrices: string[];
  feedCount: number;
  lastPrice: string | undefined;
}

function computeMedian(prices: Decimal[]): Decimal {
  const sorted = prices.toSorted((first, second) => first.cmp(second));
  const middleIndex = (sorted.length - 1) / 2;
  return sorted[Math.floor(middleIndex)]!.plus(
    sorted[Math.ceil(middleIndex)]!,
  ).div('2');
}

function isWithin(
  price: Decimal,
  reference: Decimal | string,
  tolerance: string,
): boolean {
  return price.minus(reference).abs().div(reference).lte(tolerance);
}

/** Returns the median of the feeds that agree, or undefined if too few do. */
export function selectMarketPrice({
  feedPrices,
  feedCount,
  lastPrice,
}: MarketState): string | undefined {
  const majorityCount = Math.floor(feedCount / 2) + 1;
  const prices = feedPrices.map(price => new Decimal(price));
  if (prices.length < majorityCount) {
    return undefined;
  }
  const median = computeMedian(prices);
  const agreeingPrices = prices.filter(price =>
    isWithin(price, median, MAX_DEVIATION),
  );
  const isJump =
    lastPrice !== undefined && !isWithin(median, lastPrice, MAX_MAJORITY_MOVE);
  return agreeingPrices.length >= (isJump ? feedCount : majorityCount)
    ? computeMedian(agreeingPrices).round(PRICE_DECIMAL_PLACES).toFixed()
    : undefined;
}
