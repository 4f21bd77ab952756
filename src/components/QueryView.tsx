import type { ReactNode } from 'react';
import type { QueryState } from '../types/QueryState';
import QueryFallback, { type QueryFallbackProps } from './QueryFallback';

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  isEmpty?(data: Data): boolean;
  empty?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data. Cached data stays on screen when a refetch fails. */
export default function QueryView<Data>({
  query,
  isEmpty,
  empty,
  children,
  ...fallbackProps
}: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) {
    return <QueryFallback query={query} {...fallbackProps} />;
  }
  return isEmpty?.(query.data) ? empty : children(query.data);
}
