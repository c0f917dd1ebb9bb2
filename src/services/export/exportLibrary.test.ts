import { range } from "es-toolkit";
import { strFromU8, unzipSync } from "fflate";
import { expect, it, onTestFinished, vi } from "vitest";

import { createFakeLibraryServices } from "../../../dev/fakes/createFakeLibraryServices";
import { NetworkError } from "../../../domain/errors";
import { openLibrary } from "../library/openLibrary";
import { buildUserPath } from "../userStorage";
import { exportLibrary, type ExportOptions } from "./exportLibrary";

const userId = "user-1";

async function createExportFixture() {
  const services = createFakeLibraryServices();
  const { fileStore } = services;
  const library = await openLibrary(services, userId);
  onTestFinished(() => library.close());
  await library.memories.createNote({
    id: "note",
    title: "Trip",
    area: "school",
    body: "It costs £40.",
  });
  const sourcePaths = ["page one", "page two"];
  for (const path of sourcePaths) await fileStore.writeText(path, path);
  await library.memories.createMediaMemory({
    id: "scan",
    title: "Lease",
    area: "home",
    kind: "scan",
    mime: "image/jpeg",
    sourcePaths,
  });

  /** `entries` maps each entry's name, without its date, to its text. */
  async function runExport(options?: Partial<ExportOptions>) {
    const result = await exportLibrary({ userId, library, fileStore, ...options });
    const files = unzipSync(
      await fileStore.readBytes(result.path, 0, await fileStore.getSizeBytes(result.path)),
    );
    const entries = Object.fromEntries(
      Object.entries(files).map(([name, bytes]) => [
        name.replace(/[\d-]{10} /, ""),
        strFromU8(bytes),
      ]),
    );
    return { ...result, entries };
  }
  const listArchives = () => fileStore.listDirectory(buildUserPath(userId, "exports"));
  return { library, fileStore, runExport, listArchives };
}

it("writes Markdown for each memory, and the original media", async () => {
  const { runExport } = await createExportFixture();

  const { entries } = await runExport();

  expect(entries).toEqual({
    "memories/Trip.md": expect.stringContaining("It costs £40."),
    "memories/Lease.md": expect.stringContaining("Lease/page-02.jpg"),
    "media/Lease/page-01.jpg": "page one",
    "media/Lease/page-02.jpg": "page two",
    "tasks.json": "[]",
    "questions.json": "[]",
  });
});

it("writes tasks and questions with ISO 8601 timestamps", async () => {
  const { library, runExport } = await createExportFixture();
  vi.spyOn(library.tasks, "listRecords").mockResolvedValue([{ dueAt: 0, remindOffsetMin: 10 }]);
  vi.spyOn(library.questions, "listRecords").mockResolvedValue([{ text: "When?" }]);

  const { entries } = await runExport();

  expect(JSON.parse(entries["tasks.json"])).toEqual([
    { dueAt: "1970-01-01T00:00:00.000Z", remindOffsetMin: 10 },
  ]);
  expect(JSON.parse(entries["questions.json"])).toEqual([{ text: "When?" }]);
});

it("names a memory whose media cannot be downloaded, and keeps its text", async () => {
  const { library, runExport } = await createExportFixture();
  vi.spyOn(library.mediaCache, "getOriginalPaths").mockRejectedValue(new NetworkError("offline"));

  const { entries, missingMediaTitles } = await runExport();

  expect(missingMediaTitles).toEqual(["Lease"]);
  expect(entries["missing-files.txt"]).toContain("Lease");
  expect(entries["memories/Lease.md"]).not.toContain("../media");
});

it("includes every memory when one is deleted between two pages of the list", async () => {
  const { library, runExport } = await createExportFixture();
  const summaries = range(2_500).map((index) => ({ id: `memory-${index}` }));
  vi.spyOn(library.memoryIndex, "listMemories").mockImplementation(async ({ offset, limit }) => {
    const page = summaries.slice(offset, offset + limit);
    summaries.shift();
    return page;
  });
  const onProgress = vi.fn();

  await runExport({ onProgress });

  expect(onProgress).toHaveBeenLastCalledWith({ completedCount: 2_499, totalCount: 2_500 });
});

it("stops when the signal is aborted", async () => {
  const { runExport, listArchives } = await createExportFixture();
  const controller = new AbortController();

  const result = runExport({ signal: controller.signal, onProgress: () => controller.abort() });

  await expect(result).rejects.toThrow("aborted");
  expect(await listArchives()).toEqual([]);
});

it("leaves no partial archive when the disk is full", async () => {
  const { fileStore, runExport, listArchives } = await createExportFixture();
  vi.spyOn(fileStore, "appendBytes").mockImplementation(async (path) => {
    await fileStore.writeText(path, "partial");
    throw new Error("disk is full");
  });

  await expect(runExport()).rejects.toThrow("disk is full");

  expect(await listArchives()).toEqual([]);
});
