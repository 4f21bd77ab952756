import type { ReactElement, ReactNode } from 'react';
import { isNotFound } from '../api/isNotFound';
import { retryFailedQueries } from '../api/queryClient';
import ErrorAlert from './ErrorAlert';
import LoadingState from './LoadingState';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
}

export interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** A failed reload shows its error above the earlier data, so open forms keep their input. */
export default function QueryView<Data>({
  query: { data, error },
  children,
}: QueryViewProps<Data>): ReactElement {
  return (
    <>
      <ErrorAlert
        error={error}
        onRetry={isNotFound(error) ? undefined : retryFailedQueries}
      />
      {data === undefined ? !error && <LoadingState /> : children(data)}
    </>
  );
}
