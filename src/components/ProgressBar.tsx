import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { duration, radius, useTheme } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
}

export default function ProgressBar({
  progress,
  label,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(progress * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: duration.normal }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.hairline }]}
    >
      <Animated.View
        style={[styles.bar, { backgroundColor: colors.primary }, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radius.pill },
});
