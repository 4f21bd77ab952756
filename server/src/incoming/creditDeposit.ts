import { convertOnArrival } from '../arrivalRules/convertOnArrival';
import { postJournal } from '../ledger/posting';
import type { HouseAccount, TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import { sendTransactionNotice } from '../notices/moneyNotices';
import { payMatchingRequest } from '../paymentRequests/requestStatus';

/** Adds a deposit to its wallet's balance, straight from its rail or after it was queued. */
export async function creditDeposit(
  ledger: Ledger,
  transaction: TransactionRow,
  from: HouseAccount,
): Promise<void> {
  const { currency, amount } = transaction;
  await postJournal(ledger, { from, to: transaction, currency, amount });
  await sendTransactionNotice(ledger, 'money_received', transaction);
  await payMatchingRequest(ledger, transaction);
  await convertOnArrival(ledger, transaction);
}
