import type { Database } from '../database/tables';
import type { Ledger } from '../ledger/withLedger';
import type { ProfilesTable } from '../profiles/tables';

export async function updateDeletion(
  { database, live }: Ledger,
  profileId: string,
  changes: Partial<
    Pick<ProfilesTable, 'deletionRequestedAt' | 'erasureDueAt' | 'erasedAt'>
  >,
): Promise<void> {
  await database
    .updateTable('profiles')
    .set(changes)
    .where('id', '=', profileId)
    .execute();
  live.publish(profileId, { type: 'changed', paths: ['/profile'] });
}

export async function hasMoneyMoved(
  database: Database,
  profileId: string,
): Promise<boolean> {
  const wallet = await database
    .selectFrom('wallets')
    .select('id')
    .where('profileId', '=', profileId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('journalEntries').whereRef('walletId', '=', 'wallets.id'),
      ),
    )
    .executeTakeFirst();
  return wallet !== undefined;
}
