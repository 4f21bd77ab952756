import {
  partnerEventRoute,
  type PartnerEvent,
} from '@orilla/contract/partner/event';
import type { Route, RouteInput } from '@orilla/contract/route';
import type { FilesInput } from '@orilla/contract/upload';
import type { TestServer } from '../server/createTestServer';
import type { TestStaff } from '../server/createTestStaff';
import {
  createVerifiedHolder,
  type VerifiedHolder,
} from './createVerifiedHolder';
import { resetSharedState } from './resetSharedState';
import type { ValidRequest } from './ValidRequest';

export interface RequestDefinition {
  /** `POST /cards`, or the type of a partner event. */
  name: string;
  access: Route['access'] | 'partner';
  schemas: Pick<Route, 'params' | 'query' | 'body'>;
  /** Stores whatever the request needs, for a new caller, so that it succeeds once. */
  prepare(server: TestServer): Promise<ValidRequest>;
}

type Awaitable<Value> = Value | Promise<Value>;
type RequestParts = Partial<ValidRequest> & { token?: string };
type PartsBuilder = (server: TestServer) => Awaitable<RequestParts>;
type Input<R extends Route> = RouteInput<R> &
  FilesInput<R, Blob> &
  RequestParts;

/** For a route that the contract does not define, such as a public page. */
export function definePathRequest(
  method: Route['method'],
  path: string,
  buildParts?: PartsBuilder,
): RequestDefinition {
  return {
    name: `${method} ${path}`,
    access: 'public',
    schemas: {},
    async prepare(server) {
      await resetSharedState(server);
      const { token, ...parts } = (await buildParts?.(server)) ?? {};
      const headers = token ? { authorization: `Bearer ${token}` } : undefined;
      return { method, path, headers, ...parts };
    },
  };
}

function defineRouteRequest(
  route: Route,
  buildParts?: PartsBuilder,
): RequestDefinition {
  return {
    ...definePathRequest(route.method, route.path, buildParts),
    access: route.access,
    schemas: route,
  };
}

/** The request is anonymous unless `buildInput` returns a `token`. */
export function defineRequest<R extends Route>(
  route: R,
  buildInput?: (server: TestServer) => Awaitable<Input<NoInfer<R>>>,
): RequestDefinition {
  return defineRouteRequest(route, buildInput);
}

/** The caller is a verified holder with money. */
export function defineHolderRequest<R extends Route>(
  route: R,
  buildInput?: (
    holder: VerifiedHolder,
    server: TestServer,
  ) => Awaitable<Input<NoInfer<R>>>,
): RequestDefinition {
  return defineRouteRequest(route, async server => {
    const holder = await createVerifiedHolder(server);
    return {
      token: holder.token,
      callerId: holder.profileId,
      ...(await buildInput?.(holder, server)),
    };
  });
}

/** The caller is an admin. */
export function defineStaffRequest<R extends Route>(
  route: R,
  buildInput?: (
    server: TestServer,
    caller: TestStaff,
  ) => Awaitable<Input<NoInfer<R>>>,
): RequestDefinition {
  return defineRouteRequest(route, async server => {
    const caller = await server.createStaff({ role: 'admin' });
    const headers = { cookie: caller.cookie };
    return { headers, ...(await buildInput?.(server, caller)) };
  });
}

/** The event concerns a verified holder with money. */
export function defineEventRequest(
  event: PartnerEvent<unknown>,
  buildData: (holder: VerifiedHolder, server: TestServer) => Awaitable<object>,
): RequestDefinition {
  const { method, path } = partnerEventRoute;
  return {
    ...definePathRequest(method, path, async server => ({
      eventType: event.type,
      body: await buildData(await createVerifiedHolder(server), server),
    })),
    name: event.type,
    access: 'partner',
    schemas: { body: event.data },
  };
}

/** For the public page at the `url` that `createLink` returns. */
export function defineLinkRequest(
  path: string,
  createLink: (holder: VerifiedHolder) => Promise<{ url: string | null }>,
): RequestDefinition {
  return definePathRequest('GET', path, async server => {
    const { url } = await createLink(await createVerifiedHolder(server));
    return { params: { token: url?.split('/').at(-1) } };
  });
}
