import { Decimal } from '@orilla/contract/amount';
import type { BillRequest } from '@orilla/contract/bills';
import { ApiError } from '@orilla/contract/errors';
import type { Exchange } from '@orilla/contract/exchange';
import type { Transaction } from '@orilla/contract/transactions';
import type { Ledger } from '../ledger/withLedger';
import { assertWithinBounds } from '../servicePayments/assertWithinBounds';
import { startServicePayment } from '../servicePayments/startServicePayment';
import { toTransaction } from '../transactions/toTransaction';
import type { EnquiredBill, EnquiredInvoice } from './enquireBill';
import { findSavedBillRow } from './savedBills';

export interface NewBillPayment extends Pick<
  BillRequest,
  'invoiceNumber' | 'amount'
> {
  /** The result of `enquireBill`. */
  bill: EnquiredBill;
  exchange?: Exchange;
}

function createAlreadyPaidError(): ApiError {
  return new ApiError(
    'invoice_already_paid',
    'The invoice is paid, being paid or no longer owed',
  );
}

/** Validates the amount, and returns the invoice that it pays unless the biller takes entered amounts. */
function resolveInvoice({
  bill: { biller, invoices },
  invoiceNumber,
  amount,
}: NewBillPayment): EnquiredInvoice | undefined {
  if ((biller.amountMode === 'fetched') !== (invoiceNumber !== undefined)) {
    throw new ApiError(
      'invalid_request',
      '"invoiceNumber" is required if, and only if, the "amountMode" of the biller is "fetched"',
    );
  }
  if (invoiceNumber === undefined) {
    assertWithinBounds(amount, biller);
    return undefined;
  }
  const invoice = invoices.find(({ number }) => number === invoiceNumber);
  if (invoice?.status !== 'open') {
    throw createAlreadyPaidError();
  }
  if (!new Decimal(amount).eq(invoice.amount)) {
    throw new ApiError(
      'invoice_amount_changed',
      `The amount of the invoice is ${invoice.amount}, not ${amount}`,
      { amount: invoice.amount },
    );
  }
  return invoice;
}

/** Holds the amount and enqueues the payment. It calls no rail. */
export async function startBillPayment(
  ledger: Ledger,
  profileId: string,
  payment: NewBillPayment,
): Promise<Transaction> {
  const { bill, amount, exchange } = payment;
  const { biller, customerRef } = bill;
  const invoice = resolveInvoice(payment);
  const savedBill = await findSavedBillRow(ledger.database, profileId, bill);
  const transaction = await startServicePayment(ledger, {
    type: 'bill',
    profileId,
    country: biller.country,
    amount,
    counterparty: savedBill?.nickname ?? biller.name,
    exchange,
  });
  // Two holders share no lock, so the index `one_payment_per_invoice` decides their race.
  await ledger.database
    .insertInto('billPayments')
    .values({
      id: transaction.id,
      profileId,
      billerId: biller.id,
      customerRef,
      amount,
      invoiceNumber: invoice?.number,
      partnerInvoiceId: invoice?.id,
      partnerInvoiceExpiresAt: invoice && new Date(invoice.expiresAt),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createAlreadyPaidError());
  return toTransaction(transaction);
}
