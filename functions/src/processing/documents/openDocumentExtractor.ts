import { DOCX_MIME, PDF_MIME, type MediaMime } from "../../../../domain/media";
import type { Extractor } from "../extractor";
import { openPdfExtractor } from "./openPdfExtractor";
import { readDocxText } from "./readDocxText";
import { readTxtText } from "./readTxtText";
import { validateFileSignature } from "./validateFileSignature";

/** Rejects with UnreadableFileError, before any page is rendered, if the file passes a limit. */
export async function openDocumentExtractor(
  bytes: Buffer,
  mime: MediaMime | null,
): Promise<Extractor> {
  validateFileSignature(bytes, mime);
  if (mime === PDF_MIME) return openPdfExtractor(bytes);

  const rawText = mime === DOCX_MIME ? await readDocxText(bytes) : readTxtText(bytes);
  const text = rawText.replace(/\r\n?/g, "\n").trim().normalize("NFC");
  return {
    unit: "page",
    unitCount: 1,
    extractUnit: async () => ({
      sections: [{ text, pageIndex: null, startSec: null, isUnclear: false, spans: [] }],
    }),
    close: async () => undefined,
  };
}
