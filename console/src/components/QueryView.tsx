import { Skeleton } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import ErrorAlert from './ErrorAlert';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): void;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** A failed reload shows its error above the earlier data, so open forms keep their input. */
export default function QueryView<Data>({
  query: { data, error, refetch },
  children,
}: QueryViewProps<Data>): ReactElement {
  return (
    <>
      <ErrorAlert error={error} onRetry={refetch} />
      {data === undefined
        ? !error && <Skeleton variant="rounded" height={160} />
        : children(data)}
    </>
  );
}
