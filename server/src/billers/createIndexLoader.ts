import type { BillCountry, Biller } from '@orilla/contract/billers';
import { ApiError } from '@orilla/contract/errors';
import { selectPageById } from '../database/pagination';
import type { Database } from '../database/tables';
import { buildSearchIndex, type SearchIndex } from './buildSearchIndex';
import { findLatestSync } from './syncCatalogue';

export type IndexLoader = (country: BillCountry) => Promise<SearchIndex>;

interface CachedIndex {
  version: number;
  /** A promise, so that concurrent requests share one build. */
  index: Promise<SearchIndex>;
}

/** Parsing a whole catalogue as one result would block other requests. */
const BILLERS_PER_QUERY = 1000;

async function listBillers(
  database: Database,
  country: BillCountry,
): Promise<Biller[]> {
  const query = database
    .selectFrom('billers')
    .selectAll()
    .where('country', '=', country)
    .where('rank', 'is not', null)
    .$narrowType<{ rank: number }>();
  const billers: (Biller & { rank: number })[] = [];
  let cursor: string | undefined;
  do {
    const page = await selectPageById(query, 'id', {
      cursor,
      limit: BILLERS_PER_QUERY,
    });
    billers.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return billers.sort((left, right) => left.rank - right.rank);
}

/** Caches each country's index in this process until the stored catalogue changes. */
export function createIndexLoader(database: Database): IndexLoader {
  const cache = new Map<BillCountry, CachedIndex>();

  async function buildIndex(country: BillCountry): Promise<SearchIndex> {
    try {
      return await buildSearchIndex(await listBillers(database, country));
    } catch (error) {
      cache.delete(country);
      throw error;
    }
  }

  return async country => {
    const latestSync = await findLatestSync(database);
    if (!latestSync) {
      throw new ApiError('rail_unavailable', 'No catalogue has been synced');
    }
    let cached = cache.get(country);
    if (!cached || cached.version < latestSync.version) {
      cached = { version: latestSync.version, index: buildIndex(country) };
      cache.set(country, cached);
    }
    return cached.index;
  };
}
