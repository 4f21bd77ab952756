import type { ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { duration } from '../theme';

const DISMISS_DISTANCE = 80;
/** In points per second. */
const DISMISS_VELOCITY = 800;

interface DragToDismiss {
  dragGesture: PanGesture;
  dragStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Drags a sheet by its header. The modal's own swipe would capture the content's scrolling. */
export function useDragToDismiss(onDismiss: () => void): DragToDismiss {
  const translateY = useSharedValue(0);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      translateY.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      const isPastThreshold =
        translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isPastThreshold && !canceled) {
        scheduleOnRN(onDismiss);
      }
      translateY.set(withTiming(0, { duration: duration.normal }));
    },
  });

  const dragStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: translateY.get() }],
  }));

  return { dragGesture, dragStyle };
}
