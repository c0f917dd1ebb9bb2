import { z } from "zod";

import { areaSchema } from "../../domain/area";
import { mediaMimeSchema } from "../../domain/media";
import { memoryKindSchema, memoryTitleSchema } from "../../domain/memory";
import { idSchema, timestampSchema } from "../../domain/record";

const sizeSchema = z.object({ width: z.number(), height: z.number() });

/** The fraction of the image's width or height that is removed at each edge. */
const cropInsetsSchema = z.object({
  top: z.number(),
  right: z.number(),
  bottom: z.number(),
  left: z.number(),
});

/** `crop` and then `rotationDegrees` are applied on save, so both are instant and reversible. */
const draftPageSchema = z.object({
  id: idSchema,
  /** Size of the resized JPEG; null while only the source file exists. */
  imageSize: sizeSchema.nullable(),
  hasResizeFailed: z.boolean(),
  crop: cropInsetsSchema,
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDegrees: z.number(),
});

const draftDocumentSchema = z.object({
  fileName: z.string(),
  mime: mediaMimeSchema,
  sizeBytes: z.number(),
});

export const draftDetailsSchema = z.object({ title: memoryTitleSchema, area: areaSchema });

/** A photo, scan or document that is on the device but is not a memory yet. */
export const captureDraftSchema = z.object({
  /** Becomes the id of the memory. */
  id: idSchema,
  kind: memoryKindSchema.extract(["photo", "scan", "document"]),
  createdAt: timestampSchema,
  /** As typed; `draftDetailsSchema` validates it on save. */
  title: z.string(),
  area: areaSchema,
  pages: z.array(draftPageSchema),
  document: draftDocumentSchema.nullable(),
});

export type Size = z.infer<typeof sizeSchema>;
export type CropInsets = z.infer<typeof cropInsetsSchema>;
export type CropEdge = keyof CropInsets;
export type DraftPage = z.infer<typeof draftPageSchema>;
export type DraftDocument = z.infer<typeof draftDocumentSchema>;
export type DraftDetails = z.infer<typeof draftDetailsSchema>;
export type CaptureDraft = z.infer<typeof captureDraftSchema>;
export type CaptureKind = CaptureDraft["kind"];

export const NO_CROP: CropInsets = { top: 0, right: 0, bottom: 0, left: 0 };
