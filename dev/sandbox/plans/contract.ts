import { emptySchema } from '@orilla/contract/common';
import { defineRoute } from '@orilla/contract/route';
import { z } from 'zod';

export const planCalls = {
  advancePlan: defineRoute({
    method: 'POST',
    path: '/plans/advance',
    summary:
      "Take a step of a holder's next scheduled run without waiting for its time",
    access: 'public',
    body: z.object({ email: z.email(), step: z.enum(['reminder', 'run']) }),
    response: emptySchema,
  }),
};
