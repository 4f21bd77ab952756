import type { ComponentClass, ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import { useDevice } from '../contexts/DeviceContext';
import type { GradientProps } from '../services/DeviceServices';
import { layout, radius, useTheme } from '../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export default function Skeleton({
  width = '100%',
  height = 16,
  borderRadius = radius.card,
}: SkeletonProps): ReactElement {
  const { Gradient } = useDevice();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <ShimmerPlaceholder
      // The library's types name a class, but it renders any component.
      LinearGradient={Gradient as ComponentClass<GradientProps>}
      width={layout.maxContentWidth}
      height={height}
      shimmerColors={[colors.fill, colors.hairline, colors.fill]}
      stopAutoRun={isMotionReduced}
      isInteraction={false}
      style={{ width, borderRadius }}
    />
  );
}
