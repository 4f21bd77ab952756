/** The part of a TanStack Query result that components render. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): Promise<unknown>;
}
