import { useRef } from 'react';
import { Platform } from 'react-native';

interface ModalCallbacks {
  onShow(): void;
  onModalHide(): void;
  onDismiss(): void;
}

/**
 * Returns the modal props that call `onDismissed` once another modal can be presented.
 * On iOS the native modal outlasts the closing animation, until `onDismiss`.
 */
export function useModalDismissal(onDismissed: () => void): ModalCallbacks {
  // A modal on a covered screen is never shown, and so never gets `onDismiss`.
  const isShownOnIos = useRef(false);

  return {
    onShow() {
      isShownOnIos.current = Platform.OS === 'ios';
    },
    onModalHide() {
      if (!isShownOnIos.current) {
        onDismissed();
      }
    },
    onDismiss() {
      if (isShownOnIos.current) {
        isShownOnIos.current = false;
        onDismissed();
      }
    },
  };
}
