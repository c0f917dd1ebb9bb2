import { z } from "zod";

import { idSchema, timestampSchema } from "./record";

export const JPEG_MIME = "image/jpeg";
export const PDF_MIME = "application/pdf";
export const TXT_MIME = "text/plain";
export const DOCX_MIME = "application/vnd.openxmlformats-officedocument.wordprocessingml.document";

export const PDF_SIGNATURE = "%PDF-";

export const mediaMimeSchema = z.enum([
  JPEG_MIME,
  PDF_MIME,
  TXT_MIME,
  DOCX_MIME,
  "audio/aac",
  "audio/mp4",
  "audio/webm",
]);

export type MediaMime = z.infer<typeof mediaMimeSchema>;

export const FILE_EXTENSIONS: Record<MediaMime, string> = {
  [JPEG_MIME]: "jpg",
  [PDF_MIME]: "pdf",
  [TXT_MIME]: "txt",
  [DOCX_MIME]: "docx",
  "audio/aac": "aac",
  "audio/mp4": "m4a",
  "audio/webm": "webm",
};

/** Written by the `media` function for each upload. The local path stays on the device. */
export const mediaFileSchema = z.object({
  id: idSchema,
  userId: z.string(),
  memoryId: idSchema,
  mime: mediaMimeSchema,
  sizeBytes: z.number().int(),
  remoteUrl: z.string(),
  pageIndex: z.number().int(),
  createdAt: timestampSchema,
});

export type MediaFile = z.infer<typeof mediaFileSchema>;

/** File id of the small JPEG that processing stores for a photo, scan or PDF. */
export const THUMBNAIL_FILE_ID = "thumbnail";

/** File id of the JPEG that processing renders for a PDF page. */
export function buildPageImageFileId(pageIndex: number): string {
  return `page-${pageIndex}`;
}

/** A file's `remoteUrl`, relative to the `media` function so that it survives a change of host. */
export function buildMediaUrl(memoryId: string, fileId: string): string {
  return `/${memoryId}/${fileId}`;
}
