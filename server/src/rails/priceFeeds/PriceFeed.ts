import type { Stablecoin } from '@orilla/contract/currency';

interface PriceReading {
  unitsPerEuro: string;
  /** Undefined if the feed states no time. */
  observedAt?: Date;
}

export interface PriceFeed {
  /** For logs. It holds no credentials. */
  name: string;
  currency: Stablecoin;
  /** Rejects if the feed gives no valid price in time. */
  fetchPrice(): Promise<PriceReading>;
}
