import type { FileStore } from "../../types/storage";

const READ_SIZE_BYTES = 512 * 1024;
const HEADER_SIZE_BYTES = 7;
const CHECKSUM_SIZE_BYTES = 2;
// Indexed by the header's sampling frequency index.
const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8_000,
];

export type AacFormat = {
  objectType: number;
  sampleRateIndex: number;
  sampleRate: number;
  channelCount: number;
};

/** Returns null if the file does not start with an ADTS header (ISO/IEC 14496-3). */
export async function readAdtsFormat(
  fileStore: FileStore,
  path: string,
): Promise<AacFormat | null> {
  const header = createView(await fileStore.readBytes(path, 0, HEADER_SIZE_BYTES)).getUint32(0);
  const sampleRateIndex = (header >>> 10) & 0xf;
  const sampleRate = SAMPLE_RATES[sampleRateIndex];
  if (header >>> 20 !== 0xfff || !sampleRate) return null;
  const objectType = ((header >>> 14) & 0x3) + 1;
  return { objectType, sampleRateIndex, sampleRate, channelCount: (header >>> 6) & 0x7 };
}

/** Passes the frames, without headers, in batches. Skips damaged bytes and a cut-off last frame. */
export async function readAdtsFrames(
  fileStore: FileStore,
  path: string,
  onFrames: (frames: Uint8Array[]) => Promise<void> | void,
): Promise<void> {
  let offset = 0;
  let bytes = await fileStore.readBytes(path, offset, READ_SIZE_BYTES);
  const fixedHeader = readFixedHeader(createView(bytes), 0);
  while (true) {
    const { frames, consumedLength } = parseFrames(bytes, fixedHeader);
    await onFrames(frames);
    if (bytes.length < READ_SIZE_BYTES) return;
    offset += consumedLength;
    bytes = await fileStore.readBytes(path, offset, READ_SIZE_BYTES);
  }
}

function parseFrames(
  bytes: Uint8Array,
  fixedHeader: number,
): { frames: Uint8Array[]; consumedLength: number } {
  const view = createView(bytes);
  const hasChecksum = (fixedHeader & 0x1000) === 0;
  const payloadOffset = HEADER_SIZE_BYTES + (hasChecksum ? CHECKSUM_SIZE_BYTES : 0);
  const frames: Uint8Array[] = [];
  let offset = 0;
  while (offset + HEADER_SIZE_BYTES <= bytes.length) {
    const frameLength = (view.getUint32(offset + 2) >>> 5) & 0x1fff;
    if (readFixedHeader(view, offset) !== fixedHeader || frameLength <= payloadOffset) {
      offset++;
      continue;
    }
    if (offset + frameLength > bytes.length) break;
    frames.push(bytes.subarray(offset + payloadOffset, offset + frameLength));
    offset += frameLength;
  }
  return { frames, consumedLength: offset };
}

/** The first 28 bits are the same in every frame of a stream. */
function readFixedHeader(view: DataView, offset: number): number {
  return view.getUint32(offset) >>> 4;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
