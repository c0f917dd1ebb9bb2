import { format } from "date-fns";

import { sliceText } from "../../../domain/truncateText";

// At three UTF-8 bytes a character, a name stays under the file systems' limit of 255 bytes.
const MAX_SLUG_LENGTH = 60;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

/**
 * Returns a function that generates names such as "2027-01-07-School-trip", safe in any file system
 * or Markdown link and unique even where case is ignored.
 */
export function createBaseNameGenerator(): (title: string, createdAt: number) => string {
  const useCounts = new Map<string, number>();
  return (title, createdAt) => {
    const words = sliceText(title.normalize("NFKC"), MAX_SLUG_LENGTH).match(WORD_PATTERN) ?? [];
    const name = [format(createdAt, "yyyy-MM-dd"), ...words].join("-");
    const foldedName = name.toLowerCase().toUpperCase();
    const useCount = (useCounts.get(foldedName) ?? 0) + 1;
    useCounts.set(foldedName, useCount);
    // WORD_PATTERN excludes "_", so a numbered name cannot equal another title's name.
    return useCount === 1 ? name : `${name}_${useCount}`;
  };
}
