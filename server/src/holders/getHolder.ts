import { ApiError } from '@orilla/contract/errors';
import type { Holder, HolderReceipt } from '@orilla/contract/staff/holders';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { getAccount } from '../ledger/account';
import { findPurgeDate } from '../privacy/sealedRecords';
import { toProfile } from '../profiles/getProfile';
import { getLastKnownPrices } from '../rates/getPrices';
import { getReceipt } from '../transactions/getReceipt';
import { toWalletList } from '../wallets/toWalletList';

export async function getHolder(
  context: ServerContext,
  id: string,
): Promise<Holder> {
  const { database, clock } = context;
  const row = await database
    .selectFrom('profiles')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Holder "${id}" does not exist`),
    );
  const account = await getAccount({ database, now: clock.now() }, id);
  const { items: wallets } = toWalletList(
    { ...account, locale: 'en', displayCurrency: 'EUR' },
    await getLastKnownPrices(database),
  );
  const sealedUntil = await findPurgeDate(context, id);
  return {
    ...toProfile(row),
    lockedAt: row.lockedAt?.toISOString() ?? null,
    erasureDueAt: row.erasureDueAt?.toISOString() ?? null,
    erasedAt: row.erasedAt?.toISOString() ?? null,
    sealedUntil: sealedUntil?.toISOString() ?? null,
    wallets,
  };
}

export async function getHolderReceipt(
  database: Database,
  id: string,
): Promise<HolderReceipt> {
  const { profileId, holderName } = await database
    .selectFrom('transactions')
    .innerJoin('profiles', 'profiles.id', 'transactions.profileId')
    .select(['profileId', 'fullName as holderName'])
    .where('transactions.id', '=', id)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Transaction "${id}" does not exist`),
    );
  return { ...(await getReceipt(database, profileId, id)), holderName };
}
