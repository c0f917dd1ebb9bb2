import { UserFacingError } from "../../../domain/errors";
import {
  DOCX_MIME,
  FILE_EXTENSIONS,
  PDF_MIME,
  PDF_SIGNATURE,
  TXT_MIME,
  type MediaMime,
} from "../../../domain/media";
import type { SourceFile } from "../../types/captureServices";

const DOCUMENT_MIMES: MediaMime[] = [PDF_MIME, DOCX_MIME, TXT_MIME];
const IMAGE_FORMATS = ["jpg", "jpeg", "png", "heic", "heif", "webp", "avif", "gif", "bmp"];

export function isImageFile({ name, mime }: SourceFile): boolean {
  return IMAGE_FORMATS.some(
    (format) => format === getExtension(name) || mime === `image/${format}` || mime === "image/*",
  );
}

/**
 * Mail and download apps often report a generic MIME type, and cloud drives a name without an
 * extension, so any one indication is enough. `header` is the start of the file's content.
 */
export function detectDocumentMime({ name, mime }: SourceFile, header: string): MediaMime {
  if (header.startsWith(PDF_SIGNATURE)) return PDF_MIME;
  const extension = getExtension(name);
  const documentMime =
    DOCUMENT_MIMES.find((candidate) => FILE_EXTENSIONS[candidate] === extension) ??
    DOCUMENT_MIMES.find((candidate) => candidate === mime.split(";")[0]);
  if (documentMime) return documentMime;

  const typeName = extension ? `${extension.toUpperCase()} files` : "this type of file";
  throw new UserFacingError(
    `unsupported document type: mime=${mime}`,
    `Tuckaway can't read ${typeName}. Choose a PDF, Word (DOCX) or text (TXT) file.`,
  );
}

// A numeric suffix, as in "Invoice 12.03", is not an extension.
function getExtension(fileName: string): string | undefined {
  return /\.(\d?[a-z][a-z\d]{0,7})$/.exec(fileName.toLowerCase())?.[1];
}
