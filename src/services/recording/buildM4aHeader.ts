import { chunk, sum } from "es-toolkit";

import { concatenateBytes } from "../concatenateBytes";
import type { AacFormat } from "./readAdtsFrames";

export const SAMPLES_PER_AAC_FRAME = 1024;

const FRAMES_PER_CHUNK = 64;
const BOX_HEADER_SIZE_BYTES = 8;
const TRACK_ID = 1;
const TRACK_ENABLED_FLAGS = 3;
const NORMAL_RATE = 0x0001_0000;
const FULL_VOLUME = 0x0100_0000;
const UNDETERMINED_LANGUAGE = 0x55c4_0000;
const IDENTITY_MATRIX = [0x1_0000, 0, 0, 0, 0x1_0000, 0, 0, 0, 0x4000_0000];

/** Raw bytes, ASCII text or 32-bit big-endian integers. */
type BoxField = Uint8Array | string | number[];

/**
 * Returns everything in an M4A file that precedes its AAC frames. The boxes and the order of their
 * fields follow ISO/IEC 14496-12; zeros are versions, flags, dates and reserved fields.
 */
export function buildM4aHeader(format: AacFormat, frameSizes: number[]): Uint8Array {
  const buildHeader = (dataOffset: number): Uint8Array =>
    encodeFields([
      buildBox("ftyp", "M4A ", [0], "M4A ", "mp42", "isom"),
      buildMovieBox(format, frameSizes.length, buildSampleTable(format, frameSizes, dataOffset)),
      [BOX_HEADER_SIZE_BYTES + sum(frameSizes)],
      "mdat",
    ]);
  // Chunk offsets depend on the header's length, which does not depend on them.
  return buildHeader(buildHeader(0).length);
}

function buildMovieBox(
  { sampleRate }: AacFormat,
  frameCount: number,
  sampleTable: Uint8Array,
): Uint8Array {
  const duration = frameCount * SAMPLES_PER_AAC_FRAME;
  const timing = [0, 0, 0, sampleRate, duration];
  const movieFields = [...timing, NORMAL_RATE, FULL_VOLUME, 0, 0];
  const trackFields = [TRACK_ENABLED_FLAGS, 0, 0, TRACK_ID, 0, duration, 0, 0, 0, FULL_VOLUME];
  const sameFileReference = buildBox("dinf", buildBox("dref", [0, 1], buildBox("url ", [1])));
  const media = buildBox(
    "mdia",
    buildBox("mdhd", timing, [UNDETERMINED_LANGUAGE]),
    buildBox("hdlr", [0, 0], "soun", [0, 0, 0], "\0"),
    buildBox("minf", buildBox("smhd", [0, 0]), sameFileReference, sampleTable),
  );
  return buildBox(
    "moov",
    buildBox("mvhd", movieFields, IDENTITY_MATRIX, [0, 0, 0, 0, 0, 0, TRACK_ID + 1]),
    buildBox("trak", buildBox("tkhd", trackFields, IDENTITY_MATRIX, [0, 0]), media),
  );
}

function buildSampleTable(format: AacFormat, frameSizes: number[], dataOffset: number): Uint8Array {
  const chunks = chunk(frameSizes, FRAMES_PER_CHUNK);
  const chunkEntries = chunks.flatMap((sizes, chunkIndex) => [chunkIndex + 1, sizes.length, 1]);
  const chunkOffsets: number[] = [];
  let offset = dataOffset;
  for (const sizes of chunks) {
    chunkOffsets.push(offset);
    offset += sum(sizes);
  }
  return buildBox(
    "stbl",
    buildBox("stsd", [0, 1], buildSampleEntry(format)),
    buildBox("stts", [0, 1, frameSizes.length, SAMPLES_PER_AAC_FRAME]),
    buildBox("stsc", [0, chunks.length], chunkEntries),
    buildBox("stsz", [0, 0, frameSizes.length], frameSizes),
    buildBox("stco", [0, chunks.length], chunkOffsets),
  );
}

function buildSampleEntry(format: AacFormat): Uint8Array {
  const { objectType, sampleRateIndex, sampleRate, channelCount } = format;
  const audioConfig = (objectType << 11) | (sampleRateIndex << 7) | (channelCount << 3);
  // Each descriptor is a tag, a length that includes nested descriptors, and content.
  const descriptors = [
    [0x03, 25, 0, TRACK_ID, 0], // Elementary stream.
    [0x04, 17, 0x40, 0x15, 0, 0x18, 0, 0, 0, 0, 0, 0, 0, 0, 0], // MPEG-4 audio, variable bit rate.
    [0x05, 2, audioConfig >> 8, audioConfig & 0xff], // Decoder configuration.
    [0x06, 1, 2], // The sync layer that MP4 files require.
  ];
  return buildBox(
    "mp4a",
    [0, 1, 0, 0, (channelCount << 16) | 16, 0, sampleRate << 16],
    buildBox("esds", [0], new Uint8Array(descriptors.flat())),
  );
}

function buildBox(type: string, ...fields: BoxField[]): Uint8Array {
  const content = encodeFields(fields);
  return encodeFields([[BOX_HEADER_SIZE_BYTES + content.length], type, content]);
}

function encodeFields(fields: BoxField[]): Uint8Array {
  return concatenateBytes(fields.map(encodeField));
}

function encodeField(field: BoxField): Uint8Array {
  if (typeof field === "string") return new TextEncoder().encode(field);
  if (!Array.isArray(field)) return field;
  const view = new DataView(new ArrayBuffer(field.length * 4));
  field.forEach((value, index) => view.setUint32(index * 4, value));
  return new Uint8Array(view.buffer);
}
