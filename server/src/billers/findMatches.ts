import type { BillerFilter } from '@orilla/contract/billers';
import type { IndexEntry, SearchIndex } from './buildSearchIndex';
import type { Bitset } from './createBitset';
import {
  countPostings,
  generateQueries,
  getPostings,
  type Term,
} from './searchTerms';
import { splitWords } from './searchWords';

/** Fixed, so that every page of a search sees the same order. */
const RERANKED_MATCH_COUNT = 100;

interface SearchRequest extends Pick<BillerFilter, 'q' | 'category'> {
  /** The billers that come first if they match. */
  preferredIds: string[];
  /** The lowest `position` to return. */
  startPosition: number;
  limit: number;
}

interface Match extends IndexEntry {
  /** Increases, with gaps, through the results of a search. */
  position: number;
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

/** Tests the preferred billers, then the postings of the rarest term. A position counts those candidates. */
function collectMatches(
  index: SearchIndex,
  terms: Term[],
  { category, preferredIds, startPosition, limit }: SearchRequest,
): Match[] {
  const [rarestTerm = ['']] = terms.toSorted(
    (left, right) => countPostings(index, left) - countPostings(index, right),
  );
  const setsByTerm = terms.map(term => listMatchSets(index, term));
  const testedSets: Bitset[] = [];
  const matches: Match[] = [];
  let testedCount = 0;

  function testCandidates(candidates: number[]): void {
    for (
      let offset = Math.max(startPosition - testedCount, 0);
      offset < candidates.length && matches.length < limit;
      offset++
    ) {
      const entryIndex = candidates[offset]!;
      const entry = index.entries[entryIndex]!;
      if (
        setsByTerm.every(sets => sets.some(set => set.has(entryIndex))) &&
        (category === undefined || entry.biller.category === category) &&
        !testedSets.some(set => set.has(entryIndex))
      ) {
        matches.push({ ...entry, position: testedCount + offset });
      }
    }
    testedCount += candidates.length;
  }

  const preferred = new Set(
    preferredIds.flatMap(id => index.entryIndexById.get(id) ?? []),
  );
  testCandidates([...preferred]);
  testedSets.push(preferred);
  for (const prefix of rarestTerm) {
    testCandidates(getPostings(index, prefix));
    testedSets.push(...listMatchSets(index, [prefix]));
  }
  return matches;
}

/** The index ranks by one term. This moves up the billers with more of the terms in their name. */
function rerankMatches(
  matches: Match[],
  terms: Term[],
  preferredIds: string[],
): Match[] {
  const getScore = ({ biller, nameText }: Match): number =>
    preferredIds.includes(biller.id)
      ? terms.length
      : terms.filter(term => containsTerm(nameText, term)).length;
  return matches
    .toSorted((left, right) => getScore(right) - getScore(left))
    .map((match, position) => ({ ...match, position }));
}

/** Returns the best billers in which each word of `request.q` starts a word, allowing one typo in each. */
export function findMatches(
  index: SearchIndex,
  request: SearchRequest,
): Match[] {
  const { q = '', preferredIds, startPosition, limit } = request;
  const words = [...new Set(splitWords(q))];
  if (q !== '' && words.length === 0) {
    return [];
  }
  for (const terms of generateQueries(index, words)) {
    const bestMatches = collectMatches(index, terms, {
      ...request,
      startPosition: 0,
      limit: RERANKED_MATCH_COUNT,
    });
    if (bestMatches.length === 0) {
      continue;
    }
    const lastReranked = bestMatches[RERANKED_MATCH_COUNT - 1];
    const laterMatches = lastReranked
      ? collectMatches(index, terms, {
          ...request,
          startPosition: Math.max(startPosition, lastReranked.position + 1),
        })
      : [];
    return rerankMatches(bestMatches, terms, preferredIds)
      .slice(startPosition)
      .concat(laterMatches)
      .slice(0, limit);
  }
  return [];
}
