import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { afterAll, expect, it, onTestFinished } from "vitest";

import { buildMemoryText, locateOffset } from "../../../../domain/memoryText";
import { runFfmpeg } from "../../../../tests/support/runFfmpeg";
import { transcribeFile } from "../../../../tests/support/transcribeFile";
import { openRecordingExtractor } from "./openRecordingExtractor";

const WAV_PATH = "tests/fixtures/voice-note.wav";
const ADTS_PATH = "tests/fixtures/voice-note.aac";
const M4A_PATH = "dev/seed/files/voice-note.m4a";
// A phrase from each sentence of the voice note, and the second at which that sentence starts.
const SENTENCE_STARTS = {
  "things to remember": 0.6,
  "call the plumber": 3.6,
  "coffee and bread": 8,
  "library books": 11.3,
  "spare key": 14.5,
};

const directory = mkdtempSync(path.join(tmpdir(), "speech-"));
afterAll(() => rmSync(directory, { recursive: true }));

async function encodeFixture(fileName: string, ffmpegArguments: string[]) {
  await runFfmpeg(ffmpegArguments, [path.join(directory, fileName)]);
  return path.join(directory, fileName);
}

function writeFixture(content: Uint8Array | string) {
  writeFileSync(path.join(directory, "recording"), content);
  return path.join(directory, "recording");
}

function findPhrases(sections) {
  return buildMemoryText(sections).text.match(
    new RegExp(Object.keys(SENTENCE_STARTS).join("|"), "g"),
  );
}

it("times each sentence to within half a second", async () => {
  const memoryText = buildMemoryText(await transcribeFile(M4A_PATH));

  for (const [phrase, startSec] of Object.entries(SENTENCE_STARTS)) {
    expect(locateOffset(memoryText, memoryText.text.indexOf(phrase)).startSec).toBeCloseTo(
      startSec,
      0,
    );
  }
});

it("transcribes ADTS that is cut off inside a frame", async () => {
  const audioPath = writeFixture(readFileSync(ADTS_PATH).subarray(0, 32_001));

  expect(findPhrases(await transcribeFile(audioPath))).toContain("call the plumber");
});

it("transcribes quiet stereo WebM that has no duration header", async () => {
  const input = ["-i", WAV_PATH, "-t", "8", "-af", "volume=-30dB"];
  const audioPath = await encodeFixture("live.webm", [...input, "-ac", "2", "-live", "1"]);

  expect(findPhrases(await transcribeFile(audioPath))).toContain("call the plumber");
});

it.each([
  ["silence", "anullsrc"],
  ["noise", "anoisesrc=color=pink:amplitude=0.3:seed=1"],
])("returns no sections for %s", async (name, source) => {
  const audioPath = await encodeFixture(`${name}.m4a`, ["-f", "lavfi", "-i", source, "-t", "5"]);

  expect(await transcribeFile(audioPath)).toEqual([]);
});

it("neither drops nor repeats speech at a segment boundary, in any order of units", async () => {
  // A loud tone fills the first 9:42, so the only pause to cut in is inside the voice note.
  const tone = readFileSync(
    await encodeFixture("tone.aac", ["-f", "lavfi", "-i", "sine=sample_rate=16000", "-t", "8.256"]),
  );
  const speech = readFileSync(await encodeFixture("speech.aac", ["-ss", "0.6", "-i", WAV_PATH]));
  const audioPath = writeFixture(Buffer.concat([...Array(70).fill(tone), speech]));
  const extractor = await openRecordingExtractor(audioPath);
  onTestFinished(() => extractor.close());

  const second = await extractor.extractUnit(1);
  const first = await extractor.extractUnit(0);

  expect(extractor.unitCount).toBe(2);
  expect([...findPhrases(first.sections)!, ...findPhrases(second.sections)!]).toEqual(
    Object.keys(SENTENCE_STARTS),
  );
  expect(second.sections.at(-1)?.spans.at(-1)?.startSec).toBeCloseTo(70 * 8.32 + 13.9, 0);
});

it.each([
  ["an empty file", () => ""],
  ["text", () => "not audio ".repeat(500)],
  ["M4A without its audio data", () => readFileSync(M4A_PATH).subarray(0, 1_896)],
  ["a format that the app does not record", () => readFileSync(WAV_PATH)],
])("refuses %s with a message for the user", async (_, getContent) => {
  await expect(openRecordingExtractor(writeFixture(getContent()))).rejects.toMatchObject({
    userMessage: expect.stringContaining("couldn't be transcribed"),
  });
});

it("does not follow a playlist to another file", async () => {
  writeFileSync(path.join(directory, "other.aac"), readFileSync(ADTS_PATH));
  const playlistPath = writeFixture("ffconcat version 1.0\nfile other.aac\n");

  await expect(openRecordingExtractor(playlistPath)).rejects.toThrow("exitCode=1");
});
