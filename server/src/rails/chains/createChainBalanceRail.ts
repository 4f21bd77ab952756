import type { Network } from '@orilla/contract/currency';
import type { BalanceRail } from '../balances/BalanceRail';
import { getChainHoldings } from './getChainHoldings';

export function createChainBalanceRail(network: Network): BalanceRail {
  return {
    async listBalances(context) {
      const holdings = await getChainHoldings(context, network);
      return holdings.map(({ currency, totalBalance }) => ({
        currency,
        amount: totalBalance,
      }));
    },
  };
}
