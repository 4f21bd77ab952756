import type { Network } from '@orilla/contract/currency';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { requireRail } from '../rails/requireRail';
import { assertOutgoingNotPaused } from '../restore/pause';

export async function allocateDerivationIndex(
  database: Database,
): Promise<number> {
  const { index } = await database
    .selectNoFrom(
      sql<number>`nextval('deposit_address_indexes')::integer`.as('index'),
    )
    .executeTakeFirstOrThrow();
  return index;
}

/** Returns the holder's address on `network`, and allocates it on first use. */
export async function ensureDepositAddress(
  { database, rails }: ServerContext,
  profileId: string,
  network: Network,
): Promise<string> {
  const rail = requireRail(
    rails.depositAddresses?.[network],
    `${network} deposits`,
  );
  const addressQuery = database
    .selectFrom('depositAddresses')
    .select('address')
    .where('profileId', '=', profileId)
    .where('network', '=', network);
  const storedRow = await addressQuery.executeTakeFirst();
  if (storedRow) {
    return storedRow.address;
  }

  await assertOutgoingNotPaused(database);
  const derivationIndex = await allocateDerivationIndex(database);
  const address = rail.deriveAddress(derivationIndex);
  await database
    .insertInto('depositAddresses')
    .values({ profileId, network, derivationIndex, address })
    .onConflict(conflict =>
      conflict.columns(['profileId', 'network']).doNothing(),
    )
    .execute();
  return (await addressQuery.executeTakeFirstOrThrow()).address;
}
