import { Decimal, toAmountString } from '@orilla/contract/amount';
import { DECIMAL_PLACES, type Stablecoin } from '@orilla/contract/currency';

export function toTokenUnits(amount: string, currency: Stablecoin): bigint {
  return BigInt(new Decimal(`${amount}e${DECIMAL_PLACES[currency]}`).toFixed());
}

export function toTokenAmount(units: bigint, currency: Stablecoin): string {
  return toAmountString(`${units}e-${DECIMAL_PLACES[currency]}`, currency);
}
