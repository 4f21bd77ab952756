import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { duration, type Tone } from '../theme';
import type { IconName } from './Icon';
import RoundIcon from './RoundIcon';

interface StatusMedallionProps {
  icon: IconName;
  tone?: Tone;
}

export default function StatusMedallion({
  icon,
  tone,
}: StatusMedallionProps): ReactElement {
  // The key replays the animation when the status changes.
  return (
    <Animated.View
      key={icon}
      entering={ZoomIn.duration(duration.normal)}
      style={styles.medallion}
    >
      <RoundIcon icon={icon} tone={tone} size={64} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  medallion: { alignSelf: 'center' },
});
