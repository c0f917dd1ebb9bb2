import type { FileStore } from "../../types/storage";
import { concatenateBytes } from "../concatenateBytes";
import { buildM4aHeader, SAMPLES_PER_AAC_FRAME } from "./buildM4aHeader";
import { readAdtsFormat, readAdtsFrames } from "./readAdtsFrames";

/**
 * Copies the frames of an ADTS file into an M4A file without re-encoding, because Android's player
 * cannot seek in ADTS. Returns null, writing nothing, if the source holds no ADTS frames.
 */
export async function remuxToM4a(
  fileStore: FileStore,
  sourcePath: string,
  destinationPath: string,
): Promise<{ durationSec: number } | null> {
  const format = await readAdtsFormat(fileStore, sourcePath);
  if (!format) return null;
  const frameSizes: number[] = [];
  await readAdtsFrames(fileStore, sourcePath, (frames) => {
    for (const frame of frames) frameSizes.push(frame.length);
  });
  if (frameSizes.length === 0) return null;

  await fileStore.deletePath(destinationPath);
  await fileStore.appendBytes(destinationPath, buildM4aHeader(format, frameSizes));
  await readAdtsFrames(fileStore, sourcePath, (frames) =>
    fileStore.appendBytes(destinationPath, concatenateBytes(frames)),
  );
  return { durationSec: (frameSizes.length * SAMPLES_PER_AAC_FRAME) / format.sampleRate };
}
