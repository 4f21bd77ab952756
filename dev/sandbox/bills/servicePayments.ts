import { setTimeout as sleep } from 'node:timers/promises';
import { idParamsSchema } from '@orilla/contract/common';
import {
  servicePaymentSettledEvent,
  type ServicePayment,
} from '@orilla/contract/partner/bills';
import type { ServerContext } from '../../../server/src/context';
import type { Database } from '../../../server/src/database/tables';
import { enqueueJob, type Job } from '../../../server/src/jobs/job';
import { PartnerRefusal } from '../../../server/src/rails/partner/PartnerClient';
import { deriveDigits } from '../accountNumbers';
import { enqueuePartnerEvent } from '../partner/partnerEvents';
import { findPayableInvoice } from './invoices';
import { hasScenario } from './scenarios';
import type { ServicePaymentRow } from './tables';

const SETTLEMENT_DELAY_SECONDS = 2;
/** Longer than the partner client waits. */
const LATE_RESPONSE_MS = 9000;

export const settleServicePaymentJob: Job<{ id: string }> = {
  name: 'sandbox_settle_service_payment',
  payloadSchema: idParamsSchema,
};

function getReference({ service }: ServicePayment): string {
  return service.type === 'bill' ? service.customerRef : service.phone;
}

async function decideOutcome(
  context: ServerContext,
  payment: ServicePayment,
): Promise<Pick<ServicePaymentRow, 'outcome'> & { invoiceNumber?: string }> {
  const { id, service, amount } = payment;
  if (hasScenario(getReference(payment), 'refusal')) {
    const reason =
      service.type === 'bill' ? 'rejected_by_biller' : 'rejected_by_carrier';
    return { outcome: { status: 'failed', reason } };
  }
  const outcome = {
    status: 'completed',
    externalRef: deriveDigits(id, 10),
  } as const;
  if (service.type === 'topup' || service.invoiceId === null) {
    return { outcome };
  }
  const invoice = await findPayableInvoice(context, service, service.invoiceId);
  return invoice?.amount === amount
    ? { outcome, invoiceNumber: invoice.number }
    : { outcome: { status: 'failed', reason: 'invoice_not_payable' } };
}

export async function acceptServicePayment(
  context: ServerContext,
  payment: ServicePayment,
): Promise<void> {
  const { database } = context;
  const { id, currency, amount } = payment;
  const isTimeout = hasScenario(getReference(payment), 'timeout');
  await database
    .insertInto('sandbox.servicePayments')
    .values({
      id,
      currency,
      amount,
      isSettled: isTimeout,
      ...(await decideOutcome(context, payment)),
    })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new PartnerRefusal('duplicate'));
  if (isTimeout) {
    // No event follows, so only an enquiry can reveal the outcome.
    await sleep(LATE_RESPONSE_MS);
  } else {
    await enqueueJob(
      database,
      settleServicePaymentJob,
      { id },
      { delaySeconds: SETTLEMENT_DELAY_SECONDS },
    );
  }
}

export function findServicePayment(
  database: Database,
  id: string,
): Promise<ServicePaymentRow | undefined> {
  return database
    .selectFrom('sandbox.servicePayments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function settleServicePayment(
  { database }: ServerContext,
  { id }: { id: string },
): Promise<void> {
  const { outcome } = await database
    .updateTable('sandbox.servicePayments')
    .set({ isSettled: true })
    .where('id', '=', id)
    .returning('outcome')
    .executeTakeFirstOrThrow();
  await enqueuePartnerEvent(database, servicePaymentSettledEvent, {
    id,
    outcome,
  });
}
