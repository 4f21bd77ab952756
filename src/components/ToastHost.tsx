import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { IsCoveredContext } from '../contexts/IsCoveredContext';
import { contentColumn, spacing } from '../theme';
import ToastCard from './ToastCard';

// The library keeps the last toast mounted off screen.
const TOAST_CONFIG: ToastConfig = {
  card: ({ props, isVisible }) => (
    <View aria-hidden={!isVisible} style={contentColumn}>
      <ToastCard {...props} />
    </View>
  ),
};

/** Toasts are dropped while the app is locked. */
export default function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isCovered = useContext(IsCoveredContext);

  return (
    !isCovered && (
      <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />
    )
  );
}
