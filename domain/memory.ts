import { z } from "zod";

import { areaSchema } from "./area";
import { formatCount } from "./format";
import { MAX_NOTE_BODY_LENGTH, MAX_TITLE_LENGTH } from "./limits";
import { mediaMimeSchema } from "./media";
import { idSchema, recordSchema } from "./record";

export const memoryKindSchema = z.enum(["voice", "meeting", "note", "photo", "scan", "document"]);

/** `local` and `uploading` exist only on the device; only the server writes `ready`. */
export const memoryStatusSchema = z.enum(["local", "uploading", "processing", "ready", "failed"]);

const processingProgressSchema = z.object({
  unit: z.enum(["page", "segment"]),
  completedCount: z.number().int(),
  totalCount: z.number().int(),
});

export const memorySchema = recordSchema.extend({
  kind: memoryKindSchema,
  title: z.string().nullable(),
  area: areaSchema,
  body: z.string().nullable(),

  /** Pages of a scan in order, or consecutive byte ranges of one recording. */
  mediaIds: z.array(idSchema),
  mediaMime: mediaMimeSchema.nullable(),
  /** Original name of an imported document. */
  fileName: z.string().nullable(),
  durationSec: z.number().int().nullable(),

  status: memoryStatusSchema,
  /**
   * Incremented, together with `status: "processing"`, by Retry and by each change to the title or
   * text. Processing commits its result only if the revision it started with is still current.
   */
  revision: z.number().int(),

  // Only the server writes the remaining fields; a client creates them as null.
  transcript: z.string().nullable(),
  extractedText: z.string().nullable(),
  /** Page count of a photo, scan or PDF. */
  pageCount: z.number().int().nullable(),
  progress: processingProgressSchema.nullable(),
  /** Shown to the user while `status` is `failed`. */
  errorMessage: z.string().nullable(),
  /** The step from which Retry restarts; null when Retry cannot succeed. */
  failedStep: z.enum(["upload", "extract", "embed"]).nullable(),
});

export const memoryTitleSchema = z
  .string()
  .trim()
  .max(MAX_TITLE_LENGTH, `A title can be up to ${MAX_TITLE_LENGTH} characters.`);

export const noteBodySchema = z
  .string()
  .trim()
  .min(1, "Write something before saving.")
  .max(
    MAX_NOTE_BODY_LENGTH,
    `A note can be up to ${formatCount(MAX_NOTE_BODY_LENGTH, "character")}.`,
  );

export type MemoryKind = z.infer<typeof memoryKindSchema>;
export type RecordingKind = Extract<MemoryKind, "voice" | "meeting">;
export type MemoryStatus = z.infer<typeof memoryStatusSchema>;
export type Memory = z.infer<typeof memorySchema>;

export function isRecordingKind(kind: MemoryKind): kind is RecordingKind {
  return kind === "voice" || kind === "meeting";
}
