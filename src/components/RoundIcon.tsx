import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Tone } from '../theme';
import Icon, { type IconName } from './Icon';

interface RoundIconProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export default function RoundIcon({
  icon,
  tone = 'neutral',
  size = 40,
}: RoundIconProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];

  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
