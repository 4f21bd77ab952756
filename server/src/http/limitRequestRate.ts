import rateLimit from '@fastify/rate-limit';
import { ApiError } from '@orilla/contract/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { getCallerAddress } from './getCallerAddress';

declare module 'fastify' {
  interface FastifyInstance {
    countRequest: ReturnType<FastifyInstance['rateLimit']>;
  }
}

/** Counts in memory, by session or else by address, so the request path has no database write. */
export async function limitRequestRate(
  api: FastifyInstance,
  requestsPerMinute: number,
): Promise<void> {
  await api.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: request => request.session?.id ?? getCallerAddress(request),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { ttl }) =>
      new ApiError(
        'rate_limited',
        `The limit of ${requestsPerMinute} requests a minute is exceeded`,
        {
          retryAfterSeconds: Math.ceil(ttl / 1000),
        },
      ),
  });
  api.decorate('countRequest', api.rateLimit());
}

/** Runs `authorize`, which sets `request.session`, and then counts the request even if it was refused. */
export async function admitRequest<Result>(
  request: FastifyRequest,
  reply: FastifyReply,
  authorize: () => Promise<Result>,
): Promise<Result> {
  try {
    return await authorize();
  } finally {
    await request.server.countRequest(request, reply);
  }
}
