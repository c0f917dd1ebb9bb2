import { UserFacingError } from "../../../domain/errors";
import type { Memory } from "../../../domain/memory";
import type { MemoryEdit, MemoryService } from "../../types/library";
import type { LiveEntry } from "../sync/entry";
import { buildEditedRecord, editEntry, setPushState } from "../sync/entryTransitions";
import { generateId } from "../sync/generateId";
import type { LibraryStores } from "./libraryStores";
import type { MediaMemoryCreator } from "./mediaMemoryCreator";
import { readMemoryContent } from "./memoryContent";
import { buildNewMemory, parseBody, parseTitle } from "./newMemory";
import { createConflictCopy, mergeNoteBody } from "./noteConflicts";
import { saveCorrection } from "./sectionCorrections";

export function createMemoryService(
  stores: LibraryStores,
  { createMediaMemory }: MediaMemoryCreator,
): MemoryService {
  const { context, corrections, memories } = stores;
  const { runWrite } = context.lifecycle;

  return {
    getMemoryContent: (memoryId) => readMemoryContent(stores, memoryId),
    createNote: async ({ id, title, area, body }) =>
      memories.insertRecord(
        buildNewMemory(context.userId, { id, title, area, kind: "note", body: parseBody(body) }),
      ),
    createMediaMemory,
    editMemory: (memoryId, edit) => runWrite(() => editMemory(stores, memoryId, edit)),
    correctSection: (memoryId, sectionIndex, text, baseText?: string) =>
      runWrite(async () => {
        const entry = await memories.readEntry(memoryId);
        if (entry?.type !== "live") throw createDeletedMemoryError(memoryId);
        await saveCorrection(context, corrections, { memoryId, sectionIndex, text, baseText });
      }),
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
