import { ApiError } from '@orilla/contract/errors';
import type {
  Endpoint,
  ParsedRouteInput,
  RouteOutput,
} from '@orilla/contract/route';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../../server/src/context';
import { PartnerRefusal } from '../../../server/src/rails/partner/PartnerClient';

export const PARTNER_PATH_PREFIX = '/partner';

function getRefusalStatus({ code }: PartnerRefusal): number {
  if (code === 'duplicate') {
    return 409;
  }
  return code.endsWith('not_found') ? 404 : 422;
}

/** Serves one operation of the partner API. `handler` throws `PartnerRefusal` to decline. */
export function registerPartnerRoute<E extends Endpoint>(
  api: FastifyInstance,
  { settings }: ServerContext,
  endpoint: E,
  handler: (input: ParsedRouteInput<E>) => Promise<RouteOutput<E>>,
): void {
  api.route({
    method: endpoint.method,
    url: PARTNER_PATH_PREFIX + endpoint.path,
    async handler({ headers, params, query, body }, reply) {
      if (headers.authorization !== `Bearer ${settings.PARTNER_API_KEY}`) {
        throw new ApiError('unauthenticated', 'The API key is invalid');
      }
      const input: unknown = {
        params: endpoint.params?.parse(params),
        query: endpoint.query?.parse(query),
        body: endpoint.body?.parse(body),
      };
      try {
        const output = await handler(input as ParsedRouteInput<E>);
        return endpoint.response.parse(output);
      } catch (error) {
        if (!(error instanceof PartnerRefusal)) {
          throw error;
        }
        reply.status(getRefusalStatus(error));
        return { code: error.code, message: error.message };
      }
    },
  });
}
