import type { Iban } from '@orilla/contract/iban';
import type { Database } from '../database/tables';
import type { IbansTable } from './tables';

export function toIban(row: IbansTable): Iban {
  return {
    id: row.id,
    profileId: row.profileId,
    iban: row.iban,
    bic: row.bic,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function findLatestIban(
  database: Database,
  profileId: string,
): Promise<Iban | null> {
  const row = await database
    .selectFrom('ibans')
    .selectAll()
    .where('profileId', '=', profileId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? toIban(row) : null;
}
