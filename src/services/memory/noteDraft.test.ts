import { expect, it } from "vitest";

import { createInMemoryKeyValueStore } from "../../../dev/fakes/inMemoryKeyValueStore";
import { createNoteDraftStore, EMPTY_NOTE_VALUES } from "./noteDraft";

it("leaves no draft when deleteDraft follows an unfinished writeDraft", async () => {
  const draftStore = createNoteDraftStore({
    keyValueStore: createInMemoryKeyValueStore(),
    memories: { getMemoryContent: async () => null },
    userId: "user-1",
    editedMemoryId: "note-1",
  });
  const draft = { memoryId: "note-1", baseValues: EMPTY_NOTE_VALUES, values: EMPTY_NOTE_VALUES };

  await Promise.all([draftStore.writeDraft(draft), draftStore.deleteDraft()]);

  expect(await draftStore.readDraft()).toBeNull();
});
