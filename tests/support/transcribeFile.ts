import type { TextSection } from "../../domain/textSection";
import { openRecordingExtractor } from "../../functions/src/processing/speech/openRecordingExtractor";

/** Returns the sections of every segment, as processing would store them. */
export async function transcribeFile(audioPath: string) {
  const extractor = await openRecordingExtractor(audioPath);
  try {
    const sections: TextSection[] = [];
    for (let unitIndex = 0; unitIndex < extractor.unitCount; unitIndex++) {
      sections.push(...(await extractor.extractUnit(unitIndex)).sections);
    }
    return sections;
  } finally {
    await extractor.close();
  }
}
