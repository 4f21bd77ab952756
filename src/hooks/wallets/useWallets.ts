import { walletRoutes, type WalletList } from '@orilla/contract/wallets';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';

export function useWallets(): UseQueryResult<WalletList> {
  return useApiQuery(walletRoutes.listWallets, {});
}
