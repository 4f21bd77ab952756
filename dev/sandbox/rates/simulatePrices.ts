import { Decimal } from '@orilla/contract/amount';
import { millisecondsInHour } from 'date-fns/constants';
import type { PricedCurrency } from '../../../server/src/rates/tables';

/** `phase` keeps the currencies from moving together. */
const MARKETS = {
  ARS: { basePrice: '1600', decimalPlaces: 1, phase: 1 },
  PEN: { basePrice: '4.05', decimalPlaces: 4, phase: 2.5 },
  USDT: { basePrice: '1.08', decimalPlaces: 4, phase: 0 },
  USDC: { basePrice: '1.0798', decimalPlaces: 4, phase: 0 },
} satisfies Record<PricedCurrency, unknown>;

const WAVES = [
  { periodHours: 11_300, amplitude: 0.011 },
  { periodHours: 1730, amplitude: 0.005 },
  { periodHours: 321, amplitude: 0.002 },
  { periodHours: 53, amplitude: 0.001 },
  { periodHours: 0.7, amplitude: 0.0004 },
];

function simulatePrice(currency: PricedCurrency, time: Date): string {
  const { basePrice, decimalPlaces, phase } = MARKETS[currency];
  const hours = time.getTime() / millisecondsInHour;
  const factor = WAVES.reduce(
    (sum, { periodHours, amplitude }) =>
      sum + amplitude * Math.sin((2 * Math.PI * hours) / periodHours + phase),
    1,
  );
  return new Decimal(basePrice).times(factor.toFixed(6)).toFixed(decimalPlaces);
}

/** Returns invented prices in units per euro, within 2% of the base prices. */
export function simulatePrices(time: Date): Record<PricedCurrency, string> {
  return {
    ARS: simulatePrice('ARS', time),
    PEN: simulatePrice('PEN', time),
    USDT: simulatePrice('USDT', time),
    USDC: simulatePrice('USDC', time),
  };
}
