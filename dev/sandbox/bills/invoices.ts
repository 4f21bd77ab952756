import { Decimal } from '@orilla/contract/amount';
import type {
  PartnerBiller,
  PartnerCustomer,
  PartnerInvoice,
} from '@orilla/contract/partner/bills';
import { addMinutes } from 'date-fns/addMinutes';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import type { ServerContext } from '../../../server/src/context';
import { PartnerRefusal } from '../../../server/src/rails/partner/PartnerClient';
import { SAMPLE_BILLERS } from '../../samples/billers/sampleCatalogue';
import { deriveDigits } from '../accountNumbers';
import { hasScenario } from './scenarios';
import type { Customer } from './tables';

const INVOICE_ID_LIFETIME_MINUTES = 10;
const SURCHARGE_FACTOR = '1.08';
/** An invoice is for 45 to 145 of these. */
const AMOUNT_UNITS = { AR: '100', PE: '1' };
const CUSTOMER_NAMES = { AR: 'Marta Ejemplo', PE: 'Julio Muestra' };

function getBiller(billerId: string): PartnerBiller {
  const biller = SAMPLE_BILLERS.find(({ id }) => id === billerId);
  if (!biller) {
    throw new PartnerRefusal('biller_unavailable');
  }
  return biller;
}

function listBilledMonths(
  { billerId, customerRef }: Customer,
  now: Date,
): Date[] {
  if (
    getBiller(billerId).amountMode === 'entered' ||
    hasScenario(customerRef, 'nothingOwed')
  ) {
    return [];
  }
  return hasScenario(customerRef, 'severalInvoices')
    ? [now, subMonths(now, 1), subMonths(now, 2)]
    : [now];
}

function buildInvoice(
  { billerId, customerRef }: Customer,
  month: Date,
  { now, isSurcharged }: { now: Date; isSurcharged: boolean },
): PartnerInvoice {
  const dueDate = format(endOfMonth(month), 'yyyy-MM-dd');
  const digits = deriveDigits(`${billerId}/${customerRef}/${dueDate}`, 16);
  const number = `${digits.slice(0, 4)}-${digits.slice(4, 12)}`;
  const extraUnits = hasScenario(customerRef, 'fixedAmount')
    ? '0'
    : new Decimal(digits.slice(12)).div('100');
  const expiresAt = addMinutes(now, INVOICE_ID_LIFETIME_MINUTES).toISOString();
  return {
    id: `${number}/${expiresAt}`,
    expiresAt,
    number,
    amount: new Decimal('45')
      .plus(extraUnits)
      .times(AMOUNT_UNITS[getBiller(billerId).country])
      .times(isSurcharged ? SURCHARGE_FACTOR : '1')
      .toFixed(2),
    dueDate,
  };
}

async function listUnpaidInvoices(
  { database, clock }: ServerContext,
  customer: Customer,
): Promise<PartnerInvoice[]> {
  const now = clock.now();
  const surcharge = await database
    .selectFrom('sandbox.surchargedCustomers')
    .select('billerId')
    .where('billerId', '=', customer.billerId)
    .where('customerRef', '=', customer.customerRef)
    .executeTakeFirst();
  const invoices: PartnerInvoice[] = [];
  for (const month of listBilledMonths(customer, now)) {
    const invoice = buildInvoice(customer, month, {
      now,
      isSurcharged: surcharge !== undefined,
    });
    const payment = await database
      .selectFrom('sandbox.servicePayments')
      .select('id')
      .where('invoiceNumber', '=', invoice.number)
      .where('isSettled', '=', true)
      .executeTakeFirst();
    if (!payment) {
      invoices.push(invoice);
    }
  }
  return invoices;
}

/** Returns the unpaid invoice that `invoiceId` names, unless the id has expired. */
export async function findPayableInvoice(
  context: ServerContext,
  customer: Customer,
  invoiceId: string,
): Promise<PartnerInvoice | undefined> {
  const [number, expiresAt = ''] = invoiceId.split('/');
  const invoices = await listUnpaidInvoices(context, customer);
  return new Date(expiresAt) > context.clock.now()
    ? invoices.find(invoice => invoice.number === number)
    : undefined;
}

export async function answerEnquiry(
  context: ServerContext,
  customer: Customer,
): Promise<PartnerCustomer> {
  const { billerId, customerRef } = customer;
  if (hasScenario(customerRef, 'billerDown')) {
    throw new PartnerRefusal('biller_unavailable');
  }
  if (hasScenario(customerRef, 'unknownCustomer')) {
    throw new PartnerRefusal('customer_not_found');
  }
  const invoices = await listUnpaidInvoices(context, customer);
  if (hasScenario(customerRef, 'amountChanged')) {
    // Only the first enquiry gives the amount without the surcharge.
    await context.database
      .insertInto('sandbox.surchargedCustomers')
      .values(customer)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  const customerName = CUSTOMER_NAMES[getBiller(billerId).country];
  return { customerRef, customerName, invoices };
}
