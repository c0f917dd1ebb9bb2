import { spawn } from "node:child_process";
import { once } from "node:events";

import { UnreadableFileError } from "../mediaErrors";
import { countFrames, FRAME_SAMPLE_COUNT, SAMPLE_RATE, type FrameRange } from "./audioFormat";

const DECODE_TIMEOUT_MS = 5 * 60_000;
// Removes rumble, mains hum and handling noise, to which the recogniser is sensitive.
const HIGH_PASS_HZ = 120;
const FRAME_SIZE_BYTES = FRAME_SAMPLE_COUNT * Int16Array.BYTES_PER_ELEMENT;

// The file comes from a client. The allow-lists exclude playlists and other formats that make
// ffmpeg open further files or URLs, and every decoder that the app's recordings do not need.
const INPUT_ARGUMENTS = [
  ["-protocol_whitelist", "file"],
  ["-format_whitelist", "aac,mov,matroska"],
  ["-codec_whitelist", "aac,opus"],
].flat();

/** Streams the recording as mono frames, dropping a final partial frame. */
export async function* decodeFrames(audioPath: string, startFrame = 0): AsyncGenerator<Int16Array> {
  let pendingBytes = Buffer.alloc(0);
  for await (const chunk of runDecoder(audioPath, startFrame * FRAME_SAMPLE_COUNT)) {
    pendingBytes = Buffer.concat([pendingBytes, chunk]);
    while (pendingBytes.length >= FRAME_SIZE_BYTES) {
      yield new Int16Array(pendingBytes.buffer, pendingBytes.byteOffset, FRAME_SAMPLE_COUNT);
      pendingBytes = pendingBytes.subarray(FRAME_SIZE_BYTES);
    }
  }
}

/** Returns a view of `sampleBuffer`, which must be long enough for `range`. */
export async function decodeRange(
  audioPath: string,
  range: FrameRange,
  sampleBuffer: Int16Array,
): Promise<Int16Array> {
  const samples = sampleBuffer.subarray(0, countFrames(range) * FRAME_SAMPLE_COUNT).fill(0);
  let sampleCount = 0;
  for await (const frame of decodeFrames(audioPath, range.start)) {
    samples.set(frame, sampleCount);
    sampleCount += frame.length;
    if (sampleCount === samples.length) break;
  }
  return samples;
}

async function* runDecoder(audioPath: string, startSample: number): AsyncGenerator<Buffer> {
  const { default: ffmpeg } = await import("@ffmpeg-installer/ffmpeg");
  // atrim counts decoded samples. Seeking with -ss would trust container timestamps, which can have
  // gaps, and so drop or repeat audio between segments.
  const filter = `aresample=${SAMPLE_RATE},highpass=f=${HIGH_PASS_HZ},atrim=start_sample=${startSample}`;
  const outputArguments = ["-map", "0:a:0", "-af", filter, "-ac", "1", "-f", "s16le", "pipe:1"];
  const decoder = spawn(ffmpeg.path, [...INPUT_ARGUMENTS, "-i", audioPath, ...outputArguments], {
    stdio: ["ignore", "pipe", "ignore"],
    timeout: DECODE_TIMEOUT_MS,
    killSignal: "SIGKILL",
  });
  await once(decoder, "spawn");
  const exit = once(decoder, "exit");
  let outputSizeBytes = 0;
  try {
    for await (const chunk of decoder.stdout) {
      outputSizeBytes += chunk.length;
      yield chunk;
    }
    await exit;
  } finally {
    decoder.kill("SIGKILL");
  }
  if (decoder.signalCode) throw new Error(`ffmpeg ended with signal=${decoder.signalCode}`);
  if (decoder.exitCode !== 0 || outputSizeBytes === 0) {
    throw new UnreadableFileError(
      "damaged",
      `ffmpeg ended with exitCode=${decoder.exitCode}, outputSizeBytes=${outputSizeBytes}`,
      "This recording is damaged, so it couldn't be transcribed. The audio is still saved.",
    );
  }
}
