import { useEffect, useRef, type ReactNode } from "react";

import { ThemedText } from "../../src/components/base/ThemedText";
import type { SelectableTextProps } from "../../src/types/readerServices";

/** A textarea cannot show highlights, so the preview reads the document's selection instead. */
export function PreviewSelectableText({ children, onSelect }: SelectableTextProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    function reportSelection(): void {
      const container = containerRef.current;
      const selection = document.getSelection();
      const range = selection?.rangeCount ? selection.getRangeAt(0) : null;
      if (!range || !container?.contains(range.commonAncestorContainer))
        return onSelect({ start: 0, end: 0 });
      const precedingRange = document.createRange();
      precedingRange.setStart(container, 0);
      precedingRange.setEnd(range.startContainer, range.startOffset);
      const start = precedingRange.toString().length;
      onSelect({ start, end: start + range.toString().length });
    }
    document.addEventListener("selectionchange", reportSelection);
    return () => document.removeEventListener("selectionchange", reportSelection);
  }, [onSelect]);

  return (
    <div
      ref={containerRef}
      data-testid="selectable-text"
      style={{ display: "grid", gridTemplateColumns: "100%" }}
    >
      <ThemedText>{children}</ThemedText>
    </div>
  );
}
