import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing, useTheme } from '../theme';
import Text from './Text';

interface LargeTitleHeaderProps {
  title?: string;
  right?: ReactNode;
  hasDivider: boolean;
}

export default function LargeTitleHeader({
  title,
  right,
  hasDivider,
}: LargeTitleHeaderProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.header, hasDivider && { borderColor: colors.hairline }]}
    >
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
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  title: { flex: 1 },
});
