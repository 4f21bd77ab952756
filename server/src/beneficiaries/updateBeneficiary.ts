import type {
  Beneficiary,
  BeneficiaryNames,
} from '@orilla/contract/beneficiaries';
import type { Database } from '../database/tables';
import { createNotFoundError } from './getBeneficiary';
import { BENEFICIARY_COLUMNS } from './tables';

/** The account itself never changes, so a queued payout goes where the holder confirmed it. */
export function updateBeneficiary(
  database: Database,
  profileId: string,
  id: string,
  changes: BeneficiaryNames | { removedAt: Date },
): Promise<Beneficiary> {
  return database
    .updateTable('beneficiaries')
    .set(changes)
    .where('id', '=', id)
    .where('profileId', '=', profileId)
    .where('removedAt', 'is', null)
    .returning(BENEFICIARY_COLUMNS)
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}
