import { Decimal } from '@orilla/contract/amount';
import type { Currency } from '@orilla/contract/currency';
import { getAccount } from '../ledger/account';
import { assertStorableAmount } from '../ledger/amounts';
import { buildTransaction, postRows, postJournal } from '../ledger/posting';
import type { HouseAccount } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import { sendDebtNotice, sendTransactionNotice } from '../notices/moneyNotices';

interface Adjustment {
  profileId: string;
  currency: Currency;
  /** Negative for a debit, which may take the wallet below zero. */
  amount: string;
  houseAccount: HouseAccount;
}

/** Changes a balance with an `adjustment` transaction, and tells the holder. */
export async function adjustWallet(
  ledger: Ledger,
  { profileId, currency, amount, houseAccount }: Adjustment,
): Promise<void> {
  const wallet = (await getAccount(ledger, profileId)).wallets[currency];
  assertStorableAmount(new Decimal(wallet.balance).plus(amount).abs());
  const transaction = buildTransaction(
    wallet,
    { type: 'adjustment', status: 'completed', amount },
    ledger.now,
  );
  await postRows(ledger, { transactions: [transaction] });
  await postJournal(ledger, {
    from: houseAccount,
    to: transaction,
    currency,
    amount,
  });

  if (new Decimal(amount).gt('0')) {
    await sendTransactionNotice(ledger, 'correction_credited', transaction);
  } else {
    await sendTransactionNotice(ledger, 'correction_debited', transaction);
    await sendDebtNotice(ledger, transaction);
  }
}
