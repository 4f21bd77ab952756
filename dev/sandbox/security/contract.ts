import { emptySchema } from '@orilla/contract/common';
import { defineRoute } from '@orilla/contract/route';

export const securityCalls = {
  skipDelays: defineRoute({
    method: 'POST',
    path: '/security/skip-delays',
    summary:
      'Complete every waiting PIN reset, approved recovery and confirmed deletion now',
    access: 'public',
    response: emptySchema,
  }),
};
