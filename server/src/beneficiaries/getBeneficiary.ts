import type { Beneficiary } from '@orilla/contract/beneficiaries';
import { ApiError } from '@orilla/contract/errors';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../database/tables';
import { BENEFICIARY_COLUMNS } from './tables';

/** Selects the holder's beneficiaries, except the removed ones. */
export function selectBeneficiaries(
  database: Database,
  profileId: string,
): SelectQueryBuilder<Tables, 'beneficiaries', Beneficiary> {
  return database
    .selectFrom('beneficiaries')
    .select(BENEFICIARY_COLUMNS)
    .where('profileId', '=', profileId)
    .where('removedAt', 'is', null);
}

/** Throws `not_found` if the beneficiary is removed or belongs to another holder. */
export function getBeneficiary(
  database: Database,
  profileId: string,
  id: string,
): Promise<Beneficiary> {
  return selectBeneficiaries(database, profileId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}

export function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `Beneficiary "${id}" does not exist`);
}
