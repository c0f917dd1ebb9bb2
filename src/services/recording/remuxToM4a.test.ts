import { readFileSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect, it, onTestFinished } from "vitest";

import { createInMemoryFileStore } from "../../../dev/fakes/blobFileStore";
import { runFfmpeg } from "../../../tests/support/runFfmpeg";
import { remuxToM4a } from "./remuxToM4a";

const ADTS_BYTES = readFileSync("tests/fixtures/voice-note.aac");
const DURATION_SEC = 20.096;
const FRAME_DURATION_SEC = 0.064;

async function remuxBytes(...parts: Uint8Array[]) {
  const fileStore = createInMemoryFileStore();
  await fileStore.appendBytes("source", Buffer.concat(parts));
  await fileStore.writeText("destination", "output of an interrupted attempt");
  const result = await remuxToM4a(fileStore, "source", "destination");
  return result && { ...result, bytes: await fileStore.readBytes("destination", 0, 2 ** 30) };
}

async function hashDecodedAudio(bytes: Uint8Array) {
  const directory = await mkdtemp(path.join(tmpdir(), "remux-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, "audio"), bytes);
  const { output } = await runFfmpeg(["-i", path.join(directory, "audio"), "-f", "md5", "pipe:1"]);
  return output.toString();
}

it("keeps every sample of a recording that takes several reads", async () => {
  const source = Buffer.concat(Array(15).fill(ADTS_BYTES));

  const m4a = await remuxBytes(source);

  expect(Buffer.from(m4a!.bytes).toString("ascii", 4, 12)).toBe("ftypM4A ");
  expect(await hashDecodedAudio(m4a!.bytes)).toBe(await hashDecodedAudio(source));
  expect(m4a!.durationSec).toBeCloseTo(15 * DURATION_SEC);
});

it("drops a last frame that a crash cut off", async () => {
  const m4a = await remuxBytes(ADTS_BYTES.subarray(0, -1));

  expect(m4a!.durationSec).toBeCloseTo(DURATION_SEC - FRAME_DURATION_SEC);
});

it("continues after damaged bytes", async () => {
  const m4a = await remuxBytes(ADTS_BYTES, new Uint8Array(4_096), ADTS_BYTES);

  expect(m4a!.durationSec).toBeCloseTo(2 * DURATION_SEC);
});

it("returns null for a file in another format", async () => {
  expect(await remuxBytes(readFileSync("dev/seed/files/voice-note.m4a"))).toBeNull();
});
