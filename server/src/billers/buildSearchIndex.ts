import type { Biller } from '@orilla/contract/billers';
import { CATEGORY_KEYWORDS, listPrefixes, splitWords } from './searchWords';

export interface IndexEntry {
  biller: Biller;
  /** The words of the name, each after a space. */
  nameText: string;
}

export interface SearchIndex {
  entries: IndexEntry[];
  entryIndexById: Map<string, number>;
  /** The indexes in `entries` of each prefix's matches, in result order. */
  postingsByPrefix: Map<string, number[]>;
}

/** Returns the biller's words in groups, from the most relevant to the least. */
function getWordTiers({ name, region, category }: Biller): string[][] {
  const nameWords = splitWords(name);
  return [
    nameWords.slice(0, 1),
    nameWords.slice(1),
    splitWords(`${region ?? ''} ${CATEGORY_KEYWORDS[category]}`),
  ];
}

/** Orders the matches of each prefix by tier, and within a tier as in `billers`. */
export function buildSearchIndex(billers: Biller[]): SearchIndex {
  const entries: IndexEntry[] = [];
  const entryIndexById = new Map<string, number>();
  const tiersByPrefix = new Map<string, number[][]>();

  function addPosting(
    prefix: string,
    tierIndex: number,
    entryIndex: number,
  ): void {
    const tiers = tiersByPrefix.get(prefix) ?? [];
    tiersByPrefix.set(prefix, tiers);
    const isListed = tiers.some(postings => postings.at(-1) === entryIndex);
    if (!isListed) {
      (tiers[tierIndex] ??= []).push(entryIndex);
    }
  }

  for (const [entryIndex, biller] of billers.entries()) {
    const wordTiers = getWordTiers(biller);
    entries.push({
      biller,
      nameText: ` ${splitWords(biller.name).join(' ')}`,
    });
    entryIndexById.set(biller.id, entryIndex);
    for (const [tierIndex, words] of wordTiers.entries()) {
      for (const prefix of words.flatMap(listPrefixes)) {
        addPosting(prefix, tierIndex, entryIndex);
      }
    }
  }

  const postingsByPrefix = new Map(
    Array.from(tiersByPrefix, ([prefix, tiers]) => [prefix, tiers.flat()]),
  );
  return { entries, entryIndexById, postingsByPrefix };
}
