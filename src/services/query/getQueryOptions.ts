import type { RouteInput, RouteOutput } from '@orilla/contract/route';
import type { QueryFunction, QueryKey } from '@tanstack/react-query';
import type { ApiClient, RequestOptions } from '../ApiClient';
import { getQueryKey, type ReadRoute } from './queryKeys';

export function getQueryOptions<R extends ReadRoute>(
  api: ApiClient,
  route: R,
  input: RouteInput<R>,
): { queryKey: QueryKey; queryFn: QueryFunction<RouteOutput<R>> } {
  return {
    queryKey: getQueryKey(route, input),
    queryFn: ({ signal }) =>
      api.request(route, { ...input, signal } as RequestOptions<R>),
  };
}
