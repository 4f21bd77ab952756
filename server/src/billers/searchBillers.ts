import type { BillerFilter, BillerMatch } from '@orilla/contract/billers';
import type { Page, PageQuery } from '@orilla/contract/common';
import { z } from 'zod';
import { buildPage, decodeCursor, mapPage } from '../database/pagination';
import type { Database } from '../database/tables';
import type { SearchIndex } from './buildSearchIndex';
import { findMatches } from './findMatches';

const RECENT_PAYMENT_COUNT = 20;

async function listRecentBillerIds(
  database: Database,
  profileId: string,
): Promise<string[]> {
  const payments = await database
    .selectFrom('billPayments')
    .select('billerId')
    .where('profileId', '=', profileId)
    .orderBy('id', 'desc')
    .limit(RECENT_PAYMENT_COUNT)
    .execute();
  return payments.map(payment => payment.billerId);
}

export async function searchBillers(
  database: Database,
  index: SearchIndex,
  profileId: string,
  { q, category, cursor, limit }: BillerFilter & PageQuery,
): Promise<Page<BillerMatch>> {
  const recentIds = await listRecentBillerIds(database, profileId);
  const matches = findMatches(index, {
    q,
    category,
    preferredIds: recentIds,
    startPosition: cursor ? decodeCursor(cursor, z.int().min(0)) : 0,
    limit: limit + 1,
  });
  const page = buildPage(matches, limit, match => match.position + 1);
  return mapPage(page, ({ biller }) => ({
    ...biller,
    isRecent: recentIds.includes(biller.id),
  }));
}
