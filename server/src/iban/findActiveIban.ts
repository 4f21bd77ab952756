import type { NotNull } from 'kysely';
import type { Database } from '../database/tables';

export interface ActiveIban {
  iban: string;
  bic: string;
}

export function findActiveIban(
  database: Database,
  profileId: string,
): Promise<ActiveIban | undefined> {
  return database
    .selectFrom('ibans')
    .select(['iban', 'bic'])
    .where('profileId', '=', profileId)
    .where('status', '=', 'active')
    .$narrowType<{ iban: NotNull; bic: NotNull }>()
    .executeTakeFirst();
}
