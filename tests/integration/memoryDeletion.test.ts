import { randomUUID } from "node:crypto";

import { milliseconds } from "date-fns";
import { range } from "es-toolkit";
import { Timestamp, WriteBatch } from "firebase-admin/firestore";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { connectObjectStore } from "../../dev/backend/objectStoreServer";
import { COLLECTIONS } from "../../domain/collections";
import { ABANDONED_UPLOAD_AGE_DAYS } from "../../domain/limits";
import { TXT_MIME } from "../../domain/media";
import { purgeMemoryContent } from "../../functions/src/deletion/deleteMemory";
import { purgeExpiredData } from "../../functions/src/deletion/purgeExpiredData";
import { saveMediaFile } from "../../functions/src/media/mediaFiles";
import { deleteQueryResults, handleQueryResults, PAGE_SIZE } from "../../functions/src/queryPages";
import { functionServices } from "./support/functionServices";
import {
  createMemory,
  deleteMemory,
  listMemoryContent,
  readMemoryData,
  reserveLease,
} from "./support/memories";

const { firestore } = functionServices;
const FILE_BYTES = Buffer.from("Kit list");

async function createMemoryWithContent(userId = randomUUID()) {
  const memory = await createMemory(
    { userId, kind: "document", status: "ready" },
    { mime: TXT_MIME, files: [FILE_BYTES] },
  );
  const { textParts, chunks, corrections, checkpoints } = COLLECTIONS;
  for (const collectionName of [textParts, chunks, corrections, checkpoints]) {
    await firestore.collection(collectionName).add({ userId, memoryId: memory.id });
  }
  const pageImage = { bytes: FILE_BYTES, mime: "image/jpeg" };
  await connectObjectStore().putObject(`${userId}/${memory.id}/page-0`, pageImage);
  return memory;
}

async function deleteAndWaitForTrigger(memory) {
  await deleteMemory(memory);
  await expect.poll(() => readMemoryData(memory.id)).toHaveProperty("purgeStatus");
}

function purgeAfter(duration) {
  return purgeExpiredData(functionServices, Date.now() + milliseconds(duration));
}

describe("deleting a memory", () => {
  it("deletes its chunks and unlinks its tasks without waiting for the purge", async () => {
    const memory = await createMemoryWithContent();
    const task = { userId: memory.userId, memoryId: memory.id, title: "Buy boots" };
    const taskReference = await firestore.collection(COLLECTIONS.tasks).add(task);

    await deleteMemory(memory);

    await expect
      .poll(async () => (await taskReference.get()).data())
      .toEqual({ ...task, memoryId: null, serverUpdatedAt: expect.any(Timestamp) });
    expect(await listMemoryContent(memory)).not.toContain(COLLECTIONS.chunks);
  });
});

