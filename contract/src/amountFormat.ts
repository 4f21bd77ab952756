import { Decimal, toAmountString } from './amount';
import type { Currency } from './currency';
import { getDisplayRate } from './exchangeMath';

export interface Separators {
  decimalSeparator: string;
  groupingSeparator: string;
}

export interface AmountFormatOptions {
  /** `trimmed` drops trailing zeros down to two places, `minimal` also drops `.00`. Neither rounds. */
  precision?: 'full' | 'trimmed' | 'minimal';
  showUnit?: boolean;
  /** Prefixes a positive amount with `+`. A negative amount always has its sign. */
  showSign?: boolean;
}

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

const UNITS: Record<Currency, { prefix?: string; suffix?: string }> = {
  EUR: { prefix: '€' },
  ARS: { prefix: `ARS${NO_BREAK_SPACE}` },
  PEN: { prefix: `S/${NO_BREAK_SPACE}` },
  USDT: { suffix: `${NO_BREAK_SPACE}USDT` },
  USDC: { suffix: `${NO_BREAK_SPACE}USDC` },
};

/** Applies `separators` to an unsigned decimal string and keeps every digit, and a trailing point. */
export function formatDecimal(value: string, separators: Separators): string {
  const [integer = '', fraction] = value.split('.');
  const grouped = integer.replace(
    /\B(?=(\d{3})+$)/g,
    separators.groupingSeparator,
  );
  return fraction === undefined
    ? grouped
    : grouped + separators.decimalSeparator + fraction;
}

export function formatAmount(
  amount: string,
  currency: Currency,
  separators: Separators,
  {
    precision = 'trimmed',
    showUnit = true,
    showSign = false,
  }: AmountFormatOptions = {},
): string {
  const value = new Decimal(toAmountString(amount, currency));
  const digits = applyPrecision(
    toAmountString(value.abs(), currency),
    precision,
  );
  const { prefix = '', suffix = '' } = showUnit ? UNITS[currency] : {};
  return (
    getSign(value, showSign) +
    prefix +
    formatDecimal(digits, separators) +
    suffix
  );
}

/** Returns a quote's rate as `1 EUR = 1,600.00 ARS`, whichever way the quote runs. */
export function formatRate(
  quote: { from: string; to: string; rate: string },
  separators: Separators,
): string {
  const { base, counter, rate } = getDisplayRate(quote);
  return `1 ${base} = ${formatRateValue(rate, separators)} ${counter}`;
}

/** Writes every digit of `rate`, and at least two decimal places. */
export function formatRateValue(rate: string, separators: Separators): string {
  const [integer, fraction = ''] = rate.split('.');
  return formatDecimal(`${integer}.${fraction.padEnd(2, '0')}`, separators);
}

function applyPrecision(
  amount: string,
  precision: NonNullable<AmountFormatOptions['precision']>,
): string {
  if (precision === 'full') {
    return amount;
  }
  const trimmed = amount.replace(/(\.\d{2,}?)0+$/, '$1');
  return precision === 'minimal' ? trimmed.replace(/\.00$/, '') : trimmed;
}

function getSign(value: Decimal, showSign: boolean): string {
  if (value.lt('0')) {
    return MINUS_SIGN;
  }
  return showSign && value.gt('0') ? '+' : '';
}
