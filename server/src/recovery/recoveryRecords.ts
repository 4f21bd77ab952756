import { ApiError } from '@orilla/contract/errors';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { withLedger, type Ledger } from '../ledger/withLedger';
import type { RecoveryRow } from './tables';

export type ImageIds = Pick<RecoveryRow, 'passportImageId' | 'selfieImageId'>;

export function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `Recovery "${id}" does not exist`);
}

/** Runs `operation` with the recovery's holder and then its row locked. */
export async function withLockedRecovery<Result>(
  context: ServerContext,
  id: string,
  operation: (ledger: Ledger, recovery: RecoveryRow) => Promise<Result>,
): Promise<Result> {
  const readRow = (database: Database): Promise<RecoveryRow> =>
    database
      .selectFrom('recoveries')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError(id));

  const { profileId } = await readRow(context.database);
  return withLedger(context, profileId ? [profileId] : [], async ledger =>
    operation(ledger, await readRow(ledger.database)),
  );
}

export async function updateRecovery(
  database: Database,
  id: string,
  changes: Partial<RecoveryRow>,
): Promise<void> {
  await database
    .updateTable('recoveries')
    .set(changes)
    .where('id', '=', id)
    .execute();
}

export async function eraseRecovery(
  database: Database,
  { id, passportImageId, selfieImageId }: RecoveryRow,
): Promise<void> {
  await database.deleteFrom('recoveries').where('id', '=', id).execute();
  await database
    .deleteFrom('identityImages')
    .where('id', 'in', [passportImageId, selfieImageId])
    .execute();
}

export function findFirstCheck(
  database: Database,
  profileId: string | null,
): Promise<ImageIds | undefined> {
  return database
    .selectFrom('kycChecks')
    .select(['passportImageId', 'selfieImageId'])
    .where('profileId', '=', profileId)
    .where('status', '=', 'approved')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
}
