import type { LocalCurrency } from '@orilla/contract/partner/common';
import type { LocalAccount } from '@orilla/contract/partner/deposits';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { getProfile } from '../profiles/getProfile';
import { requireRail } from '../rails/requireRail';

/** Returns the holder's account at the partner, and opens it on first use. */
export async function ensureLocalAccount(
  { database, rails }: ServerContext,
  profileId: string,
  currency: LocalCurrency,
): Promise<LocalAccount> {
  const rail = requireRail(rails.localDeposits, `${currency} deposits`);
  const accountQuery = database
    .selectFrom('localAccounts')
    .select(['accountRef', 'alias', 'bankName', 'holderName'])
    .where('profileId', '=', profileId)
    .where('currency', '=', currency);
  const storedAccount = await accountQuery.executeTakeFirst();
  if (storedAccount) {
    return storedAccount;
  }

  const { fullName } = await getProfile(database, profileId);
  const account = await rail.openAccount({
    holderId: profileId,
    holderName: fullName,
    currency,
  });
  await database
    .insertInto('localAccounts')
    .values({ ...account, profileId, currency })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return accountQuery.executeTakeFirstOrThrow();
}

export async function findProfileIdByLocalAccount(
  database: Database,
  currency: LocalCurrency,
  accountRef: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('localAccounts')
    .select('profileId')
    .where('currency', '=', currency)
    .where('accountRef', '=', accountRef)
    .executeTakeFirst();
  return row?.profileId;
}
