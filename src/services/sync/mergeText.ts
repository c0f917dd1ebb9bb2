import { range, sortBy } from "es-toolkit";

import { listTokenEdits } from "./listTokenEdits";

/** `baseIndex` is the index of the base line that follows the new line. */
type NewLine = { text: string; baseIndex: number };

type LineEdits = { removedIndexes: Set<number>; newLinesByBaseIndex: Map<number, NewLine[]> };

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

  const mergedLines: string[] = [];
  const currentLines: NewLine[] = [];
  const editedLines: NewLine[] = [];
  for (const index of range(baseLines.length + 1)) {
    currentLines.push(...(currentEdits.newLinesByBaseIndex.get(index) ?? []));
    editedLines.push(...(newEdits.newLinesByBaseIndex.get(index) ?? []));
    if (currentEdits.removedIndexes.has(index) || newEdits.removedIndexes.has(index)) continue;
    const newLines = mergeNewLines(currentLines.splice(0), editedLines.splice(0));
    mergedLines.push(...listTexts(newLines), ...baseLines.slice(index, index + 1));
  }
  return mergedLines.join("\n");
}

function listLineEdits(baseLines: string[], lines: string[]): LineEdits {
  const edits = listTokenEdits(baseLines, lines);
  return {
    removedIndexes: new Set(edits.flatMap(({ oldRange }) => range(oldRange.start, oldRange.end))),
    newLinesByBaseIndex: new Map(
      edits.map(({ oldRange: { end: baseIndex }, newRange }) => [
        baseIndex,
        lines.slice(newRange.start, newRange.end).map((text) => ({ text, baseIndex })),
      ]),
    ),
  };
}

/** Merges what the sides wrote between two unchanged lines. A line that both wrote appears once. */
function mergeNewLines(currentLines: NewLine[], editedLines: NewLine[]): NewLine[] {
  const lines = [...currentLines];
  const differences = listTokenEdits(listTexts(currentLines), listTexts(editedLines));
  for (const { oldRange, newRange } of differences.reverse()) {
    const differingLines = [
      ...currentLines.slice(oldRange.start, oldRange.end),
      ...editedLines.slice(newRange.start, newRange.end),
    ];
    const replacedCount = oldRange.end - oldRange.start;
    lines.splice(oldRange.start, replacedCount, ...sortBy(differingLines, ["baseIndex"]));
  }
  return lines;
}

function listTexts(lines: NewLine[]): string[] {
  return lines.map(({ text }) => text);
}
