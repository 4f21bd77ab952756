import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing, useTheme } from '../theme';

interface FooterProps {
  hasDivider: boolean;
  children: ReactNode;
}

/** The actions below the scrolling content of a screen or a sheet. */
export default function Footer({
  hasDivider,
  children,
}: FooterProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.footer, hasDivider && { borderColor: colors.hairline }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    ...contentColumn,
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.sm - 1,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
});
