import type { CardProgram } from '@orilla/contract/cardPrograms';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useDevice } from '../../contexts/DeviceContext';
import { brandColors, radius, useTheme } from '../../theme';
import { cardFaceColors } from '../../theme/cardColors';

const WIDTH = 340;
const HEIGHT = 204;

/** The sun over each program's landscape: a night sky, the River Plate and the Andes. */
const SCENES: Record<CardProgram, ReactNode> = {
  EU_VISA: <Circle cx={316} cy={6} r={66} fill={cardFaceColors.EU_VISA.sun} />,
  AR_VISA: (
    <>
      <Circle cx={282} cy={54} r={21} fill={cardFaceColors.AR_VISA.sun} />
      {/* The dashes of a wide stroke draw 16 rays. */}
      <Circle
        cx={282}
        cy={54}
        r={33}
        fill="none"
        stroke={cardFaceColors.AR_VISA.sun}
        strokeWidth={12}
        strokeDasharray="2.96 10"
      />
      <Path
        d="M0 122q42-22 85 0t85 0 85 0 85 0v82H0z"
        fill={brandColors.white}
        opacity={0.08}
      />
      <Path
        d="M0 140q42 22 85 0t85 0 85 0 85 0v64H0z"
        fill={brandColors.black}
        opacity={0.2}
      />
    </>
  ),
  PE_MC: (
    <>
      <Circle cx={284} cy={48} r={24} fill={cardFaceColors.PE_MC.sun} />
      <Path
        d="M40 204 168 84l34 32 32-34 106 96v26z"
        fill={brandColors.white}
        opacity={0.28}
      />
      <Path
        d="m130 204 92-70 26 18 56-52 36 30v74z"
        fill={brandColors.black}
        opacity={0.1}
      />
    </>
  ),
};

interface CardArtworkProps extends ViewProps {
  program: CardProgram;
}

/** The surface of a program's card, at any width. */
export default function CardArtwork({
  program,
  style,
  children,
  ...viewProps
}: CardArtworkProps): ReactElement {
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
      {...viewProps}
    >
      <Gradient
        colors={cardFaceColors[program].gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="xMaxYMin slice"
        >
          {SCENES[program]}
        </Svg>
      </Gradient>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: WIDTH / HEIGHT,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  outlined: { borderWidth: 1 },
});
