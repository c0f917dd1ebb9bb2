import { MAX_NOTE_BODY_LENGTH, MAX_TITLE_LENGTH } from "../../../domain/limits";
import type { Memory } from "../../../domain/memory";
import { summarizeMemory } from "../../../domain/memorySummary";
import { truncateText } from "../../../domain/truncateText";
import type { EntryStore } from "../sync/entryStore";
import { mergeText } from "../sync/mergeText";
import { buildNewMemory } from "./newMemory";

const COPY_TITLE_SUFFIX = " (other version)";

/** Returns null if the merged body would exceed MAX_NOTE_BODY_LENGTH. */
export function mergeNoteBody(base: string, current: string, edited: string): string | null {
  // The merge is empty when each side deleted what the other kept, and a note cannot be empty.
  const body = mergeText(base, current, edited).trim() || `${current}\n${edited}`;
  return body.length <= MAX_NOTE_BODY_LENGTH ? body : null;
}

/** Keeps a body that cannot be merged into `note` as a note of its own, once per `changeId`. */
export async function createConflictCopy(
  store: EntryStore<Memory>,
  note: Memory,
  body: string,
  changeId: string,
): Promise<void> {
  const { displayTitle } = summarizeMemory(note, body);
  const title = truncateText(displayTitle, MAX_TITLE_LENGTH - COPY_TITLE_SUFFIX.length);
  const copy = buildNewMemory(note.userId, {
    id: `copy-${note.createdAt}-${changeId}`,
    kind: "note",
    title: title + COPY_TITLE_SUFFIX,
    area: note.area,
    body,
  });
  await store.insertRecord(copy);
}
