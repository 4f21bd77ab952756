import { isStablecoin, STABLECOIN_NETWORKS } from '@orilla/contract/currency';
import type { RailDependencies } from '../../createContext';
import type { PayoutRail } from '../payout/PayoutRail';
import type { ChainRail } from './ChainRail';
import { queueTransfer, toPayoutResult } from './sending/transferRecords';
import { toTokenUnits } from './tokenUnits';

/** Only queues payouts, and so needs neither a node nor a signing key. `syncChain` sends them. */
export function createChainPayoutRail(
  { database, clock }: RailDependencies,
  { network, keys }: ChainRail,
): PayoutRail {
  return {
    senderAddress: keys.hotWalletAddress,
    async submit({ id, currency, amount, payee }) {
      if (
        !isStablecoin(currency) ||
        !STABLECOIN_NETWORKS[currency].includes(network)
      ) {
        return { status: 'failed', reason: 'rejected_by_rail' };
      }
      await queueTransfer(
        { database, clock, network },
        {
          id,
          purpose: 'payout',
          sender: keys.hotWalletAddress,
          recipient: payee.accountRef,
          asset: currency,
          units: toTokenUnits(amount, currency),
        },
      );
      return { status: 'pending' };
    },
    async enquire(payoutId) {
      const transfer = await database
        .selectFrom('chainTransfers')
        .selectAll()
        .where('id', '=', payoutId)
        .executeTakeFirst();
      return transfer ? toPayoutResult(transfer) : { status: 'unknown' };
    },
  };
}
