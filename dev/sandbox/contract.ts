import { defineRoute } from '@orilla/contract/route';
import { z } from 'zod';

export const sandboxCalls = {
  getUrls: defineRoute({
    method: 'GET',
    path: '/urls',
    summary: 'Read the addresses of the running services',
    access: 'public',
    response: z.object({
      api: z.url(),
      sandbox: z.url(),
      app: z.url(),
      console: z.url(),
    }),
  }),
};
