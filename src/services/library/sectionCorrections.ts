import { z } from "zod";

import { UserFacingError } from "../../../domain/errors";
import { formatCount } from "../../../domain/format";
import { MAX_CORRECTION_LENGTH } from "../../../domain/limits";
import { buildCorrectionId, type Correction } from "../../../domain/textSection";
import type { DocumentFields } from "../../types/remoteDatabase";
import type { ChangeResolution } from "../sync/collectionDefinition";
import { textEditSchema } from "../sync/entry";
import type { EntryStore } from "../sync/entryStore";
import { buildEditedRecord, createEntry, editEntry } from "../sync/entryTransitions";
import { mergeWords } from "../sync/mergeWords";
import type { SyncContext } from "../sync/syncContext";
import { buildNewRecordFields } from "../sync/syncedCollection";
import { parseText } from "./newMemory";
import { readExtractedSections } from "./textPartFiles";

/** `baseText` is the text that the editor opened with. It defaults to the current text. */
type SectionEdit = Pick<Correction, "memoryId" | "sectionIndex" | "text"> & { baseText?: string };

const correctionTextSchema = z
  .string()
  .max(
    MAX_CORRECTION_LENGTH,
    `A correction can be up to ${formatCount(MAX_CORRECTION_LENGTH, "character")}.`,
  );

export async function saveCorrection(
  context: SyncContext,
  corrections: EntryStore<Correction>,
  { memoryId, sectionIndex, text, baseText }: SectionEdit,
): Promise<void> {
  parseText("correction", correctionTextSchema, text);
  const section = (await readExtractedSections(context, memoryId))?.[sectionIndex];
  if (!section) {
    throw new UserFacingError(
      `memoryId=${memoryId} has no stored sectionIndex=${sectionIndex}`,
      "This text hasn't finished syncing. Try again in a moment.",
    );
  }
  const id = buildCorrectionId(memoryId, sectionIndex);
  const recordFields = { ...buildNewRecordFields(id, context.userId), memoryId, sectionIndex };
  await corrections.updateEntry(id, (storedEntry) => {
    if (!storedEntry && text === section.text) return null;
    // A new correction is an edit of the extracted text, because another device may also create it.
    const entry = storedEntry ?? createEntry({ ...recordFields, text: section.text });
    if (entry.type === "deleted") return entry;
    const currentText = buildEditedRecord(entry).text;
    return editEntry(entry, { text: mergeCorrections(baseText ?? currentText, currentText, text) });
  });
}

export async function resolveCorrectionChange({
  serverRecord,
  latestValues,
  change,
}: ChangeResolution<Correction>): Promise<DocumentFields> {
  const { value, baseValue } = textEditSchema.parse(change.edits.text);
  const text =
    "text" in latestValues
      ? mergeCorrections(baseValue, serverRecord.text, value)
      : mergeCorrections(baseValue, value, serverRecord.text);
  return { text };
}

function mergeCorrections(base: string, earlier: string, later: string): string {
  const text = mergeWords(base, earlier, later);
  return text.length <= MAX_CORRECTION_LENGTH ? text : later;
}
