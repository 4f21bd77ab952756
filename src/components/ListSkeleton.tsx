import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, radius, spacing } from '../theme';
import Skeleton from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
}

export default function ListSkeleton({
  rowCount = 5,
}: ListSkeletonProps): ReactElement {
  const { t } = useTranslation('common');

  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} borderRadius={radius.pill} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={14} />
            <Skeleton width="40%" height={12} />
          </View>
          <Skeleton width={64} height={14} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: layout.rowGap,
    paddingVertical: layout.rowGap,
  },
  lines: { flex: 1, gap: spacing.sm },
});
