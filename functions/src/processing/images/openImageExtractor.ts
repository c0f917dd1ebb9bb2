import { UserFacingError } from "../../../../domain/errors";
import type { Extractor, MediaSource } from "../extractor";
import { recognizePage } from "../ocr/recognizePage";
import { createThumbnail } from "./createThumbnail";

/** Reads a photo, or the pages of a scan, by OCR. */
export function openImageExtractor(source: MediaSource): Extractor {
  return {
    unit: "page",
    unitCount: source.fileCount,
    async extractUnit(pageIndex) {
      const image = await source.readFile(pageIndex);
      const page = await recognizePage(image).catch((error: unknown) => {
        if (source.fileCount === 1 || !(error instanceof UserFacingError)) throw error;
        throw new UserFacingError(
          `pageIndex=${pageIndex}: ${error.message}`,
          `Page ${pageIndex + 1}: ${error.userMessage}`,
        );
      });
      return {
        sections: [{ ...page, pageIndex, startSec: null }],
        thumbnail: pageIndex === 0 ? await createThumbnail(image) : undefined,
      };
    },
    close: async () => undefined,
  };
}
