import { setImmediate } from 'node:timers/promises';
import type { Biller } from '@orilla/contract/billers';
import { createBitset, type Bitset } from './createBitset';
import { CATEGORY_KEYWORDS, splitWords } from './searchWords';

/** A search turns fewer postings than this into a set in microseconds. */
const MIN_BITSET_POSTING_COUNT = 128;
const ITEMS_PER_EVENT_LOOP_TURN = 200;

export interface IndexEntry {
  biller: Biller;
  /** The words of the name, each after a space. */
  nameText: string;
}

export interface SearchIndex {
  entries: IndexEntry[];
  entryIndexById: Map<string, number>;
  /** The indexes in `entries` of each prefix's matches, in result order. All match the empty prefix. */
  postingsByPrefix: Map<string, number[]>;
  /** The same indexes, for the prefixes that have many. */
  bitsetsByPrefix: Map<string, Bitset>;
}

interface TieredPostings {
  tiers: number[][];
  lastEntryIndex: number;
}

/** Lets other requests run while a large catalogue is indexed. */
async function visitInSlices<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  for (const item of items) {
    visitItem(item, index++);
    if (index % ITEMS_PER_EVENT_LOOP_TURN === 0) {
      await setImmediate();
    }
  }
}

/** Returns the biller's words in groups, from the most relevant to the least. */
function getWordTiers(
  nameWords: string[],
  { region, category }: Biller,
): string[][] {
  return [
    nameWords.slice(0, 1),
    nameWords.slice(1),
    splitWords(`${region ?? ''} ${CATEGORY_KEYWORDS[category]}`),
  ];
}

/** Orders the matches of each prefix by tier, and within a tier as in `billers`. */
export async function buildSearchIndex(
  billers: Biller[],
): Promise<SearchIndex> {
  const index: SearchIndex = {
    entries: [],
    entryIndexById: new Map(),
    postingsByPrefix: new Map(),
    bitsetsByPrefix: new Map(),
  };
  const tieredPostings = new Map<string, TieredPostings>();

  function addPosting(
    prefix: string,
    tierIndex: number,
    entryIndex: number,
  ): void {
    let postings = tieredPostings.get(prefix);
    if (!postings) {
      postings = { tiers: [], lastEntryIndex: -1 };
      tieredPostings.set(prefix, postings);
    }
    if (postings.lastEntryIndex !== entryIndex) {
      postings.lastEntryIndex = entryIndex;
      (postings.tiers[tierIndex] ??= []).push(entryIndex);
    }
  }

  await visitInSlices(billers, (biller, entryIndex) => {
    const nameWords = splitWords(biller.name);
    index.entries.push({ biller, nameText: ` ${nameWords.join(' ')}` });
    index.entryIndexById.set(biller.id, entryIndex);
    addPosting('', 0, entryIndex);
    const wordTiers = getWordTiers(nameWords, biller);
    for (const [tierIndex, words] of wordTiers.entries()) {
      for (const word of words) {
        for (let length = 1; length <= word.length; length++) {
          addPosting(word.slice(0, length), tierIndex, entryIndex);
        }
      }
    }
  });

  await visitInSlices(tieredPostings, ([prefix, { tiers }]) => {
    const postings = tiers.reduce((merged, tier) => merged.concat(tier));
    index.postingsByPrefix.set(prefix, postings);
    if (postings.length >= MIN_BITSET_POSTING_COUNT) {
      index.bitsetsByPrefix.set(prefix, createBitset(postings, billers.length));
    }
  });
  return index;
}
