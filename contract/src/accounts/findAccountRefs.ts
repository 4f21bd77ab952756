import { normalizePastedText } from '../text';
import { getIbanLength } from './iban';

const IBAN_START_PATTERN = /\b([a-z]{2})\d{2}/gi;
const CHAIN_ADDRESS_PATTERN = /\b(?:0x\w{38,}|T\w{33})\b/g;
const CONTIGUOUS_DIGITS_PATTERN = /\b\d{20,}\b/g;
const GROUPED_DIGITS_PATTERN = /\b\d(?:[ -]?\d){19,}\b/g;
const LABELED_ALIAS_PATTERN =
  /\balias(?: c[bv]u)?(?: es| is)?[: ]+([a-z0-9.-]*[a-z0-9])\.?(?:[ ,;!)]|$)/gi;

// In order of precedence. Each match is removed from the text, so that the digits
// inside an IBAN are not also taken for a CCI or CBU.
const FINDERS: ((text: string) => string[] | null)[] = [
  text => text.match(CHAIN_ADDRESS_PATTERN),
  findIbans,
  text => text.match(CONTIGUOUS_DIGITS_PATTERN),
  text => text.match(GROUPED_DIGITS_PATTERN),
];

/** Returns the substrings of a message that have the shape of an account, valid or not. */
export function findAccountRefs(message: string): string[] {
  // The delimiter keeps the digits of adjacent lines apart.
  let text = normalizePastedText(message.replace(/[\r\n]+/g, ' ; '));
  const accountRefs: string[] = [];
  for (const findMatches of FINDERS) {
    for (const match of findMatches(text) ?? []) {
      accountRefs.push(match);
      text = text.replace(match, ';');
    }
  }
  // Banks share an alias together with its CBU, and only the CBU has check digits.
  return accountRefs.length > 0 ? accountRefs : findAliases(text);
}

function findIbans(text: string): string[] {
  return Array.from(text.matchAll(IBAN_START_PATTERN)).flatMap(start => {
    const length = getIbanLength(start[1] ?? '');
    if (length === undefined) {
      return [];
    }
    // Surplus digits stay attached, so that an overlong IBAN is rejected and not truncated.
    const pattern = new RegExp(`^(?:[ -]?\\w){${length}}\\w*(?:[ -]\\d+)*`);
    const iban = pattern.exec(text.slice(start.index))?.[0];
    return iban && /\d{4}.*\d{4}/.test(iban) ? [iban] : [];
  });
}

function findAliases(text: string): string[] {
  return Array.from(
    text.matchAll(LABELED_ALIAS_PATTERN),
    ([, alias = '']) => alias,
  );
}
