import type { RouteInput, RouteOutput } from '@orilla/contract/route';
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/ApiContext';
import { getQueryOptions } from '../services/query/getQueryOptions';
import type { ReadRoute } from '../services/query/queryKeys';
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
  return useQuery({ ...options, ...getQueryOptions(api, route, input) });
}
