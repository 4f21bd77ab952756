import { getBankName } from '@orilla/contract/accounts/bankNames';
import {
  MAX_BENEFICIARY_COUNT,
  type Beneficiary,
  type BeneficiaryRequest,
} from '@orilla/contract/beneficiaries';
import { ApiError } from '@orilla/contract/errors';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { selectBeneficiaries } from './getBeneficiary';
import { resolveAccount } from './resolveAccount';
import { BENEFICIARY_COLUMNS } from './tables';

/** Saves a beneficiary. If its account and currency are already saved, updates that one's names and tax id. */
export async function saveBeneficiary(
  { database, clock }: ServerContext,
  profileId: string,
  request: BeneficiaryRequest,
): Promise<Beneficiary> {
  const { name, nickname, currency } = request;
  const account = resolveAccount(request);

  return database.transaction().execute(async transaction => {
    // The lock makes concurrent requests count each other's rows.
    await transaction
      .selectFrom('profiles')
      .select('id')
      .where('id', '=', profileId)
      .forNoKeyUpdate()
      .execute();
    const beneficiary = await transaction
      .insertInto('beneficiaries')
      .values({
        ...account,
        id: uuidv7(),
        profileId,
        name,
        nickname,
        currency,
        bankName: getBankName(account),
        createdAt: clock.now(),
      })
      .onConflict(conflict =>
        conflict
          .columns(['profileId', 'accountRef', 'currency'])
          .where('removedAt', 'is', null)
          .doUpdateSet({ name, nickname, taxId: account.taxId ?? undefined }),
      )
      .returning(BENEFICIARY_COLUMNS)
      .executeTakeFirstOrThrow();
    await assertWithinLimit(transaction, profileId);
    return beneficiary;
  });
}

async function assertWithinLimit(
  database: Database,
  profileId: string,
): Promise<void> {
  const excessRow = await selectBeneficiaries(database, profileId)
    .offset(MAX_BENEFICIARY_COUNT)
    .executeTakeFirst();
  if (excessRow) {
    throw new ApiError(
      'beneficiary_limit_reached',
      `A holder can save at most ${MAX_BENEFICIARY_COUNT} beneficiaries`,
    );
  }
}
