import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { spacing } from '../theme';

interface ScrollEdges {
  isScrolled: boolean;
  /** Whether more than the content's padding falls outside the viewport. */
  isOverflowing: boolean;
  scrollProps: ScrollViewProps;
}

export function useScrollEdges(): ScrollEdges {
  const [isScrolled, setIsScrolled] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return {
    isScrolled,
    isOverflowing: contentHeight - viewportHeight > spacing.md,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > 0),
      onLayout: ({ nativeEvent }) =>
        setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
