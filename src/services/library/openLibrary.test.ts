import { range } from "es-toolkit";
import { expect, it, vi } from "vitest";

import { buildMemory } from "../../../dev/fakes/buildMemory";
import { buildTextSection } from "../../../dev/fakes/buildTextSection";
import { createFakeLibraryServices } from "../../../dev/fakes/createFakeLibraryServices";
import { MAX_INLINE_TEXT_LENGTH } from "../../../domain/limits";
import {
  openDevice,
  openOfflineDevice,
  USER_ID,
  waitUntil,
} from "../../../tests/support/libraryDevice";
import { RECORD_PAGE_SIZE } from "../sync/recordPullTarget";
import { buildIndexDatabaseName, clearUserStorage } from "../userStorage";

const LONG_TEXT_SECTIONS = [{ text: "a ".repeat(MAX_INLINE_TEXT_LENGTH) }, { text: "Excess" }];

async function openDeviceWithServerNotes(noteCount = 10) {
  const services = createFakeLibraryServices();
  for (const id of range(noteCount).map(String)) {
    const note = buildMemory({ id, userId: USER_ID, body: `Note ${id}` });
    services.remoteDatabase.setDocument("memories", id, note);
  }
  const device = await openDevice(services);
  await device.waitUntilPushed();
  return device;
}

it("has every page of memories when the first pull completes", async () => {
  const noteCount = 2 * RECORD_PAGE_SIZE + 1;

  const device = await openDeviceWithServerNotes(noteCount);

  expect(await device.library.memoryIndex.countByStatus()).toMatchObject({ ready: noteCount });
});

async function openOfflineDeviceWithServerScans() {
  const device = await openOfflineDevice();
  for (const id of range(RECORD_PAGE_SIZE).map(String)) {
    const scan = buildMemory({ id, userId: USER_ID, kind: "scan" });
    device.remoteDatabase.setDocument("memories", id, scan);
    await device.remoteDatabase.completeProcessing(id, [{ text: "Receipt" }]);
  }
  return device;
}

it("indexes each memory once in a first pull that has several pages of text parts", async () => {
  const device = await openOfflineDeviceWithServerScans();
  const upsertMemories = vi.spyOn(device.library.memoryIndex, "upsertMemories");

  device.setOnline(true);
  await device.waitUntilPushed();

  expect(upsertMemories.mock.calls.flat(2)).toHaveLength(RECORD_PAGE_SIZE);
});

it("stores a full page of memories when the pull of text parts fails", async () => {
  const device = await openOfflineDeviceWithServerScans();
  vi.spyOn(device.fileStore, "writeText").mockRejectedValue(new Error("I/O error"));

  device.setOnline(true);

  await device.waitForSummary("0", { displayTitle: "Receipt" });
});

it("reports an incomplete first pull until the device has been online", async () => {
  const device = await openOfflineDevice();
  expect(device.getStatus().hasCompletedFirstPull).toBe(false);
  device.setOnline(true);
  await device.waitUntilPushed();
  device.setOnline(false);

  await device.restart();

  expect(device.getStatus().hasCompletedFirstPull).toBe(true);
});

it("pulls only the changed documents at launch", async () => {
  const device = await openDeviceWithServerNotes();
  await device.library.close();
  device.remoteDatabase.updateDocument("memories", "7", { title: "Changed" });
  const initialCount = device.remoteDatabase.getPulledDocumentCount();

  await device.restart();
  await device.waitForSummary("7", { title: "Changed" });

  expect(device.remoteDatabase.getPulledDocumentCount() - initialCount).toBe(1);
});

it("opens and searches offline without reading a record", async () => {
  const device = await openDeviceWithServerNotes();
  device.setOnline(false);
  const multiGet = vi.spyOn(device.keyValueStore, "multiGet");

  await device.restart();

  expect(await device.searchIds("note 7")).toEqual(["7"]);
  expect(multiGet).not.toHaveBeenCalled();
});

