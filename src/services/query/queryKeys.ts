import { buildPath, type Route, type RouteInput } from '@orilla/contract/route';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

export type ReadRoute = Route & { method: 'GET' };

/** Returns `[path, query]`, such as `['/transactions', { limit: 5 }]`. */
export function getQueryKey<R extends ReadRoute>(
  route: R,
  input: RouteInput<R>,
): QueryKey {
  const { params, query = {} } = input as {
    params?: Record<string, string>;
    query?: object;
  };
  return [buildPath(route, params), query];
}

export function hasPathPrefix(
  { queryKey: [path] }: Query,
  pathPrefixes: readonly string[],
): boolean {
  return pathPrefixes.some(prefix => String(path).startsWith(prefix));
}

/** Marks queries stale if their path starts with one of `pathPrefixes`. */
export function invalidatePaths(
  queryClient: QueryClient,
  pathPrefixes: readonly string[],
): void {
  void queryClient.invalidateQueries({
    predicate: query => hasPathPrefix(query, pathPrefixes),
  });
}
