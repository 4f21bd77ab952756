import { z } from 'zod';
import { defineRoute } from '../route';

/** A count stops here, so that a long queue costs no more than a short one. */
export const MAX_ATTENTION_COUNT = 1000;

export const overviewRoutes = {
  getAttentionCounts: defineRoute({
    method: 'GET',
    path: '/staff/attention',
    summary: 'Count the items that wait for staff, by counter name',
    access: 'staff',
    response: z.record(z.string(), z.number()),
  }),
};