it("gives a new device the text beyond MAX_INLINE_TEXT_LENGTH", async () => {
  const phone = await openDevice();
  const id = await phone.createMediaMemory();
  await phone.remoteDatabase.completeProcessing(id, LONG_TEXT_SECTIONS);

  const tablet = await openDevice(createFakeLibraryServices(phone.backend));
  await tablet.waitUntilPushed();

  expect(await tablet.searchIds("excess")).toEqual([id]);
});

it("shows the inline text until every text part has arrived", async () => {
  const device = await openDevice();
  const scan = buildMemory({ id: "scan", userId: USER_ID, kind: "scan", extractedText: "Inline" });
  function storePart(partIndex, text) {
    const sections = [buildTextSection({ text, pageIndex: partIndex })];
    const part = { id: `scan_${partIndex}`, userId: USER_ID, memoryId: "scan", partIndex };
    const content = { partCount: 2, sectionsJson: JSON.stringify(sections) };
    device.remoteDatabase.setDocument("textParts", part.id, { ...part, ...content });
  }

  storePart(1, "Second");
  device.remoteDatabase.setDocument("memories", scan.id, scan);
  await device.waitForText(scan.id, "Inline");
  storePart(0, "First");

  await device.waitForText(scan.id, "First\n\nSecond");
});

it("rebuilds a missing index offline, with extracted text and corrections", async () => {
  const device = await openDevice();
  const id = await device.createMediaMemory();
  await device.remoteDatabase.completeProcessing(id, LONG_TEXT_SECTIONS);
  await device.waitForSummary(id, { status: "ready" });
  device.setOnline(false);
  await device.library.memories.correctSection(id, 0, "Policy");
  await device.library.close();
  await device.sqlDatabaseProvider.deleteDatabase(buildIndexDatabaseName(USER_ID));

  await device.restart();

  expect(await device.searchIds("policy excess")).toEqual([id]);
});

it("discards an index that a backup restored without the offline copy", async () => {
  const device = await openOfflineDevice();
  const id = await device.createNote();
  await device.library.close();
  await device.keyValueStore.multiRemove(await device.keyValueStore.getAllKeys());

  await device.restart();

  expect(await device.getSummary(id)).toBeNull();
});

it("skips and reports an invalid document, and stores those after it", async () => {
  const device = await openDevice();
  const note = buildMemory({ id: "valid", userId: USER_ID, body: "Text" });

  device.remoteDatabase.setDocument("memories", "invalid", { ...note, kind: "video" });
  device.remoteDatabase.setDocument("memories", "valid", note);

  await device.waitForSummary("valid");
  expect(device.errorReporter.getReportedErrors()).toHaveLength(1);
});

it("neither shows nor sends one user's data while another is signed in", async () => {
  const firstSession = await openOfflineDevice();
  const id = await firstSession.createNote("Private");
  await firstSession.library.close();
  firstSession.setOnline(true);

  const secondSession = await openDevice(firstSession, "user-2");
  await secondSession.waitUntilPushed();

  expect(await secondSession.searchIds("private")).toEqual([]);
  expect(await secondSession.getMemory(id)).toBeNull();
  expect(secondSession.remoteDatabase.listDocuments("memories")).toEqual([]);
});

it("finishes a save in progress before it closes", async () => {
  const device = await openOfflineDevice();
  const save = device.createNote("Passport", "note");

  await device.restart();

  expect(await device.searchIds("passport")).toEqual([await save]);
});

it("closes during an upload, and stores nothing when the response arrives", async () => {
  const device = await openDevice();
  let finishUpload;
  const upload = new Promise((resolve) => (finishUpload = resolve));
  const put = vi.spyOn(device.mediaStore, "put").mockReturnValue(upload);
  await device.createMediaMemory();
  await waitUntil(() => expect(put).toHaveBeenCalled());
  await device.library.close();
  await clearUserStorage(device, USER_ID);

  finishUpload("/url");
  await new Promise(setImmediate);

  expect(await device.keyValueStore.getAllKeys()).toEqual([]);
  expect(device.remoteDatabase.listDocuments("memories")).toEqual([]);
  expect(device.errorReporter.getReportedErrors()).toEqual([]);
});
