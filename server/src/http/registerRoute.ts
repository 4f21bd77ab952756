import { errorBodySchema } from '@orilla/contract/errors';
import {
  IDEMPOTENCY_HEADER,
  idempotencyKeySchema,
  type Access,
  type IdempotencyInput,
  type ParsedRouteInput,
  type Route,
  type RouteOutput,
} from '@orilla/contract/route';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
} from 'fastify';
import { z } from 'zod';
import type { Authenticator } from '../auth/createAuthenticator';
import type { StaffAuthenticator } from '../staff/createStaffAuthenticator';
import { AUTHORIZERS, type SessionByAccess } from './authorizers';

declare module 'fastify' {
  interface FastifyInstance {
    authenticate: Authenticator;
    authenticateStaff: StaffAuthenticator;
    /** Every route that was added with `registerRoute`. */
    contractRoutes: Route[];
  }
  interface FastifyRequest {
    session: SessionByAccess[Access];
  }
}

export type HandlerInput<R extends Route> = ParsedRouteInput<R> &
  IdempotencyInput<R> & {
    session: SessionByAccess[R['access']];
    request: FastifyRequest;
    reply: FastifyReply;
  };

// helmet serves pages. It rebuilds a dozen headers for each request, and data needs only these.
const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

const SECURITY_BY_ACCESS: Record<Access, FastifySchema['security']> = {
  public: [],
  session: [{ bearer: [] }],
  holder: [{ bearer: [] }],
  staff: [{ staffCookie: [] }],
  admin: [{ staffCookie: [] }],
};

const idempotencyHeadersSchema = z.looseObject({
  [IDEMPOTENCY_HEADER]: idempotencyKeySchema,
});

function toFastifySchema(route: Route): FastifySchema {
  return {
    summary: route.summary,
    description: `Access: ${route.access}`,
    security: SECURITY_BY_ACCESS[route.access],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.files && { consumes: ['multipart/form-data'] }),
    ...(route.idempotent && { headers: idempotencyHeadersSchema }),
    response: { 200: route.response, '4xx': errorBodySchema },
  };
}

export function registerRoute<R extends Route>(
  api: FastifyInstance,
  route: R,
  handler: (input: HandlerInput<R>) => Promise<RouteOutput<R>>,
  options: { bodyLimit?: number } = {},
): void {
  const authorize = AUTHORIZERS[route.access];
  const limitRate = api.rateLimit();
  api.contractRoutes.push(route);
  api.route({
    ...options,
    method: route.method,
    url: route.path,
    schema: toFastifySchema(route),
    helmet: false,
    // Access is checked before the body is read.
    async onRequest(request, reply) {
      reply.headers(SECURITY_HEADERS);
      try {
        request.session = await authorize(request);
      } catch (error) {
        // The limiter's own hook runs after this one, so it would never count a refused request.
        await limitRate.call(api, request, reply);
        throw error;
      }
    },
    handler(request, reply) {
      const { params, query, body, session, headers } = request;
      const idempotencyKey = headers[IDEMPOTENCY_HEADER];
      const input: unknown = {
        params,
        query,
        body,
        session,
        idempotencyKey,
        request,
        reply,
      };
      return handler(input as HandlerInput<R>);
    },
  });
}
