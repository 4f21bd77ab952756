import type { IncomingDeposit } from '../../../incoming/depositRecords';
import {
  completeDeposit,
  dropDeposit,
  recordDeposit,
} from '../../../incoming/deposits';
import { withLedger } from '../../../ledger/withLedger';
import { holdInSuspense } from '../../../suspense/holdInSuspense';
import type { ChainContext } from '../ChainContext';
import { toTokenAmount, toTokenUnits } from '../tokenUnits';
import type { OwnTransfer } from './listOwnTransfers';

/** Spammers send dust to every busy address, which would flood the suspense queue. */
const HOT_WALLET_DUST_LIMIT = '1';

function toDeposit(
  { network }: ChainContext,
  { key, asset, units, sender, hash }: OwnTransfer,
): Omit<IncomingDeposit, 'profileId'> {
  return {
    rail: network,
    key,
    currency: asset,
    amount: toTokenAmount(units, asset),
    counterparty: sender,
    externalRef: hash,
  };
}

function findProfileId({ recipientOwner }: OwnTransfer): string | null {
  return recipientOwner?.kind === 'deposit_address'
    ? recipientOwner.profileId
    : null;
}

/** False for a transfer that we sent, such as a sweep, and for dust on the hot wallet. */
function isNewMoney({
  senderOwner,
  recipientOwner,
  asset,
  units,
}: OwnTransfer): boolean {
  if (recipientOwner?.kind === 'hot_wallet') {
    return !senderOwner && units >= toTokenUnits(HOT_WALLET_DUST_LIMIT, asset);
  }
  return recipientOwner !== undefined;
}

/** Shows a transfer that is not final yet to its holder, if it has one. */
export async function recordSighting(
  context: ChainContext,
  transfer: OwnTransfer,
): Promise<void> {
  const profileId = findProfileId(transfer);
  if (!profileId) {
    return;
  }
  const { key, blockNumber } = transfer;
  await context.database
    .insertInto('chainSightings')
    .values({ network: context.network, key, blockNumber })
    .onConflict(conflict =>
      conflict.columns(['network', 'key']).doUpdateSet({ blockNumber }),
    )
    .execute();
  await recordDeposit(context, { ...toDeposit(context, transfer), profileId });
}

/** Credits a final transfer to its holder, or to suspense if the address has none. */
export async function creditTransfer(
  context: ChainContext,
  transfer: OwnTransfer,
): Promise<void> {
  const deposit = toDeposit(context, transfer);
  const profileId = findProfileId(transfer);
  if (profileId) {
    await completeDeposit(context, { ...deposit, profileId });
  } else if (isNewMoney(transfer)) {
    await withLedger(context, [], ledger =>
      holdInSuspense(ledger, {
        ...deposit,
        reason: 'unknown_recipient',
        senderAccount: transfer.sender,
        description: `Paid to address ${transfer.recipient}`,
      }),
    );
  }
}

/** Drops the deposits that were sighted up to `finalBlock` and are still pending. */
export async function clearSightings(
  context: ChainContext,
  finalBlock: number,
): Promise<void> {
  const { database, network } = context;
  const sightings = await database
    .selectFrom('chainSightings')
    .select('key')
    .where('network', '=', network)
    .where('blockNumber', '<=', finalBlock)
    .execute();
  for (const { key } of sightings) {
    await dropDeposit(context, { rail: network, key });
    await database
      .deleteFrom('chainSightings')
      .where('network', '=', network)
      .where('key', '=', key)
      .execute();
  }
}
