import type { ChainContext } from '../ChainContext';
import { describeError } from '../describeError';
import type { ChainTransferRow } from '../tables';

/** An error leaves its transfer to the next pass, and does not block the others. */
export async function advanceEach(
  { logger, network }: ChainContext,
  transfers: ChainTransferRow[],
  advanceTransfer: (transfer: ChainTransferRow) => Promise<void>,
): Promise<void> {
  for (const transfer of transfers) {
    try {
      await advanceTransfer(transfer);
    } catch (error) {
      logger.warn(
        { network, transferId: transfer.id, cause: describeError(error) },
        'Chain transfer did not advance',
      );
    }
  }
}
