import { Skeleton } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { retryFailedQueries } from '../api/queryClient';
import ErrorAlert from './ErrorAlert';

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
      <ErrorAlert error={error} onRetry={retryFailedQueries} />
      {data === undefined
        ? !error && (
            <Skeleton
              role="progressbar"
              aria-label="Loading"
              variant="rounded"
              height={160}
            />
          )
        : children(data)}
    </>
  );
}
