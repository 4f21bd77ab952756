import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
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

export default function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}
