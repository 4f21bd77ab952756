import type { BillerCategory } from '@orilla/contract/billers';
import { normalizeSearchText } from '@orilla/contract/text';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** What holders call each category, in both languages. */
export const CATEGORY_KEYWORDS: Record<BillerCategory, string> = {
  electricity: 'luz electricidad electricity power',
  gas: 'gas',
  water: 'agua water',
  internet: 'internet teléfono phone cable tv',
  taxes: 'impuestos tasas taxes',
  education: 'educación colegios escuelas education schools',
  insurance: 'seguros insurance',
  other: '',
};

export const STOP_WORDS = ['de', 'del', 'el', 'en', 'la', 'las', 'los', 'y'];

export function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns every string within one deletion, transposition, substitution or insertion of `word`. */
export function listSingleEdits(word: string): Set<string> {
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) {
      edits.add(head + letter + tail.slice(1));
      edits.add(head + letter + tail);
    }
  }
  edits.delete(word);
  return edits;
}