describe("the purge", () => {
  it("removes all content of a deleted memory and none of another", async () => {
    const deletedMemory = await createMemoryWithContent();
    const keptMemory = await createMemoryWithContent(deletedMemory.userId);
    const keptContent = await listMemoryContent(keptMemory);
    await deleteAndWaitForTrigger(deletedMemory);

    await purgeExpiredData(functionServices);

    expect(await listMemoryContent(deletedMemory)).toEqual([]);
    expect(await listMemoryContent(keptMemory)).toEqual(keptContent);
  });

  it("continues past an item that fails, and completes it in the next run", async () => {
    const memories = [await createMemoryWithContent(), await createMemoryWithContent()];
    const [failingMemory, otherMemory] = memories;
    for (const memory of memories) await deleteAndWaitForTrigger(memory);
    await connectObjectStore().setBehavior(failingMemory.userId, { mode: "fail" });

    await purgeExpiredData(functionServices);

    expect(await readMemoryData(failingMemory.id)).toMatchObject({ purgeStatus: "pending" });
    expect(await readMemoryData(otherMemory.id)).toMatchObject({ purgeStatus: "done" });

    await connectObjectStore().setBehavior(failingMemory.userId, { mode: "normal" });
    await purgeExpiredData(functionServices);

    expect(await listMemoryContent(failingMemory)).toEqual([]);
  });

  it("removes nothing of another user's memory with the same id", async () => {
    const memory = await createMemoryWithContent();
    const content = await listMemoryContent(memory);

    await purgeMemoryContent(functionServices, { userId: randomUUID(), memoryId: memory.id });

    expect(await listMemoryContent(memory)).toEqual(content);
  });

  it("deletes expired documents while the object store does not respond", async () => {
    await deleteAndWaitForTrigger(await createMemory({ status: "ready" }));
    const expired = await firestore.collection(COLLECTIONS.magicLinks).add({ expiresAt: 0 });
    const objectStore = { ...connectObjectStore(), listKeys: () => new Promise(() => {}) };

    void purgeExpiredData({ ...functionServices, getObjectStore: () => objectStore });

    await expect.poll(async () => (await expired.get()).exists).toBe(false);
  });

  it.each([COLLECTIONS.magicLinks, COLLECTIONS.rateLimits, COLLECTIONS.reminderDeliveries])(
    "deletes only the expired documents in %s",
    async (collectionName) => {
      const collection = firestore.collection(collectionName);
      const expired = await collection.add({ expiresAt: Date.now() - 1 });
      const unexpired = await collection.add({ expiresAt: Number.MAX_SAFE_INTEGER });

      await purgeExpiredData(functionServices);

      expect((await expired.get()).exists).toBe(false);
      expect((await unexpired.get()).exists).toBe(true);
    },
  );

  it.each([
    [ABANDONED_UPLOAD_AGE_DAYS - 1, ["file-1", COLLECTIONS.mediaFiles]],
    [ABANDONED_UPLOAD_AGE_DAYS + 1, []],
  ])("reduces an upload without a memory, after %i days, to %j", async (days, expectedContent) => {
    const key = { userId: randomUUID(), memoryId: randomUUID(), fileId: "file-1" };
    await saveMediaFile(functionServices, key, { bytes: FILE_BYTES, mime: TXT_MIME, pageIndex: 0 });

    await purgeAfter({ days });

    expect(await listMemoryContent({ id: key.memoryId, userId: key.userId })).toEqual(
      expectedContent,
    );
  });

  it("keeps an old upload that a memory lists", async () => {
    const memory = await createMemoryWithContent();

    await purgeAfter({ days: ABANDONED_UPLOAD_AGE_DAYS + 1 });

    expect(await listMemoryContent(memory)).toContain(memory.mediaIds[0]);
  });

  it.each([
    { minutes: 20, leaseMinutes: 10, expected: { status: "processing" } },
    { minutes: 40, leaseMinutes: 50, expected: { status: "processing" } },
    { minutes: 40, leaseMinutes: 10, expected: { status: "failed", failedStep: "extract" } },
  ])(
    "leaves a memory $expected.status after $minutes idle minutes with a $leaseMinutes-minute lease",
    async ({ minutes, leaseMinutes, expected }) => {
      const key = { userId: randomUUID(), memoryId: randomUUID() };
      await reserveLease(key, "lost-task", leaseMinutes);
      await createMemory({ id: key.memoryId, userId: key.userId, kind: "scan" });

      await purgeAfter({ minutes });

      expect(await readMemoryData(key.memoryId)).toMatchObject(expected);
    },
  );
});

describe("a query with more than PAGE_SIZE results", () => {
  async function createResults() {
    const userId = randomUUID();
    const collection = firestore.collection(COLLECTIONS.checkpoints);
    const batch = firestore.batch();
    for (const index of range(PAGE_SIZE + 1)) batch.set(collection.doc(), { userId, index });
    await batch.commit();
    return collection.where("userId", "==", userId);
  }

  it("has each result handled once", async () => {
    const indexes = [];

    await handleQueryResults(await createResults(), async (document) => {
      indexes.push(document.get("index"));
    });

    expect(indexes.toSorted((first, second) => first - second)).toEqual(range(PAGE_SIZE + 1));
  });

  // The emulator does not apply the size limit to deletions.
  it("is deleted completely when an atomic batch would exceed 10 MiB", async () => {
    const query = await createResults();
    const commit = vi.spyOn(WriteBatch.prototype, "commit");
    onTestFinished(() => commit.mockRestore());
    commit.mockRejectedValue(new Error("Transaction too big"));

    await deleteQueryResults(query);

    expect((await query.get()).size).toBe(0);
  });
});
