import { clamp, Mutex, round } from "es-toolkit";

import type { Quad, TextSection, TextSpan } from "../../../../domain/textSection";
import { arrangeLines, type Paragraph } from "./arrangeLines";
import { findLines } from "./findLines";
import { getCorners, type LineRegion } from "./geometry";
import { decodeImage, type GrayImage } from "./grayImage";
import { isUnclearPage, selectLegibleLines } from "./legibility";
import { readLines } from "./readLines";
import { restoreAccents } from "./restoreAccents";

export type RecognizedPage = Pick<TextSection, "text" | "spans" | "isUnclear">;

// One page occupies every thread, so running two at once would only double the memory.
const pageMutex = new Mutex();

/**
 * Reads the text of a photo or scan, with one span for each line. Rows are separated by a line
 * break, paragraphs and columns by a blank line. Throws UserFacingError if `image` cannot be
 * decoded or exceeds MAX_IMAGE_PIXEL_COUNT. The lines of a wrapped sentence form one row.
 */
export async function recognizePage(image: Uint8Array): Promise<RecognizedPage> {
  await pageMutex.acquire();
  try {
    const page = await decodeImage(image);
    const regions = await findLines(page);
    const lines = await restoreAccents(await readLines(page, regions));
    const paragraphs = arrangeLines(selectLegibleLines(lines));
    return { ...composeText(paragraphs, page), isUnclear: isUnclearPage(lines) };
  } finally {
    pageMutex.release();
  }
}

function composeText(paragraphs: Paragraph[], page: GrayImage): Omit<RecognizedPage, "isUnclear"> {
  const spans: TextSpan[] = [];
  let text = "";
  let separator = "";
  for (const paragraph of paragraphs) {
    for (const row of paragraph) {
      for (const line of row) {
        text += separator + line.text;
        spans.push({
          start: text.length - line.text.length,
          end: text.length,
          confidence: round(line.confidence, 2),
          quad: buildQuad(line.region, page),
        });
        separator = " ";
      }
      separator = "\n";
    }
    separator = "\n\n";
  }
  return { text, spans };
}

function buildQuad(region: LineRegion, page: GrayImage): Quad {
  return getCorners(region).map(({ x, y }) => [
    round(clamp(x / page.width, 0, 1), 4),
    round(clamp(y / page.height, 0, 1), 4),
  ]);
}
