import { beforeEach, expect, it, vi } from "vitest";

import { createNativeMediaStore } from "./nativeMediaStore";

const { existingUris, upload, downloadFileAsync } = vi.hoisted(() => ({
  existingUris: new Set(),
  upload: vi.fn(),
  downloadFileAsync: vi.fn(),
}));

vi.mock("expo-crypto", () => import("node:crypto"));
vi.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class {
    static downloadFileAsync = downloadFileAsync;
    upload = upload;
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join("/");
    }
    get exists() {
      return existingUris.has(this.uri);
    }
    delete() {
      existingUris.delete(this.uri);
    }
  },
}));

const mediaStore = createNativeMediaStore({
  auth: { currentUser: { getIdToken: async () => "token" } },
  mediaUrl: "https://media.test",
  fileStore: { getSizeBytes: async () => 3, getUri: async (path) => `file:///documents/${path}` },
});

beforeEach(() => existingUris.clear());

it("rejects with the server's message although the native upload resolves", async () => {
  upload.mockResolvedValue({ status: 413, body: '{"userMessage":"Too large."}' });
  const file = { id: "file-1", mime: "text/plain", sizeBytes: 3, localPath: "a.txt", pageIndex: 0 };

  await expect(mediaStore.put(file, "memory-1")).rejects.toMatchObject({
    userMessage: "Too large.",
  });
});

it("returns the URI of the downloaded file", async () => {
  downloadFileAsync.mockImplementation(async (_url, { uri }) => existingUris.add(uri));

  const uri = await mediaStore.get("/memory-1/file-1");

  expect([...existingUris]).toEqual([uri]);
});

it.each([
  ["Unable to download a file: response has status 404", "UserFacingError"],
  ["Unable to download a file: response has status: 404", "UserFacingError"],
  ["unexpected end of stream", "NetworkError"],
])("maps the download error %j to %s and leaves no partial file", async (message, name) => {
  downloadFileAsync.mockImplementation(async (_url, { uri }) => {
    existingUris.add(uri);
    throw new Error(message);
  });

  await expect(mediaStore.get("/memory-1/file-1")).rejects.toMatchObject({ name });
  expect([...existingUris]).toEqual([]);
});
