import type { Page, PageQuery } from '@orilla/contract/common';
import type { AuditEntry } from '@orilla/contract/staff/audit';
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
    ])
    .where(({ and }) => and({ staffId, profileId }));
  const page = await selectPageById(query, 'entry.id', pageQuery);
  return mapPage(page, row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}
