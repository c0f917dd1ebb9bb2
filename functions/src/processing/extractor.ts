import type { TextSection } from "../../../domain/textSection";

/** The result for one page or one 10-minute segment. */
export type ExtractedUnit = {
  sections: TextSection[];
  /** JPEG rendering of a PDF page. */
  pageImage?: Buffer;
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
