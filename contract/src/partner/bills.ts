import { z } from 'zod';
import { amountSchema } from '../amount';
import {
  billCountrySchema,
  billerCategorySchema,
  billerSchema,
  MAX_CUSTOMER_REF_LENGTH,
} from '../billers';
import {
  createLineSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
} from '../common';
import { defineEndpoint } from '../route';
import { failureReasonSchema } from '../transactions';
import {
  localCurrencySchema,
  partnerIdSchema,
  partyNameSchema,
} from './common';
import { definePartnerEvent } from './event';

const localAmountSchema = amountSchema.regex(
  /^\d+(\.\d{1,2})?$/,
  'Expected at most two decimal places',
);
const customerRefSchema = createLineSchema(MAX_CUSTOMER_REF_LENGTH);
const carrierNameSchema = createLineSchema(40);

const partnerBillerSchema = billerSchema.extend({
  id: partnerIdSchema,
  name: partyNameSchema,
  category: billerCategorySchema.catch('other'),
  region: createLineSchema(140).nullable(),
  referenceLabel: createLineSchema(60),
  minimumAmount: localAmountSchema,
  maximumAmount: localAmountSchema,
});
export type PartnerBiller = z.infer<typeof partnerBillerSchema>;

const cataloguePageSchema = createPageSchema(partnerBillerSchema).extend({
  /** Of all pages together. It reveals a catalogue that ends early. */
  totalCount: z.int(),
});
export type CataloguePage = z.infer<typeof cataloguePageSchema>;

const partnerInvoiceSchema = z.object({
  /** Pays the invoice until `expiresAt`. Each enquiry may give a new one. */
  id: partnerIdSchema,
  expiresAt: z.iso.datetime({ offset: true }),
  number: createLineSchema(64),
  amount: localAmountSchema,
  dueDate: z.iso.date(),
});
export type PartnerInvoice = z.infer<typeof partnerInvoiceSchema>;

const partnerCustomerSchema = z.object({
  /** The canonical spelling in the biller's `referenceFormat`, such as with its leading zeros. */
  customerRef: customerRefSchema,
  customerName: partyNameSchema.nullable(),
  invoices: z.array(partnerInvoiceSchema).max(200),
});
export type PartnerCustomer = z.infer<typeof partnerCustomerSchema>;

/** A bill payment or a top-up. */
const servicePaymentSchema = z.object({
  id: idSchema,
  currency: localCurrencySchema,
  amount: localAmountSchema,
  service: z.discriminatedUnion('type', [
    z.object({
      type: z.literal('bill'),
      billerId: partnerIdSchema,
      customerRef: customerRefSchema,
      invoiceId: partnerIdSchema.nullable(),
    }),
    z.object({
      type: z.literal('topup'),
      phone: z.e164(),
      carrier: carrierNameSchema,
    }),
  ]),
});
export type ServicePayment = z.infer<typeof servicePaymentSchema>;

const outcomeSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('completed'),
    /** The confirmation code of the biller or carrier. */
    externalRef: partnerIdSchema,
  }),
  z.object({
    status: z.enum(['failed', 'reversed']),
    reason: failureReasonSchema.extract([
      'rejected_by_biller',
      'rejected_by_carrier',
      'invoice_not_payable',
    ]),
  }),
]);
export type ServicePaymentOutcome = z.infer<typeof outcomeSchema>;

const stateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  ...outcomeSchema.options,
]);

export const partnerBillRoutes = {
  listBillers: defineEndpoint({
    method: 'GET',
    path: '/billers',
    summary: 'Read one page of the catalogue, most used billers first',
    query: z.object({ cursor: z.string().optional() }),
    response: cataloguePageSchema,
  }),
  listCarriers: defineEndpoint({
    method: 'GET',
    path: '/carriers',
    summary: 'List the mobile carriers',
    response: z.object({
      items: z.array(
        z.object({
          country: billCountrySchema,
          name: carrierNameSchema,
          minimumAmount: localAmountSchema,
          maximumAmount: localAmountSchema,
          suggestedAmounts: z.array(localAmountSchema).max(4),
        }),
      ),
    }),
  }),
  getCustomer: defineEndpoint({
    method: 'POST',
    path: '/bill-enquiries',
    summary:
      'Read the unpaid invoices of a customer. Refused with the code "customer_not_found" or "biller_unavailable"',
    body: z.object({
      billerId: partnerIdSchema,
      customerRef: customerRefSchema,
    }),
    response: partnerCustomerSchema,
  }),
  createPayment: defineEndpoint({
    method: 'POST',
    path: '/service-payments',
    summary:
      'Pay a bill or top up a phone. A repeated id is refused with the code "duplicate"',
    body: servicePaymentSchema,
    response: stateSchema,
  }),
  getPayment: defineEndpoint({
    method: 'GET',
    path: '/service-payments/:id',
    summary:
      'Read the state of a payment. An unknown id is refused with the code "payment_not_found"',
    params: idParamsSchema,
    response: stateSchema,
  }),
};

export const servicePaymentSettledEvent = definePartnerEvent({
  type: 'service_payment.settled',
  summary: 'A bill payment or top-up has completed, failed or been returned',
  data: z.object({ id: idSchema, outcome: outcomeSchema }),
});
