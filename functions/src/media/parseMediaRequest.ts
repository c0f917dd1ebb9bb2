import { attempt } from "es-toolkit";
import type { Request } from "firebase-functions/https";
import { z } from "zod";

import { UserFacingError } from "../../../domain/errors";
import { assertFileSize } from "../../../domain/fileSize";
import { buildPageImageFileId, mediaMimeSchema, THUMBNAIL_FILE_ID } from "../../../domain/media";
import { idSchema } from "../../../domain/record";
import type { Upload } from "./mediaFiles";

const pathSchema = z.tuple([z.literal(""), idSchema, idSchema]);
const pageIndexSchema = z.coerce.number().int().nonnegative().default(0);

/** A request that the `media` function refuses with `httpStatus`. */
export class MediaRequestError extends UserFacingError {
  constructor(
    readonly httpStatus: number,
    message: string,
    userMessage = "That request wasn't understood. Update Tuckaway and try again.",
  ) {
    super(message, userMessage);
  }
}

export function parseMediaPath(path: string): { memoryId: string; fileId: string } {
  const result = pathSchema.safeParse(path.split("/"));
  if (!result.success) throw new MediaRequestError(400, "path is not /memoryId/fileId");
  const [, memoryId, fileId] = result.data;
  return { memoryId, fileId };
}

/** Only processing writes the thumbnail and the page images. */
export function requireUnreservedFileId(fileId: string): void {
  const pageIndex = Number(/\d*$/.exec(fileId)?.[0]);
  if (fileId === THUMBNAIL_FILE_ID || fileId === buildPageImageFileId(pageIndex)) {
    throw new MediaRequestError(403, `fileId=${fileId} is reserved`);
  }
}

export function parseUpload(request: Request): Upload {
  const bytes = request.rawBody ?? Buffer.alloc(0);
  const [sizeError] = attempt<void, UserFacingError>(() => assertFileSize(bytes.length));
  if (sizeError) throw new MediaRequestError(413, sizeError.message, sizeError.userMessage);
  const mime = mediaMimeSchema.safeParse(request.get("content-type")?.split(";")[0]);
  if (!mime.success) {
    throw new MediaRequestError(
      415,
      "content-type is not a supported media type",
      "Tuckaway can't save this type of file.",
    );
  }
  const pageIndex = pageIndexSchema.safeParse(request.query.pageIndex);
  if (!pageIndex.success) throw new MediaRequestError(400, "pageIndex is not an integer >= 0");
  return { bytes, mime: mime.data, pageIndex: pageIndex.data };
}
