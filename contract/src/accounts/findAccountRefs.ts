import { normalizePastedText } from '../text';
import { getIbanLength } from './iban';

const IBAN_START_PATTERN = /\b([a-z]{2})\d{2}/gi;
const CHAIN_ADDRESS_PATTERN = /\b(?:0x[0-9a-zA-Z]{38,}|T[0-9a-zA-Z]{33})\b/g;
const DIGIT_RUN_PATTERN = /\b\d{20,}\b|\b\d(?:[ -]?\d){19,}\b/g;
const LABELED_ALIAS_PATTERN =
  /\balias(?: c[bv]u)?(?: es| is)?[: ]+([a-z0-9.-]*[a-z0-9])\.?(?:[ ,;!)]|$)/gi;

/** Returns the substrings of a message that have the shape of an account, valid or not. */
export function findAccountRefs(message: string): string[] {
  // The delimiter keeps the digits of adjacent lines apart.
  let text = normalizePastedText(message.replace(/[\r\n]+/g, ' ; '));
  const ibans = findIbans(text);
  // The digits inside an IBAN could otherwise be taken for a CCI or CBU.
  for (const iban of ibans) {
    text = text.replace(iban, ';');
  }
  const accountRefs = [
    ...ibans,
    ...(text.match(CHAIN_ADDRESS_PATTERN) ?? []),
    ...(text.match(DIGIT_RUN_PATTERN) ?? []),
  ];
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
