import { orderBy, sumBy } from "es-toolkit";

import { cropLine } from "./cropLine";
import { getLineLength, groupByDirection, reverseLine, type LineRegion } from "./geometry";
import type { GrayImage } from "./grayImage";
import { readWithPaddle } from "./readWithPaddle";
import { computeMeanConfidence, type Word } from "./word";

const SAMPLE_LINE_COUNT = 3;
const SAMPLE_VERTEX_COUNT = 5;
/** Text that reads this well is not upside down, so the reverse is not tried. */
const MIN_UPRIGHT_CONFIDENCE = 0.9;

/** Points every line in its reading direction, by reading a few of them both ways. */
export async function orientLines(page: GrayImage, regions: LineRegion[]): Promise<LineRegion[]> {
  const groups = groupByDirection(regions, (region) => region);
  return (await Promise.all(groups.map((group) => orientGroup(page, group)))).flat();
}

async function orientGroup(page: GrayImage, regions: LineRegion[]): Promise<LineRegion[]> {
  const samples = orderBy(regions, [(region) => getLineLength(region) / region.height], ["desc"])
    .slice(0, SAMPLE_LINE_COUNT)
    .map((region) => ({ ...region, centerline: region.centerline.slice(0, SAMPLE_VERTEX_COUNT) }));
  const forwardWords = await readSamples(page, samples);
  if (computeMeanConfidence(forwardWords) >= MIN_UPRIGHT_CONFIDENCE) return regions;
  const reversedWords = await readSamples(page, samples.map(reverseLine));
  return scoreWords(reversedWords) > scoreWords(forwardWords) ? regions.map(reverseLine) : regions;
}

async function readSamples(page: GrayImage, samples: LineRegion[]): Promise<Word[]> {
  const readings = await readWithPaddle(samples.map((sample) => cropLine(page, sample)));
  return readings.flat();
}

function scoreWords(words: Word[]): number {
  return sumBy(words, (word) => word.text.length * word.confidence ** 2);
}
