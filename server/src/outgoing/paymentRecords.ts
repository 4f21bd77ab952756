import type { PaymentFlag } from '@orilla/contract/staff/stuckPayments';
import type { Updateable } from 'kysely';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../context';
import { getTransactionRow } from '../ledger/posting';
import type { TransactionRow } from '../ledger/tables';
import { withLedger, type Ledger } from '../ledger/withLedger';
import type {
  OutgoingPaymentEventRow,
  OutgoingPaymentRow,
  OutgoingPaymentsTable,
} from './tables';

export interface LockedPayment {
  payment: OutgoingPaymentRow;
  transaction: TransactionRow;
}

/** `ledger` must hold the lock of the payment's holder. */
export async function getLockedPayment(
  ledger: Ledger,
  paymentId: string,
): Promise<LockedPayment> {
  const payment = await ledger.database
    .selectFrom('outgoingPayments')
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  return { payment, transaction: await getTransactionRow(ledger, paymentId) };
}

/** Runs `operation` under the lock of the payment's holder. */
export function withLockedPayment<Result>(
  context: ServerContext,
  { id, profileId }: Pick<OutgoingPaymentRow, 'id' | 'profileId'>,
  operation: (ledger: Ledger, locked: LockedPayment) => Promise<Result>,
): Promise<Result> {
  return withLedger(context, [profileId], async ledger =>
    operation(ledger, await getLockedPayment(ledger, id)),
  );
}

export async function updatePayment(
  { database }: Ledger,
  paymentId: string,
  changes: Updateable<OutgoingPaymentsTable>,
): Promise<void> {
  await database
    .updateTable('outgoingPayments')
    .set(changes)
    .where('id', '=', paymentId)
    .execute();
}

export async function recordPaymentEvent(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  paymentId: string,
  type: OutgoingPaymentEventRow['type'],
): Promise<void> {
  await database
    .insertInto('outgoingPaymentEvents')
    .values({ id: uuidv7(), paymentId, type, createdAt: clock.now() })
    .execute();
}

/** Brings a payment to the agents' attention, once for each flag. */
export async function flagPayment(
  ledger: Ledger,
  payment: OutgoingPaymentRow,
  flag: PaymentFlag,
): Promise<void> {
  if (payment.flag === flag) {
    return;
  }
  await updatePayment(ledger, payment.id, { flag });
  await recordPaymentEvent(ledger, payment.id, flag);
  ledger.logger.error(
    { paymentId: payment.id, rail: payment.rail, flag },
    'Outgoing payment needs an agent',
  );
}
