import type { ChainContext } from '../ChainContext';
import type { BlockRange, ChainHeads } from '../ChainNode';
import { advanceFinalBlock, advanceSightedBlock, ensureCursor } from './cursor';
import {
  clearSightings,
  creditTransfer,
  recordSighting,
} from './incomingTransfers';
import { listOwnTransfers } from './listOwnTransfers';
import { matchOutgoingTransfer } from './matchOutgoingTransfer';

/** Keeps a pass short while it catches up, so that the worker can stop. */
const MAX_BATCHES_PER_PASS = 10;

async function scanFinalBlocks(
  context: ChainContext,
  range: BlockRange,
): Promise<void> {
  const transfers = await listOwnTransfers(context, range, 'final');
  for (const transfer of transfers) {
    if (transfer.senderOwner) {
      await matchOutgoingTransfer(context, transfer, 'final');
    }
    await creditTransfer(context, transfer);
  }
  await clearSightings(context, range.toBlock);
  await advanceFinalBlock(context, range, transfers);
}

async function scanRecentBlocks(
  context: ChainContext,
  range: BlockRange,
): Promise<void> {
  for (const transfer of await listOwnTransfers(context, range, 'latest')) {
    if (transfer.senderOwner) {
      await matchOutgoingTransfer(context, transfer, 'latest');
    }
    await recordSighting(context, transfer);
  }
  await advanceSightedBlock(context, range.toBlock);
}

/** Returns whether it reached the end of `range`. */
async function scanInBatches(
  context: ChainContext,
  range: BlockRange,
  scanBatch: (context: ChainContext, batch: BlockRange) => Promise<void>,
): Promise<boolean> {
  let { fromBlock } = range;
  for (
    let batchCount = 0;
    batchCount < MAX_BATCHES_PER_PASS && fromBlock <= range.toBlock;
    batchCount++
  ) {
    const toBlock = Math.min(
      fromBlock + context.node.blocksPerBatch - 1,
      range.toBlock,
    );
    await scanBatch(context, { fromBlock, toBlock });
    fromBlock = toBlock + 1;
  }
  return fromBlock > range.toBlock;
}

/**
 * Reads each block twice: when it is new, to show deposits as pending, and when it is final, to
 * credit them. Returns whether every block up to `heads` has been read.
 */
export async function scanChain(
  context: ChainContext,
  heads: ChainHeads,
): Promise<boolean> {
  const cursor = await ensureCursor(context);
  const finalRange = {
    fromBlock: cursor.finalBlock + 1,
    toBlock: heads.finalBlock,
  };
  const recentRange = {
    fromBlock: Math.max(cursor.sightedBlock, heads.finalBlock) + 1,
    toBlock: heads.latestBlock,
  };
  return (
    (await scanInBatches(context, finalRange, scanFinalBlocks)) &&
    scanInBatches(context, recentRange, scanRecentBlocks)
  );
}
