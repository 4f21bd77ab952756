import { healthRoutes } from '@orilla/contract/health';
import type { Feature } from '../Feature';
import { registerRoute } from './registerRoute';

export const httpFeature: Feature = {
  registerRoutes(api, { pool }) {
    registerRoute(api, healthRoutes.getHealth, async () => {
      await pool.query('select 1');
      return { status: 'ok' as const };
    });
    api.get('/openapi.json', { schema: { hide: true } }, async () =>
      api.swagger(),
    );
  },
};
