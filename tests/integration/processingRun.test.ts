// Delivers tasks in this process, with scripted extraction and embedding, to control their timing.
import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";
import { describe, expect, it, vi } from "vitest";

import { buildTextSection } from "../../dev/fakes/buildTextSection";
import { COLLECTIONS } from "../../domain/collections";
import { MAX_INLINE_TEXT_LENGTH } from "../../domain/limits";
import { replaceMemoryChunks } from "../../functions/src/chunks/memoryChunks";
import { openExtractor } from "../../functions/src/processing/openExtractor";
import { MAX_ATTEMPT_COUNT, processMemory } from "../../functions/src/processing/processMemory";
import { readMemoryText } from "../../functions/src/processing/textParts";
import { handleCorrectionChange } from "../../functions/src/processing/triggers";
import { functionServices } from "./support/functionServices";
import {
  createMemory,
  deleteMemory,
  listMemoryContent,
  readChunkText,
  readMemoryData,
  requestProcessing,
  reserveLease,
} from "./support/memories";

vi.mock("../../functions/src/processing/openExtractor");
vi.mock("../../functions/src/chunks/memoryChunks", { spy: true });

const { firestore } = functionServices;
const TASK_ID = "test-task";

function buildPage(pageIndex: number, text = `Text ${pageIndex}`) {
  const sections = [buildTextSection({ text, pageIndex })];
  return { sections, pageImage: Buffer.from("image") };
}

async function writeTitleChunk(_firestore, { id, userId, title }) {
  await firestore.doc(`${COLLECTIONS.chunks}/${id}`).set({ userId, memoryId: id, text: title });
}

async function createFixture(pageCount: number) {
  const key = { userId: randomUUID(), memoryId: randomUUID() };
  await reserveLease(key, TASK_ID);
  const memory = await createMemory({
    id: key.memoryId,
    userId: key.userId,
    kind: "scan",
    title: "Tenancy",
  });
  const extractUnit = vi.fn(async (pageIndex) => buildPage(pageIndex));
  const extractor = { unit: "page", unitCount: pageCount, extractUnit, close: async () => {} };
  vi.mocked(openExtractor).mockResolvedValue(extractor);
  const embedMemory = vi
    .mocked(replaceMemoryChunks)
    .mockReset()
    .mockImplementation(writeTitleChunk);
  const deliverTask = (retryCount = 0, taskId = TASK_ID) =>
    processMemory(functionServices, { key, taskId, retryCount, deliveredAt: Date.now() });
  return { key, memory, extractUnit, embedMemory, deliverTask };
}

describe("extraction", () => {
  it("keeps the order of 12 pages that finish out of order", async () => {
    const { memory, extractUnit, deliverTask } = await createFixture(12);
    const finishOrder = [];
    extractUnit.mockImplementation(async (pageIndex) => {
      if (pageIndex === 0) await expect.poll(() => finishOrder).toHaveLength(11);
      finishOrder.push(pageIndex);
      return buildPage(pageIndex);
    });

    await deliverTask();

    expect(finishOrder).toEqual([...range(1, 12), 0]);
    expect((await readMemoryText(firestore, memory)).sections).toMatchObject(
      range(12).map((pageIndex) => ({ pageIndex, text: `Text ${pageIndex}` })),
    );
  });

  it("stores a text that exceeds Firestore's document size", async () => {
    const { memory, extractUnit, deliverTask } = await createFixture(1);
    const text = Array(100).fill("€".repeat(5_000)).join("\n\n");
    extractUnit.mockResolvedValue(buildPage(0, text));

    await deliverTask();

    expect((await readMemoryText(firestore, memory)).text).toBe(text);
    expect((await readMemoryData(memory.id)).extractedText).toHaveLength(MAX_INLINE_TEXT_LENGTH);
  });
});

