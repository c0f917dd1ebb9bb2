import { FirebaseError } from "firebase/app";
import { expect, it, vi } from "vitest";

import { createInMemoryFileStore } from "../../../dev/fakes/blobFileStore";
import { createHttpMediaStore } from "./httpMediaStore";

const FILE = { id: "file-1", mime: "text/plain", sizeBytes: 3, localPath: "a.txt", pageIndex: 0 };

async function createFixture() {
  const fileStore = createInMemoryFileStore();
  await fileStore.writeText(FILE.localPath, "Tea");
  const getIdToken = vi.fn(async (forceRefresh) => (forceRefresh ? "fresh" : "cached"));
  const uploadFile = vi.fn(async () => ({ status: 204, body: "" }));
  const mediaStore = createHttpMediaStore({
    auth: { currentUser: { getIdToken } },
    mediaUrl: "https://media.test",
    fileStore,
    transfer: { uploadFile, downloadFile: vi.fn() },
  });
  return { fileStore, getIdToken, uploadFile, putFile: () => mediaStore.put(FILE, "memory-1") };
}

it("repeats a request with a fresh token after status 401", async () => {
  const { uploadFile, putFile } = await createFixture();
  uploadFile.mockResolvedValueOnce({ status: 401, body: "" });

  expect(await putFile()).toBe("/memory-1/file-1");
  expect(uploadFile.mock.lastCall[1]).toMatchObject({ Authorization: "Bearer fresh" });
});

it("rejects with NetworkError when there is no response", async () => {
  const { uploadFile, putFile } = await createFixture();
  uploadFile.mockRejectedValue(new Error("connection reset"));

  await expect(putFile()).rejects.toMatchObject({ name: "NetworkError" });
});

it.each([
  [429, "NetworkError"],
  [503, "NetworkError"],
  [500, "UserFacingError"],
])("maps status %i with an HTML body to %s", async (status, name) => {
  const { uploadFile, putFile } = await createFixture();
  uploadFile.mockResolvedValue({ status, body: "<html></html>" });

  await expect(putFile()).rejects.toMatchObject({ name });
});

it.each([
  ["auth/network-request-failed", "NetworkError"],
  ["auth/user-token-expired", "UserFacingError"],
])("maps the token error %s to %s", async (code, name) => {
  const { getIdToken, putFile } = await createFixture();
  getIdToken.mockRejectedValue(new FirebaseError(code, code));

  await expect(putFile()).rejects.toMatchObject({ name });
});

it("reports a missing local file as a failure, not as a lost connection", async () => {
  const { fileStore, putFile } = await createFixture();
  await fileStore.deletePath(FILE.localPath);

  await expect(putFile()).rejects.toMatchObject({
    userMessage: "This file is no longer on this device.",
  });
});
