import fastifyStatic from '@fastify/static';
import type { Feature } from '../../server/src/Feature';
import { registerRoute } from '../../server/src/http/registerRoute';
import type { Urls } from '../ports';
import { sandboxCalls } from './contract';

export function createPageFeature(urls: Urls, pageDirectory?: string): Feature {
  return {
    registerRoutes(api) {
      // The page frames the app, and the app frames the checkout.
      api.addHook('onRequest', async (_request, reply) => {
        reply.raw.removeHeader('content-security-policy');
        reply.raw.removeHeader('x-frame-options');
      });
      registerRoute(api, sandboxCalls.getUrls, async () => urls);
      if (pageDirectory) {
        api.register(fastifyStatic, { root: pageDirectory });
      }
    },
  };
}
