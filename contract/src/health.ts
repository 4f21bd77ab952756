import { z } from 'zod';
import { defineRoute } from './route';

export const healthRoutes = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Check that the API and its database answer',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
};
