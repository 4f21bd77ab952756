import type { TransactionStatus } from '@orilla/contract/transactions';
import type { ServerContext } from '../context';
import { negateAmount, type Movement } from '../ledger/journal';
import { postJournal, updateTransaction } from '../ledger/posting';
import type { Ledger } from '../ledger/withLedger';
import { sendTransactionNotice } from '../notices/moneyNotices';
import { OUTGOING_KINDS } from './kinds';
import type { PaymentOutcome } from './OutgoingKind';
import {
  flagPayment,
  recordPaymentEvent,
  updatePayment,
  withLockedPayment,
  type LockedPayment,
} from './paymentRecords';

type Transition = ('debit' | 'refund')[] | 'ignore' | 'conflict';

/** What a reported outcome does, by the transaction's current status. */
const TRANSITIONS: Record<
  TransactionStatus,
  Record<PaymentOutcome['status'], Transition>
> = {
  // A return can arrive before the completion that it undoes.
  pending: { completed: ['debit'], failed: [], reversed: ['debit', 'refund'] },
  completed: { completed: 'ignore', failed: 'conflict', reversed: ['refund'] },
  failed: { completed: 'conflict', failed: 'ignore', reversed: 'ignore' },
  reversed: { completed: 'ignore', failed: 'ignore', reversed: 'ignore' },
};

function buildMovement(
  { payment, transaction }: LockedPayment,
  direction: 'debit' | 'refund',
): Movement {
  const railAccount = `rail:${payment.rail}` as const;
  const money = {
    currency: transaction.currency,
    amount: negateAmount(transaction.amount),
  };
  return direction === 'debit'
    ? { from: transaction, to: railAccount, ...money }
    : { from: railAccount, to: transaction, ...money };
}

/** `settleOutgoingPayment` for a caller that is already inside `withLockedPayment`. */
export async function applyPaymentOutcome(
  ledger: Ledger,
  locked: LockedPayment,
  outcome: PaymentOutcome,
): Promise<void> {
  const { payment, transaction } = locked;
  const transition = TRANSITIONS[transaction.status][outcome.status];
  if (transition === 'ignore') {
    return;
  }
  if (transition === 'conflict') {
    return flagPayment(ledger, payment, 'conflict');
  }

  for (const direction of transition) {
    await postJournal(ledger, buildMovement(locked, direction));
  }
  const settled = await updateTransaction(ledger, transaction, {
    status: outcome.status,
    heldAmount: '0',
    ...(outcome.status === 'completed'
      ? { externalRef: outcome.externalRef }
      : { failureReason: outcome.reason }),
  });
  if (payment.flag) {
    await updatePayment(ledger, payment.id, { flag: null });
  }
  await recordPaymentEvent(ledger, payment.id, outcome.status);
  await sendTransactionNotice(ledger, `payment_${outcome.status}`, settled);
  await OUTGOING_KINDS[payment.kind].onSettled?.(ledger, settled);
}

/**
 * Applies the outcome that a rail reports for a payment; reports may repeat and arrive in any order.
 * Returns false if no payment has the id `paymentId`.
 */
export async function settleOutgoingPayment(
  context: ServerContext,
  paymentId: string,
  outcome: PaymentOutcome,
): Promise<boolean> {
  const payment = await context.database
    .selectFrom('outgoingPayments')
    .select(['id', 'profileId'])
    .where('id', '=', paymentId)
    .executeTakeFirst();
  if (!payment) {
    return false;
  }
  await withLockedPayment(context, payment, (ledger, locked) =>
    applyPaymentOutcome(ledger, locked, outcome),
  );
  return true;
}
