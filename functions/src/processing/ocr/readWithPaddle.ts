import { decodeWords } from "./decodeWords";
import type { GrayImage } from "./grayImage";
import { loadPaddleModels } from "./paddleModels";
import type { Word } from "./word";

/** Reads each crop as one line. One runs at a time, because an output takes several megabytes. */
export async function readWithPaddle(crops: GrayImage[]): Promise<Word[][]> {
  const { runRecognizer, alphabet } = await loadPaddleModels();
  const readings: Word[][] = [];
  for (const crop of crops) {
    readings.push(decodeWords(await runRecognizer(crop), alphabet, crop.width));
  }
  return readings;
}
