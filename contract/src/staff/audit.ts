import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { defineRoute } from '../route';

const auditEntrySchema = z.object({
  id: idSchema,
  action: z.string(),
  /** Both are null for a command run on the server. */
  staffId: idSchema.nullable(),
  staffName: z.string().nullable(),
  profileId: idSchema.nullable(),
  holderName: z.string().nullable(),
  targetId: idSchema.nullable(),
  /** Set when the target is a staff member. */
  targetName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditRoutes = {
  listEntries: defineRoute({
    method: 'GET',
    path: '/staff/audit-log',
    summary: 'List staff actions, newest first',
    access: 'staff',
    query: pageQuerySchema.extend({
      staffId: idSchema.optional(),
      profileId: idSchema.optional(),
    }),
    response: createPageSchema(auditEntrySchema),
  }),
};
