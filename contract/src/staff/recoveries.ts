import { z } from 'zod';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { defineRoute } from '../route';

/** `pending` waits for agents, and `approved` for the end of the delay. */
export const recoveryStatusSchema = z.enum([
  'pending',
  'approved',
  'completed',
  'rejected',
  'cancelled',
]);
export type RecoveryStatus = z.infer<typeof recoveryStatusSchema>;

const recoverySummarySchema = z.object({
  id: idSchema,
  /** Null if no account had `accountEmail`. */
  profileId: idSchema.nullable(),
  holderName: z.string().nullable(),
  accountEmail: z.string(),
  status: recoveryStatusSchema,
  /** The first of two approvers, where two are needed. */
  firstApproverId: idSchema.nullable(),
  effectiveAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type RecoverySummary = z.infer<typeof recoverySummarySchema>;

const photoPathsSchema = z.object({ passport: z.string(), selfie: z.string() });
export type PhotoPaths = z.infer<typeof photoPathsSchema>;

const recoverySchema = recoverySummarySchema.extend({
  email: z.string(),
  phone: z.string(),
  photos: photoPathsSchema,
  /** Null if the holder has no approved identity check. */
  firstCheckPhotos: photoPathsSchema.nullable(),
  /** The account's other requests that were rejected or cancelled. */
  refusedRequestCount: z.int(),
});
export type Recovery = z.infer<typeof recoverySchema>;

const recoveryQuerySchema = pageQuerySchema.extend({
  status: recoveryStatusSchema.optional(),
});
export type RecoveryQuery = z.output<typeof recoveryQuerySchema>;

export const staffRecoveryRoutes = {
  listRecoveries: defineRoute({
    method: 'GET',
    path: '/staff/recoveries',
    summary:
      'List recovery requests: pending ones oldest first, others newest first',
    access: 'staff',
    query: recoveryQuerySchema,
    response: createPageSchema(recoverySummarySchema),
  }),
  getRecovery: defineRoute({
    method: 'GET',
    path: '/staff/recoveries/:id',
    summary: 'Read a recovery request with the photos to compare',
    access: 'staff',
    params: idParamsSchema,
    response: recoverySchema,
  }),
  approveRecovery: defineRoute({
    method: 'POST',
    path: '/staff/recoveries/:id/approval',
    summary:
      'Approve a request; without a first identity check, two staff members must',
    access: 'staff',
    params: idParamsSchema,
    response: emptySchema,
  }),
  rejectRecovery: defineRoute({
    method: 'POST',
    path: '/staff/recoveries/:id/rejection',
    summary: 'Reject a request that has not taken effect',
    access: 'staff',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
