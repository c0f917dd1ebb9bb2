import { Mutex } from "async-mutex";
import { z } from "zod";

import { areaSchema } from "../../../domain/area";
import type { Memory } from "../../../domain/memory";
import type { MemoryEdit, MemoryService } from "../../types/library";
import type { KeyValueStore } from "../../types/storage";
import { writeValues } from "../sync/writeValues";
import { buildUserPath, NOTE_DRAFTS_SEGMENT } from "../userStorage";

const noteValuesSchema = z.object({ title: z.string(), body: z.string(), area: areaSchema });

const noteDraftSchema = z.object({
  /** The id under which the editor saves. */
  memoryId: z.string(),
  /** What the editor opened with. */
  baseValues: noteValuesSchema,
  values: noteValuesSchema,
});

export type NoteValues = z.infer<typeof noteValuesSchema>;
export type NoteDraft = z.infer<typeof noteDraftSchema>;

export const EMPTY_NOTE_VALUES: NoteValues = { title: "", body: "", area: "none" };

export interface NoteDraftStore {
  readDraft(): Promise<NoteDraft | null>;
  writeDraft(draft: NoteDraft): Promise<void>;
  deleteDraft(): Promise<void>;
}

type NoteDraftStoreOptions = {
  keyValueStore: KeyValueStore;
  memories: Pick<MemoryService, "getMemoryContent">;
  userId: string;
  /** Null for a new note. */
  editedMemoryId: string | null;
};

// `writeValues` reads before it writes, so a later read or deletion could otherwise overtake it.
const draftMutex = new Mutex();

export function createNoteDraftStore({
  keyValueStore,
  memories,
  userId,
  editedMemoryId,
}: NoteDraftStoreOptions): NoteDraftStore {
  const key = buildUserPath(userId, NOTE_DRAFTS_SEGMENT, editedMemoryId ?? "new");
  return {
    async readDraft() {
      const json = await draftMutex.runExclusive(() => keyValueStore.getItem(key));
      if (json === null) return null;
      const draft = noteDraftSchema.parse(JSON.parse(json));
      // The app can be killed between saving a new note and deleting its draft.
      const isAlreadySaved =
        editedMemoryId === null && (await memories.getMemoryContent(draft.memoryId)) !== null;
      if (!isAlreadySaved) return draft;
      await keyValueStore.removeItem(key);
      return null;
    },
    writeDraft: (draft) =>
      draftMutex.runExclusive(() => writeValues(keyValueStore, [[key, JSON.stringify(draft)]])),
    deleteDraft: () => draftMutex.runExclusive(() => keyValueStore.removeItem(key)),
  };
}

export function getNoteValues({ title, body, area }: Memory): NoteValues {
  return { title: title ?? "", body: body ?? "", area };
}

/** Holds only what the user changed, so that another device's edit to the other fields survives. */
export function buildMemoryEdit(
  baseValues: NoteValues,
  { title, body, area }: NoteValues,
): MemoryEdit {
  return {
    ...(title !== baseValues.title && { title: title || null }),
    ...(area !== baseValues.area && { area }),
    ...(body !== baseValues.body && { body: { base: baseValues.body, edited: body } }),
  };
}
