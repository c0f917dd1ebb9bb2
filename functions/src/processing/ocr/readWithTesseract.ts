import path from "node:path";
import { Worker as WorkerThread } from "node:worker_threads";

import { memoize, range } from "es-toolkit";
import type { Worker } from "tesseract.js";

import type { GrayImage } from "./grayImage";
import { THREAD_COUNT } from "./threadCount";
import type { Word } from "./word";

/** ISO 639-3 codes. Each needs its `@tesseract.js-data` package. */
export const ACCENTED_LANGUAGES = ["fra", "deu", "spa", "por", "ita"] as const;

export type Language = "eng" | (typeof ACCENTED_LANGUAGES)[number];

/** Every page needs these workers, so they stay loaded. Other languages start one for each call. */
const RESIDENT_WORKER_COUNTS: Partial<Record<Language, number>> = { eng: THREAD_COUNT, fra: 1 };

/** Clears the name of a word list that the Italian model asks for and its package lacks. */
const TESSERACT_CONFIG = "user_words_suffix ";

const loadResidentWorkers = memoize((language: Language): Promise<Worker[]> =>
  Promise.all(range(RESIDENT_WORKER_COUNTS[language] ?? 0).map(() => startWorker(language))),
);

/** Reads each crop as one line. Calls for the same `language` must not overlap. */
export async function readWithTesseract(crops: GrayImage[], language: Language): Promise<Word[][]> {
  if (crops.length === 0) return [];
  const residentWorkers = await loadResidentWorkers(language);
  if (residentWorkers.length > 0) return readCrops(residentWorkers, crops);
  const worker = await startWorker(language);
  return readCrops([worker], crops).finally(() => worker.terminate());
}

async function startWorker(language: Language): Promise<Worker> {
  const { createWorker, OEM, PSM } = (await import("tesseract.js")).default;
  const packageDirectory = path.dirname(require.resolve(`@tesseract.js-data/${language}`));
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker(
      language,
      OEM.LSTM_ONLY,
      {
        langPath: path.join(packageDirectory, "4.0.0_best_int"),
        cacheMethod: "none",
        // Without a handler, tesseract.js throws a job's error outside any promise.
        errorHandler: reject,
      },
      TESSERACT_CONFIG,
    ).then(resolve, reject);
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

async function readCrop(worker: Worker, crop: GrayImage): Promise<Word[]> {
  const { data } = await worker.recognize(encodePgm(crop), {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .filter(({ text }) => text.trim() !== "")
    .map(({ text, confidence, bbox }) => ({
      text: text.trim(),
      confidence: confidence / 100,
      left: bbox.x0,
      right: bbox.x1,
    }));
}

function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}
