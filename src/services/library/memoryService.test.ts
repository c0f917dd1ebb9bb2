import { describe, expect, it, vi } from "vitest";

import {
  MAX_CORRECTION_LENGTH,
  MAX_NOTE_BODY_LENGTH,
  MAX_TITLE_LENGTH,
} from "../../../domain/limits";
import {
  ALL_MEMORIES,
  openDevice,
  openDevicePair,
  openOfflineDevice,
  waitUntil,
} from "../../../tests/support/libraryDevice";

describe("saving a note", () => {
  it("makes it searchable at once, with status local, when offline", async () => {
    const device = await openOfflineDevice();

    const id = await device.createNote("Passport renewal");

    expect(await device.searchIds("passport")).toEqual([id]);
    expect(await device.getSummary(id)).toMatchObject({ status: "local" });
    expect(device.getStatus()).toMatchObject({ pendingCount: 1, errorMessage: null });
  });

  it("moves it from local through uploading and processing to ready", async () => {
    const device = await openOfflineDevice();
    const id = await device.createNote();
    const updateMetadata = vi.spyOn(device.library.memoryIndex, "updateMetadata");

    device.setOnline(true);
    await device.waitForSummary(id, { status: "processing" });
    await device.remoteDatabase.completeProcessing(id);
    await device.waitForSummary(id, { status: "ready" });

    const statuses = updateMetadata.mock.calls.map(([[memory]]) => memory.status);
    expect(statuses).toEqual(["uploading", "processing", "ready"]);
  });

  it("does nothing when it is repeated after the note was deleted", async () => {
    const device = await openOfflineDevice();
    const id = await device.createNote();
    await device.library.memories.deleteMemory(id);

    await device.createNote("Again", id);

    expect(await device.library.memoryIndex.listMemories(ALL_MEMORIES)).toEqual([]);
  });

  it.each([
    ["Write something before saving.", " \n"],
    ["A note can be up to 20,000 characters.", "a".repeat(MAX_NOTE_BODY_LENGTH + 1)],
  ])("refuses an invalid body with %j", async (userMessage, body) => {
    const device = await openDevice();

    await expect(device.createNote(body)).rejects.toMatchObject({ userMessage });
  });
});

describe("editing a memory", () => {
  it.each([
    [{ title: "Passport" }, { status: "processing", revision: 2 }],
    [{ body: { base: "Old", edited: "New" } }, { status: "processing", revision: 2 }],
    [{ area: "home" }, { status: "ready", revision: 1 }],
  ])("with %j leaves it as %j", async (edit, expectedFields) => {
    const device = await openDevice();
    const id = await device.createNote("Old");
    await device.remoteDatabase.completeProcessing(id);

    await device.editMemory(id, edit);
    await device.waitUntilPushed();

    expect(device.remoteDatabase.getDocument("memories", id).fields).toMatchObject(expectedFields);
  });

  it("leaves a failed memory failed until Retry", async () => {
    const device = await openDevice();
    const id = await device.createNote();
    await device.remoteDatabase.failProcessing(id, "Couldn't finish.", "embed");

    await device.editMemory(id, { title: "Passport" });
    await device.waitUntilPushed();
    expect(await device.getMemory(id)).toMatchObject({ status: "failed", revision: 1 });
    await device.library.memories.retryMemory(id);

    await device.waitForSummary(id, { status: "processing", revision: 2 });
  });

  it("sends nothing when no value differs", async () => {
    const device = await openDevice();
    const id = await device.createNote("Same");
    await device.waitUntilPushed();
    device.setOnline(false);

    await device.editMemory(id, {
      title: " ",
      area: "none",
      body: { base: "Same", edited: "Same" },
    });

    expect(device.getStatus().pendingCount).toBe(0);
  });

  it("refuses a title longer than MAX_TITLE_LENGTH", async () => {
    const device = await openDevice();
    const id = await device.createNote();

    const edit = device.editMemory(id, { title: "a".repeat(MAX_TITLE_LENGTH + 1) });

    await expect(edit).rejects.toMatchObject({ userMessage: expect.stringContaining("200") });
  });

  it("rejects a new body for a deleted note, so that the editor keeps the text", async () => {
    const device = await openDevice();
    const id = await device.createNote("Old");
    await device.library.memories.deleteMemory(id);

    const edit = device.editMemory(id, { body: { base: "Old", edited: "New" } });

    await expect(edit).rejects.toMatchObject({ userMessage: expect.stringContaining("deleted") });
  });
});

