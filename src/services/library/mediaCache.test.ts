import { expect, it, vi } from "vitest";

import { JPEG_MIME, PDF_MIME, THUMBNAIL_FILE_ID } from "../../../domain/media";
import { openDevicePair, openOfflineDevice, waitUntil } from "../../../tests/support/libraryDevice";
import { RECORDING_PART_SIZE_BYTES } from "./importMedia";
import { MAX_CONCURRENT_DOWNLOAD_COUNT } from "./mediaCache";

/** The phone captured the memory, so the tablet has none of its files. */
async function openDevicesWithMemory(fileContents, fields = {}) {
  const { phone, tablet } = await openDevicePair();
  const id = await phone.createMediaMemory(fileContents, fields);
  await phone.remoteDatabase.completeProcessing(id, [{ text: "Text", pageIndex: 0 }]);
  await tablet.waitForSummary(id, { status: "ready" });
  return { phone, tablet, memory: await tablet.getMemory(id) };
}

async function storeServerImage({ fileStore, mediaStore }, memoryId, id) {
  await fileStore.writeText("image", id);
  const file = { id, mime: JPEG_MIME, sizeBytes: id.length, localPath: "image", pageIndex: 0 };
  await mediaStore.put(file, memoryId);
}

it("uses the captured first page as the thumbnail, offline", async () => {
  const device = await openOfflineDevice();
  const memory = await device.getMemory(await device.createMediaMemory(["one", "two"]));

  const path = await device.library.mediaCache.getThumbnailPath(memory);

  expect(await device.fileStore.readText(path)).toBe("one");
});

it("has no thumbnail for a note", async () => {
  const device = await openOfflineDevice();
  const note = await device.getMemory(await device.createNote());

  expect(await device.library.mediaCache.getThumbnailPath(note)).toBeNull();
});

it("downloads the server's thumbnail and page image for a PDF", async () => {
  const fields = { kind: "document", mime: PDF_MIME };
  const { phone, tablet, memory } = await openDevicesWithMemory(["%PDF"], fields);
  await storeServerImage(phone, memory.id, THUMBNAIL_FILE_ID);
  await storeServerImage(phone, memory.id, "page-0");

  const thumbnailPath = await tablet.library.mediaCache.getThumbnailPath(memory);
  const pagePath = await tablet.library.mediaCache.getPageImagePath(memory, 0);

  expect(await tablet.fileStore.readText(thumbnailPath)).toBe(THUMBNAIL_FILE_ID);
  expect(await tablet.fileStore.readText(pagePath)).toBe("page-0");
});

it("downloads a page once and then serves it offline", async () => {
  const { tablet, memory } = await openDevicesWithMemory(["one", "two"]);
  const get = vi.spyOn(tablet.mediaStore, "get");
  const getPagePath = () => tablet.library.mediaCache.getPageImagePath(memory, 1);

  await Promise.all([getPagePath(), getPagePath()]);
  tablet.setOnline(false);

  expect(await tablet.fileStore.readText(await getPagePath())).toBe("two");
  expect(get).toHaveBeenCalledOnce();
});

it("repeats a download that failed offline", async () => {
  const { tablet, memory } = await openDevicesWithMemory(["one"]);
  const getPagePath = () => tablet.library.mediaCache.getPageImagePath(memory, 0);
  tablet.setOnline(false);
  await expect(getPagePath()).rejects.toMatchObject({ name: "NetworkError" });

  tablet.setOnline(true);

  expect(await tablet.fileStore.readText(await getPagePath())).toBe("one");
});

it("runs at most MAX_CONCURRENT_DOWNLOAD_COUNT downloads", async () => {
  const { tablet, memory } = await openDevicesWithMemory(Array(10).fill("page"));
  const get = vi.spyOn(tablet.mediaStore, "get").mockReturnValue(new Promise(() => {}));

  void tablet.library.mediaCache.getOriginalPaths(memory);

  await waitUntil(() => expect(get).toHaveBeenCalled());
  expect(get).toHaveBeenCalledTimes(MAX_CONCURRENT_DOWNLOAD_COUNT);
});

it("discards a download whose memory was deleted meanwhile", async () => {
  const { tablet, memory } = await openDevicesWithMemory(["one"]);
  vi.spyOn(tablet.mediaStore, "get").mockImplementation(async () => {
    await tablet.library.memories.deleteMemory(memory.id);
    return "data:,one";
  });

  const path = await tablet.library.mediaCache.getPageImagePath(memory, 0);

  expect(await tablet.fileStore.getSizeBytes(path)).toBeNull();
});

it("uploads a long recording in parts and joins them byte for byte", async () => {
  const recording = "0123456".repeat(RECORDING_PART_SIZE_BYTES / 4);
  const fields = { kind: "meeting", mime: "audio/aac", durationSec: 7_200.4 };
  const { tablet, memory } = await openDevicesWithMemory([recording], fields);

  const paths = await tablet.library.mediaCache.getOriginalPaths(memory);

  expect(memory.mediaIds).toHaveLength(2);
  expect(paths).toEqual([expect.stringMatching(/\.aac$/)]);
  // A failed toBe would print both strings.
  expect((await tablet.fileStore.readText(paths[0])) === recording).toBe(true);
});
