import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../theme';
import type { Action } from '../types/Action';
import Text from './Text';
import TextLink from './TextLink';

interface SectionHeaderProps {
  title: string;
  action?: Action;
  right?: ReactNode;
}

export default function SectionHeader({
  title,
  action,
  right,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} />}
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the parent's gap, so the title sits near its section.
  header: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -layout.rowGap,
  },
  title: { flex: 1 },
});
