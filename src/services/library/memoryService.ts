import { z } from "zod";

import { UserFacingError } from "../../../domain/errors";
import { formatCount } from "../../../domain/format";
import { MAX_CORRECTION_LENGTH } from "../../../domain/limits";
import type { Memory } from "../../../domain/memory";
import { buildCorrectionId } from "../../../domain/textSection";
import type { MemoryEdit, MemoryService } from "../../types/library";
import type { LiveEntry } from "../sync/entry";
import { buildEditedRecord, createEntry, editEntry, setPushState } from "../sync/entryTransitions";
import { generateId } from "../sync/generateId";
import { buildNewRecordFields } from "../sync/syncedCollection";
import type { LibraryStores } from "./libraryStores";
import type { MediaMemoryCreator } from "./mediaMemoryCreator";
import { readMemoryContent } from "./memoryContent";
import { buildNewMemory, parseBody, parseText, parseTitle } from "./newMemory";
import { createConflictCopy, mergeNoteBody } from "./noteConflicts";
import { readExtractedSections } from "./textPartFiles";

const correctionTextSchema = z
  .string()
  .max(
    MAX_CORRECTION_LENGTH,
    `A correction can be up to ${formatCount(MAX_CORRECTION_LENGTH, "character")}.`,
  );

export function createMemoryService(
  stores: LibraryStores,
  { createMediaMemory }: MediaMemoryCreator,
): MemoryService {
  const { memories, context } = stores;
  const { runWrite } = context.lifecycle;

  return {
    getMemoryContent: (memoryId) => readMemoryContent(stores, memoryId),
    createNote: async ({ id, title, area, body }) =>
      memories.insertRecord(
        buildNewMemory(context.userId, { id, title, area, kind: "note", body: parseBody(body) }),
      ),
    createMediaMemory,
    editMemory: (memoryId, edit) => runWrite(() => editMemory(stores, memoryId, edit)),
    correctSection: (memoryId, sectionIndex, text) =>
      runWrite(() => correctSection(stores, memoryId, sectionIndex, text)),
    retryMemory: (memoryId) => memories.updateLiveEntry(memoryId, requestRetry),
    deleteMemory: memories.deleteRecord,
  };
}

async function editMemory(
  { memories }: LibraryStores,
  memoryId: string,
  { title, area, body }: MemoryEdit,
): Promise<void> {
  const fields = { area, title: title === undefined ? undefined : parseTitle(title) };
  if (!body) return memories.updateLiveEntry(memoryId, (entry) => editEntry(entry, fields));

  const editedBody = parseBody(body.edited);
  let conflictingNote: Memory | undefined;
  await memories.updateEntry(memoryId, (entry) => {
    if (entry?.type !== "live") throw createDeletedMemoryError(memoryId);
    const note = buildEditedRecord(entry);
    const mergedBody = mergeNoteBody(body.base, note.body ?? "", editedBody);
    if (mergedBody === null) conflictingNote = note;
    return editEntry(entry, { ...fields, body: mergedBody ?? note.body });
  });
  if (conflictingNote)
    await createConflictCopy(memories, conflictingNote, editedBody, generateId());
}

async function correctSection(
  { context, corrections, memories }: LibraryStores,
  memoryId: string,
  sectionIndex: number,
  text: string,
): Promise<void> {
  parseText("correction", correctionTextSchema, text);
  if ((await memories.readEntry(memoryId))?.type !== "live")
    throw createDeletedMemoryError(memoryId);
  const section = (await readExtractedSections(context, memoryId))?.[sectionIndex];
  if (!section) {
    throw new UserFacingError(
      `memoryId=${memoryId} has no stored sectionIndex=${sectionIndex}`,
      "This text hasn't finished syncing. Try again in a moment.",
    );
  }
  const id = buildCorrectionId(memoryId, sectionIndex);
  const recordFields = { ...buildNewRecordFields(id, context.userId), memoryId, sectionIndex };
  await corrections.updateEntry(id, (entry) => {
    if (entry) return entry.type === "live" ? editEntry(entry, { text }) : entry;
    if (text === section.text) return null;
    // The text is a timestamped edit, because another device may create the same correction.
    return editEntry(createEntry({ ...recordFields, text: section.text }), { text });
  });
}

/** Any write to a pending entry starts a push. An edit of `status` asks to restart processing. */
function requestRetry(entry: LiveEntry<Memory>): LiveEntry<Memory> {
  const idleEntry =
    entry.pushState.status === "failed" ? setPushState(entry, { status: "idle" }) : entry;
  const hasProcessingFailed = entry.baseRecord.status === "failed";
  return hasProcessingFailed ? editEntry(idleEntry, { status: "processing" }) : idleEntry;
}

function createDeletedMemoryError(memoryId: string): UserFacingError {
  return new UserFacingError(
    `memoryId=${memoryId} is deleted`,
    "This was deleted on another device. Copy your text if you want to keep it.",
  );
}
