import type { PendingChanges } from '@orilla/contract/security';
import type { Database } from '../database/tables';

export async function getPendingChanges(
  database: Database,
  profileId: string,
): Promise<PendingChanges> {
  const { pinResetAt, recoveryAt } = await database
    .selectNoFrom(({ selectFrom }) => [
      selectFrom('pinResets')
        .select('effectiveAt')
        .where('profileId', '=', profileId)
        .as('pinResetAt'),
      selectFrom('recoveries')
        .select('effectiveAt')
        .where('profileId', '=', profileId)
        .where('status', '=', 'approved')
        .as('recoveryAt'),
    ])
    .executeTakeFirstOrThrow();
  return {
    pinResetAt: pinResetAt?.toISOString() ?? null,
    recoveryAt: recoveryAt?.toISOString() ?? null,
  };
}
