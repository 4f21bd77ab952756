import type { Page } from '@orilla/contract/common';
import type { RouteInput, RouteOutput } from '@orilla/contract/route';
import {
  useInfiniteQuery,
  type InfiniteData,
  type keepPreviousData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { useApi } from '../contexts/ApiContext';
import type { RequestOptions } from '../services/ApiClient';
import { getQueryKey, type ReadRoute } from '../services/query/queryKeys';
import { useFreshQueryResult } from './useFreshQueryResult';

type ListRoute = ReadRoute & {
  query: z.ZodType;
  response: z.ZodType<Page<unknown>>;
};
type ListItem<R extends ListRoute> = RouteOutput<R>['items'][number];

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** Pages through a list route. `data` holds the items of every loaded page. */
export function useApiInfiniteQuery<R extends ListRoute>(
  route: R,
  input: RouteInput<R> & { query: object },
  options?: {
    enabled?: boolean;
    staleTime?: number;
    placeholderData?: typeof keepPreviousData;
  },
): UseInfiniteQueryResult<ListItem<R>[]> {
  const api = useApi();
  useFreshQueryResult();
  return useInfiniteQuery({
    ...options,
    queryKey: [...getQueryKey<R>(route, input), 'pages'],
    queryFn: ({ pageParam, signal }): Promise<Page<ListItem<R>>> =>
      api.request(route, {
        ...input,
        query: { ...input.query, cursor: pageParam },
        signal,
      } as RequestOptions<R>),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}
