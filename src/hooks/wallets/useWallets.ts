import { walletRoutes, type WalletList } from '@orilla/contract/wallets';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';

// Live events keep the balances current, so each screen of a flow need not fetch them again.
export const MAX_AGE_ON_MOUNT_MS = 30_000;

export function useWallets<Data = WalletList>(
  select?: (wallets: WalletList) => Data,
): UseQueryResult<Data> {
  return useApiQuery(
    walletRoutes.listWallets,
    {},
    {
      select,
      refetchOnMount: query => query.isStaleByTime(MAX_AGE_ON_MOUNT_MS),
    },
  );
}
