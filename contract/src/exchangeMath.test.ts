import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Decimal, toAmountString } from './amount';
import { CURRENCIES, DECIMAL_PLACES } from './currency';
import {
  convertAmount,
  getDisplayRate,
  getQuoteRate,
  getRequiredFromAmount,
} from './exchangeMath';

const PRICES = { EUR: '1', ARS: '1500', PEN: '4.05', USDT: '1.08' };

function buildPair(from, to) {
  return { from, to, fromPrice: PRICES[from], toPrice: PRICES[to] };
}

function fromMinorUnits(minorUnits, currency) {
  return toAmountString(`${minorUnits}e-${DECIMAL_PLACES[currency]}`, currency);
}

function toInteger(decimal) {
  return BigInt(decimal.replace('.', ''));
}

/** Positive integers that are spread over every magnitude up to `maxDigitCount` digits. */
function generateInteger(maxDigitCount) {
  return fc
    .bigInt(1n, maxDigitCount)
    .chain(digitCount => fc.bigInt(1n, 10n ** digitCount - 1n));
}

const anyCurrency = fc.constantFrom(...CURRENCIES);
const anyMinorUnits = generateInteger(18n);
const anyPrice = generateInteger(20n).map(units =>
  new Decimal(`${units}e-8`).toFixed(8),
);
const anyPair = fc.record({
  from: anyCurrency,
  to: anyCurrency,
  fromPrice: anyPrice,
  toPrice: anyPrice,
});

describe('convertAmount', () => {
  it.each([
    ['50', 'EUR', 'USDT', '54.000000'],
    ['1500000', 'ARS', 'EUR', '1000.00'],
    ['1499.99', 'ARS', 'EUR', '0.99'],
    ['0.01', 'ARS', 'EUR', '0.00'],
  ])('converts %s %s to %s as %s', (amount, from, to, expected) => {
    expect(convertAmount(amount, buildPair(from, to))).toBe(expected);
  });

  it('agrees with integer arithmetic', () => {
    fc.assert(
      fc.property(anyMinorUnits, anyPair, (minorUnits, pair) => {
        const expected =
          (minorUnits *
            toInteger(pair.toPrice) *
            10n ** BigInt(DECIMAL_PLACES[pair.to])) /
          (toInteger(pair.fromPrice) *
            10n ** BigInt(DECIMAL_PLACES[pair.from]));
        expect(
          toInteger(convertAmount(fromMinorUnits(minorUnits, pair.from), pair)),
        ).toBe(expected);
      }),
    );
  });

  it('gains nothing in any cycle of exchanges', () => {
    const anyPrices = fc.record(
      Object.fromEntries(CURRENCIES.map(currency => [currency, anyPrice])),
    );
    const anyPath = fc.array(anyCurrency, { minLength: 2, maxLength: 7 });
    fc.assert(
      fc.property(
        anyMinorUnits,
        anyPrices,
        anyPath,
        (minorUnits, prices, path) => {
          const finalAmount = path.reduce(
            (amount, from, index) => {
              const to = path[(index + 1) % path.length];
              return convertAmount(amount, {
                from,
                to,
                fromPrice: prices[from],
                toPrice: prices[to],
              });
            },
            fromMinorUnits(minorUnits, path[0]),
          );
          expect(toInteger(finalAmount)).toBeLessThanOrEqual(minorUnits);
        },
      ),
    );
  });
});

describe('getRequiredFromAmount', () => {
  it('rounds up to the next minor unit', () => {
    expect(getRequiredFromAmount('100000', buildPair('EUR', 'ARS'))).toBe(
      '66.67',
    );
  });

  it('returns the least amount that reaches the target', () => {
    fc.assert(
      fc.property(anyMinorUnits, anyPair, (target, pair) => {
        const fromAmount = getRequiredFromAmount(
          fromMinorUnits(target, pair.to),
          pair,
        );
        const smallerAmount = fromMinorUnits(
          toInteger(fromAmount) - 1n,
          pair.from,
        );
        expect(
          toInteger(convertAmount(fromAmount, pair)),
        ).toBeGreaterThanOrEqual(target);
        expect(toInteger(convertAmount(smallerAmount, pair))).toBeLessThan(
          target,
        );
      }),
    );
  });
});

describe('getQuoteRate', () => {
  it.each([
    ['50', 'EUR', 'USDT', '1.08'],
    ['1500000', 'ARS', 'EUR', '0.000666666666667'],
  ])('quotes %s %s to %s at %s', (amount, from, to, expected) => {
    expect(getQuoteRate(amount, buildPair(from, to))).toBe(expected);
  });

  it('satisfies toAmount = round_down(fromAmount × rate)', () => {
    fc.assert(
      fc.property(anyMinorUnits, anyPair, (minorUnits, pair) => {
        const fromAmount = fromMinorUnits(minorUnits, pair.from);
        const product = new Decimal(fromAmount).times(
          getQuoteRate(fromAmount, pair),
        );
        expect(toAmountString(product, pair.to)).toBe(
          convertAmount(fromAmount, pair),
        );
      }),
      { numRuns: 1000 },
    );
  });
});

describe('getDisplayRate', () => {
  it.each([
    ['EUR', 'ARS', '1500'],
    ['ARS', 'EUR', '0.000666666666667'],
  ])('prices the euro in pesos for %s to %s', (from, to, rate) => {
    expect(getDisplayRate({ from, to, rate })).toEqual({
      base: 'EUR',
      counter: 'ARS',
      rate: '1500',
    });
  });
});
