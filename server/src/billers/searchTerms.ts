import type { SearchIndex } from './buildSearchIndex';
import { listSingleEdits, STOP_WORDS } from './searchWords';

/** A shorter word is within one edit of too many others. */
const MIN_CORRECTION_LENGTH = 3;

/** The indexed prefixes that one query word may stand for, most likely first. */
export type Term = string[];

export function getPostings(index: SearchIndex, prefix: string): number[] {
  return index.postingsByPrefix.get(prefix) ?? [];
}

export function countPostings(index: SearchIndex, term: Term): number {
  return term.reduce(
    (sum, prefix) => sum + getPostings(index, prefix).length,
    0,
  );
}

function buildFuzzyTerm(index: SearchIndex, word: string): Term {
  if (word.length < MIN_CORRECTION_LENGTH) {
    return [word];
  }
  const corrections = [...listSingleEdits(word)]
    .filter(
      edit =>
        edit.length >= MIN_CORRECTION_LENGTH &&
        index.postingsByPrefix.has(edit),
    )
    .sort(
      (left, right) =>
        getPostings(index, right).length - getPostings(index, left).length,
    );
  return [word, ...corrections];
}

function buildTerm(index: SearchIndex, word: string): Term {
  return index.postingsByPrefix.has(word)
    ? [word]
    : buildFuzzyTerm(index, word);
}

/** Yields interpretations of `words`, from the strictest to the most tolerant. */
export function* generateQueries(
  index: SearchIndex,
  words: string[],
): Generator<Term[]> {
  yield words.map(word => buildTerm(index, word));
  const keywords = words.filter(word => !STOP_WORDS.includes(word));
  if (keywords.length > 0) {
    yield keywords.map(word => buildTerm(index, word));
    // A typo can spell another indexed word.
    yield keywords.map(word => buildFuzzyTerm(index, word));
  }
}
