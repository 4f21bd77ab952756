import { useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme';
import type { PagedQueryState } from '../types/QueryState';
import PagedListFooter from './PagedListFooter';
import QueryFallback from './QueryFallback';

/** The height of the mounted rows, in viewports. */
const WINDOW_SIZE = 7;

export interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  renderItem: ListRenderItem<Item>;
  header?: ReactElement;
  empty: ReactElement;
  /** The rows that fill the viewport below `header`. The rest mount afterwards. */
  initialRowCount?: number;
  /** Defaults to refetching `query`. */
  onRefresh?(): unknown;
}

/** A virtualised list that fills a `Screen` with `scrollable={false}`. */
export default function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  empty,
  initialRowCount = 12,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const { data, hasNextPage, isFetching, fetchNextPage } = query;
  const refreshControl = useRefreshControl(onRefresh);
  const [isEndReached, setIsEndReached] = useState(false);

  // `fetchNextPage` cancels a running refetch, so the request waits for it.
  useEffect(() => {
    if (isEndReached && !isFetching) {
      setIsEndReached(false);
      if (hasNextPage) {
        void fetchNextPage();
      }
    }
  }, [isEndReached, isFetching, hasNextPage, fetchNextPage]);

  return (
    <View style={styles.container}>
      <FlatList
        data={data}
        renderItem={renderItem}
        keyExtractor={item => item.id}
        ListHeaderComponent={header}
        ListEmptyComponent={data ? empty : <QueryFallback query={query} />}
        ListFooterComponent={
          hasNextPage ? <PagedListFooter query={query} /> : undefined
        }
        onEndReached={() => setIsEndReached(hasNextPage)}
        onEndReachedThreshold={1}
        initialNumToRender={initialRowCount}
        windowSize={WINDOW_SIZE}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Moves the Screen's padding inside the scrolling area.
  container: {
    flex: 1,
    marginHorizontal: -spacing.md,
    marginBottom: -spacing.md,
  },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
