import { orderBy, partition, sumBy } from "es-toolkit";

import { cropLine } from "./cropLine";
import { getLineAngle, getLineLength, reverseLine, type LineRegion } from "./geometry";
import type { GrayImage } from "./grayImage";
import { readWithPaddle } from "./readWithPaddle";
import { computeMeanConfidence, type Word } from "./word";

const SAMPLE_LINE_COUNT = 4;
const SAMPLE_VERTEX_COUNT = 5;
/** Text that reads this well is not upside down, so the reverse is not tried. */
const MIN_UPRIGHT_CONFIDENCE = 0.95;

/** Points every line in its reading direction. Lines across the page are decided one by one. */
export async function orientLines(page: GrayImage, regions: LineRegion[]): Promise<LineRegion[]> {
  const sorted = orderBy(regions, [(region) => getLineLength(region) / region.height], ["desc"]);
  const [longest] = sorted;
  if (!longest) return [];
  const [parallel, perpendicular] = partition(
    sorted,
    (region) => Math.cos(getLineAngle(region) - getLineAngle(longest)) > Math.SQRT1_2,
  );
  return [...(await orientGroup(page, parallel)), ...(await orientLines(page, perpendicular))];
}

async function orientGroup(page: GrayImage, regions: LineRegion[]): Promise<LineRegion[]> {
  const samples = regions
    .slice(0, SAMPLE_LINE_COUNT)
    .map((region) => ({ ...region, centerline: region.centerline.slice(0, SAMPLE_VERTEX_COUNT) }));
  const forwardWords = await readSamples(page, samples);
  if (computeMeanConfidence(forwardWords) >= MIN_UPRIGHT_CONFIDENCE) return regions;
  const reversedWords = await readSamples(page, samples.map(reverseLine));
  return scoreWords(reversedWords) > scoreWords(forwardWords) ? regions.map(reverseLine) : regions;
}

async function readSamples(page: GrayImage, samples: LineRegion[]): Promise<Word[]> {
  const readings = await Promise.all(
    samples.map((sample) => readWithPaddle(cropLine(page, sample))),
  );
  return readings.flat();
}

function scoreWords(words: Word[]): number {
  return sumBy(words, (word) => word.text.length * word.confidence ** 4);
}
