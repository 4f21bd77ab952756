import type { Database } from '../database/tables';
import {
  extractCreditorReference,
  generateCreditorReference,
} from './creditorReference';

/** Returns the holder's reference for transfers to the collection account. */
export async function ensureDepositReference(
  database: Database,
  profileId: string,
): Promise<string> {
  await database
    .insertInto('depositReferences')
    .values({ profileId, reference: generateCreditorReference() })
    .onConflict(conflict => conflict.column('profileId').doNothing())
    .execute();
  const { reference } = await database
    .selectFrom('depositReferences')
    .select('reference')
    .where('profileId', '=', profileId)
    .executeTakeFirstOrThrow();
  return reference;
}

export async function findProfileIdByRemittance(
  database: Database,
  remittanceText: string,
): Promise<string | undefined> {
  const reference = extractCreditorReference(remittanceText);
  if (!reference) {
    return undefined;
  }
  const row = await database
    .selectFrom('depositReferences')
    .select('profileId')
    .where('reference', '=', reference)
    .executeTakeFirst();
  return row?.profileId;
}
