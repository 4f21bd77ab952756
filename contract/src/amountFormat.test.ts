import { expect, it } from 'vitest';
import { formatAmount, formatDecimal, formatRate } from './amountFormat';

const PERU = { decimalSeparator: '.', groupingSeparator: ',' };
const ARGENTINA = { decimalSeparator: ',', groupingSeparator: '.' };

it.each([
  ['1240.5', 'EUR', {}, '€1,240.50'],
  ['184300.00', 'ARS', {}, 'ARS\u00a0184,300.00'],
  ['-4500.00', 'ARS', {}, '−ARS\u00a04,500.00'],
  ['0.00', 'PEN', {}, 'S/\u00a00.00'],
  ['-0.00', 'EUR', { showSign: true }, '€0.00'],
  ['5.00', 'EUR', { showSign: true }, '+€5.00'],
  ['100.00', 'EUR', { precision: 'minimal' }, '€100'],
  ['100.50', 'EUR', { precision: 'minimal' }, '€100.50'],
  ['54', 'USDT', { precision: 'full' }, '54.000000\u00a0USDT'],
  ['1100.000000', 'USDT', { showUnit: false }, '1,100.00'],
  ['0.001000', 'USDC', { showUnit: false }, '0.001'],
  ['99999999999.999999', 'USDT', { showUnit: false }, '99,999,999,999.999999'],
])('formats %s %s with %j as %s', (amount, currency, options, expected) => {
  expect(formatAmount(amount, currency, PERU, options)).toBe(expected);
});

it("uses the region's separators", () => {
  expect(formatAmount('1500.50', 'EUR', ARGENTINA)).toBe('€1.500,50');
});

it('keeps the trailing separator of a partly typed number', () => {
  expect(formatDecimal('1500.', ARGENTINA)).toBe('1.500,');
});

it.each([
  ['EUR', 'USDT', '1.08', '1 EUR = 1.08 USDT'],
  ['ARS', 'EUR', '0.000625', '1 EUR = 1,600.00 ARS'],
  ['USDT', 'ARS', '1388.88888889', '1 USDT = 1,388.89 ARS'],
])('formats the rate from %s to %s of %s as %s', (from, to, rate, expected) => {
  expect(formatRate({ from, to, rate }, PERU)).toBe(expected);
});
