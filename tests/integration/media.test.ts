import { randomUUID } from "node:crypto";

import { describe, expect, it, onTestFinished } from "vitest";

import { buildFunctionsBaseUrl, LOOPBACK_HOST } from "../../dev/addresses";
import { signUpClient } from "../../dev/backend/emulatorClient";
import { connectObjectStore } from "../../dev/backend/objectStoreServer";
import { createInMemoryFileStore } from "../../dev/fakes/blobFileStore";
import { createFetchMediaStore } from "../../dev/fakes/fetchMediaStore";
import { COLLECTIONS } from "../../domain/collections";
import { MAX_FILE_SIZE_BYTES } from "../../domain/limits";
import { PDF_MIME, TXT_MIME } from "../../domain/media";
import { functionServices } from "./support/functionServices";
import {
  createMemory,
  deleteMemory,
  listMemoryContent,
  readMemoryDocuments,
} from "./support/memories";

const MEDIA_URL = `${buildFunctionsBaseUrl(LOOPBACK_HOST)}/media`;
// Not valid UTF-8, so that any decoding of a text body would change it.
const FILE_BYTES = new Uint8Array([0xff, 0xfe, 0x00, 0xa3]);
const FILE = { id: "file-1", mime: TXT_MIME, sizeBytes: 4, localPath: "file.txt", pageIndex: 2 };

async function createFixture() {
  const { auth, user, close } = await signUpClient();
  onTestFinished(close);
  const fileStore = createInMemoryFileStore();
  await fileStore.appendBytes(FILE.localPath, FILE_BYTES);
  const mediaStore = createFetchMediaStore({ auth, mediaUrl: MEDIA_URL, fileStore });
  const memory = { id: randomUUID(), userId: user.uid };

  async function sendRequest({ method = "PUT", memoryId = memory.id, fileId = FILE.id, ...init }) {
    const authorization = `Bearer ${await user.getIdToken()}`;
    return fetch(`${MEDIA_URL}/${memoryId}/${fileId}`, {
      method,
      headers: { authorization, "content-type": PDF_MIME, ...init.headers },
      body: method === "PUT" ? (init.body ?? "other content") : undefined,
    });
  }
  async function downloadBytes(url: string) {
    return new Uint8Array(await (await fetch(await mediaStore.get(url))).arrayBuffer());
  }
  return { mediaStore, memory, sendRequest, downloadBytes };
}

describe("the owner", () => {
  it("downloads the bytes that were uploaded", async () => {
    const { mediaStore, memory, downloadBytes } = await createFixture();

    const url = await mediaStore.put(FILE, memory.id);

    expect(await downloadBytes(url)).toEqual(FILE_BYTES);
  });

  it("gets one mediaFiles document for a repeated upload", async () => {
    const { mediaStore, memory } = await createFixture();

    await mediaStore.put(FILE, memory.id);
    const remoteUrl = await mediaStore.put(FILE, memory.id);

    expect(await readMemoryDocuments(COLLECTIONS.mediaFiles, memory)).toMatchObject([
      { id: FILE.id, mime: TXT_MIME, sizeBytes: 4, pageIndex: 2, remoteUrl },
    ]);
  });

  it("deletes a file and its document", async () => {
    const { mediaStore, memory } = await createFixture();

    await mediaStore.delete(await mediaStore.put(FILE, memory.id));

    expect(await listMemoryContent(memory)).toEqual([]);
  });

  it.each([0, MAX_FILE_SIZE_BYTES])("uploads %i bytes", async (sizeBytes) => {
    const { sendRequest } = await createFixture();

    expect((await sendRequest({ body: Buffer.alloc(sizeBytes) })).status).toBe(204);
  });

  it.each(["fail", "refuse"])("gets the server's message in store mode=%s", async (mode) => {
    const { mediaStore, memory } = await createFixture();
    await connectObjectStore().setBehavior(memory.userId, { mode });

    await expect(mediaStore.put(FILE, memory.id)).rejects.toMatchObject({
      name: "UserFacingError",
      userMessage: expect.stringContaining("File storage"),
    });
  });
});

describe("access", () => {
  it.each(["GET", "PUT", "DELETE"])("refuses a signed-out %s", async (method) => {
    const { sendRequest } = await createFixture();

    expect((await sendRequest({ method, headers: { authorization: "" } })).status).toBe(401);
  });

  it.each(["GET", "PUT", "DELETE"])("refuses a %s with another user's ids", async (method) => {
    const [owner, otherUser] = [await createFixture(), await createFixture()];
    const url = await owner.mediaStore.put(FILE, owner.memory.id);
    await createMemory({ ...owner.memory, status: "ready" });

    const response = await otherUser.sendRequest({ method, memoryId: owner.memory.id });

    expect(response.status).toBe(404);
    expect(await owner.downloadBytes(url)).toEqual(FILE_BYTES);
  });

  it("separates two users' files with equal ids before the memory exists", async () => {
    const [owner, otherUser] = [await createFixture(), await createFixture()];
    const url = await owner.mediaStore.put(FILE, owner.memory.id);

    await otherUser.sendRequest({ memoryId: owner.memory.id });

    expect(await owner.downloadBytes(url)).toEqual(FILE_BYTES);
    expect(await otherUser.downloadBytes(url)).not.toEqual(FILE_BYTES);
    expect(await readMemoryDocuments(COLLECTIONS.mediaFiles, owner.memory)).toHaveLength(1);
  });

  it.each(["GET", "PUT"])("refuses a %s for a deleted memory", async (method) => {
    const { mediaStore, memory, sendRequest } = await createFixture();
    await mediaStore.put(FILE, memory.id);
    await deleteMemory(memory);

    expect((await sendRequest({ method })).status).toBe(404);
  });

  it("refuses the unexpired token of a deleted account", async () => {
    const { memory, sendRequest } = await createFixture();
    await functionServices.firestore.doc(`${COLLECTIONS.deletedAccounts}/${memory.userId}`).set({});

    expect((await sendRequest({})).status).toBe(401);
  });
});

it.each([
  ["a malformed token", 401, { headers: { authorization: "Bearer malformed" } }],
  ["a missing file id", 400, { fileId: "" }],
  ["an extra path segment", 400, { fileId: "a/b" }],
  ["an id outside the alphabet", 400, { fileId: "..%2Fa" }],
  ["a negative pageIndex", 400, { fileId: "a?pageIndex=-1" }],
  ["the thumbnail's id", 403, { fileId: "thumbnail" }],
  ["a page image's id", 403, { fileId: "page-12" }],
  ["an unsupported method", 405, { method: "POST" }],
  ["an oversize body", 413, { body: Buffer.alloc(MAX_FILE_SIZE_BYTES + 1) }],
  ["an unsupported type", 415, { headers: { "content-type": "text/html" } }],
])("refuses %s with status %i and stores nothing", async (_name, status, request) => {
  const { memory, sendRequest } = await createFixture();

  const response = await sendRequest(request);

  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ userMessage: expect.any(String) });
  expect(await listMemoryContent(memory)).toEqual([]);
});
