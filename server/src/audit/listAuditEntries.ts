import type { Page, PageQuery } from '@orilla/contract/common';
import type { AuditEntry } from '@orilla/contract/staff/audit';
import { filterInIndexOrder } from '../database/filterInIndexOrder';
import { mapPage, selectPageById } from '../database/pagination';
import type { Database } from '../database/tables';

export async function listAuditEntries(
  database: Database,
  {
    staffId,
    profileId,
    ...pageQuery
  }: PageQuery & { staffId?: string; profileId?: string },
): Promise<Page<AuditEntry>> {
  const query = database
    .selectFrom('auditEntries as entry')
    .leftJoin('staffMembers as actor', 'actor.id', 'entry.staffId')
    .leftJoin('staffMembers as target', 'target.id', 'entry.targetId')
    .leftJoin('profiles', 'profiles.id', 'entry.profileId')
    .selectAll('entry')
    .select([
      'actor.fullName as staffName',
      'target.fullName as targetName',
      'profiles.fullName as holderName',
    ]);
  const page = await selectPageById(
    profileId
      ? filterInIndexOrder(query, 'entry.profileId', profileId).where(
          ({ and }) => and({ staffId }),
        )
      : filterInIndexOrder(query, 'entry.staffId', staffId),
    'entry.id',
    pageQuery,
  );
  return mapPage(page, row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}
