import type { MediaMime } from "../../domain/media";
import type { TextSection } from "../../domain/textSection";
import { openDocumentExtractor } from "../../functions/src/processing/documents/openDocumentExtractor";
import type { ExtractedUnit } from "../../functions/src/processing/extractor";
import { splitSection } from "../../functions/src/processing/splitSection";

/** Runs the production extractor over a whole document, without Firestore or storage. */
export async function extractDocument(
  bytes: Uint8Array,
  mime: MediaMime | null,
): Promise<{ units: ExtractedUnit[]; sections: TextSection[] }> {
  const extractor = await openDocumentExtractor(Buffer.from(bytes), mime);
  const units: ExtractedUnit[] = [];
  try {
    while (units.length < extractor.unitCount)
      units.push(await extractor.extractUnit(units.length));
  } finally {
    await extractor.close();
  }
  return { units, sections: units.flatMap((unit) => unit.sections).flatMap(splitSection) };
}
