import { clamp, round, sortBy } from "es-toolkit";

import type { Quad, TextSection, TextSpan } from "../../../../domain/textSection";
import { cropLine } from "./cropLine";
import { detectLines } from "./detectLines";
import { getCorners, getLineAngle, rotatePoint } from "./geometry";
import { decodeImage } from "./grayImage";
import { orientLines } from "./orientLines";
import { readWithPaddle } from "./readWithPaddle";
import { computeMeanConfidence, joinWords } from "./word";

export type RecognizedPage = Pick<TextSection, "text" | "spans" | "isUnclear">;

const MIN_LINE_CONFIDENCE = 0.6;

export async function recognizePage(image: Uint8Array): Promise<RecognizedPage> {
  const page = await decodeImage(image);
  const regions = await orientLines(page, await detectLines(page));
  const angle = regions[0] ? getLineAngle(regions[0]) : 0;
  const spans: TextSpan[] = [];
  let text = "";
  for (const region of sortBy(regions, [(line) => rotatePoint(line.centerline[0]!, -angle).y])) {
    const words = await readWithPaddle(cropLine(page, region));
    const confidence = round(computeMeanConfidence(words), 2);
    if (confidence < MIN_LINE_CONFIDENCE) continue;
    if (text !== "") text += "\n";
    const start = text.length;
    text += joinWords(words);
    const quad: Quad = getCorners(region).map(({ x, y }) => [
      round(clamp(x / page.width, 0, 1), 4),
      round(clamp(y / page.height, 0, 1), 4),
    ]);
    spans.push({ start, end: text.length, confidence, quad });
  }
  return { text, spans, isUnclear: spans.length < regions.length / 2 };
}
