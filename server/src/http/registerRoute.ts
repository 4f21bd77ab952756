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
  RouteOptions,
} from 'fastify';
import { z } from 'zod';
import type { Authenticator } from '../auth/createAuthenticator';
import type { StaffAuthenticator } from '../staff/createStaffAuthenticator';
import { AUTHORIZERS, type SessionByAccess } from './authorizers';
import { admitRequest } from './limitRequestRate';

declare module 'fastify' {
  interface FastifyInstance {
    authenticate: Authenticator;
    authenticateStaff: StaffAuthenticator;
    /** Every route that was added with `addContractRoute`. */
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

export function toHandlerInput<R extends Route>(
  request: FastifyRequest,
  reply: FastifyReply,
): HandlerInput<R> {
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
  return input as HandlerInput<R>;
}

/** `options` must pass every request through `admitRequest`. */
export function addContractRoute(
  api: FastifyInstance,
  route: Route,
  options: Omit<RouteOptions, 'method' | 'url'>,
): void {
  api.contractRoutes.push(route);
  api.route({
    ...options,
    method: route.method,
    url: route.path,
    schema: toFastifySchema(route),
    config: { isData: true, rateLimit: false },
  });
}

export function registerRoute<R extends Route>(
  api: FastifyInstance,
  route: R,
  handler: (input: HandlerInput<R>) => Promise<RouteOutput<R>>,
  options: { bodyLimit?: number } = {},
): void {
  const authorize = AUTHORIZERS[route.access];
  addContractRoute(api, route, {
    ...options,
    // Access is checked before the body is read.
    onRequest: (request, reply) =>
      admitRequest(request, reply, async () => {
        request.session = await authorize(request);
      }),
    handler: (request, reply) => handler(toHandlerInput(request, reply)),
  });
}
