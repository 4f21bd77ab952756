import { Decimal } from '@orilla/contract/amount';
import { postRows, updateTransaction } from '../ledger/posting';
import type { TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import { sendNotice } from '../notices/sendNotice';
import { buildCardJournal } from './buildCardJournal';
import { toNoticeParams } from './buildPayment';
import { getPurchaseFields } from './getPurchaseFields';
import type { PaymentRecord } from './paymentRecords';
import { getPinnedPair } from './pricing';
import type { PurchaseSummary } from './summarizePurchase';

/** What the transaction holds or has debited. */
function getEffectiveAmount({ status, amount }: TransactionRow): Decimal {
  return new Decimal(status === 'reversed' ? '0' : amount);
}

/** Brings the hold and the debit of a stored purchase to `summary`, at its pinned prices. */
export async function updatePurchase(
  ledger: Ledger,
  previous: PaymentRecord,
  summary: PurchaseSummary,
): Promise<void> {
  const pair = getPinnedPair(previous.payment, previous.transaction.currency);
  const fields = getPurchaseFields(summary, pair, previous.payment);
  const { status, ...otherChanges } = fields.transaction;
  // Setting `completed` again would move `completedAt`.
  const transaction = await updateTransaction(
    ledger,
    previous.transaction,
    status === previous.transaction.status ? otherChanges : fields.transaction,
  );
  const payment = await ledger.database
    .updateTable('cardPayments')
    .set(fields.payment)
    .where('id', '=', transaction.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await postRows(ledger, {
    journalEntries: buildCardJournal(
      { transaction, payment },
      previous,
      ledger.now,
    ),
  });

  if (
    !getEffectiveAmount(transaction).eq(
      getEffectiveAmount(previous.transaction),
    )
  ) {
    await sendNotice(ledger, transaction.profileId, {
      kind:
        status === 'reversed'
          ? 'card_payment_released'
          : 'card_payment_changed',
      ...toNoticeParams(transaction, payment.merchant),
    });
  }
}
