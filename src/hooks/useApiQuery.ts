import type { RouteInput, RouteOutput } from '@orilla/contract/route';
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/ApiContext';
import type { RequestOptions } from '../services/ApiClient';
import { getQueryKey, type ReadRoute } from '../services/query/queryKeys';
import { useFreshQueryResult } from './useFreshQueryResult';

/** Reads a route through the cache. `dataUpdatedAt` is the data's "as of" time. */
export function useApiQuery<R extends ReadRoute, Data = RouteOutput<R>>(
  route: R,
  input: RouteInput<R>,
  options?: Omit<
    UseQueryOptions<RouteOutput<R>, Error, Data>,
    'queryKey' | 'queryFn'
  >,
): UseQueryResult<Data> {
  const api = useApi();
  useFreshQueryResult();
  return useQuery({
    ...options,
    queryKey: getQueryKey(route, input),
    queryFn: ({ signal }) =>
      api.request(route, { ...input, signal } as RequestOptions<R>),
  });
}
