import { format } from "date-fns";

import { buildFileBaseName } from "../../../domain/fileName";

/**
 * Returns a function that generates names such as "2027-01-07 School trip", unique even in a file
 * system that ignores case and Unicode normalisation.
 */
export function createBaseNameGenerator(): (title: string, createdAt: number) => string {
  const useCounts = new Map<string, number>();
  return (title, createdAt) => {
    const date = format(createdAt, "yyyy-MM-dd");
    const safeTitle = buildFileBaseName(title);
    const foldedName = `${date} ${safeTitle}`.toLowerCase().toUpperCase().normalize();
    const useCount = (useCounts.get(foldedName) ?? 0) + 1;
    useCounts.set(foldedName, useCount);
    // The number precedes the title, so a numbered name cannot equal another title's name.
    return useCount === 1 ? `${date} ${safeTitle}` : `${date}_${useCount} ${safeTitle}`;
  };
}
