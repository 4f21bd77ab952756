import { ApiError } from '@orilla/contract/errors';
import type { Account } from '../ledger/account';
import type { CardRow } from './tables';

/** Throws `not_found` unless `walletId` is a wallet of `account`. */
export function getFunding(
  account: Account,
  walletId: string,
): Pick<CardRow, 'fundingWalletId' | 'fundingCurrency'> {
  const wallet = Object.values(account.wallets).find(
    ({ id }) => id === walletId,
  );
  if (!wallet) {
    throw new ApiError('not_found', `Wallet "${walletId}" does not exist`);
  }
  return { fundingWalletId: wallet.id, fundingCurrency: wallet.currency };
}
