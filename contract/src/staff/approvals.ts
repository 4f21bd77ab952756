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

export const APPROVAL_LIFETIME_HOURS = 24;

const decisionSchema = z.enum(['approved', 'rejected']);
export type ApprovalDecision = z.infer<typeof decisionSchema>;

const approvalSchema = z.object({
  id: idSchema,
  summary: z.string(),
  profileId: idSchema.nullable(),
  holderName: z.string().nullable(),
  status: z.enum(['pending', 'expired', ...decisionSchema.options]),
  requesterId: idSchema,
  requesterName: z.string(),
  deciderName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Approval = z.infer<typeof approvalSchema>;

const approvalQuerySchema = pageQuerySchema.extend({
  state: z.enum(['pending', 'closed']).default('pending'),
});
export type ApprovalQuery = z.output<typeof approvalQuerySchema>;

export const approvalRoutes = {
  listApprovals: defineRoute({
    method: 'GET',
    path: '/staff/approvals',
    summary: 'List the actions that need a second staff member, newest first',
    access: 'staff',
    query: approvalQuerySchema,
    response: createPageSchema(approvalSchema),
  }),
  decideApproval: defineRoute({
    method: 'POST',
    path: '/staff/approvals/:id/decision',
    summary:
      "Approve and apply another staff member's request, or reject any request",
    access: 'staff',
    params: idParamsSchema,
    body: z.object({ decision: decisionSchema }),
    response: emptySchema,
  }),
};
