import { toAmountString } from '@orilla/contract/amount';
import { BILL_CURRENCIES } from '@orilla/contract/billers';
import type { BillAccount, BillEnquiry, Invoice } from '@orilla/contract/bills';
import type { PartnerInvoice } from '@orilla/contract/partner/bills';
import type { TransactionStatus } from '@orilla/contract/transactions';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { requireBillRail } from '../servicePayments/billRail';
import {
  resolveBillAccount,
  type ResolvedBillAccount,
} from './resolveBillAccount';

export type EnquiredInvoice = Invoice & PartnerInvoice;

export interface EnquiredBill extends ResolvedBillAccount, BillEnquiry {
  invoices: EnquiredInvoice[];
}

/** Returns the status of each invoice's payment by any holder, by invoice number. */
async function getPaymentStatuses(
  database: Database,
  { biller, customerRef }: ResolvedBillAccount,
): Promise<Map<string | null, TransactionStatus>> {
  const payments = await database
    .selectFrom('billPayments')
    .innerJoin('transactions', 'transactions.id', 'billPayments.id')
    .select(['invoiceNumber', 'status'])
    .where('billerId', '=', biller.id)
    .where('customerRef', '=', customerRef)
    .where('invoiceNumber', 'is not', null)
    .where('isVoided', '=', false)
    .execute();
  return new Map(payments.map(row => [row.invoiceNumber, row.status]));
}

/** Asks the biller what the customer owes. It calls the rail, so it must run outside `withLedger`. */
export async function enquireBill(
  context: ServerContext,
  account: BillAccount,
): Promise<EnquiredBill> {
  const { database } = context;
  const { biller, customerRef } = await resolveBillAccount(database, account);
  const customer = await requireBillRail(context).getCustomer(
    biller.partnerBillerId,
    customerRef,
  );
  const statuses = await getPaymentStatuses(database, { ...customer, biller });
  const invoices = customer.invoices
    // A biller may list an invoice for days after it was paid.
    .filter(invoice => statuses.get(invoice.number) !== 'completed')
    .map((invoice): EnquiredInvoice => ({
      ...invoice,
      amount: toAmountString(invoice.amount, BILL_CURRENCIES[biller.country]),
      status: statuses.has(invoice.number) ? 'pending' : 'open',
    }))
    .sort((left, right) => left.dueDate.localeCompare(right.dueDate));
  return { ...customer, biller, invoices };
}
