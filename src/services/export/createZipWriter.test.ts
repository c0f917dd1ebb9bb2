import { randomBytes } from "node:crypto";

import { unzipSync } from "fflate";
import { expect, it, vi } from "vitest";

import { createInMemoryFileStore } from "../../../dev/fakes/blobFileStore";
import { createZipWriter } from "./createZipWriter";

const MEGABYTE = 1024 * 1024;

async function writeArchive(sizeBytes: number) {
  const fileStore = createInMemoryFileStore();
  const bytes = randomBytes(sizeBytes);
  await fileStore.appendBytes("source", bytes);
  const appendSpy = vi.spyOn(fileStore, "appendBytes");
  const zip = createZipWriter(fileStore, "archive.zip");
  await zip.addFile("first", "source");
  await zip.addFile("second", "source");
  await zip.finish();
  return { bytes, appendedChunks: appendSpy.mock.calls.map(([, chunk]) => chunk) };
}

it.each([0, 1, MEGABYTE, MEGABYTE + 70_001])("round-trips files of %i bytes", async (sizeBytes) => {
  const { bytes, appendedChunks } = await writeArchive(sizeBytes);

  const { first, second } = unzipSync(Buffer.concat(appendedChunks));

  expect([bytes.equals(first), bytes.equals(second)]).toEqual([true, true]);
});

it("never buffers a whole large file", async () => {
  const { appendedChunks } = await writeArchive(4 * MEGABYTE);

  expect(Math.max(...appendedChunks.map((chunk) => chunk.length))).toBeLessThan(2 * MEGABYTE);
});
