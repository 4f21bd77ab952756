import { Decimal, MAX_INTEGER_DIGITS } from './amount';
import { DECIMAL_PLACES, type Currency } from './currency';
import { normalizePastedText } from './text';

type AmountInputError =
  | 'empty'
  | 'not_a_number'
  | 'negative'
  | 'too_many_decimals'
  | 'too_large'
  | 'other_currency';

/** Amounts are decimal strings with the full number of places. Candidates ascend. */
export type ParsedAmount =
  | { status: 'valid'; amount: string }
  | { status: 'ambiguous'; candidates: string[] }
  | { status: 'invalid'; error: AmountInputError };

const MAX_INPUT_LENGTH = 64;
const UPPER_BOUND = new Decimal('10').pow(MAX_INTEGER_DIGITS);

// Each captures the integer part and the fraction: `1,500.50` and `1.500,50`.
const NUMBER_PATTERNS = [
  /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
  /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
];

const UNIT_PATTERNS: Record<Currency, RegExp> = {
  EUR: createUnitPattern('€|euros?|eur'),
  ARS: createUnitPattern('ars ?\\$?|ar\\$|\\$|pesos?'),
  PEN: createUnitPattern('s/\\.?|pen|soles|sol'),
  USDT: createUnitPattern('usdt|usd|us\\$|\\$'),
  USDC: createUnitPattern('usdc|usd|us\\$|\\$'),
};

/** Returns every amount that the input can mean. */
export function listCandidates(parsed: ParsedAmount): string[] {
  switch (parsed.status) {
    case 'valid':
      return [parsed.amount];
    case 'ambiguous':
      return parsed.candidates;
    case 'invalid':
      return [];
  }
}

/** Parses a typed or pasted amount, which may carry the unit of `currency`. Zero is valid. */
export function parseAmountInput(
  input: string,
  currency: Currency,
): ParsedAmount {
  const text = normalizePastedText(input).replace(/^\+ ?/, '');
  const ownUnitPattern = UNIT_PATTERNS[currency];
  const hasUnit = Object.values(UNIT_PATTERNS).some(unit => unit.test(text));
  if (hasUnit && !ownUnitPattern.test(text)) {
    return { status: 'invalid', error: 'other_currency' };
  }
  return parseDecimalInput(
    text.replace(ownUnitPattern, ''),
    DECIMAL_PLACES[currency],
  );
}

/** Parses a non-negative number written with either a decimal point or a decimal comma. */
export function parseDecimalInput(
  input: string,
  decimalPlaces: number,
): ParsedAmount {
  const text = normalizePastedText(input);
  if (text === '') {
    return { status: 'invalid', error: 'empty' };
  }
  if (/^[-\u2212\u2013]/.test(text)) {
    return { status: 'invalid', error: 'negative' };
  }
  const values = parseCandidates(text);
  if (values.length === 0) {
    return { status: 'invalid', error: 'not_a_number' };
  }
  if (values.some(value => value.gte(UPPER_BOUND))) {
    return { status: 'invalid', error: 'too_large' };
  }

  const amounts = values
    .filter(value => value.round(decimalPlaces).eq(value))
    .map(value => value.toFixed(decimalPlaces));
  const [amount, otherAmount = amount] = amounts;
  if (amount === undefined) {
    return { status: 'invalid', error: 'too_many_decimals' };
  }
  return amount === otherAmount
    ? { status: 'valid', amount }
    : { status: 'ambiguous', candidates: amounts };
}

function parseCandidates(text: string): Decimal[] {
  if (text.length > MAX_INPUT_LENGTH || !/\d/.test(text)) {
    return [];
  }
  return NUMBER_PATTERNS.map(pattern => pattern.exec(text))
    .filter(match => match !== null)
    .map(
      ([, integer = '', fraction = '']) =>
        new Decimal(`${integer.replace(/\D/g, '')}.${fraction}`),
    )
    .sort((left, right) => left.cmp(right));
}

function createUnitPattern(alternatives: string): RegExp {
  return new RegExp(`^(?:${alternatives})(?![a-z])|(?:${alternatives})$`, 'i');
}