describe("correcting extracted text", () => {
  async function openDevicesWithScan(text = "T0tal") {
    const { phone, tablet } = await openDevicePair();
    const id = await phone.createMediaMemory();
    await phone.remoteDatabase.completeProcessing(id, [{ text: "Invoice" }, { text }]);
    for (const device of [phone, tablet]) await device.waitForSummary(id, { status: "ready" });
    return { phone, tablet, id };
  }

  it("changes the text and the search results on every device", async () => {
    const { phone, tablet, id } = await openDevicesWithScan();

    await phone.library.memories.correctSection(id, 1, "Balance");

    expect(await phone.searchIds("balance")).toEqual([id]);
    await waitUntil(async () => expect(await tablet.searchIds("balance")).toEqual([id]));
    expect(await tablet.getText(id)).toBe("Invoice\n\nBalance");
  });

  it("keeps the later of two corrections that were created apart", async () => {
    const { phone, tablet, id } = await openDevicesWithScan();
    tablet.setOnline(false);
    await phone.library.memories.correctSection(id, 1, "Earlier");
    await phone.waitUntilPushed();

    await tablet.library.memories.correctSection(id, 1, "Later");
    tablet.setOnline(true);

    await phone.waitForText(id, "Invoice\n\nLater");
  });

  it("keeps corrections that were made apart to different words of one section", async () => {
    const { phone, tablet, id } = await openDevicesWithScan("T0tal £4O");
    tablet.setOnline(false);
    await tablet.library.memories.correctSection(id, 1, "T0tal £40");
    await phone.library.memories.correctSection(id, 1, "Total £4O");
    await phone.waitUntilPushed();

    tablet.setOnline(true);
    await tablet.waitUntilPushed();

    expect(await tablet.getText(id)).toBe("Invoice\n\nTotal £40");
  });

  it("keeps a correction that arrived while the editor was open", async () => {
    const { phone, tablet, id } = await openDevicesWithScan("T0tal £4O");
    await phone.library.memories.correctSection(id, 1, "Total £4O");
    await tablet.waitForText(id, "Invoice\n\nTotal £4O");

    await tablet.library.memories.correctSection(id, 1, "T0tal £40", "T0tal £4O");

    expect(await tablet.getText(id)).toBe("Invoice\n\nTotal £40");
  });

  it.each([
    ["a section that is not stored", 2, "Text"],
    ["more than MAX_CORRECTION_LENGTH", 0, "a".repeat(MAX_CORRECTION_LENGTH + 1)],
  ])("refuses %s", async (_description, sectionIndex, text) => {
    const { phone, id } = await openDevicesWithScan();

    const correction = phone.library.memories.correctSection(id, sectionIndex, text);

    await expect(correction).rejects.toMatchObject({ name: "UserFacingError" });
  });
});

it("keeps the task of a memory that is deleted offline, without its link", async () => {
  const device = await openOfflineDevice();
  const memoryId = await device.createNote();
  const taskId = await device.createTask({ memoryId, title: "Renew" });

  await device.library.memories.deleteMemory(memoryId);

  const task = await device.library.tasks.getRecord(taskId);
  expect(task).toMatchObject({ title: "Renew", memoryId: null });
});

it("removes the draft and dismissed suggestions of a memory deleted on another device", async () => {
  const { phone, tablet } = await openDevicePair();
  const id = await phone.createNote();
  await tablet.waitForSummary(id);
  const keys = ["note-drafts", "dismissed-suggestions"].map((name) => `users/user-1/${name}/${id}`);
  await tablet.keyValueStore.multiSet(keys.map((key) => [key, "[]"]));

  await phone.library.memories.deleteMemory(id);

  await waitUntil(async () =>
    expect(await tablet.keyValueStore.multiGet(keys)).toEqual(keys.map((key) => [key, null])),
  );
});
