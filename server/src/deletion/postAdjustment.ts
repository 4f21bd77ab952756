import type { WalletState } from '../ledger/account';
import { negateAmount } from '../ledger/journal';
import { buildTransaction, postRows, postJournal } from '../ledger/posting';
import type { HouseAccount, TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';

interface Adjustment {
  from: WalletState;
  to: HouseAccount;
  amount: string;
}

export async function postAdjustment(
  ledger: Ledger,
  { from: wallet, to, amount }: Adjustment,
): Promise<TransactionRow> {
  const transaction = buildTransaction(
    wallet,
    { type: 'adjustment', status: 'completed', amount: negateAmount(amount) },
    ledger.now,
  );
  await postRows(ledger, { transactions: [transaction] });
  await postJournal(ledger, {
    from: transaction,
    to,
    currency: wallet.currency,
    amount,
  });
  return transaction;
}
