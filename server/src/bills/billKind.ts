import { BILL_CURRENCIES } from '@orilla/contract/billers';
import type { ServerContext } from '../context';
import type { OutgoingKind } from '../outgoing/OutgoingKind';
import { requireBillRail } from '../servicePayments/billRail';
import type { BillPaymentRow } from './tables';

/**
 * Renews an id that expired while the payment waited. If the biller gives no new one, the old id
 * is submitted, so that it is the rail that fails the payment.
 */
async function getInvoiceId(
  context: ServerContext,
  payment: BillPaymentRow & { partnerBillerId: string },
): Promise<string | null> {
  const { partnerInvoiceId, partnerInvoiceExpiresAt: expiresAt } = payment;
  if (expiresAt === null || expiresAt > context.clock.now()) {
    return partnerInvoiceId;
  }
  const customer = await requireBillRail(context)
    .getCustomer(payment.partnerBillerId, payment.customerRef)
    .catch(() => undefined);
  const invoice = customer?.invoices.find(
    ({ number }) => number === payment.invoiceNumber,
  );
  return invoice?.id ?? partnerInvoiceId;
}

export const billKind: OutgoingKind = {
  async submit(context, { id }) {
    const payment = await context.database
      .selectFrom('billPayments')
      .innerJoin('billers', 'billers.id', 'billPayments.billerId')
      .selectAll('billPayments')
      .select(['partnerBillerId', 'country'])
      .where('billPayments.id', '=', id)
      .executeTakeFirstOrThrow();
    return requireBillRail(context).submit({
      id,
      currency: BILL_CURRENCIES[payment.country],
      amount: payment.amount,
      service: {
        type: 'bill',
        billerId: payment.partnerBillerId,
        customerRef: payment.customerRef,
        invoiceId: await getInvoiceId(context, payment),
      },
    });
  },
  enquire: (context, { id }) => requireBillRail(context).enquire(id),
  async onSettled({ database }, { id, status }) {
    if (status !== 'completed') {
      await database
        .updateTable('billPayments')
        .set({ isVoided: true })
        .where('id', '=', id)
        .execute();
    }
  },
};
