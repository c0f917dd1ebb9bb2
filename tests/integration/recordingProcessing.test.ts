import { readFileSync } from "node:fs";

import { expect, it } from "vitest";

import { COLLECTIONS } from "../../domain/collections";
import { runFfmpeg } from "../support/runFfmpeg";
import { functionServices } from "./support/functionServices";
import { createMemory, waitUntilProcessed } from "./support/memories";

async function processRecording(...files: Uint8Array[]) {
  const { id } = await createMemory({ kind: "voice" }, { mime: "audio/mp4", files });
  return waitUntilProcessed(id);
}

it("transcribes a recording that was uploaded in parts, into chunks with startSec", async () => {
  const audio = readFileSync("dev/seed/files/voice-note.m4a");

  const memory = await processRecording(audio.subarray(0, 20_001), audio.subarray(20_001));

  const chunks = await functionServices.firestore
    .collection(COLLECTIONS.chunks)
    .where("memoryId", "==", memory.id)
    .get();
  expect(memory.transcript).toMatch(/call the plumber.*spare key/s);
  expect(chunks.docs[0].get("startSec")).toBeGreaterThan(0);
});

it("marks silence ready without a transcript", async () => {
  const { output } = await runFfmpeg(
    ["-f", "lavfi", "-i", "anullsrc", "-t", "3"],
    ["-f", "adts", "pipe:1"],
  );

  const memory = await processRecording(output);

  expect(memory.status).toBe("ready");
  expect(memory.transcript ?? "").toBe("");
});

it("fails undecodable audio with a message and keeps the file", async () => {
  const memory = await processRecording(Buffer.from("not audio ".repeat(500)));

  expect(memory).toMatchObject({
    status: "failed",
    errorMessage: expect.stringContaining("damaged"),
  });
  expect(await functionServices.getObjectStore().listKeys(`${memory.userId}/`)).toHaveLength(1);
});
