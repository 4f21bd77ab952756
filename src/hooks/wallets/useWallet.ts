import type { Currency } from '@orilla/contract/currency';
import type { Wallet } from '@orilla/contract/wallets';
import type { UseQueryResult } from '@tanstack/react-query';
import { useWallets } from './useWallets';

export function useWallet(
  currency: Currency,
): UseQueryResult<Wallet | undefined> {
  return useWallets(({ items }) =>
    items.find(wallet => wallet.currency === currency),
  );
}
