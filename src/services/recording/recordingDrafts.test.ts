import { readFileSync } from "node:fs";

import { expect, it, onTestFinished, vi } from "vitest";

import { createFakeLibraryServices } from "../../../dev/fakes/createFakeLibraryServices";
import { openLibrary } from "../library/openLibrary";
import { buildUserPath } from "../userStorage";
import { listDraftIds, retainDraft, saveDraft, storeDraft } from "./recordingDrafts";
import { recoverRecordings } from "./recoverRecordings";

const USER_ID = "user-1";
const DRAFTS_PATH = buildUserPath(USER_ID, "recordingDrafts");
const DRAFT = {
  id: "draft-1",
  kind: "voice",
  mime: "audio/aac",
  recorderPath: "Audio/1.aac",
} as const;

async function createDraftFixture(
  audio: Uint8Array = readFileSync("tests/fixtures/voice-note.aac"),
) {
  const services = createFakeLibraryServices();
  const library = await openLibrary(services, USER_ID);
  onTestFinished(() => library.close());
  const context = { ...services, userId: USER_ID, memories: library.memories };
  await storeDraft(context, DRAFT);
  await services.fileStore.appendBytes(DRAFT.recorderPath, audio);
  const listMemories = () => library.memoryIndex.listMemories({ area: null, offset: 0, limit: 9 });
  return { context, listMemories };
}

it("leaves no draft or draft file after a save", async () => {
  const { context } = await createDraftFixture();

  await saveDraft(context, DRAFT);

  expect(await listDraftIds(context)).toEqual([]);
  expect(await context.fileStore.listDirectory("Audio")).toEqual([]);
  expect(await context.fileStore.listDirectory(DRAFTS_PATH)).toEqual([]);
});

it("saves audio that is not ADTS as it is", async () => {
  const { context, listMemories } = await createDraftFixture(new Uint8Array(2_000));

  await saveDraft(context, { ...DRAFT, mime: "audio/webm" }, 7.2);

  expect(await listMemories()).toMatchObject([{ mediaMime: "audio/webm", durationSec: 7 }]);
});

it("removes a draft without audio and creates no memory", async () => {
  const { context, listMemories } = await createDraftFixture(new Uint8Array(0));

  await recoverRecordings(context);

  expect(await listDraftIds(context)).toEqual([]);
  expect(await listMemories()).toEqual([]);
});

it.each([
  ["fileStore", "moveFile"],
  ["fileStore", "appendBytes"],
  ["memories", "createMediaMemory"],
  ["keyValueStore", "removeItem"],
])("recovers exactly one memory after %s.%s fails", async (service, method) => {
  const { context, listMemories } = await createDraftFixture();
  const failingService = {
    ...context[service],
    [method]: vi.fn().mockRejectedValue(new Error("EIO")),
  };
  const { errors } = await recoverRecordings({ ...context, [service]: failingService });

  await recoverRecordings(context);

  expect(errors).toHaveLength(1);
  expect(await listMemories()).toMatchObject([{ id: DRAFT.id, durationSec: 20 }]);
  expect(await listDraftIds(context)).toEqual([]);
});

it("does not recover another user's recording", async () => {
  const { context } = await createDraftFixture();

  const { memoryIds } = await recoverRecordings({ ...context, userId: "user-2" });

  expect(memoryIds).toEqual([]);
  expect(await listDraftIds(context)).toEqual([DRAFT.id]);
});

it("moves a retained recording into the user's directory, from where it is recovered", async () => {
  const { context } = await createDraftFixture();

  await retainDraft(context, DRAFT);

  expect(await context.fileStore.listDirectory("Audio")).toEqual([]);
  expect((await recoverRecordings(context)).memoryIds).toEqual([DRAFT.id]);
});

it("deletes a recording that stops after sign-out removed its draft", async () => {
  const { context } = await createDraftFixture();
  await context.keyValueStore.multiRemove(await context.keyValueStore.getAllKeys());

  await retainDraft(context, DRAFT);

  expect(await context.fileStore.listDirectory("Audio")).toEqual([]);
  expect(await context.fileStore.listDirectory(DRAFTS_PATH)).toEqual([]);
});

it("recovers the other recordings when one draft is unreadable", async () => {
  const { context } = await createDraftFixture();
  await context.keyValueStore.setItem(`${DRAFTS_PATH}/damaged`, "{");

  const result = await recoverRecordings(context);

  expect(result).toEqual({ memoryIds: [DRAFT.id], errors: [expect.any(SyntaxError)] });
});
