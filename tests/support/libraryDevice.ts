import { randomUUID } from "node:crypto";

import { expect, onTestFinished, vi } from "vitest";

import { TASK_FIELDS } from "../../dev/fakes/buildTask";
import { createFakeLibraryServices } from "../../dev/fakes/createFakeLibraryServices";
import { JPEG_MIME } from "../../domain/media";
import { openLibrary } from "../../src/services/library/openLibrary";

export const USER_ID = "user-1";
export const ALL_MEMORIES = { area: null, offset: 0, limit: 10_000 };

export function waitUntil(assertion) {
  return vi.waitFor(assertion, { interval: 2, timeout: 60_000 });
}

/** An open library with shorthands for tests. It closes when the test ends. */
export async function openDevice(services = createFakeLibraryServices(), userId = USER_ID) {
  const device = {
    ...services,
    library: await openLibrary(services, userId),
    setOnline: services.networkMonitor.setOnline,
    getStatus: () => device.library.sync.getStatus(),
    getSummary: (id) => device.library.memoryIndex.getSummary(id),
    getMemory: async (id) => (await device.library.memories.getMemoryContent(id))?.memory ?? null,
    getText: async (id) => (await device.library.memories.getMemoryContent(id))?.memoryText.text,
    editMemory: (id, edit) => device.library.memories.editMemory(id, edit),

    async restart() {
      await device.library.close();
      device.library = await openLibrary(services, userId);
    },
    async searchIds(text) {
      const { hits } = await device.library.memoryIndex.searchMemories({ ...ALL_MEMORIES, text });
      return hits.map((hit) => hit.summary.id);
    },
    async createNote(body = "Passport renewal", id = randomUUID()) {
      await device.library.memories.createNote({ id, title: null, area: "none", body });
      return id;
    },
    async createMediaMemory(fileContents = ["page one"], fields = {}) {
      const id = randomUUID();
      const sourcePaths = fileContents.map((_content, index) => `drafts/${id}/${index}`);
      for (const [index, path] of sourcePaths.entries()) {
        await services.fileStore.writeText(path, fileContents[index]);
      }
      const memory = { id, title: null, area: "none", kind: "scan", mime: JPEG_MIME, ...fields };
      await device.library.memories.createMediaMemory({ ...memory, sourcePaths });
      return memory.id;
    },
    async createTask(fields = {}) {
      const id = randomUUID();
      await device.library.tasks.createRecord(id, { ...TASK_FIELDS, ...fields });
      return id;
    },

    waitUntilPushed: () =>
      waitUntil(() =>
        expect(device.getStatus()).toMatchObject({ pendingCount: 0, hasCompletedFirstPull: true }),
      ),
    waitForSummary: (id, expectedFields = {}) =>
      waitUntil(async () =>
        expect(await device.getSummary(id)).toMatchObject({ id, ...expectedFields }),
      ),
    waitForTask: (id, expectedFields = {}) =>
      waitUntil(async () =>
        expect(await device.library.tasks.getRecord(id)).toMatchObject({ id, ...expectedFields }),
      ),
    waitForText: (id, expectedText) =>
      waitUntil(async () => expect(await device.getText(id)).toBe(expectedText)),
    waitUntilDeleted: (id) => waitUntil(async () => expect(await device.getSummary(id)).toBeNull()),
  };
  onTestFinished(() => device.library.close());
  return device;
}

export function openOfflineDevice() {
  const services = createFakeLibraryServices();
  services.networkMonitor.setOnline(false);
  return openDevice(services);
}

export async function openDevicePair() {
  const phone = await openDevice();
  return { phone, tablet: await openDevice(createFakeLibraryServices(phone.backend)) };
}
