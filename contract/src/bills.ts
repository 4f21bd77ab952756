import { z } from 'zod';
import { amountSchema, decimalSchema } from './amount';
import { confirmationSchema } from './auth';
import { billerSchema, MAX_CUSTOMER_REF_LENGTH } from './billers';
import {
  createLineSchema,
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  nicknameSchema,
} from './common';
import { defineRoute } from './route';
import { transactionSchema } from './transactions';

export const MAX_SAVED_BILLS = 50;

const billAccountSchema = z.object({
  billerId: idSchema,
  /** As typed, so it may have a separator after each character. */
  customerRef: createLineSchema(2 * MAX_CUSTOMER_REF_LENGTH),
});
export type BillAccount = z.infer<typeof billAccountSchema>;

const invoiceSchema = z.object({
  /** Stable, and unique for its biller and customer. */
  number: z.string(),
  amount: decimalSchema,
  dueDate: z.iso.date(),
  /** `pending`: some holder's payment of it has not settled yet. */
  status: z.enum(['open', 'pending']),
});
export type Invoice = z.infer<typeof invoiceSchema>;

const billEnquirySchema = z.object({
  /** The biller's canonical spelling, under which the bill should be saved. */
  customerRef: z.string(),
  customerName: z.string().nullable(),
  /** Earliest due date first. Empty if the biller's `amountMode` is `entered`. */
  invoices: z.array(invoiceSchema),
});
export type BillEnquiry = z.infer<typeof billEnquirySchema>;

const billRequestSchema = billAccountSchema.extend({
  /** Required if, and only if, the biller's `amountMode` is `fetched`. */
  invoiceNumber: createLineSchema(64).optional(),
  /** For an invoice, the amount that the holder was shown. */
  amount: amountSchema,
});
export type BillRequest = z.infer<typeof billRequestSchema>;

/** The fields that bill payments and top-ups share. */
export const paymentApprovalSchema = z.object({
  /** A quote that buys what the paying wallet lacks. */
  quoteId: idSchema.optional(),
  confirmation: confirmationSchema,
});
export type PaymentApproval = z.infer<typeof paymentApprovalSchema>;

const savedBillSchema = z.object({
  id: idSchema,
  biller: billerSchema,
  customerRef: z.string(),
  nickname: z.string().nullable(),
  /** Of the holder's latest payment that has not failed. */
  lastAmount: decimalSchema.nullable(),
});
export type SavedBill = z.infer<typeof savedBillSchema>;

export const billRoutes = {
  enquireBill: defineRoute({
    method: 'POST',
    path: '/bill-enquiries',
    summary: 'Ask a biller for the name and unpaid invoices of a customer',
    access: 'holder',
    body: billAccountSchema,
    response: billEnquirySchema,
  }),
  createBillPayment: defineRoute({
    method: 'POST',
    path: '/bill-payments',
    summary: 'Pay a bill, exchanging first if a quote is given',
    access: 'holder',
    idempotent: true,
    body: billRequestSchema.extend(paymentApprovalSchema.shape),
    response: transactionSchema,
  }),
  listSavedBills: defineRoute({
    method: 'GET',
    path: '/saved-bills',
    summary: 'List every saved bill, oldest first',
    access: 'holder',
    response: createPageSchema(savedBillSchema),
  }),
  saveBill: defineRoute({
    method: 'POST',
    path: '/saved-bills',
    summary: 'Save a bill, or return the one with the same reference',
    access: 'holder',
    body: billAccountSchema.extend({ nickname: nicknameSchema.nullish() }),
    response: savedBillSchema,
  }),
  renameSavedBill: defineRoute({
    method: 'PATCH',
    path: '/saved-bills/:id',
    summary: "Change or clear a saved bill's nickname",
    access: 'holder',
    params: idParamsSchema,
    body: z.object({ nickname: nicknameSchema.nullable() }),
    response: savedBillSchema,
  }),
  deleteSavedBill: defineRoute({
    method: 'DELETE',
    path: '/saved-bills/:id',
    summary: 'Remove a saved bill',
    access: 'holder',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
