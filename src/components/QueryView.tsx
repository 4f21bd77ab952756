import type { ReactNode } from 'react';
import type { QueryState } from '../types/QueryState';
import QueryFallback from './QueryFallback';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  isEmpty?(data: Data): boolean;
  empty?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data. Cached data stays on screen when a refetch fails. */
export default function QueryView<Data>({
  query,
  skeleton,
  isEmpty,
  empty,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return isEmpty?.(query.data) ? empty : children(query.data);
}
