import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../../../server/src/context';
import { deriveIban, SANDBOX_BIC } from '../accountNumbers';

/** Gives a holder an IBAN without the eligibility checks or the partner. */
export async function insertActiveIban(
  { database, clock }: ServerContext,
  profileId: string,
): Promise<void> {
  const id = uuidv7();
  await database
    .insertInto('ibans')
    .values({
      id,
      profileId,
      status: 'active',
      iban: deriveIban(id),
      bic: SANDBOX_BIC,
      locationCountry: 'ES',
      createdAt: clock.now(),
    })
    .execute();
}
