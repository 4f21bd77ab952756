import type { Page, PageQuery } from '@orilla/contract/common';
import type {
  PriceChange,
  TreasuryCurrency,
} from '@orilla/contract/staff/treasury';
import { mapPage, selectPageById } from '../database/pagination';
import type { Database } from '../database/tables';

export async function listPriceChanges(
  database: Database,
  { currency, ...pageQuery }: PageQuery & { currency?: TreasuryCurrency },
): Promise<Page<PriceChange>> {
  const query = database
    .selectFrom('treasuryPriceChanges as change')
    .innerJoin('staffMembers as author', 'author.id', 'change.staffId')
    .leftJoin('staffMembers as approver', 'approver.id', 'change.approverId')
    .selectAll('change')
    .select([
      'author.fullName as staffName',
      'approver.fullName as approverName',
    ])
    .where(({ and }) => and({ currency }));
  const page = await selectPageById(query, 'change.id', pageQuery);
  return mapPage(page, row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}
