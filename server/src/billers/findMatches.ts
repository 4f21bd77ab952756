import type { Biller, BillerFilter } from '@orilla/contract/billers';
import type { IndexEntry, SearchIndex } from './buildSearchIndex';
import type { Bitset } from './createBitset';
import { listSingleEdits, splitWords, STOP_WORDS } from './searchWords';

/** A shorter word is within one edit of too many others. */
const MIN_CORRECTION_LENGTH = 3;
/** Fixed, so that every page of a search sees the same order. */
const RERANKED_MATCH_COUNT = 100;

interface SearchRequest extends Pick<BillerFilter, 'q' | 'category'> {
  /** The billers that come first if they match. */
  preferredIds: string[];
  limit: number;
}

/** The indexed prefixes that one query word may stand for, most likely first. */
type Term = string[];

function getPostings(index: SearchIndex, prefix: string): number[] {
  return index.postingsByPrefix.get(prefix) ?? [];
}

function countPostings(index: SearchIndex, term: Term): number {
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
function* generateQueries(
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

/** Returns lists of entry indexes that together hold every match, in result order. */
function listCandidates(
  index: SearchIndex,
  terms: Term[],
  preferredIds: string[],
): number[][] {
  const preferred = preferredIds.flatMap(
    id => index.entryIndexById.get(id) ?? [],
  );
  const [rarestTerm = ['']] = terms.toSorted(
    (left, right) => countPostings(index, left) - countPostings(index, right),
  );
  return [preferred, ...rarestTerm.map(prefix => getPostings(index, prefix))];
}

/** Returns sets that together hold the index of each entry that matches `term`. */
function listMatchSets(index: SearchIndex, term: Term): Bitset[] {
  const bitsets = term.flatMap(
    prefix => index.bitsetsByPrefix.get(prefix) ?? [],
  );
  const otherPostings = term
    .filter(prefix => !index.bitsetsByPrefix.has(prefix))
    .flatMap(prefix => getPostings(index, prefix));
  return [...bitsets, new Set(otherPostings)];
}

function containsTerm(text: string, term: Term): boolean {
  return term.some(prefix => text.includes(` ${prefix}`));
}

function collectMatches(
  index: SearchIndex,
  terms: Term[],
  { category, preferredIds, limit }: SearchRequest,
): IndexEntry[] {
  const maxCount = Math.max(limit, RERANKED_MATCH_COUNT);
  const matches = new Set<IndexEntry>();
  const setsByTerm = terms.map(term => listMatchSets(index, term));
  for (const candidates of listCandidates(index, terms, preferredIds)) {
    for (const entryIndex of candidates) {
      if (!setsByTerm.every(sets => sets.some(set => set.has(entryIndex)))) {
        continue;
      }
      const entry = index.entries[entryIndex];
      if (
        entry &&
        (category === undefined || entry.biller.category === category)
      ) {
        matches.add(entry);
      }
      if (matches.size === maxCount) {
        return [...matches];
      }
    }
  }
  return [...matches];
}

/** The index ranks by one term. This moves up the billers with more of the terms in their name. */
function rerankMatches(
  matches: IndexEntry[],
  terms: Term[],
  preferredIds: string[],
): Biller[] {
  const getScore = ({ biller, nameText }: IndexEntry): number =>
    preferredIds.includes(biller.id)
      ? terms.length
      : terms.filter(term => containsTerm(nameText, term)).length;
  return matches
    .slice(0, RERANKED_MATCH_COUNT)
    .sort((left, right) => getScore(right) - getScore(left))
    .concat(matches.slice(RERANKED_MATCH_COUNT))
    .map(entry => entry.biller);
}

/** Returns the best billers in which each word of `request.q` starts a word, allowing one typo in each. */
export function findMatches(
  index: SearchIndex,
  request: SearchRequest,
): Biller[] {
  const { q = '', preferredIds, limit } = request;
  const words = [...new Set(splitWords(q))];
  if (q !== '' && words.length === 0) {
    return [];
  }
  for (const terms of generateQueries(index, words)) {
    const matches = collectMatches(index, terms, request);
    if (matches.length > 0) {
      return rerankMatches(matches, terms, preferredIds).slice(0, limit);
    }
  }
  return [];
}
