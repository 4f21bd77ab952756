import { z } from 'zod';
import { defineRoute } from '../route';
import { approvalRequestedSchema } from './corrections';

/** Lets the payments that were in flight when the old database was lost become final. */
export const SETTLING_PERIOD_MINUTES = 30;

/** Outgoing money can resume once all of these are true. */
const resumeConditionsSchema = z.object({
  isSettlingPeriodOver: z.boolean(),
  isLedgerConsistent: z.boolean(),
  areRailsMatched: z.boolean(),
  areStatementsCurrent: z.boolean(),
  areDebitsResolved: z.boolean(),
  areChainAlertsResolved: z.boolean(),
});
export type ResumeConditions = z.infer<typeof resumeConditionsSchema>;

export function canResume(conditions: ResumeConditions): boolean {
  return Object.values(conditions).every(Boolean);
}

export const restoreRoutes = {
  getPause: defineRoute({
    method: 'GET',
    path: '/staff/restore',
    summary: 'Read whether a database restore has paused outgoing money',
    access: 'staff',
    response: z.discriminatedUnion('isPaused', [
      z.object({ isPaused: z.literal(false) }),
      z.object({
        isPaused: z.literal(true),
        conditions: resumeConditionsSchema,
      }),
    ]),
  }),
  requestResumption: defineRoute({
    method: 'POST',
    path: '/staff/restore/resumption',
    summary: 'Ask a second staff member to approve resuming outgoing money',
    access: 'staff',
    response: approvalRequestedSchema,
  }),
};
