import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { spacing, useTheme } from '../theme';
import Text from './Text';

const SUN_PATH = 'M9 27a15 15 0 0 1 30 0z';
const SHORE_PATH =
  'M3 33q5.25-3.5 10.5 0t10.5 0 10.5 0 10.5 0M13.5 40q5.25 3.5 10.5 0t10.5 0';

interface LogoProps {
  size?: number;
  showWordmark?: boolean;
}

export default function Logo({
  size = 40,
  showWordmark = false,
}: LogoProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View accessible role="img" aria-label="Orilla" style={styles.logo}>
      <Svg width={size} height={size} viewBox="0 3 48 48">
        <Path d={SUN_PATH} fill={colors.accent} />
        <Path
          d={SHORE_PATH}
          fill="none"
          stroke={colors.text}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      {showWordmark && (
        <Text
          variant="title"
          allowFontScaling={false}
          style={{ fontSize: size * 0.7, lineHeight: size }}
        >
          orilla
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
