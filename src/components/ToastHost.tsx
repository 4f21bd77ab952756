import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { IsCoveredContext } from '../contexts/IsCoveredContext';
import { useHasBackButton } from '../hooks/useHasBackButton';
import { contentColumn, layout, spacing } from '../theme';
import ToastCard from './ToastCard';

// The library keeps the last toast mounted off screen.
const TOAST_CONFIG: ToastConfig = {
  card: ({ props, isVisible }) => (
    <View aria-hidden={!isVisible} style={contentColumn}>
      <ToastCard {...props} />
    </View>
  ),
};

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

/** Toasts are dropped while the app is locked. */
export default function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isCovered = useContext(IsCoveredContext);
  // Over the header, a toast would take the tap that is meant for Back.
  const topMargin = useHasBackButton() ? layout.headerHeight : spacing.sm;

  return (
    !isCovered && (
      <Toast
        config={TOAST_CONFIG}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        topOffset={insets.top + topMargin}
      />
    )
  );
}
