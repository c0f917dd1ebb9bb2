import type { TextSection } from "../../../domain/textSection";

/** The result for one page or one 10-minute segment. */
export type ExtractedUnit = {
  /** Processing splits a section that is longer than MAX_SECTION_LENGTH. */
  sections: TextSection[];
  /** JPEG rendering of a PDF page. */
  pageImage?: Buffer;
  /** Small JPEG for list rows; only the first page has one. */
  thumbnail?: Buffer;
};

/**
 * Extracts a memory's text unit by unit, so that processing can checkpoint and resume. Opening the
 * same media again yields the same units. A UserFacingError, from opening or from `extractUnit`,
 * means that the media itself is the cause and that Retry cannot succeed.
 */
export interface Extractor {
  unit: "page" | "segment";
  unitCount: number;
  extractUnit(unitIndex: number): Promise<ExtractedUnit>;
  close(): Promise<void>;
}

/** A memory's uploaded files, read one at a time. `readFile` rejects with MissingFileError. */
export type MediaSource = { fileCount: number; readFile(fileIndex: number): Promise<Buffer> };
