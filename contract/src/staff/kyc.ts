import { z } from 'zod';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../common';
import { latestIbanSchema } from '../iban';
import { kycCheckSchema, kycRejectReasonSchema } from '../kyc';
import { defineRoute } from '../route';

const staffKycCheckSchema = kycCheckSchema.extend({
  holderName: z.string(),
  /** Who decided the check, or who holds the claim on a pending one. */
  reviewerId: idSchema.nullable(),
  reviewerName: z.string().nullable(),
});
export type StaffKycCheck = z.infer<typeof staffKycCheckSchema>;

const kycDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved') }),
  z.object({ status: z.literal('rejected'), reason: kycRejectReasonSchema }),
]);
export type KycDecision = z.infer<typeof kycDecisionSchema>;

const kycCheckQuerySchema = pageQuerySchema.extend({
  status: kycCheckSchema.shape.status.optional(),
  profileId: idSchema.optional(),
});
export type KycCheckQuery = z.output<typeof kycCheckQuerySchema>;

export const staffKycRoutes = {
  listChecks: defineRoute({
    method: 'GET',
    path: '/staff/kyc-checks',
    summary:
      'List identity checks: oldest first for the status "pending", otherwise newest first',
    access: 'staff',
    query: kycCheckQuerySchema,
    response: createPageSchema(staffKycCheckSchema),
  }),
  getCheck: defineRoute({
    method: 'GET',
    path: '/staff/kyc-checks/:id',
    summary: 'Read an identity check',
    access: 'staff',
    params: idParamsSchema,
    response: staffKycCheckSchema,
  }),
  claimNextCheck: defineRoute({
    method: 'POST',
    path: '/staff/kyc-claims',
    summary: 'Claim the oldest pending check that no colleague is reviewing',
    access: 'staff',
    response: z.object({ checkId: idSchema.nullable() }),
  }),
  decideCheck: defineRoute({
    method: 'POST',
    path: '/staff/kyc-checks/:id/decision',
    summary: 'Approve or reject a pending identity check',
    access: 'staff',
    params: idParamsSchema,
    body: kycDecisionSchema,
    response: emptySchema,
  }),
  getImage: defineRoute({
    method: 'GET',
    path: '/staff/identity-images/:id',
    summary: 'Read a passport photo or a selfie as a JPEG',
    access: 'staff',
    params: idParamsSchema,
    response: z.custom<Uint8Array>(),
  }),
  getHolderIban: defineRoute({
    method: 'GET',
    path: '/staff/holders/:id/iban',
    summary: "Read a holder's latest IBAN",
    access: 'staff',
    params: idParamsSchema,
    response: latestIbanSchema,
  }),
};
