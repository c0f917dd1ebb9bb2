import { diffArrays, type ArrayChange } from "diff";

// The diff is quadratic in the number of changed lines. Past this count the text counts as rewritten.
const MAX_DIFF_EDIT_COUNT = 1_000;

type LineEdits = {
  removedIndexes: Set<number>;
  /** New lines, keyed by the index of the base line that follows them. */
  insertions: Map<number, string[]>;
};

/**
 * Three-way merge by line. Every line that either side wrote is kept, so a line that both changed
 * appears in both versions, `current` first.
 */
export function mergeText(base: string, current: string, edited: string): string {
  if (edited === base) return current;
  if (current === base || current === edited) return edited;
  const baseLines = base.split("\n");
  const currentEdits = listLineEdits(baseLines, current.split("\n"));
  const newEdits = listLineEdits(baseLines, edited.split("\n"));

  const listInsertedLines = (index: number): string[] =>
    diffLineArrays(
      currentEdits.insertions.get(index) ?? [],
      newEdits.insertions.get(index) ?? [],
    ).flatMap((change) => change.value);
  const mergedLines = baseLines.flatMap((line, index) => {
    const isRemoved = currentEdits.removedIndexes.has(index) || newEdits.removedIndexes.has(index);
    return isRemoved ? listInsertedLines(index) : [...listInsertedLines(index), line];
  });
  return [...mergedLines, ...listInsertedLines(baseLines.length)].join("\n");
}

function listLineEdits(baseLines: string[], lines: string[]): LineEdits {
  const edits: LineEdits = { removedIndexes: new Set(), insertions: new Map() };
  let baseIndex = 0;
  for (const { added, removed, value } of diffLineArrays(baseLines, lines)) {
    if (added) {
      edits.insertions.set(baseIndex, value);
      continue;
    }
    if (removed) value.forEach((_line, offset) => edits.removedIndexes.add(baseIndex + offset));
    baseIndex += value.length;
  }
  return edits;
}

function diffLineArrays(oldLines: string[], newLines: string[]): ArrayChange<string>[] {
  return (
    diffArrays(oldLines, newLines, { maxEditLength: MAX_DIFF_EDIT_COUNT }) ?? [
      { added: false, removed: true, value: oldLines, count: oldLines.length },
      { added: true, removed: false, value: newLines, count: newLines.length },
    ]
  );
}
