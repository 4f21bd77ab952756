import { sql } from 'kysely';
import type { ChainContext } from '../ChainContext';
import type { BlockRange, Finality, TransferLog } from '../ChainNode';

type AddressOwner =
  | { kind: 'hot_wallet' }
  | { kind: 'deposit_address'; profileId: string | null };

/** A transfer from or to an address of ours. */
export interface OwnTransfer extends TransferLog {
  /** Stays the same when the transaction is mined again, which a log's index in its block does not. */
  key: string;
  senderOwner?: AddressOwner;
  recipientOwner?: AddressOwner;
}

async function findOwners(
  { database, network, keys }: ChainContext,
  logs: TransferLog[],
): Promise<Map<string, AddressOwner>> {
  const addresses = new Set(logs.flatMap(log => [log.sender, log.recipient]));
  const rows = await database
    .selectFrom('depositAddresses')
    .select(['address', 'profileId'])
    .where('network', '=', network)
    .where('address', '=', sql<string>`any(${[...addresses]})`)
    .execute();
  const owners = new Map<string, AddressOwner>(
    rows.map(({ address, profileId }) => [
      address,
      { kind: 'deposit_address', profileId },
    ]),
  );
  return owners.set(keys.hotWalletAddress, { kind: 'hot_wallet' });
}

/** Looks the range's addresses up in an index, so the cost does not depend on how many we have. */
export async function listOwnTransfers(
  context: ChainContext,
  range: BlockRange,
  finality: Finality,
): Promise<OwnTransfer[]> {
  const allLogs = await context.node.listTransferLogs(range, finality);
  // Anyone can emit a zero-value transfer from any address.
  const logs = allLogs.filter(log => log.units > 0n);
  const owners = await findOwners(context, logs);
  const occurrenceCounts = new Map<string, number>();
  return logs
    .filter(log => owners.has(log.sender) || owners.has(log.recipient))
    .map(log => {
      const keyPrefix = `${log.hash}:${log.asset}:${log.recipient}`;
      const occurrenceIndex = occurrenceCounts.get(keyPrefix) ?? 0;
      occurrenceCounts.set(keyPrefix, occurrenceIndex + 1);
      return {
        ...log,
        key: `${keyPrefix}:${occurrenceIndex}`,
        senderOwner: owners.get(log.sender),
        recipientOwner: owners.get(log.recipient),
      };
    });
}
