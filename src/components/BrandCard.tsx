import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../contexts/DeviceContext';
import { brandColors, radius, useTheme } from '../theme';

/** How far the sun reaches in from the right edge. */
export const SUN_WIDTH = 88;

interface BrandCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The dark card with the gold sun. Its text uses `brandColors` in both themes. */
export default function BrandCard({
  children,
  style,
}: BrandCardProps): ReactElement {
  const { Gradient } = useDevice();
  const { colors, isDark } = useTheme();

  return (
    <View
      style={[
        styles.card,
        isDark && styles.outlined,
        { borderColor: colors.hairline },
        style,
      ]}
    >
      <Gradient
        colors={brandColors.cardGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.sun} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: radius.card, overflow: 'hidden' },
  outlined: { borderWidth: 1 },
  sun: {
    position: 'absolute',
    top: -62,
    right: SUN_WIDTH - 132,
    width: 132,
    height: 132,
    borderRadius: radius.pill,
    backgroundColor: brandColors.gold,
  },
});
