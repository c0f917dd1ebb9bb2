import { describe, expect, it, vi } from "vitest";

import {
  openDevice,
  openDevicePair,
  openOfflineDevice,
  USER_ID,
  waitUntil,
} from "../../../tests/support/libraryDevice";
import { buildUserPath } from "../userStorage";

const DISK_FULL_ERROR = new Error("database or disk is full");
const DISK_FULL_MESSAGE = expect.stringContaining("Free up some space");
const UNREADABLE_MESSAGE = expect.stringContaining("can't be read");
const DAMAGED_VALUE = '{"title":"Private';

function waitForErrorMessage(device, errorMessage) {
  return waitUntil(() => expect(device.getStatus()).toMatchObject({ errorMessage }));
}

describe("a full disk", () => {
  it.each(["journal", "outbox", "records"])(
    "rejects an edit and keeps the record when the %s write fails",
    async (directoryName) => {
      const device = await openDevice();
      const id = await device.createNote("Old");
      await device.waitForSummary(id, { status: "processing" });
      const { multiSet } = device.keyValueStore;
      vi.spyOn(device.keyValueStore, "multiSet").mockImplementation(async (entries) => {
        if (entries[0][0].includes(directoryName)) throw DISK_FULL_ERROR;
        await multiSet(entries);
      });

      const edit = device.editMemory(id, { body: { base: "Old", edited: "New" } });

      await expect(edit).rejects.toMatchObject({ userMessage: DISK_FULL_MESSAGE });
      expect(await device.getText(id)).toBe("Old");
    },
  );

  it("rejects a scan and removes the pages that were already copied", async () => {
    const device = await openOfflineDevice();
    const { copyFile } = device.fileStore;
    vi.spyOn(device.fileStore, "copyFile")
      .mockImplementationOnce(copyFile)
      .mockRejectedValueOnce(DISK_FULL_ERROR);

    const save = device.createMediaMemory(["one", "two"]);

    await expect(save).rejects.toMatchObject({ userMessage: DISK_FULL_MESSAGE });
    expect(await device.fileStore.listDirectory("users")).toEqual([]);
  });

  it("shows an error during a pull, and skips no change once there is space", async () => {
    const { phone, tablet } = await openDevicePair();
    const multiSet = vi.spyOn(tablet.keyValueStore, "multiSet").mockRejectedValue(DISK_FULL_ERROR);
    const firstId = await phone.createNote();
    await waitForErrorMessage(tablet, DISK_FULL_MESSAGE);
    multiSet.mockRestore();
    const secondId = await phone.createNote();

    tablet.library.sync.retrySync();

    await tablet.waitForSummary(firstId);
    await tablet.waitForSummary(secondId);
    await waitForErrorMessage(tablet, null);
  });

  it("keeps a note that the index could not store, and indexes it on Retry", async () => {
    const device = await openOfflineDevice();
    vi.spyOn(device.library.memoryIndex, "upsertMemories").mockRejectedValueOnce(DISK_FULL_ERROR);
    const id = await device.createNote();
    expect(device.getStatus().errorMessage).toEqual(DISK_FULL_MESSAGE);

    device.library.sync.retrySync();

    await device.waitForSummary(id);
    await waitForErrorMessage(device, null);
  });
});

describe("an unreadable record", () => {
  async function damageTask({ keyValueStore }, id) {
    const key = buildUserPath(USER_ID, "records", "tasks", id);
    await keyValueStore.setItem(key, DAMAGED_VALUE);
    return key;
  }

  it("is shown as an error, without its content, and hides no other record", async () => {
    const device = await openOfflineDevice();
    await damageTask(device, await device.createTask());
    const readableId = await device.createTask();

    expect(await device.library.tasks.listRecords()).toMatchObject([{ id: readableId }]);
    expect(device.getStatus().errorMessage).toEqual(UNREADABLE_MESSAGE);
    expect(device.errorReporter.getReportedErrors().join()).not.toContain("Private");
  });

  it("is not overwritten by an edit or a pull while it has unsent changes", async () => {
    const { phone, tablet } = await openDevicePair();
    const id = await phone.createTask();
    await tablet.waitForTask(id);
    tablet.setOnline(false);
    await tablet.library.tasks.updateRecord(id, { note: "Unsent" });
    const key = await damageTask(tablet, id);
    await phone.library.tasks.updateRecord(id, { done: true });
    await phone.waitUntilPushed();

    const edit = tablet.library.tasks.updateRecord(id, { title: "New" });
    await expect(edit).rejects.toMatchObject({ userMessage: UNREADABLE_MESSAGE });
    tablet.setOnline(true);
    await tablet.waitForTask(await phone.createTask());

    expect(await tablet.keyValueStore.getItem(key)).toBe(DAMAGED_VALUE);
  });

  it("is replaced by the server's next version if it has no unsent changes", async () => {
    const { phone, tablet } = await openDevicePair();
    const id = await phone.createTask();
    await tablet.waitForTask(id);
    await damageTask(tablet, id);

    await phone.library.tasks.updateRecord(id, { done: true });

    await tablet.waitForTask(id, { done: true });
    expect(tablet.getStatus().errorMessage).toBeNull();
  });

  it("is fetched again on Retry if it has no unsent changes", async () => {
    const { phone, tablet } = await openDevicePair();
    const id = await phone.createTask();
    await tablet.waitForTask(id);
    await damageTask(tablet, id);
    await tablet.library.tasks.listRecords();

    tablet.library.sync.retrySync();

    await tablet.waitForTask(id);
    expect(tablet.getStatus().errorMessage).toBeNull();
  });

  it("can be deleted, which clears the error", async () => {
    const device = await openOfflineDevice();
    const id = await device.createTask();
    await damageTask(device, id);
    device.setOnline(true);
    await waitForErrorMessage(device, UNREADABLE_MESSAGE);

    await device.library.tasks.deleteRecord(id);

    await waitForErrorMessage(device, null);
  });
});

describe("an unreadable text part", () => {
  async function openDeviceWithDamagedPart() {
    const device = await openDevice();
    const id = await device.createMediaMemory();
    await device.remoteDatabase.completeProcessing(id, [{ text: "Invoice", pageIndex: 0 }]);
    await device.waitForSummary(id, { status: "ready" });
    const directoryPath = buildUserPath(USER_ID, "memories", id, "text");
    const [fileName] = await device.fileStore.listDirectory(directoryPath);
    await device.fileStore.writeText(`${directoryPath}/${fileName}`, DAMAGED_VALUE);
    await device.getText(id);
    expect(device.getStatus().errorMessage).toEqual(UNREADABLE_MESSAGE);
    return { device, id };
  }

  it("is fetched again on Retry", async () => {
    const { device, id } = await openDeviceWithDamagedPart();

    device.library.sync.retrySync();

    await waitForErrorMessage(device, null);
    const { memoryText } = await device.library.memories.getMemoryContent(id);
    expect(memoryText.sections).toMatchObject([{ pageIndex: 0 }]);
  });

  it("is no longer shown as an error once its memory is deleted", async () => {
    const { device, id } = await openDeviceWithDamagedPart();

    await device.library.memories.deleteMemory(id);

    expect(device.getStatus().errorMessage).toBeNull();
  });
});

it("rejects a list when storage cannot be read, instead of returning no records", async () => {
  const device = await openOfflineDevice();
  await device.createTask();
  vi.spyOn(device.keyValueStore, "multiGet").mockRejectedValue(new Error("I/O error"));

  await expect(device.library.tasks.listRecords()).rejects.toThrow("I/O error");
});
