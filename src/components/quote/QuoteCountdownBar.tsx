import { useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { QUOTE_VALIDITY_MS } from '../../hooks/quote/useLiveQuote';
import { radius, useTheme } from '../../theme';
import { getRemainingMs, type Deadline } from '../../utils/deadline';

interface QuoteCountdownBarProps {
  /** Without a deadline the bar is empty. */
  deadline: Deadline | undefined;
}

export default function QuoteCountdownBar({
  deadline,
}: QuoteCountdownBarProps): ReactElement {
  const { colors } = useTheme();
  const remainingFraction = useSharedValue(0);

  useEffect(() => {
    function startAnimation(): void {
      const remainingMs = deadline ? getRemainingMs(deadline) : 0;
      remainingFraction.set(remainingMs / QUOTE_VALIDITY_MS);
      remainingFraction.set(
        withTiming(0, {
          duration: remainingMs,
          easing: Easing.linear,
          // Reduced motion would jump to the end and show a valid quote as expired.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }

    startAnimation();
    const subscription = AppState.addEventListener('change', startAnimation);
    return () => subscription.remove();
  }, [deadline, remainingFraction]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.get() }],
  }));

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.fill }]}>
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: colors.primary },
          animatedStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
