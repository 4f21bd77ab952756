import { Box, Button, Card, Stack } from '@mui/material';
import { DEFAULT_PAGE_SIZE } from '@orilla/contract/common';
import type { ReactElement, ReactNode } from 'react';
import {
  DataTable,
  FilterLiveForm,
  InfiniteListBase,
  type DataTableProps,
} from 'react-admin';
import EmptyState from './EmptyState';
import QueryView from './QueryView';

interface PagedTableProps extends Pick<DataTableProps, 'rowClick'> {
  /** Set for a table on another resource's page. Its filters then stay out of the URL. */
  resource?: string;
  /** Fixed query parameters. */
  filter?: object;
  /** Inputs whose `source` is a query parameter. */
  filterInputs?: ReactNode;
  filterDefaultValues?: object;
  refetchInterval?: number;
  emptyMessage: string;
  /** `DataTable.Col` elements. */
  children: ReactNode;
}

/** Lists the `listRoute` of a resource in the server's order. */
export default function PagedTable({
  filterInputs,
  refetchInterval,
  emptyMessage,
  rowClick,
  children,
  ...listProps
}: PagedTableProps): ReactElement {
  return (
    <InfiniteListBase
      {...listProps}
      perPage={DEFAULT_PAGE_SIZE}
      // The default `onError` would repeat the page's error in a notification.
      queryOptions={{ refetchInterval, onError() {} }}
      disableSyncWithLocation={listProps.resource !== undefined}
      // Search text is personal data, which must not reach local storage.
      storeKey={false}
      render={list => (
        <Stack spacing={2}>
          {filterInputs && (
            <FilterLiveForm debounce={250}>
              <Box
                display="flex"
                flexWrap="wrap"
                gap={1.5}
                sx={{ '.MuiInputBase-root': { bgcolor: 'background.paper' } }}
              >
                {filterInputs}
              </Box>
            </FilterLiveForm>
          )}
          <QueryView query={list}>
            {records => (
              <Card sx={{ overflowX: 'auto' }}>
                {records.length === 0 ? (
                  <EmptyState message={emptyMessage} />
                ) : (
                  <DataTable bulkActionButtons={false} rowClick={rowClick}>
                    {children}
                  </DataTable>
                )}
              </Card>
            )}
          </QueryView>
          {list.hasNextPage && (
            <Button
              loading={list.isFetchingNextPage}
              onClick={() => list.fetchNextPage()}
            >
              Show more
            </Button>
          )}
        </Stack>
      )}
    />
  );
}
