import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { spacing, useTheme } from '../theme';
import type { PagedQueryState } from '../types/QueryState';
import Notice from './Notice';

interface PagedListFooterProps {
  query: PagedQueryState<unknown>;
}

export default function PagedListFooter({
  query,
}: PagedListFooterProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  if (!isOnline || (query.isFetchNextPageError && !query.isFetching)) {
    return (
      <Notice
        tone="neutral"
        message={t('nextPageFailed')}
        action={{ label: t('retry'), onPress: query.fetchNextPage }}
      />
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      // The footer stays mounted below the viewport for as long as the list has more pages.
      animating={query.isFetching}
      color={colors.muted}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { margin: spacing.lg },
});
