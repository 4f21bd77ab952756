import type { Biller } from '@orilla/contract/billers';
import { CATEGORY_KEYWORDS, listPrefixes, splitWords } from './searchWords';

export interface IndexEntry {
  biller: Biller;
  /** The words of the name, each after a space. */
  nameText: string;
  /** The same, followed by the words of the region and the category. */
  fullText: string;
}

/** Each list is in result order, so a search reads only as far as its page, however many billers match. */
export interface SearchIndex {
  entriesById: Map<string, IndexEntry>;
  entriesByPrefix: Map<string, IndexEntry[]>;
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
  const entriesById = new Map<string, IndexEntry>();
  const tiersByPrefix = new Map<string, IndexEntry[][]>();

  function addEntry(
    prefix: string,
    tierIndex: number,
    entry: IndexEntry,
  ): void {
    const tiers = tiersByPrefix.get(prefix) ?? [];
    tiersByPrefix.set(prefix, tiers);
    const isListed = tiers.some(entries => entries.at(-1) === entry);
    if (!isListed) {
      (tiers[tierIndex] ??= []).push(entry);
    }
  }

  for (const biller of billers) {
    const wordTiers = getWordTiers(biller);
    const entry = {
      biller,
      nameText: ` ${splitWords(biller.name).join(' ')}`,
      fullText: ` ${wordTiers.flat().join(' ')}`,
    };
    entriesById.set(biller.id, entry);
    for (const [tierIndex, words] of wordTiers.entries()) {
      for (const prefix of words.flatMap(listPrefixes)) {
        addEntry(prefix, tierIndex, entry);
      }
    }
  }

  const entriesByPrefix = new Map(
    Array.from(tiersByPrefix, ([prefix, tiers]) => [prefix, tiers.flat()]),
  );
  return { entriesById, entriesByPrefix };
}
