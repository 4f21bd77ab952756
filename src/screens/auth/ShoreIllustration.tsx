import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

export const ARC_ICON_SIZE = 52;

const WIDTH = 288;
const HEIGHT = 232;
const HORIZON_Y = 160;
const ARC_RADIUS = 126;
const ARC_MARGIN_RADIANS = 0.38;

const ARC_PATH = 'M18 160a126 126 0 0 1 252 0';
const SUN_PATH = 'M72 160a72 72 0 0 1 144 0z';
const WAVE_PATHS = [
  'M12 180q22-12 44 0t44 0 44 0 44 0 44 0 44 0',
  'M56 201q22 12 44 0t44 0 44 0 44 0',
  'M100 222q22-12 44 0t44 0',
];

/** `fraction` runs from 0 at the arc's left end to 1 at its right end. */
function getIconPosition(fraction: number): ViewStyle {
  const angle =
    ARC_MARGIN_RADIANS + fraction * (Math.PI - 2 * ARC_MARGIN_RADIANS);
  return {
    left: WIDTH / 2 - ARC_RADIUS * Math.cos(angle) - ARC_ICON_SIZE / 2,
    top: HORIZON_Y - ARC_RADIUS * Math.sin(angle) - ARC_ICON_SIZE / 2,
  };
}

interface ShoreIllustrationProps {
  /** Two or more icons of `ARC_ICON_SIZE`, spread over an arc above the sun. */
  children: ReactElement[];
}

export default function ShoreIllustration({
  children: icons,
}: ShoreIllustrationProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={SUN_PATH} fill={colors.accent} />
        <G fill="none" strokeLinecap="round">
          <Path
            d={ARC_PATH}
            stroke={colors.outline}
            strokeWidth={2}
            strokeDasharray="0.1 8"
          />
          <Path d={WAVE_PATHS.join('')} stroke={colors.text} strokeWidth={5} />
        </G>
      </Svg>
      {icons.map((icon, index) => (
        <View
          key={index}
          style={[styles.icon, getIconPosition(index / (icons.length - 1))]}
        >
          {icon}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  icon: { position: 'absolute' },
});
