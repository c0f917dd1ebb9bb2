import {
  DOCX_MIME,
  PDF_MIME,
  PDF_SIGNATURE,
  TXT_MIME,
  type MediaMime,
} from "../../../../domain/media";
import { createMislabelledError, createPasswordError } from "./documentErrors";

const ZIP_SIGNATURE = "PK\x03\x04";
// The container of both the old .doc format and an encrypted DOCX.
const COMPOUND_FILE_SIGNATURE = "\xD0\xCF\x11\xE0";
// TextEdit on macOS saves rich text by default.
const RTF_SIGNATURE = "{\\rtf";
// PDF readers accept other bytes before the signature, within this length.
const HEADER_LENGTH = 1024;

/** Throws UnreadableFileError unless the file starts like the type that its name declares. */
export function validateFileSignature(bytes: Buffer, mime: MediaMime | null): void {
  const header = bytes.toString("latin1", 0, HEADER_LENGTH);
  if (mime === PDF_MIME) {
    if (header.includes(PDF_SIGNATURE)) return;
    throw createMislabelledError("a PDF");
  }
  if (mime === DOCX_MIME) {
    if (header.startsWith(ZIP_SIGNATURE)) return;
    const isEncrypted =
      header.startsWith(COMPOUND_FILE_SIGNATURE) &&
      bytes.includes("EncryptedPackage", 0, "utf16le");
    throw isEncrypted ? createPasswordError() : createMislabelledError("a DOCX document");
  }
  const signatures = [PDF_SIGNATURE, ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE, RTF_SIGNATURE];
  if (mime !== TXT_MIME || signatures.some((signature) => header.startsWith(signature))) {
    throw createMislabelledError("a plain text file");
  }
}
