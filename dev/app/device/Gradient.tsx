import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { LinearGradient, Rect, Stop } from 'react-native-svg';
import type { GradientProps } from '../../../src/services/DeviceServices';

export default function Gradient({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  locations,
  style,
  children,
}: GradientProps): ReactNode {
  const gradientId = useId();

  return (
    <View style={[styles.container, style]}>
      <Svg width="100%" height="100%" style={styles.background} aria-hidden>
        <LinearGradient
          id={gradientId}
          x1={start.x}
          y1={start.y}
          x2={end.x}
          y2={end.y}
        >
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={locations?.[index] ?? index / (colors.length - 1)}
              stopColor={color}
            />
          ))}
        </LinearGradient>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  background: { position: 'absolute', top: 0, left: 0, zIndex: -1 },
});
