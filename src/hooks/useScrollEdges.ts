import { useRef, useState } from 'react';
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
  const [isOverflowing, setIsOverflowing] = useState(false);
  // As state, the heights would re-render the caller after every layout.
  const heights = useRef({ viewport: Infinity, content: 0 });

  function setHeight(name: 'viewport' | 'content', height: number): void {
    heights.current[name] = height;
    const { viewport, content } = heights.current;
    setIsOverflowing(content - viewport > spacing.md);
  }

  return {
    isScrolled,
    isOverflowing,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > 0),
      onLayout: ({ nativeEvent }) =>
        setHeight('viewport', nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setHeight('content', height),
    },
  };
}
