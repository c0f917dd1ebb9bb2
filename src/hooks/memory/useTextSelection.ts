import { useState } from "react";

import type { PositionedSection } from "../../../domain/memoryText";
import type { TextRange } from "../../../domain/textSection";

type TextSelection = {
  selectedText: string;
  selectRange: (section: PositionedSection, range: TextRange) => void;
};

export function useTextSelection(): TextSelection {
  const [selection, setSelection] = useState<{ sectionStart: number; text: string } | null>(null);
  return {
    selectedText: selection?.text ?? "",
    selectRange(section, { start, end }) {
      const text = section.text.slice(start, end).trim();
      setSelection((currentSelection) => {
        if (text !== "") return { sectionStart: section.start, text };
        // Each section reports separately, so one that loses its selection must not clear another's.
        return currentSelection?.sectionStart === section.start ? null : currentSelection;
      });
    },
  };
}
