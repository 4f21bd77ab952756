import type { Route, RouteOutput } from '@orilla/contract/route';
import type { FastifyInstance } from 'fastify';
import type { Session } from '../auth/Session';
import { requireHolderSession } from '../auth/sessionGuards';
import { AUTHORIZERS, getBearerToken } from './authorizers';
import { admitRequest } from './limitRequestRate';
import {
  addContractRoute,
  toHandlerInput,
  type HandlerInput,
} from './registerRoute';

export interface PreloadedHandler<R extends Route, Data> {
  /** Authenticates `token` and reads the route's data, with one `SessionLoader`. It must not write. */
  preload(
    token: string,
    input: Omit<HandlerInput<R>, 'session'>,
  ): Promise<Data & { session: Session }>;
  handle(
    input: HandlerInput<R>,
    data: Data,
  ): RouteOutput<R> | Promise<RouteOutput<R>>;
}

/**
 * Registers a hot holder route whose first read shares a statement with its authentication.
 * Access is therefore checked after the body is validated, with the answers of `registerRoute`.
 */
export function registerPreloadedRoute<
  R extends Route & { access: 'holder' },
  Data,
>(
  api: FastifyInstance,
  route: R,
  { preload, handle }: PreloadedHandler<R, Data>,
): void {
  addContractRoute(api, route, {
    async handler(request, reply) {
      const data = await admitRequest(request, reply, async () => {
        const loaded = await preload(
          getBearerToken(request),
          toHandlerInput<R>(request, reply),
        );
        request.session = requireHolderSession(loaded.session);
        return loaded;
      });
      return handle(toHandlerInput(request, reply), data);
    },
    // Fastify refuses invalid input before the handler runs, but a refusal of access comes first.
    async errorHandler(error, request, reply) {
      if (!request.session && error.code?.startsWith('FST_')) {
        await admitRequest(request, reply, async () => {
          request.session = await AUTHORIZERS.holder(request);
        });
      }
      throw error;
    },
  });
}
