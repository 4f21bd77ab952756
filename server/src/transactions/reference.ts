import { CROCKFORD_ALPHABET, normalizeCrockford } from '../crockford';

const CODE_PATTERN = new RegExp(`^[${CROCKFORD_ALPHABET}]{8}$`);

/** Writes the last 40 bits of a UUID v7, which are random, in Crockford's base 32. */
export function toReference(transactionId: string): string {
  const digits = parseInt(transactionId.slice(-10), 16)
    .toString(32)
    .padStart(8, '0');
  const code = [...digits]
    .map(digit => CROCKFORD_ALPHABET[parseInt(digit, 32)])
    .join('');
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

/** Returns the last five bytes of the transaction's id, or null if `text` is not a reference. */
export function parseReference(text: string): Buffer | null {
  const code = normalizeCrockford(text).replace(/[\s-]/g, '');
  if (!CODE_PATTERN.test(code)) {
    return null;
  }
  const digits = [...code]
    .map(character => CROCKFORD_ALPHABET.indexOf(character).toString(32))
    .join('');
  return Buffer.from(
    parseInt(digits, 32).toString(16).padStart(10, '0'),
    'hex',
  );
}
