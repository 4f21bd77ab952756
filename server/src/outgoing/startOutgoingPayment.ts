import { addMinutes } from 'date-fns/addMinutes';
import { authorizeOutflow, type Outflow } from '../ledger/guards';
import { negateAmount } from '../ledger/journal';
import {
  buildTransaction,
  postRows,
  type NewTransaction,
} from '../ledger/posting';
import type { TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import { assertOutgoingNotPaused } from '../restore/pause';
import type { OutgoingKindName } from './kinds';
import { scheduleAttempt } from './scheduleAttempt';

export interface NewOutgoingPayment
  extends
    Outflow,
    Pick<NewTransaction, 'type' | 'counterparty' | 'exchangeId'> {
  kind: OutgoingKindName;
  /** Names the house account `rail:<rail>` that the payment is booked against. */
  rail: string;
  /** The payment is flagged as overdue if it is still pending after this long. */
  expectedMinutes: number;
}

/**
 * Applies the outflow guards, holds the amount and enqueues the submission. The caller stores the
 * details of its kind under the returned transaction's id, in the same database transaction.
 */
export async function startOutgoingPayment(
  ledger: Ledger,
  payment: NewOutgoingPayment,
): Promise<TransactionRow> {
  const { database, now } = ledger;
  const { profileId, kind, rail, amount, type, counterparty, exchangeId } =
    payment;
  await assertOutgoingNotPaused(database);
  const { wallet, unverifiedValue } = await authorizeOutflow(ledger, payment);
  const transaction = buildTransaction(
    wallet,
    {
      type,
      status: 'pending',
      amount: negateAmount(amount),
      heldAmount: amount,
      unverifiedValue,
      counterparty,
      exchangeId,
    },
    now,
  );
  await postRows(ledger, { transactions: [transaction] });
  await database
    .insertInto('outgoingPayments')
    .values({
      id: transaction.id,
      profileId,
      kind,
      rail,
      expectedAt: addMinutes(now, payment.expectedMinutes),
    })
    .execute();
  await scheduleAttempt(database, transaction.id);
  return transaction;
}
