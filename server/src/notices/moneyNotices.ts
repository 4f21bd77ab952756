import { Decimal } from '@orilla/contract/amount';
import type { TransactionStatus } from '@orilla/contract/transactions';
import { getAccount, getAvailableBalance } from '../ledger/account';
import type { TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import { sendNotice } from './sendNotice';

type TransactionNoticeKind =
  | 'money_received'
  | 'deposit_recalled'
  | 'correction_credited'
  | 'correction_debited'
  | 'payment_delayed'
  | `payment_${Exclude<TransactionStatus, 'pending'>}`;

export function sendTransactionNotice(
  ledger: Ledger,
  kind: TransactionNoticeKind,
  { id, profileId, amount, currency, counterparty }: TransactionRow,
): Promise<void> {
  return sendNotice(ledger, profileId, {
    kind,
    transactionId: id,
    amount: new Decimal(amount).abs().toFixed(),
    currency,
    counterparty,
  });
}

/** Call it after a forced debit. Sends nothing unless the wallet is now below zero. */
export async function sendDebtNotice(
  ledger: Ledger,
  { profileId, currency }: Pick<TransactionRow, 'profileId' | 'currency'>,
): Promise<void> {
  const { wallets } = await getAccount(ledger, profileId);
  const debt = getAvailableBalance(wallets[currency]).neg();
  if (debt.gt('0')) {
    await sendNotice(ledger, profileId, {
      kind: 'wallet_in_debt',
      amount: debt.toFixed(),
      currency,
    });
  }
}
