import { useMemo, useState } from "react";

import { findTargetRanges } from "../../services/memory/highlightRanges";
import type { Highlight } from "../../types/highlight";
import type { MemoryTarget } from "../../types/navigation";

export type HighlightCursor = {
  highlights: Highlight[];
  /** A new object each time the reader should move to it. */
  activeHighlight: Highlight | undefined;
  activeIndex: number;
  setActiveIndex: (index: number) => void;
};

export function useHighlights(text: string, target: MemoryTarget): HighlightCursor {
  const ranges = useMemo(() => findTargetRanges(text, target), [text, target]);
  const [cursor, setCursor] = useState({ ranges, index: 0 });
  const activeIndex = cursor.ranges === ranges ? cursor.index : 0;
  const highlights = useMemo(
    () => ranges.map((range, index) => ({ ...range, isActive: index === activeIndex })),
    [ranges, activeIndex],
  );
  return {
    highlights,
    activeHighlight: highlights[activeIndex],
    activeIndex,
    setActiveIndex: (index) => setCursor({ ranges, index }),
  };
}
