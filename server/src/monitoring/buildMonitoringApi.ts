import { ApiError } from '@orilla/contract/errors';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { sendError } from '../http/errorHandling';
import { createMetricsRegistry } from './createMetricsRegistry';

/** Probes and metrics have their own listener, so that they are never public and a worker has them too. */
export function buildMonitoringApi(
  context: ServerContext,
  isRunning: () => boolean,
): FastifyInstance {
  const registry = createMetricsRegistry(context);
  const api = Fastify();
  api.setErrorHandler<FastifyError>((error, _request, reply) =>
    sendError(context.logger, reply, error),
  );

  api.get('/health', async () => ({ status: 'ok' }));
  api.get('/ready', async () => {
    if (!isRunning()) {
      throw new ApiError(
        'service_unavailable',
        'The process is starting or stopping',
      );
    }
    await context.pool.query('select 1');
    return { status: 'ok' };
  });
  api.get('/metrics', async (_request, reply) => {
    const metrics = await registry.metrics();
    return reply.type(registry.contentType).send(metrics);
  });
  return api;
}
