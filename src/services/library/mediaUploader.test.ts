import { addDays } from "date-fns";
import { afterEach, expect, it, vi } from "vitest";

import { NetworkError, UserFacingError } from "../../../domain/errors";
import {
  ABANDONED_UPLOAD_AGE_DAYS,
  MAX_FILE_SIZE_BYTES,
  MAX_SCAN_PAGE_COUNT,
} from "../../../domain/limits";
import { ALL_MEMORIES, openDevice, waitUntil } from "../../../tests/support/libraryDevice";

afterEach(() => void vi.useRealTimers());

function listUploadedPages(put) {
  return put.mock.calls.map(([file]) => file.pageIndex);
}

/** Saves a two-page scan whose second upload fails. */
async function saveHalfUploadedScan(device) {
  const put = vi
    .spyOn(device.mediaStore, "put")
    .mockResolvedValueOnce("/url")
    .mockRejectedValueOnce(new UserFacingError("status=503", "Storage is busy."));
  const id = await device.createMediaMemory(["one", "two"]);
  await device.waitForSummary(id, { status: "failed", errorMessage: "Storage is busy." });
  put.mockClear();
  return { id, put };
}

it("keeps slow uploads as uploading, and sends notes and tasks meanwhile", async () => {
  const device = await openDevice();
  vi.spyOn(device.mediaStore, "put").mockReturnValue(new Promise(() => {}));
  const scanIds = await Promise.all(Array.from({ length: 10 }, () => device.createMediaMemory()));

  await device.createNote();
  await device.createTask();

  await waitUntil(() => expect(device.getStatus().pendingCount).toBe(scanIds.length));
  for (const id of scanIds) await device.waitForSummary(id, { status: "uploading" });
});

it.each(["fail", "refuse"])("shows mode=%s as a failed upload that Retry repeats", async (mode) => {
  const device = await openDevice();
  await device.mediaStore.setBehavior({ mode });
  const id = await device.createMediaMemory();
  const errorMessage = "File storage isn't available. Try again.";
  await device.waitForSummary(id, { status: "failed", failedStep: "upload", errorMessage });
  await device.mediaStore.setBehavior({ mode: "normal" });

  await device.library.memories.retryMemory(id);

  await device.waitForSummary(id, { status: "processing", errorMessage: null, revision: 1 });
  expect(await device.mediaStore.listUrls()).toHaveLength(1);
});

it("returns to local when the network is lost during an upload, and then resumes", async () => {
  const device = await openDevice();
  const put = vi.spyOn(device.mediaStore, "put").mockImplementationOnce(async () => {
    device.setOnline(false);
    throw new NetworkError("connection lost");
  });
  const id = await device.createMediaMemory();
  await waitUntil(() => expect(put).toHaveBeenCalled());
  await device.waitForSummary(id, { status: "local", errorMessage: null });

  device.setOnline(true);

  await device.waitForSummary(id, { status: "processing" });
});

it("shows an interrupted upload as local after an offline launch", async () => {
  const device = await openDevice();
  vi.spyOn(device.mediaStore, "put").mockReturnValue(new Promise(() => {}));
  const id = await device.createMediaMemory();
  await device.waitForSummary(id, { status: "uploading" });
  device.setOnline(false);

  await device.restart();

  await device.waitForSummary(id, { status: "local" });
});

it("uploads only the remaining files after a restart", async () => {
  const device = await openDevice();
  const { id, put } = await saveHalfUploadedScan(device);

  await device.restart();

  await device.waitForSummary(id, { status: "processing" });
  expect(listUploadedPages(put)).toEqual([1]);
});

it("uploads a file again when the purge may soon delete it", async () => {
  const device = await openDevice();
  const { id, put } = await saveHalfUploadedScan(device);
  vi.setSystemTime(addDays(Date.now(), ABANDONED_UPLOAD_AGE_DAYS - 1));

  await device.library.memories.retryMemory(id);

  await device.waitForSummary(id, { status: "processing" });
  expect(listUploadedPages(put)).toEqual([0, 1]);
});

it.each([
  ["upload", [0, 1]],
  ["extract", []],
])("on Retry after failedStep=%s uploads the pages %j", async (failedStep, expectedPages) => {
  const device = await openDevice();
  const id = await device.createMediaMemory(["one", "two"]);
  await device.remoteDatabase.failProcessing(id, "Couldn't finish.", failedStep);
  await device.waitForSummary(id, { status: "failed" });
  const put = vi.spyOn(device.mediaStore, "put");

  await device.library.memories.retryMemory(id);

  await device.waitForSummary(id, { status: "processing", revision: 2 });
  expect(listUploadedPages(put)).toEqual(expectedPages);
});

it("stops uploading a memory that is deleted, and sends its tombstone", async () => {
  const device = await openDevice();
  const put = vi.spyOn(device.mediaStore, "put").mockImplementationOnce(async (_file, memoryId) => {
    await device.library.memories.deleteMemory(memoryId);
    return "/url";
  });

  const id = await device.createMediaMemory(["one", "two"]);
  await device.waitUntilPushed();

  expect(listUploadedPages(put)).toEqual([0]);
  expect(device.remoteDatabase.getDocument("memories", id).fields.deletedAt).not.toBeNull();
});

it.each([
  ["Files can be up to 25 MB", ["a".repeat(MAX_FILE_SIZE_BYTES + 1)]],
  ["empty", ["one", ""]],
  ["1 to 30 pages", Array(MAX_SCAN_PAGE_COUNT + 1).fill("page")],
])("refuses files with the message %j and stores nothing", async (message, fileContents) => {
  const device = await openDevice();

  const save = device.createMediaMemory(fileContents);

  await expect(save).rejects.toMatchObject({ userMessage: expect.stringContaining(message) });
  expect(await device.library.memoryIndex.listMemories(ALL_MEMORIES)).toEqual([]);
  expect(await device.fileStore.listDirectory("users")).toEqual([]);
});
