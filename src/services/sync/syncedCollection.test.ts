import { afterEach, expect, it, vi } from "vitest";

import { NetworkError } from "../../../domain/errors";
import {
  openDevice,
  openDevicePair,
  USER_ID,
  waitUntil,
} from "../../../tests/support/libraryDevice";
import { buildNewRecordFields } from "./syncedCollection";

const QUESTION = {
  ...buildNewRecordFields("question", USER_ID),
  text: "When is the dentist?",
  status: "answered",
  answer: "Friday",
  emphasisRanges: [],
  sourceChunkIds: [],
  sources: [],
};

afterEach(() => void vi.useRealTimers());

it("reports local and remote changes to subscribers, once each", async () => {
  const { phone, tablet } = await openDevicePair();
  const changes = [];
  phone.library.tasks.subscribe((newChanges) => changes.push(...newChanges));

  const id = await phone.createTask({ title: "Post the form" });
  await tablet.waitForTask(id);
  await tablet.library.tasks.deleteRecord(id);

  const expectedChanges = [
    { id, record: { title: "Post the form" } },
    { id, record: null },
  ];
  await waitUntil(() => expect(changes).toMatchObject(expectedChanges));
});

it("rejects an invalid value and keeps the record", async () => {
  const device = await openDevice();
  const id = await device.createTask();

  await expect(device.library.tasks.updateRecord(id, { dueAt: NaN })).rejects.toThrow();

  expect(await device.library.tasks.getRecord(id)).toMatchObject({ dueAt: null });
});

it("retries by itself, without an error, when the server cannot be reached", async () => {
  const device = await openDevice();
  const runTransaction = vi.spyOn(device.remoteDatabase, "runTransaction");
  runTransaction.mockRejectedValueOnce(new NetworkError("unavailable"));
  vi.useFakeTimers();
  await device.createTask();
  await vi.advanceTimersByTimeAsync(0);
  expect(device.getStatus()).toMatchObject({ pendingCount: 1, errorMessage: null });

  await vi.runAllTimersAsync();

  expect(device.getStatus().pendingCount).toBe(0);
});

it("shows a refused write in the sync status until Retry succeeds", async () => {
  const device = await openDevice();
  device.remoteDatabase.setWriteRefusal("Not accepted.");
  await device.createTask();
  await waitUntil(() => expect(device.getStatus().errorMessage).toBe("Not accepted."));
  device.remoteDatabase.setWriteRefusal(null);

  device.library.sync.retrySync();

  await waitUntil(() =>
    expect(device.getStatus()).toMatchObject({ pendingCount: 0, errorMessage: null }),
  );
});

it("stores a server record without sending it", async () => {
  const device = await openDevice();

  await device.library.questions.storeServerRecord(QUESTION);

  expect(await device.library.questions.listRecords()).toEqual([QUESTION]);
  expect(device.getStatus().pendingCount).toBe(0);
});

it("does not replace a pulled record with a late response", async () => {
  const { library, remoteDatabase } = await openDevice();
  remoteDatabase.setDocument("questions", QUESTION.id, { ...QUESTION, answer: null });
  await waitUntil(async () => expect(await library.questions.listRecords()).toHaveLength(1));

  await library.questions.storeServerRecord(QUESTION);

  expect(await library.questions.getRecord(QUESTION.id)).toMatchObject({ answer: null });
});
