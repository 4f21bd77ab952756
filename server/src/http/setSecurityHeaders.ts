import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route answers data, which no browser should render or store. */
    isData?: boolean;
  }
}

const DATA_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** Pages get helmet's dozen headers. Data needs four. */
export function setSecurityHeaders(api: FastifyInstance): void {
  const setPageHeaders = helmet();
  api.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.config.isData) {
      reply.headers(DATA_HEADERS);
      done();
    } else {
      setPageHeaders(request.raw, reply.raw, () => done());
    }
  });
}
