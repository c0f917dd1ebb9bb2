import { z } from "zod";

import { idSchema, recordSchema } from "./record";

/** Half-open range of UTF-16 offsets. */
export const textRangeSchema = z.object({ start: z.number().int(), end: z.number().int() });

/** Corners of a line, as [x, y] fractions (0 to 1) of the page image as it is displayed. */
const quadSchema = z.array(z.tuple([z.number(), z.number()])).length(4);

/** Maps a range of a section's text to a line on the page image or to a time in the recording. */
export const textSpanSchema = textRangeSchema.extend({
  quad: quadSchema.optional(),
  confidence: z.number().optional(),
  startSec: z.number().optional(),
});

/**
 * A page, a timed paragraph or a run of paragraphs, at most MAX_SECTION_LENGTH long. A longer page
 * is several sections with the same `pageIndex`. Span offsets are relative to `text`.
 */
export const textSectionSchema = z.object({
  text: z.string(),
  pageIndex: z.number().int().nullable(),
  startSec: z.number().nullable(),
  /** True when part of the page or speech could not be recognised. */
  isUnclear: z.boolean(),
  spans: z.array(textSpanSchema),
});

/** An immutable, server-written slice of a memory's sections that fits in one Firestore document. */
export const textPartSchema = z.object({
  id: idSchema,
  userId: z.string(),
  memoryId: idSchema,
  partIndex: z.number().int(),
  partCount: z.number().int(),
  /** JSON array of sections; Firestore cannot store the nested arrays of `quad`. */
  sectionsJson: z.string(),
});

/** The owner's replacement for the machine-extracted text of one section. */
export const correctionSchema = recordSchema.extend({
  memoryId: idSchema,
  sectionIndex: z.number().int(),
  text: z.string(),
});

export type TextRange = z.infer<typeof textRangeSchema>;
export type Quad = z.infer<typeof quadSchema>;
export type TextSpan = z.infer<typeof textSpanSchema>;
export type TextSection = z.infer<typeof textSectionSchema>;
export type TextPart = z.infer<typeof textPartSchema>;
export type Correction = z.infer<typeof correctionSchema>;

export function buildCorrectionId(memoryId: string, sectionIndex: number): string {
  return `${memoryId}_${sectionIndex}`;
}

export function parseTextParts(parts: TextPart[]): TextSection[] {
  return [...parts]
    .sort((first, second) => first.partIndex - second.partIndex)
    .flatMap((part) => z.array(textSectionSchema).parse(JSON.parse(part.sectionsJson)));
}
