import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toAmountString } from './amount';
import { formatAmount } from './amountFormat';
import { parseAmountInput, parseDecimalInput } from './amountInput';
import { CURRENCIES } from './currency';

it.each([
  ['12,50', 'EUR', '12.50'],
  ['12.50', 'EUR', '12.50'],
  ['1.500,50', 'EUR', '1500.50'],
  ['1,500.50', 'EUR', '1500.50'],
  ['1.500.000', 'ARS', '1500000.00'],
  ['4.525', 'ARS', '4525.00'],
  ['0.001', 'USDT', '0.001000'],
  [',5', 'EUR', '0.50'],
  ['12.', 'EUR', '12.00'],
  ['007', 'EUR', '7.00'],
  ['1\u202f500,50\u00a0€', 'EUR', '1500.50'],
  ['1’500.50', 'EUR', '1500.50'],
  ['$ 1.500,50', 'ARS', '1500.50'],
  ['S/. 25', 'PEN', '25.00'],
  ['S/.25', 'PEN', '25.00'],
  ['+€5.00', 'EUR', '5.00'],
  ['\u200e25 usdt\n', 'USDT', '25.000000'],
])('parses %j in %s as %s', (input, currency, amount) => {
  expect(parseAmountInput(input, currency)).toEqual({
    status: 'valid',
    amount,
  });
});

it.each([
  ['1.500', 'EUR', ['1.50', '1500.00']],
  ['1,234', 'USDT', ['1.234000', '1234.000000']],
])('returns both candidates for %j in %s', (input, currency, candidates) => {
  expect(parseAmountInput(input, currency)).toEqual({
    status: 'ambiguous',
    candidates,
  });
});

it.each([
  [' ', 'empty'],
  ['.', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['1,50,0', 'not_a_number'],
  ['12 50', 'not_a_number'],
  ['9'.repeat(100), 'not_a_number'],
  ['-5', 'negative'],
  ['−€5.00', 'negative'],
  ['0.001', 'too_many_decimals'],
  ['1000000000000', 'too_large'],
  ['ARS 500', 'other_currency'],
])('rejects %j in EUR as %s', (input, error) => {
  expect(parseAmountInput(input, 'EUR')).toEqual({ status: 'invalid', error });
});

it('parses a price with eight places', () => {
  expect(parseDecimalInput('1.612,12345678', 8)).toEqual({
    status: 'valid',
    amount: '1612.12345678',
  });
});

it('parses every formatted amount back to its value', () => {
  const anySeparators = fc.constantFrom(
    { decimalSeparator: '.', groupingSeparator: ',' },
    { decimalSeparator: ',', groupingSeparator: '.' },
    { decimalSeparator: ',', groupingSeparator: '\u202f' },
  );
  fc.assert(
    fc.property(
      fc.bigInt(0n, 10n ** 18n - 1n),
      fc.constantFrom(...CURRENCIES),
      anySeparators,
      (millionths, currency, separators) => {
        const amount = toAmountString(`${millionths}e-6`, currency);
        const text = formatAmount(amount, currency, separators, {
          precision: 'full',
        });
        expect(parseAmountInput(text, currency)).toEqual({
          status: 'valid',
          amount,
        });
      },
    ),
  );
});
