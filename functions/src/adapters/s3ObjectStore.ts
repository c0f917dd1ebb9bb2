import { once } from "es-toolkit";
import { z } from "zod";

import { runConcurrently } from "../runConcurrently";
import type { ObjectStore } from "../services";

const DELETE_CONCURRENCY = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 60_000;

export const storageEnvironmentSchema = z.object({
  STORAGE_ENDPOINT: z.url({ protocol: /^https?$/ }),
  STORAGE_REGION: z.string().min(1).default("us-east-1"),
  STORAGE_BUCKET: z.string().min(1),
  STORAGE_ACCESS_KEY_ID: z.string().min(1),
  STORAGE_SECRET_ACCESS_KEY: z.string().min(1),
});

type StorageEnvironment = z.infer<typeof storageEnvironmentSchema>;

/** Keeps objects in an existing bucket of any S3-compatible server. */
export function createS3ObjectStore(environment: StorageEnvironment): ObjectStore {
  const bucket = { Bucket: environment.STORAGE_BUCKET };
  // Imported on first use, to keep the SDK out of the cold start of functions that store nothing.
  const getClient = once(async () => {
    const { S3 } = await import("@aws-sdk/client-s3");
    return new S3({
      endpoint: environment.STORAGE_ENDPOINT,
      region: environment.STORAGE_REGION,
      credentials: {
        accessKeyId: environment.STORAGE_ACCESS_KEY_ID,
        secretAccessKey: environment.STORAGE_SECRET_ACCESS_KEY,
      },
      forcePathStyle: true,
      // SeaweedFS does not accept the trailing checksums that the SDK sends by default.
      requestChecksumCalculation: "WHEN_REQUIRED",
      requestHandler: {
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: SOCKET_TIMEOUT_MS,
      },
    });
  });

  return {
    async putObject(key, { bytes, mime }) {
      const client = await getClient();
      await client.putObject({ ...bucket, Key: key, Body: bytes, ContentType: mime });
    },

    async getObject(key) {
      const client = await getClient();
      try {
        const { Body, ContentType } = await client.getObject({ ...bucket, Key: key });
        if (!Body || !ContentType) throw new Error(`no body or content type for key=${key}`);
        return { bytes: await Body.transformToByteArray(), mime: ContentType };
      } catch (error) {
        return ignoreMissingKey(error);
      }
    },

    async listKeys(prefix) {
      const { paginateListObjectsV2 } = await import("@aws-sdk/client-s3");
      const client = await getClient();
      const keys: string[] = [];
      for await (const page of paginateListObjectsV2({ client }, { ...bucket, Prefix: prefix })) {
        keys.push(...(page.Contents ?? []).flatMap(({ Key }) => Key ?? []));
      }
      return keys;
    },

    async deleteObjects(keys) {
      const client = await getClient();
      // One request for each key: compatible servers differ in whether they have S3's multi-key
      // delete, and in which checksum it needs.
      await runConcurrently(keys, DELETE_CONCURRENCY, async (key) => {
        await client.deleteObject({ ...bucket, Key: key }).catch(ignoreMissingKey);
      });
    },
  };
}

function ignoreMissingKey(error: unknown): null {
  if (error instanceof Error && error.name === "NoSuchKey") return null;
  throw error;
}
