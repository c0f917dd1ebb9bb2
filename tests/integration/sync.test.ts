import { randomUUID } from "node:crypto";

import { subYears } from "date-fns";
import { range } from "es-toolkit";
import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { signInWithEmailAndPassword, signOut } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";
import { afterAll, afterEach, expect, it, vi } from "vitest";

import { createNodeLibraryServices } from "../../dev/backend/createNodeLibraryServices";
import { signInClient, signUpClient } from "../../dev/backend/emulatorClient";
import { TASK_FIELDS } from "../../dev/fakes/buildTask";
import { MAX_TITLE_LENGTH } from "../../domain/limits";
import { RECORD_PAGE_SIZE } from "../../src/services/sync/recordPullTarget";
import { buildNewRecordFields } from "../../src/services/sync/syncedCollection";
import { openDevice, waitUntil } from "../support/libraryDevice";
import { functionServices } from "./support/functionServices";

const REFUSAL_MESSAGE = expect.stringContaining("didn't accept");
const { firestore } = functionServices;
const clients = [];

// The SDK logs every refusal that these tests cause.
setLogLevel("silent");

afterEach(() => void vi.useRealTimers());
afterAll(() => Promise.all(clients.map((client) => client.close())));

/** Signs up a new user, or signs in as the user of `otherDevice`. */
async function openEmulatorDevice(otherDevice?) {
  const client = await (otherDevice
    ? signInClient(otherDevice.client.credentials)
    : signUpClient());
  clients.push(client);
  const errorReporter = { reportError: vi.fn() };
  return openDevice(
    { ...createNodeLibraryServices(client), errorReporter, client },
    client.user.uid,
  );
}

it("merges two clients' conflicting edits to a note and processes the result", async () => {
  const phone = await openEmulatorDevice();
  const tablet = await openEmulatorDevice(phone);
  const base = "Milk\nEggs";
  const id = await phone.createNote(base);
  for (const device of [phone, tablet]) {
    await device.waitForSummary(id, { status: "ready" });
    device.setOnline(false);
  }
  await tablet.editMemory(id, { title: "Earlier", area: "home" });
  await tablet.editMemory(id, { body: { base, edited: "Milk\nEggs\nBread" } });
  await phone.editMemory(id, { body: { base, edited: "Oat milk\nEggs" } });
  vi.setSystemTime(Date.now() + 1);
  await phone.editMemory(id, { title: "Later" });
  vi.useRealTimers();

  for (const device of [phone, tablet]) device.setOnline(true);

  for (const device of [phone, tablet]) {
    await device.waitForSummary(id, { title: "Later", area: "home", status: "ready", revision: 3 });
    expect(await device.getText(id)).toBe("Oat milk\nEggs\nBread");
  }
});

it("keeps the later edit of a client whose clock is a year behind", async () => {
  const phone = await openEmulatorDevice();
  const tablet = await openEmulatorDevice(phone);
  const id = await phone.createTask();
  await tablet.waitForTask(id);
  tablet.setOnline(false);
  await firestore.doc(`tasks/${id}`).update({
    title: "Earlier",
    fieldUpdatedAt: { title: Date.now() - 60_000 },
    serverUpdatedAt: FieldValue.serverTimestamp(),
  });
  vi.setSystemTime(subYears(Date.now(), 1));

  await tablet.library.tasks.updateRecord(id, { title: "Later" });
  tablet.setOnline(true);

  await phone.waitForTask(id, { title: "Later" });
});

