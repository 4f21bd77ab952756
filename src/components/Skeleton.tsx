import type { ComponentClass, ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import { useDevice } from '../contexts/DeviceContext';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import type { GradientProps } from '../services/DeviceServices';
import { layout, radius, useTheme } from '../theme';

/** Most data arrives sooner, and mounting the animations would delay it. */
const SHIMMER_DELAY_MS = 400;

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
  const hasDelayElapsed = useDebouncedValue(true, SHIMMER_DELAY_MS, false);

  if (isMotionReduced || !hasDelayElapsed) {
    return (
      <View
        style={{ width, height, borderRadius, backgroundColor: colors.fill }}
      />
    );
  }

  return (
    <ShimmerPlaceholder
      // The library's types name a class, but it renders any component.
      LinearGradient={Gradient as ComponentClass<GradientProps>}
      width={layout.maxContentWidth}
      height={height}
      shimmerColors={[colors.fill, colors.hairline, colors.fill]}
      isInteraction={false}
      style={{ width, borderRadius }}
    />
  );
}