describe("failure", () => {
  it("resumes at the failed page after Retry, and reports its progress", async () => {
    const { key, memory, extractUnit, deliverTask } = await createFixture(4);
    extractUnit.mockImplementation(async (pageIndex) => {
      if (pageIndex === 3) throw new Error("OCR failed");
      return buildPage(pageIndex);
    });
    await expect(deliverTask()).rejects.toThrow("OCR failed");
    await deliverTask(MAX_ATTEMPT_COUNT);
    expect(await readMemoryData(memory.id)).toMatchObject({
      status: "failed",
      failedStep: "extract",
    });
    const resumedPages = [];
    extractUnit.mockImplementation(async (pageIndex) => {
      resumedPages.push({ pageIndex, ...(await readMemoryData(memory.id)).progress });
      return buildPage(pageIndex);
    });

    await reserveLease(key, TASK_ID);
    await requestProcessing(memory.id);
    await deliverTask();

    expect(resumedPages).toEqual([
      { pageIndex: 3, unit: "page", completedCount: 3, totalCount: 4 },
    ]);
    expect(await readMemoryData(memory.id)).toMatchObject({ status: "ready", errorMessage: null });
  });

  it("keeps the text but no chunks when embedding fails", async () => {
    const { memory, embedMemory, deliverTask } = await createFixture(1);
    embedMemory.mockImplementation(async () => {
      await writeTitleChunk(firestore, memory);
      throw new Error("embedding failed");
    });

    await expect(deliverTask()).rejects.toThrow("embedding failed");
    await deliverTask(MAX_ATTEMPT_COUNT);

    expect(await readMemoryData(memory.id)).toMatchObject({
      failedStep: "embed",
      extractedText: "Text 0",
    });
    expect(await listMemoryContent(memory)).not.toContain(COLLECTIONS.chunks);
  });
});

describe("concurrent changes", () => {
  it("embeds an edit made during the run, without extracting again", async () => {
    const { memory, extractUnit, embedMemory, deliverTask } = await createFixture(1);
    embedMemory.mockImplementationOnce(() =>
      requestProcessing(memory.id, { title: "New tenancy" }),
    );

    await deliverTask();

    expect(await readMemoryData(memory.id)).toMatchObject({ status: "ready", revision: 2 });
    expect(await readChunkText(memory)).toBe("New tenancy");
    expect(extractUnit).toHaveBeenCalledOnce();
  });

  it("leaves a memory to the task that holds its lease", async () => {
    const { extractUnit, deliverTask } = await createFixture(1);

    await deliverTask(0, "other-task");

    expect(extractUnit).not.toHaveBeenCalled();
  });

  it("discards the result of a run that a later delivery superseded", async () => {
    const { memory, extractUnit, deliverTask } = await createFixture(1);
    extractUnit.mockImplementationOnce(() => deliverTask(1).then(() => buildPage(0, "Stale")));

    await deliverTask();

    expect((await readMemoryText(firestore, memory)).text).toBe("Text 0");
  });

  it("leaves only the tombstone of a memory deleted during embedding", async () => {
    const { memory, embedMemory, deliverTask } = await createFixture(1);
    embedMemory.mockImplementation(async () => {
      await deleteMemory(memory);
      await writeTitleChunk(firestore, memory);
    });

    await deliverTask();

    expect(await readMemoryData(memory.id)).not.toHaveProperty("status");
    expect(await listMemoryContent(memory)).toEqual([]);
  });

  it("removes what a failed delivery left of a memory that is now deleted", async () => {
    const { memory, extractUnit, deliverTask } = await createFixture(2);
    extractUnit.mockRejectedValueOnce(new Error("OCR failed"));
    await expect(deliverTask()).rejects.toThrow("OCR failed");
    await deleteMemory(memory);

    await deliverTask(1);

    expect(await listMemoryContent(memory)).toEqual([]);
  });

  it("stores nothing for an account deleted during extraction", async () => {
    const { memory, extractUnit, embedMemory, deliverTask } = await createFixture(1);
    extractUnit.mockImplementation(async () => {
      await firestore.doc(`${COLLECTIONS.deletedAccounts}/${memory.userId}`).set({});
      return buildPage(0);
    });

    await deliverTask();

    // The marker also triggers purgeAccount, which may already have deleted the memory.
    expect((await readMemoryData(memory.id))?.extractedText ?? null).toBeNull();
    expect(embedMemory).not.toHaveBeenCalled();
    expect(await listMemoryContent(memory)).toEqual([]);
  });

  it("ignores a correction that names another user's memory", async () => {
    const memory = await createMemory({ status: "ready" });
    const after = { userId: "other-user", memoryId: memory.id, text: "Changed" };

    await handleCorrectionChange(functionServices, { before: undefined, after });

    expect(await readMemoryData(memory.id)).toMatchObject({ status: "ready", revision: 1 });
  });
});
