import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

export function keepFirstPage(data: object | InfiniteData<unknown>): object {
  return 'pages' in data
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/**
 * Drops all but the first page of each list under `queryKey`. A refetch
 * requests every loaded page in sequence, so a long list refreshes slowly.
 */
export function trimPages(queryClient: QueryClient, queryKey: QueryKey): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt } = query.state;
    const pagedData = data as InfiniteData<unknown> | undefined;
    if (pagedData && pagedData.pages.length > 1) {
      queryClient.setQueryData(query.queryKey, keepFirstPage(pagedData), {
        updatedAt: dataUpdatedAt,
      });
    }
  }
}
