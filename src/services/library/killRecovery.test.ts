import { expect, it } from "vitest";

import { TASK_FIELDS } from "../../../dev/fakes/buildTask";
import { createFakeBackend } from "../../../dev/fakes/createFakeLibraryServices";
import { JPEG_MIME } from "../../../domain/media";
import { ALL_MEMORIES, USER_ID } from "../../../tests/support/libraryDevice";
import { launchSimulatedDevice, waitUntilIdle } from "../../../tests/support/simulatedDevice";
import { buildMemoryDirectoryPath } from "./memoryPaths";

const SCAN = {
  id: "scan",
  kind: "scan",
  title: null,
  area: "none",
  mime: JPEG_MIME,
  sourcePaths: ["draft/first", "draft/second"],
};

/** Repeats the scenario with a kill before the first call of `act`, then the second, and so on. */
async function runWithEveryKill({ arrange, act, assertOutcome }) {
  for (let callCount = 0; ; callCount += 1) {
    const device = await launchSimulatedDevice(createFakeBackend());
    for (const path of SCAN.sourcePaths) await device.services.fileStore.writeText(path, path);
    await arrange?.(device);
    await waitUntilIdle();

    device.killAfterCalls(callCount);
    await act(device);
    await waitUntilIdle();
    await device.removeFaults();
    await waitUntilIdle();

    await assertOutcome(device);
    expect(device.library.sync.getStatus()).toMatchObject({ pendingCount: 0, errorMessage: null });
    await device.library.close();
    if (device.killCount === 0) return;
  }
}

async function saveAndProcessScan(device) {
  void device.services.remoteDatabase.completeProcessing(SCAN.id, [{ text: "Boiler warranty" }]);
  await device.runAction(({ memories }) => memories.createMediaMemory(SCAN));
  await waitUntilIdle();
}

async function searchSummaries({ library }, text) {
  const { hits } = await library.memoryIndex.searchMemories({ ...ALL_MEMORIES, text });
  return hits.map((hit) => hit.summary);
}

function listScanFiles({ services }) {
  return services.fileStore.listDirectory(buildMemoryDirectoryPath(USER_ID, SCAN.id));
}

it("saves, uploads and indexes a scan exactly once, wherever the app is killed", () =>
  runWithEveryKill({
    act: saveAndProcessScan,
    async assertOutcome(device) {
      const summaries = await searchSummaries(device, "boiler");
      expect(summaries).toMatchObject([{ status: "ready", revision: 1 }]);
      expect(await device.services.mediaStore.listUrls()).toHaveLength(2);
    },
  }));

it("keeps files only for a stored memory when an interrupted save is not repeated", () =>
  runWithEveryKill({
    act: (device) => void device.library.memories.createMediaMemory(SCAN),
    async assertOutcome(device) {
      const summary = await device.library.memoryIndex.getSummary(SCAN.id);
      expect(await listScanFiles(device)).toHaveLength(summary ? 2 : 0);
    },
  }));

it("removes everything of a deleted memory, wherever the app is killed", () =>
  runWithEveryKill({
    async arrange(device) {
      await saveAndProcessScan(device);
      await device.library.memories.correctSection(SCAN.id, 0, "Boiler guarantee");
      await device.library.tasks.createRecord("task", { ...TASK_FIELDS, memoryId: SCAN.id });
    },
    act: (device) => device.runAction(({ memories }) => memories.deleteMemory(SCAN.id)),
    async assertOutcome(device) {
      const { keyValueStore, remoteDatabase } = device.services;
      const storedValues = await keyValueStore.multiGet(await keyValueStore.getAllKeys());
      expect(storedValues.join()).not.toContain("Boiler");
      expect(await searchSummaries(device, "boiler")).toEqual([]);
      expect(await listScanFiles(device)).toEqual([]);
      expect(remoteDatabase.getDocument("memories", SCAN.id).fields.deletedAt).not.toBeNull();
      expect(remoteDatabase.getDocument("tasks", "task").fields.memoryId).toBeNull();
    },
  }));
