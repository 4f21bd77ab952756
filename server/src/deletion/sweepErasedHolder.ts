import { Decimal, toAmountString } from '@orilla/contract/amount';
import { getAccount, type WalletState } from '../ledger/account';
import type { Ledger } from '../ledger/withLedger';
import { erasePersonalData } from '../privacy/erasePersonalData';
import { holdInSuspense } from '../suspense/holdInSuspense';
import { postAdjustment } from './postAdjustment';

/** Suspense takes money from a rail's house account, so a swept balance passes through this one. */
const SWEEP_RAIL = 'wallet';

async function moveBalanceToSuspense(
  ledger: Ledger,
  wallet: WalletState,
): Promise<void> {
  const { profileId, currency } = wallet;
  const amount = toAmountString(wallet.balance, currency);
  const transaction = await postAdjustment(ledger, {
    from: wallet,
    to: `rail:${SWEEP_RAIL}`,
    amount,
  });
  await holdInSuspense(ledger, {
    rail: SWEEP_RAIL,
    key: transaction.id,
    currency,
    amount,
    reason: 'closed_account',
    description: `Posted to the deleted holder ${profileId}`,
  });
}

/**
 * Cleans up after a late refund, return, recall, clearing or deposit: moves each balance to
 * suspense, even a negative one, and erases the names and notices that came with it.
 */
export async function sweepErasedHolder(
  ledger: Ledger,
  profileId: string,
): Promise<void> {
  const { wallets } = await getAccount(ledger, profileId);
  for (const wallet of Object.values(wallets)) {
    if (!new Decimal(wallet.balance).eq('0')) {
      await moveBalanceToSuspense(ledger, wallet);
    }
  }
  await erasePersonalData(ledger.database, profileId);
}
