import type { TextRange } from "../../../domain/textSection";

export function sliceRange(text: string, { start, end }: TextRange): string {
  return text.slice(start, end);
}

export function shiftRange<T extends TextRange>(range: T, offset: number): T {
  return { ...range, start: range.start + offset, end: range.end + offset };
}

export function containsRange(outer: TextRange, inner: TextRange): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function overlapsRange(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/** `pattern` must have the global flag. */
export function findMatchRanges(text: string, pattern: RegExp): TextRange[] {
  return [...text.matchAll(pattern)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Joins each of `ranges`, which must be in order, to the one before it where `shouldMerge` holds. */
export function mergeRanges(
  ranges: TextRange[],
  shouldMerge: (mergedRange: TextRange, nextRange: TextRange) => boolean,
): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && shouldMerge(lastRange, range))
      lastRange.end = Math.max(lastRange.end, range.end);
    else mergedRanges.push({ start: range.start, end: range.end });
  }
  return mergedRanges;
}

export function excludeRanges<T extends TextRange>(ranges: T[], excludedRanges: TextRange[]): T[] {
  return ranges.filter((range) => !excludedRanges.some((other) => overlapsRange(range, other)));
}
