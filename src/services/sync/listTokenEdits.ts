import { diffArrays } from "diff";

import type { TextRange } from "../../../domain/textSection";

// The diff is quadratic in the number of changed tokens. Past this count the text counts as rewritten.
const MAX_DIFF_EDIT_COUNT = 1_000;

/** Half-open ranges of token indexes. One of them is empty for an insertion or a deletion. */
type TokenEdit = { oldRange: TextRange; newRange: TextRange };

/** Returns the edits in order. At least one unchanged token separates two edits. */
export function listTokenEdits(oldTokens: string[], newTokens: string[]): TokenEdit[] {
  const changes = diffArrays(oldTokens, newTokens, { maxEditLength: MAX_DIFF_EDIT_COUNT }) ?? [
    { added: false, removed: true, count: oldTokens.length },
    { added: true, removed: false, count: newTokens.length },
  ];
  const edits = new Set<TokenEdit>();
  let edit = createEmptyEdit(0, 0);
  for (const { added, removed, count } of changes) {
    if (added || removed) {
      (added ? edit.newRange : edit.oldRange).end += count;
      edits.add(edit);
    } else {
      edit = createEmptyEdit(edit.oldRange.end + count, edit.newRange.end + count);
    }
  }
  return [...edits];
}

function createEmptyEdit(oldIndex: number, newIndex: number): TokenEdit {
  return {
    oldRange: { start: oldIndex, end: oldIndex },
    newRange: { start: newIndex, end: newIndex },
  };
}
