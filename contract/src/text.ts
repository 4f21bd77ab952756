// Soft hyphen, zero-width characters, direction marks and the byte order mark.
const INVISIBLE_PATTERN =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Removes invisible characters, and folds full-width forms and whitespace runs to ASCII. */
export function normalizePastedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns `text` in a form that compares equal regardless of accents and case. */
export function normalizeSearchText(text: string): string {
  return normalizePastedText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '');
}
