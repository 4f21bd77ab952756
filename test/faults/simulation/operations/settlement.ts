import assert from 'node:assert/strict';
import { servicePaymentSettledEvent } from '@orilla/contract/partner/bills';
import { payoutSettledEvent } from '@orilla/contract/partner/payouts';
import type { TransactionStatus } from '@orilla/contract/transactions';
import { advanceOutgoingPaymentJob } from '../../../../server/src/outgoing/scheduleAttempt';
import { settleOutgoingPayment } from '../../../../server/src/outgoing/settleOutgoingPayment';
import { toResult, type Order } from '../createFaultyRail';
import type { Simulation } from '../createSimulation';
import { findOutflowRefusal } from '../model';
import type { Payment } from './payments';

/** Ignores a status that repeats or contradicts the first outcome, as the server must. */
export function applyStatus(payment: Payment, status: TransactionStatus) {
  const wallet = payment.holder.wallets[payment.currency];
  if (payment.status === 'pending' && status !== 'pending') {
    wallet.held -= payment.amount;
    wallet.balance -= status === 'completed' ? payment.amount : 0n;
    payment.status = status;
  } else if (payment.status === 'completed' && status === 'reversed') {
    wallet.balance += payment.amount;
    payment.status = status;
  }
}

/** Calls the job's handler, because the order of the real queue depends on the wall clock. */
export async function runPaymentJob(simulation: Simulation) {
  const { random, rail, server, payments } = simulation;
  const payment = random.drawItem(
    [...payments.values()].filter(({ status }) => status === 'pending'),
  );
  if (!payment) {
    return 'skipped';
  }
  const { id: paymentId, holder, currency } = payment;
  rail.fault = random.drawItem([null, null, 'lost_request', 'lost_response']);
  rail.initialStatus = random.drawItem(['pending', 'completed', 'failed']);
  const workerCount = random.drawBoolean(0.1) ? 2 : 1;
  await Promise.all(
    Array.from({ length: workerCount }, () =>
      server.runJob(advanceOutgoingPaymentJob, { paymentId }),
    ),
  );

  const refusal =
    !payment.isSubmitted && findOutflowRefusal(holder.wallets, currency, 0n);
  if (refusal) {
    assert(!rail.orders.has(paymentId), `Submitted despite ${refusal}`);
    applyStatus(
      payment,
      refusal === 'wallet_maintenance' ? 'pending' : 'failed',
    );
    return refusal;
  }
  payment.isSubmitted = true;
  if (rail.fault) {
    return rail.fault;
  }
  assert(
    rail.orders.has(paymentId),
    'A pending payment did not reach the rail',
  );
  applyStatus(payment, rail.orders.get(paymentId).status);
  return payment.status;
}

export async function sendReport(
  { server, payments, sendEvent }: Simulation,
  report: Order,
) {
  const { id, currency, service, status } = report;
  const outcome = toResult(report);
  if (['ARS', 'PEN'].includes(currency)) {
    const event = service ? servicePaymentSettledEvent : payoutSettledEvent;
    await sendEvent(event.type, { id, outcome });
  } else {
    // What the bank-file importer and the chain scanners call.
    await settleOutgoingPayment(server.context, id, outcome);
  }
  applyStatus(payments.get(id), status);
}

/** The rail settles or returns a recent order, then delivers any report, which it may deliver again. */
export async function reportOutcome(simulation: Simulation) {
  const { random, rail, payments } = simulation;
  const order = random.drawItem([...rail.orders.values()].slice(-8));
  if (order?.status === 'pending') {
    rail.setStatus(order, random.drawBoolean(0.8) ? 'completed' : 'failed');
  } else if (order?.status === 'completed' && random.drawBoolean(0.3)) {
    rail.setStatus(order, 'reversed');
  }

  const reports = rail.undeliveredReports;
  const report = random.drawItem(reports);
  if (!report) {
    return 'skipped';
  }
  const { status: previousStatus } = payments.get(report.id);
  await sendReport(simulation, report);
  if (random.drawBoolean(0.7)) {
    reports.splice(reports.indexOf(report), 1);
  }
  return `${report.status} while ${previousStatus}`;
}
