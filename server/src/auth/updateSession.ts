import type { Updateable } from 'kysely';
import type { Database } from '../database/tables';
import type { SessionsTable } from './tables';

export async function updateSession(
  database: Database,
  sessionId: string,
  changes: Updateable<SessionsTable>,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set(changes)
    .where('id', '=', sessionId)
    .execute();
}
