import { normalizePastedText } from '../text';
import { applyWeights, sumValues } from './checkDigits';

const CUIT_PATTERN = /^(?:2[0347]|3[034]|5[015])\d{9}$/;
const WEIGHTS = [5, 4, 3, 2, 7, 6];
// Indexed by the weighted sum mod 11.
const CHECK_DIGITS = '09987654321';

/** Returns the 11 digits of an Argentine CUIT or CUIL, or null if `input` is not one. */
export function normalizeCuit(input: string): string | null {
  const digits = normalizePastedText(input)
    .replace(/^(?:cui[tl][/: ]*)+/i, '')
    .replace(/[ ./\u2010-\u2015-]/g, '');
  if (!CUIT_PATTERN.test(digits)) {
    return null;
  }
  const remainder = sumValues(applyWeights(digits.slice(0, 10), WEIGHTS)) % 11;
  return digits[10] === CHECK_DIGITS[remainder] ? digits : null;
}

export function formatCuit(digits: string): string {
  return `${digits.slice(0, 2)}-${digits.slice(2, 10)}-${digits.slice(10)}`;
}