it("syncs a document's text, correction, file and deletion to a second client", async () => {
  const phone = await openEmulatorDevice();
  const tablet = await openEmulatorDevice(phone);
  const fields = { kind: "document", mime: "text/plain", fileName: "boiler.txt" };
  const id = await phone.createMediaMemory(["Serviced in May"], fields);
  const taskId = await phone.createTask({ memoryId: id });
  await tablet.waitForSummary(id, { status: "ready" });

  const [path] = await tablet.library.mediaCache.getOriginalPaths(await tablet.getMemory(id));
  expect(await tablet.fileStore.readText(path)).toBe("Serviced in May");

  await tablet.library.memories.correctSection(id, 0, "Serviced in June");
  await phone.waitForText(id, "Serviced in June");

  await tablet.library.memories.deleteMemory(id);
  await phone.waitUntilDeleted(id);
  await phone.waitForTask(taskId, { memoryId: null });
  await phone.waitUntilPushed();
  expect(phone.errorReporter.reportError).not.toHaveBeenCalled();
});

it("marks a memory failed when the rules refuse it, and sends it on Retry", async () => {
  const device = await openEmulatorDevice();
  const revocation = firestore.doc(`tokenRevocations/${device.client.user.uid}`);
  await revocation.set({ revokedAtSec: Number.MAX_SAFE_INTEGER });

  const id = await device.createNote();
  const failure = { status: "failed", failedStep: "upload", errorMessage: REFUSAL_MESSAGE };
  await device.waitForSummary(id, failure);
  await revocation.delete();
  await device.library.memories.retryMemory(id);

  await device.waitForSummary(id, { status: "ready" });
});

it("sends other records past a refused edit, and the edit once it is corrected", async () => {
  const device = await openEmulatorDevice();
  const id = await device.createTask();
  await device.waitUntilPushed();
  const invalidEdit = { title: "a".repeat(MAX_TITLE_LENGTH + 1), done: true };

  await device.library.tasks.updateRecord(id, invalidEdit);
  await device.createTask();
  await waitUntil(() =>
    expect(device.getStatus()).toMatchObject({ pendingCount: 1, errorMessage: REFUSAL_MESSAGE }),
  );
  await device.library.tasks.updateRecord(id, { title: "Valid" });
  await device.waitUntilPushed();

  const snapshot = await firestore.doc(`tasks/${id}`).get();
  expect(snapshot.data()).toMatchObject({ title: "Valid", done: true });
});

it("keeps an unsent task while the sign-in has expired, and sends it afterwards", async () => {
  const device = await openEmulatorDevice();
  const { auth, credentials } = device.client;
  await signOut(auth);
  const runTransaction = vi.spyOn(device.remoteDatabase, "runTransaction");
  const id = await device.createTask();
  await waitUntil(() => expect(runTransaction).toHaveBeenCalled());
  await expect(runTransaction.mock.results[0].value).rejects.toMatchObject({
    name: "NetworkError",
  });
  await device.library.close();

  await signInWithEmailAndPassword(auth, credentials.email, credentials.password);
  await device.restart();

  await expect.poll(async () => (await firestore.doc(`tasks/${id}`).get()).exists).toBe(true);
});

it("reads a read-only document in a transaction without a write", async () => {
  const { client, remoteDatabase } = await openEmulatorDevice();
  const address = { collectionName: "textParts", userId: client.user.uid, id: randomUUID() };
  const fields = { userId: address.userId };
  await firestore
    .doc(`textParts/${address.id}`)
    .set({ ...fields, serverUpdatedAt: Timestamp.now() });

  const read = remoteDatabase.runTransaction(address, async (result) => ({ write: null, result }));

  await expect(read).resolves.toMatchObject({ fields });
});

it("pulls more than a page of documents that share one server timestamp", async () => {
  const device = await openEmulatorDevice();
  device.setOnline(false);
  const ids = range(RECORD_PAGE_SIZE + 20).map(() => randomUUID());
  const serverUpdatedAt = Timestamp.fromMillis(Date.now() - 60_000);
  const batch = firestore.batch();
  for (const id of ids) {
    batch.set(firestore.doc(`tasks/${id}`), {
      ...TASK_FIELDS,
      ...buildNewRecordFields(id, device.client.user.uid),
      serverUpdatedAt,
    });
  }
  await batch.commit();

  device.setOnline(true);

  await expect.poll(() => device.library.tasks.listRecords()).toHaveLength(ids.length);
});
