import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** What the header, the full amount entry with a quote, and the main button need. */
const REGULAR_LAYOUT_HEIGHT = 700;

export function useIsCompactHeight(): boolean {
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < REGULAR_LAYOUT_HEIGHT;
}
