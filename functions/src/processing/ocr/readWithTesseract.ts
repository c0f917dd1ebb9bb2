import path from "node:path";
import { Worker as WorkerThread } from "node:worker_threads";

import { memoize, range } from "es-toolkit";
import type { Page, Worker } from "tesseract.js";

import { sliceColumns, type GrayImage } from "./grayImage";
import { THREAD_COUNT } from "./threadCount";
import { shiftWords, type Word } from "./word";

/** ISO 639-3 codes. Each needs its `@tesseract.js-data` package. */
export const ACCENTED_LANGUAGES = ["fra", "deu", "spa", "por", "ita"] as const;

export type Language = "eng" | (typeof ACCENTED_LANGUAGES)[number];

/** Most pages need these, so their workers stay loaded. Other languages start one for each call. */
const RESIDENT_LANGUAGES: Language[] = ["eng", "fra"];

const MAX_INK_VALUE = 170;
const INK_MARGIN = 2;
const MIN_IMAGE_WIDTH = 12;

const loadResidentWorkers = memoize((language: Language): Promise<Worker[]> =>
  Promise.all(range(THREAD_COUNT).map(() => startWorker(language))),
);

/** Reads each crop as one line. Calls for the same `language` must not overlap. */
export async function readWithTesseract(crops: GrayImage[], language: Language): Promise<Word[][]> {
  if (crops.length === 0) return [];
  if (RESIDENT_LANGUAGES.includes(language)) {
    return readCrops(await loadResidentWorkers(language), crops);
  }
  const worker = await startWorker(language);
  return readCrops([worker], crops).finally(() => worker.terminate());
}

async function startWorker(language: Language): Promise<Worker> {
  const { createWorker, OEM, PSM } = (await import("tesseract.js")).default;
  const packageDirectory = path.dirname(require.resolve(`@tesseract.js-data/${language}`));
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker(language, OEM.LSTM_ONLY, {
      langPath: path.join(packageDirectory, "4.0.0_best_int"),
      cacheMethod: "none",
      // Without a handler, tesseract.js throws a job's error outside any promise.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.RAW_LINE, tessedit_do_invert: "0" });
  return worker;
}

/** Queues every crop at once, because PP-OCR blocks the main thread while the workers run. */
async function readCrops(workers: Worker[], crops: GrayImage[]): Promise<Word[][]> {
  const threads = workers.map(getThread);
  for (const thread of threads) thread.ref();
  try {
    return await Promise.all(
      crops.map((crop, index) => readCrop(workers[index % workers.length]!, crop)),
    );
  } finally {
    // An idle thread must not keep the process alive.
    for (const thread of threads) thread.unref();
  }
}

function getThread(worker: Worker): WorkerThread {
  if ("worker" in worker && worker.worker instanceof WorkerThread) return worker.worker;
  throw new Error("tesseract.js worker has no `worker` thread property");
}

/** Trims the crop's ends first, because Tesseract reads a blank margin as a quotation mark. */
async function readCrop(worker: Worker, crop: GrayImage): Promise<Word[]> {
  const columns = range(crop.width);
  const firstInkColumn = columns.findIndex((column) => hasInk(crop, column));
  if (firstInkColumn === -1) return [];
  const left = Math.max(firstInkColumn - INK_MARGIN, 0);
  const right = columns.findLastIndex((column) => hasInk(crop, column)) + 1 + INK_MARGIN;
  const image = encodePgm(sliceColumns(crop, left, Math.max(right - left, MIN_IMAGE_WIDTH)));
  const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
  return shiftWords(listWords(data), left);
}

function listWords({ blocks }: Page): Word[] {
  return (blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .map(({ text, confidence, bbox }) => ({
      text: text.replaceAll(" ", ""),
      confidence: confidence / 100,
      left: bbox.x0,
      right: bbox.x1,
    }))
    .filter(({ text }) => text !== "");
}

/** Looks only at the middle rows, since the margins can hold parts of the neighbouring lines. */
function hasInk({ pixels, width, height }: GrayImage, column: number): boolean {
  const rows = range(Math.round(height / 5), Math.round((4 * height) / 5));
  return rows.some((row) => pixels[row * width + column]! <= MAX_INK_VALUE);
}

function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}
