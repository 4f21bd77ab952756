import { createContext, useContext, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { IsCoveredContext } from '../contexts/IsCoveredContext';
import { useModalDismissal } from '../hooks/useModalDismissal';
import { useModalQueue } from '../hooks/useModalQueue';
import { duration } from '../theme';
import SheetContent from './SheetContent';
import SheetPanel, { type SheetPanelProps } from './SheetPanel';

const IsInsideSheetContext = createContext(false);

// react-native-modal replaces a duration of 0 with its default.
const REDUCED_MOTION_DURATION = 1;

interface SheetProps extends SheetPanelProps {
  visible: boolean;
  /** Called when the closing animation has ended. */
  onHidden?(): void;
}

export default function Sheet({
  visible,
  onHidden,
  ...panelProps
}: SheetProps): ReactElement | null {
  const frame = useSafeAreaFrame();
  const timing = useReducedMotion() ? REDUCED_MOTION_DURATION : duration.fast;
  // A modal draws above the app lock, so it is withdrawn until the app is unlocked.
  const isCovered = useContext(IsCoveredContext);
  const isRequested = visible && !isCovered;
  // A nested sheet is presented by its parent sheet, so it needs no queue.
  const isNested = useContext(IsInsideSheetContext);
  const { canPresent, markHidden } = useModalQueue(isRequested && !isNested);

  const dismissalProps = useModalDismissal(() => {
    markHidden();
    if (!visible) {
      onHidden?.();
    }
  });

  // Most sheets are never opened, and even a closed modal holds listeners and re-renders.
  const [wasRequested, setWasRequested] = useState(isRequested);
  if (isRequested && !wasRequested) {
    setWasRequested(true);
  }
  if (!wasRequested) {
    return null;
  }

  return (
    <Modal
      aria-label={panelProps.title}
      isVisible={isNested ? isRequested : canPresent}
      onBackdropPress={panelProps.onClose}
      onBackButtonPress={panelProps.onClose}
      onModalWillHide={Keyboard.dismiss}
      {...dismissalProps}
      animationInTiming={timing}
      animationOutTiming={timing}
      backdropTransitionInTiming={timing}
      backdropTransitionOutTiming={timing}
      backdropOpacity={0.55}
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      statusBarTranslucent
      style={styles.modal}
    >
      <IsInsideSheetContext value>
        {!isCovered && (
          <SheetContent isClosing={!visible}>
            <SheetPanel {...panelProps} />
          </SheetContent>
        )}
      </IsInsideSheetContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
});
