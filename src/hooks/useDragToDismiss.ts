import { useEffect, useRef, useState } from 'react';
import {
  Animated,
  PanResponder,
  type GestureResponderHandlers,
} from 'react-native';
import { duration } from '../theme';

const DISMISS_DISTANCE = 80;
/** In points per millisecond. */
const DISMISS_VELOCITY = 0.8;

interface DragToDismiss {
  translateY: Animated.Value;
  panHandlers: GestureResponderHandlers;
}

function createDragToDismiss(onDismiss: () => void): DragToDismiss {
  const translateY = new Animated.Value(0);

  function resetPosition(): void {
    Animated.timing(translateY, {
      toValue: 0,
      duration: duration.normal,
      useNativeDriver: false,
    }).start();
  }

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_event, { dy }) =>
      translateY.setValue(Math.max(dy, 0)),
    onPanResponderRelease: (_event, { dy, vy }) => {
      if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) {
        onDismiss();
      }
      resetPosition();
    },
    onPanResponderTerminate: resetPosition,
  });
  return { translateY, panHandlers };
}

/** Drags a sheet by its header. The modal's own swipe would capture the content's scrolling. */
export function useDragToDismiss(onDismiss: () => void): DragToDismiss {
  const onDismissRef = useRef(onDismiss);
  useEffect(() => {
    onDismissRef.current = onDismiss;
  });

  const [drag] = useState(() =>
    createDragToDismiss(() => onDismissRef.current()),
  );
  return drag;
}
