import { range } from "es-toolkit";
import { afterEach, expect, it, vi } from "vitest";

import { buildTask } from "../../../dev/fakes/buildTask";
import { openDevice, openOfflineDevice, USER_ID } from "../../../tests/support/libraryDevice";
import { MAX_COMMIT_DELAY_MS } from "./pullProgress";
import { RECORD_PAGE_SIZE } from "./recordPullTarget";

afterEach(() => void vi.useRealTimers());

/** Commits tasks whose server timestamps were taken at `serverTime`, a microsecond apart. */
function commitTasks({ remoteDatabase }, ids, serverTime) {
  for (const [index, id] of ids.entries()) {
    const task = buildTask({ id, userId: USER_ID });
    remoteDatabase.setDocument("tasks", id, task, serverTime * 1_000 + index);
  }
}

async function pullAndDisconnect(device) {
  device.setOnline(true);
  await vi.runAllTimersAsync();
  device.setOnline(false);
}

it.each([
  ["many later writes", 20, 1, 0],
  ["a reconnection", 1, 2, 0],
  ["a later write, on a device whose clock is an hour ahead", 1, 1, -3_600_000],
])("pulls a write that commits after %s", async (_description, writeCount, pullCount, offsetMs) => {
  const device = await openOfflineDevice();
  vi.spyOn(device.remoteDatabase, "getClockOffsetMs").mockResolvedValue(offsetMs);
  vi.useFakeTimers();
  const serverTime = Date.now() + offsetMs;
  commitTasks(device, range(writeCount).map(String), serverTime);
  for (let index = 0; index < pullCount; index++) await pullAndDisconnect(device);

  commitTasks(device, ["delayed"], serverTime - 1_000);
  await pullAndDisconnect(device);

  expect(await device.library.tasks.getRecord("delayed")).not.toBeNull();
});

it("stops reading a write again once MAX_COMMIT_DELAY_MS has passed", async () => {
  const device = await openOfflineDevice();
  vi.useFakeTimers();
  commitTasks(device, ["task"], Date.now());
  await pullAndDisconnect(device);
  vi.advanceTimersByTime(MAX_COMMIT_DELAY_MS);
  await pullAndDisconnect(device);

  await pullAndDisconnect(device);

  expect(device.remoteDatabase.getPulledDocumentCount()).toBe(2);
});

it("reads a full page of recent writes twice before it moves to the next", async () => {
  const device = await openOfflineDevice();
  vi.useFakeTimers();
  commitTasks(device, range(RECORD_PAGE_SIZE + 1).map(String), Date.now() - 1);

  await pullAndDisconnect(device);

  expect(await device.library.tasks.listRecords()).toHaveLength(RECORD_PAGE_SIZE + 1);
  expect(device.remoteDatabase.getPulledDocumentCount()).toBe(2 * RECORD_PAGE_SIZE + 1);
});

it("pulls from the start when the stored cursor is unreadable", async () => {
  const device = await openDevice();
  await device.library.close();
  commitTasks(device, ["task"], 1);
  await device.keyValueStore.setItem(`users/${USER_ID}/cursors/tasks`, '{"cursor":');

  await device.restart();

  await device.waitForTask("task");
});
