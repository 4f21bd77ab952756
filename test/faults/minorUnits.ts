import type { Currency } from '@orilla/contract/currency';

// Expected values are integers of minor units, so they share no arithmetic with the server.

export function getDecimalPlaces(currency: Currency): number {
  return currency.startsWith('USD') ? 6 : 2;
}

export function formatDecimal(units: bigint, places: number): string {
  const digits = String(units < 0n ? -units : units).padStart(places + 1, '0');
  return `${units < 0n ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

export function formatUnits(units: bigint, currency: Currency): string {
  return formatDecimal(units, getDecimalPlaces(currency));
}
