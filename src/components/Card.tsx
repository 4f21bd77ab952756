import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, spacing, useTheme } from '../theme';

interface CardProps extends ViewProps {
  variant?: 'filled' | 'outlined';
}

export default function Card({
  variant = 'filled',
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle =
    variant === 'filled'
      ? { backgroundColor: colors.raised }
      : { borderWidth: 1, borderColor: colors.hairline };

  return <View style={[styles.card, variantStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radius.card },
});
