import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { duration, type Tone } from '../theme';
import type { IconName } from './Icon';
import RoundIcon from './RoundIcon';

const INITIAL_SCALE = 0.6;

interface StatusMedallionProps {
  icon: IconName;
  tone?: Tone;
}

export default function StatusMedallion({
  icon,
  tone,
}: StatusMedallionProps): ReactElement {
  const scale = useSharedValue(INITIAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));

  // Replays whenever the status, and so the icon, changes.
  useEffect(() => {
    scale.value = INITIAL_SCALE;
    scale.value = withTiming(1, { duration: duration.normal });
  }, [icon, scale]);

  return (
    <Animated.View style={[styles.medallion, scaleStyle]}>
      <RoundIcon icon={icon} tone={tone} size={64} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  medallion: { alignSelf: 'center' },
});
