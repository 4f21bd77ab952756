import { ApiError } from '@orilla/contract/errors';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

// As a subquery, it is evaluated once for a statement.
const FINGERPRINT_SQL = '(select get_database_fingerprint())';

export const CURRENT_FINGERPRINT = sql.raw<string>(FINGERPRINT_SQL);

/** True on a restored database from its first statement, before any process has noticed the restore. */
export const IS_OUTGOING_PAUSED_SQL = `not exists (
  select from database_epochs where fingerprint = ${FINGERPRINT_SQL} and resumed_at is not null
)`;

export async function isOutgoingPaused(database: Database): Promise<boolean> {
  const { isPaused } = await database
    .selectNoFrom(sql.raw<boolean>(IS_OUTGOING_PAUSED_SQL).as('isPaused'))
    .executeTakeFirstOrThrow();
  return isPaused;
}

export async function assertOutgoingNotPaused(
  database: Database,
): Promise<void> {
  if (await isOutgoingPaused(database)) {
    throw new ApiError(
      'rail_unavailable',
      'This operation is paused until the rails are reconciled',
    );
  }
}
