import type { Database } from '../database/tables';
import { deleteOwnedJobs } from '../jobs/job';
import { TABLE_POLICIES } from './personalData';
import { toUntypedDatabase, type UntypedPolicy } from './TablePolicy';

async function eraseRows(
  database: Database,
  profileId: string,
  table: string,
  { erasure, ownerColumn = 'profileId' }: UntypedPolicy,
): Promise<void> {
  if (typeof erasure === 'function') {
    await erasure(database, profileId);
  } else if (erasure === 'delete') {
    await toUntypedDatabase(database)
      .deleteFrom(table)
      .where(ownerColumn, '=', profileId)
      .execute();
  } else if (erasure !== 'keep') {
    const blanks = Object.entries(erasure.blank);
    await toUntypedDatabase(database)
      .updateTable(table)
      .set(erasure.blank)
      .where(ownerColumn, '=', profileId)
      .where(({ eb, or }) =>
        or(
          blanks.map(([column, blank]) =>
            eb(column, 'is distinct from', blank),
          ),
        ),
      )
      .execute();
  }
}

/** Applies the erasure of every table, and deletes the holder's queued messages. */
export async function erasePersonalData(
  database: Database,
  profileId: string,
): Promise<void> {
  for (const [table, policy] of TABLE_POLICIES) {
    await eraseRows(database, profileId, table, policy);
  }
  await deleteOwnedJobs(database, profileId);
}
