import type { Network } from '@orilla/contract/currency';
import type { ServerContext } from '../../context';
import { detectRestore } from '../../restore/detectRestore';
import { hasOpenAlert } from './alerts';
import { loadChainContext } from './ChainContext';
import { scanChain } from './scanning/scanChain';
import { sendQueuedTransfers } from './sending/sendQueuedTransfers';
import { queueSweeps } from './sending/sweeps';
import { trackSentTransfers } from './sending/trackSentTransfers';

/** One pass over a network. It may be interrupted anywhere, and may overlap with another pass. */
export async function syncChain(
  serverContext: ServerContext,
  network: Network,
): Promise<void> {
  // The database can fail over to an older replica under a running worker.
  await detectRestore(serverContext);
  const context = await loadChainContext(serverContext, network);
  const heads = await context.node.getHeads();
  const isCaughtUp = await scanChain(context, heads);
  // An unread block may hold a payout that a restored database believes to be unsent.
  if (!isCaughtUp) {
    return;
  }
  await trackSentTransfers(context, heads);
  if (!(await hasOpenAlert(context))) {
    await sendQueuedTransfers(context);
    await queueSweeps(context);
  }
}
