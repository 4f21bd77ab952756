import { randomInt } from 'node:crypto';

// Without the characters that look alike: 0 and O; 1, I and L.
const BODY_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const BODY_LENGTH = 12;
// The lookahead also finds a reference that overlaps an earlier, invalid match.
const REFERENCE_PATTERN = new RegExp(
  `(?=(RF\\d{2}([A-Z\\d]{${BODY_LENGTH}})))`,
  'g',
);

/** Builds an ISO 11649 creditor reference, whose check digits follow ISO 7064 MOD 97-10. */
export function buildCreditorReference(body: string): string {
  const digits = [...`${body}RF00`]
    .map(character => parseInt(character, 36))
    .join('');
  const checkDigits = String(98n - (BigInt(digits) % 97n)).padStart(2, '0');
  return `RF${checkDigits}${body}`;
}

export function generateCreditorReference(): string {
  const characters = Array.from({ length: BODY_LENGTH }, () =>
    BODY_ALPHABET.charAt(randomInt(BODY_ALPHABET.length)),
  );
  return buildCreditorReference(characters.join(''));
}

/** Returns the one valid reference in a transfer's text, or null if it has none or several. */
export function extractCreditorReference(
  remittanceText: string,
): string | null {
  const compactText = remittanceText.toUpperCase().replace(/[^A-Z\d]/g, '');
  const references = [...compactText.matchAll(REFERENCE_PATTERN)]
    .filter(
      ([, candidate, body]) => candidate === buildCreditorReference(body!),
    )
    .map(([, reference]) => reference!);
  return new Set(references).size === 1 ? references[0]! : null;
}
