import type { Currency } from '@orilla/contract/currency';
import { walletRoutes, type Wallet } from '@orilla/contract/wallets';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';

export function useWallet(
  currency: Currency,
): UseQueryResult<Wallet | undefined> {
  return useApiQuery(
    walletRoutes.listWallets,
    {},
    {
      select: ({ items }) => items.find(wallet => wallet.currency === currency),
    },
  );
}
