import type { BillCountry } from '@orilla/contract/billers';
import { ApiError } from '@orilla/contract/errors';
import type { Database } from '../database/tables';
import { buildSearchIndex, type SearchIndex } from './buildSearchIndex';
import { findLatestSync } from './syncCatalogue';

export type IndexLoader = (country: BillCountry) => Promise<SearchIndex>;

interface CachedIndex {
  version: number;
  /** A promise, so that concurrent requests share one build. */
  index: Promise<SearchIndex>;
}

/** Caches each country's index in this process until the stored catalogue changes. */
export function createIndexLoader(database: Database): IndexLoader {
  const cache = new Map<BillCountry, CachedIndex>();

  async function buildIndex(country: BillCountry): Promise<SearchIndex> {
    try {
      const billers = await database
        .selectFrom('billers')
        .selectAll()
        .where('country', '=', country)
        .where('rank', 'is not', null)
        .orderBy('rank')
        .execute();
      return await buildSearchIndex(billers);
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
