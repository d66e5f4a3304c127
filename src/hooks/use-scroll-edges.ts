import { useRef, useState } from "react";
import type { ScrollViewProps } from "react-native";

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

interface ScrollEdges {
  hasContentAbove: boolean;
  hasContentBelow: boolean;
  /** Spread these on the vertical scroll view or list. */
  scrollProps: Required<
    Pick<ScrollViewProps, "onScroll" | "onLayout" | "onContentSizeChange" | "scrollEventThrottle">
  >;
}

// Offsets and heights are rounded to physical pixels independently.
const ROUNDING_TOLERANCE = 1;

/** Tracks whether content extends past the top or bottom edge of a scroll view. */
export function useScrollEdges(): ScrollEdges {
  const metrics = useRef<ScrollMetrics>({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metrics.current = { ...metrics.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metrics.current;
    setHasContentAbove(offset > ROUNDING_TOLERANCE);
    setHasContentBelow(contentHeight - viewportHeight - offset > ROUNDING_TOLERANCE);
  }

  return {
    hasContentAbove,
    hasContentBelow,
    scrollProps: {
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      scrollEventThrottle: 16,
    },
  };
}
