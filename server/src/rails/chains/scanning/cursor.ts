import { sql } from 'kysely';
import type { ChainContext } from '../ChainContext';
import type { BlockRange } from '../ChainNode';
import type { ChainCursorRow } from '../tables';
import type { OwnTransfer } from './listOwnTransfers';

export async function ensureCursor({
  database,
  network,
  startBlock,
}: ChainContext): Promise<ChainCursorRow> {
  await database
    .insertInto('chainCursors')
    .values({
      network,
      finalBlock: startBlock - 1,
      sightedBlock: startBlock - 1,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return database
    .selectFrom('chainCursors')
    .selectAll()
    .where('network', '=', network)
    .executeTakeFirstOrThrow();
}

export async function advanceSightedBlock(
  { database, network }: ChainContext,
  sightedBlock: number,
): Promise<void> {
  await database
    .updateTable('chainCursors')
    .set({ sightedBlock })
    .where('network', '=', network)
    .execute();
}

async function updateUnsweptBalances(
  { database, network }: ChainContext,
  { sender, senderOwner, recipient, recipientOwner, asset, units }: OwnTransfer,
): Promise<void> {
  const changes = [
    { address: sender, owner: senderOwner, change: -units },
    { address: recipient, owner: recipientOwner, change: units },
  ].filter(({ owner }) => owner?.kind === 'deposit_address');
  for (const { address, change } of changes) {
    await database
      .insertInto('unsweptBalances')
      .values({ network, address, currency: asset, units: String(change) })
      .onConflict(conflict =>
        conflict
          .columns(['network', 'address', 'currency'])
          .doUpdateSet({ units: sql`unswept_balances.units + excluded.units` }),
      )
      .execute();
  }
}

/** Moves the cursor past `range` and counts its transfers, unless another pass already has. */
export function advanceFinalBlock(
  context: ChainContext,
  { fromBlock, toBlock }: BlockRange,
  transfers: OwnTransfer[],
): Promise<void> {
  return context.database.transaction().execute(async database => {
    const { numUpdatedRows } = await database
      .updateTable('chainCursors')
      .set({ finalBlock: toBlock })
      .where('network', '=', context.network)
      .where('finalBlock', '=', fromBlock - 1)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) {
      return;
    }
    for (const transfer of transfers) {
      await updateUnsweptBalances({ ...context, database }, transfer);
    }
  });
}
