import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '../theme';
import Text from './Text';

interface LargeTitleHeaderProps {
  title?: string;
  right?: ReactNode;
}

export default function LargeTitleHeader({
  title,
  right,
}: LargeTitleHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
