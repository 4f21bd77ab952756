import { Decimal } from '@orilla/contract/amount';
import type { Currency } from '@orilla/contract/currency';
import { isRemainder } from '@orilla/contract/deletion';
import { ApiError } from '@orilla/contract/errors';
import type { Transaction } from '@orilla/contract/transactions';
import { getAccount } from '../ledger/account';
import { assertOutflowsAllowed } from '../ledger/guards';
import type { Ledger } from '../ledger/withLedger';
import { getProfileRow } from '../profiles/getProfile';
import { getLastKnownPrices } from '../rates/getPrices';
import { toTransaction } from '../transactions/toTransaction';
import { findWalletBlocker } from './listBlockers';
import { postAdjustment } from './postAdjustment';

/** `amount` must be the whole available balance, so the holder gives up only what they saw. */
export async function forfeitRemainder(
  ledger: Ledger,
  profileId: string,
  { currency, amount }: { currency: Currency; amount: string },
): Promise<Transaction> {
  const profile = await getProfileRow(ledger.database, profileId);
  if (!profile.deletionRequestedAt) {
    throw new ApiError('conflict', 'No deletion has been requested');
  }
  const account = await getAccount(ledger, profileId);
  const wallet = account.wallets[currency];
  assertOutflowsAllowed(account, currency, ledger.now);

  const prices = await getLastKnownPrices(ledger.database);
  const blocker = findWalletBlocker(ledger, prices, wallet);
  if (blocker?.kind !== 'balance' || !new Decimal(amount).eq(blocker.amount)) {
    throw new ApiError(
      'conflict',
      `"amount" is not the available ${currency} balance`,
    );
  }
  if (!isRemainder(blocker)) {
    throw new ApiError(
      'conflict',
      `The ${currency} balance can be withdrawn and exchanged`,
    );
  }
  return toTransaction(
    await postAdjustment(ledger, { from: wallet, to: 'adjustments', amount }),
  );
}
