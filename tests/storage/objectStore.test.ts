import { randomBytes, randomUUID } from "node:crypto";

import { chunk, range } from "es-toolkit";
import { afterEach, describe, expect, it } from "vitest";

import { createInMemoryObjectStore } from "../../dev/fakes/inMemoryObjectStore";
import { MAX_FILE_SIZE_BYTES } from "../../domain/limits";
import { PDF_MIME, TXT_MIME } from "../../domain/media";
import {
  createS3ObjectStore,
  storageEnvironmentSchema,
} from "../../functions/src/adapters/s3ObjectStore";

// S3 lists at most 1,000 keys in one request.
const MULTI_PAGE_KEY_COUNT = 1_001;

const stores = [{ name: "in-memory store", store: createInMemoryObjectStore() }];
if (process.env.STORAGE_ENDPOINT) {
  const store = createS3ObjectStore(storageEnvironmentSchema.parse(process.env));
  stores.push({ name: "S3 server at STORAGE_ENDPOINT", store });
}

describe.each(stores)("$name", ({ store }) => {
  const prefix = `${randomUUID()}/`;
  const key = `${prefix}memory/file`;

  function putText(objectKey: string, text: string) {
    return store.putObject(objectKey, { bytes: Buffer.from(text), mime: TXT_MIME });
  }

  async function getText(objectKey: string) {
    const object = await store.getObject(objectKey);
    return object && Buffer.from(object.bytes).toString();
  }

  afterEach(async () => store.deleteObjects(await store.listKeys(prefix)));

  it.each([0, 1, MAX_FILE_SIZE_BYTES])(
    "returns the bytes and type of a %i-byte object",
    async (size) => {
      const bytes = randomBytes(size);

      await store.putObject(key, { bytes, mime: PDF_MIME });

      const object = await store.getObject(key);
      expect(object.mime).toBe(PDF_MIME);
      expect(bytes.equals(object.bytes)).toBe(true);
    },
  );

  it("returns null for a missing key", async () => {
    expect(await store.getObject(key)).toBeNull();
  });

  it("replaces an object", async () => {
    await putText(key, "first");

    await putText(key, "second");

    expect(await getText(key)).toBe("second");
  });

  it("lists only the keys under a prefix", async () => {
    await putText(key, "listed");
    await putText(`${prefix}memory2/file`, "not listed");

    expect(await store.listKeys(`${prefix}memory/`)).toEqual([key]);
  });

  it("deletes only the given keys and ignores missing ones", async () => {
    await putText(key, "deleted");
    await putText(`${key}2`, "kept");

    await store.deleteObjects([key, `${prefix}memory/missing`]);

    expect(await getText(key)).toBeNull();
    expect(await store.listKeys(prefix)).toEqual([`${key}2`]);
  });

  it("lists and deletes more keys than one request holds", async () => {
    const keys = range(MULTI_PAGE_KEY_COUNT).map((index) => `${key}${index}`);
    for (const batch of chunk(keys, 25)) await Promise.all(batch.map((item) => putText(item, "")));

    const listedKeys = await store.listKeys(prefix);
    await store.deleteObjects(listedKeys);

    expect(listedKeys).toEqual(keys.toSorted());
    expect(await store.listKeys(prefix)).toEqual([]);
  });
});
