import type { Memory } from "../../../domain/memory";
import type { DocumentFields } from "../../types/remoteDatabase";
import type { ChangeResolution } from "../sync/collectionDefinition";
import { textEditSchema } from "../sync/entry";
import type { EntryStore } from "../sync/entryStore";
import { createConflictCopy, mergeNoteBody } from "./noteConflicts";

/** Merges the body, and restarts processing after Retry or a change to the title or body. */
export async function resolveMemoryChange(
  store: EntryStore<Memory>,
  { serverRecord, latestValues, change }: ChangeResolution<Memory>,
): Promise<DocumentFields> {
  const { status, ...fields } = latestValues;
  if (change.edits.body) {
    const { value, baseValue } = textEditSchema.parse(change.edits.body);
    const mergedBody = mergeNoteBody(baseValue, serverRecord.body ?? "", value);
    // The copy is durable before the commit that discards the edit.
    if (mergedBody === null) await createConflictCopy(store, serverRecord, value, change.id);
    fields.body = mergedBody ?? serverRecord.body;
  }

  const { title, body } = { ...serverRecord, ...fields };
  const isTextChanged = title !== serverRecord.title || body !== serverRecord.body;
  const isRetryRequested = "status" in change.edits;
  const needsProcessing = serverRecord.status === "failed" ? isRetryRequested : isTextChanged;
  return needsProcessing
    ? { ...fields, status: "processing", revision: serverRecord.revision + 1 }
    : fields;
}
