import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { ApiError } from '@orilla/contract/errors';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import { createAuthenticator } from '../auth/createAuthenticator';
import type { ServerContext } from '../context';
import type { Feature } from '../Feature';
import { FEATURES } from '../features';
import { requestDuration } from '../monitoring/requestDuration';
import { createStaffAuthenticator } from '../staff/createStaffAuthenticator';
import { STAFF_COOKIE_NAME } from '../staff/sessionCookie';
import { sendConnectionError, sendError } from './errorHandling';
import { limitRequestRate } from './limitRequestRate';
import { readTlsOptions } from './readTlsOptions';
import { compileSerializer, compileValidator } from './schemaCompilers';
import { setSecurityHeaders } from './setSecurityHeaders';

const MAX_BODY_BYTES = 64 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 1024;
const REQUEST_TIMEOUT_MS = 120_000;

/** Many clients send `Content-Type: application/json` on requests that have no body. */
function acceptEmptyJsonBodies(api: FastifyInstance): void {
  api.addHook('onRequest', ({ headers }, _reply, done) => {
    const isEmpty =
      !headers['transfer-encoding'] &&
      (headers['content-length'] ?? '0') === '0';
    if (isEmpty && headers['content-type']) {
      delete headers['content-type'];
    }
    done();
  });
}

/** Records the route's pattern: URLs, headers and bodies can hold secrets and personal data. */
function recordResponses(api: FastifyInstance, logger: Logger): void {
  api.addHook('onResponse', (request, reply, done) => {
    const { method } = request;
    const route = request.routeOptions.url ?? 'unmatched';
    const { statusCode: status, elapsedTime } = reply;
    logger.info({ method, route, status, durationMs: Math.round(elapsedTime) });
    requestDuration.observe({ method, route, status }, elapsedTime / 1000);
    done();
  });
}

export async function buildApi(
  context: ServerContext,
  features: Feature[] = FEATURES,
): Promise<FastifyInstance> {
  const { settings, logger } = context;
  const api: FastifyInstance = Fastify({
    https: await readTlsOptions(settings),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    // Requests on open connections are still served during a graceful stop.
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) =>
      sendError(logger, reply, error),
    clientErrorHandler: sendConnectionError,
  });

  api.decorate('authenticate', createAuthenticator(context));
  api.decorate('authenticateStaff', createStaffAuthenticator(context));
  api.decorate('contractRoutes', []);
  api.decorateRequest('session', null);
  api.setValidatorCompiler(compileValidator);
  api.setSerializerCompiler(compileSerializer);
  api.setErrorHandler<FastifyError>((error, _request, reply) =>
    sendError(logger, reply, error),
  );
  api.setNotFoundHandler(async () => {
    throw new ApiError('not_found', 'No route matches this method and path');
  });
  acceptEmptyJsonBodies(api);
  recordResponses(api, logger);
  setSecurityHeaders(api);

  await api.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
    // A closing handshake with an unreachable phone would delay the stop by 30 s.
    async preClose() {
      api.websocketServer.clients.forEach(socket => socket.terminate());
    },
  });
  await limitRequestRate(api, settings.REQUESTS_PER_CALLER_PER_MINUTE);
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Orilla API', version: '1' },
      servers: [{ url: settings.PUBLIC_URL }],
      components: {
        securitySchemes: {
          bearer: { type: 'http', scheme: 'bearer' },
          staffCookie: {
            type: 'apiKey',
            in: 'cookie',
            name: STAFF_COOKIE_NAME,
          },
        },
      },
    },
    transform: jsonSchemaTransform,
  });

  // Each feature has its own scope, so its hooks and body parsers affect no other.
  for (const feature of features) {
    await api.register(async scope => feature.registerRoutes?.(scope, context));
  }
  await api.ready();
  return api;
}
