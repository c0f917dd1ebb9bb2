import { pathToFileURL } from "node:url";
import { MessageChannel, Worker, type MessagePort } from "node:worker_threads";

import { BYTES_PER_MEGABYTE } from "../../../../domain/limits";
import { createTooComplexError } from "./documentErrors";

// About three times what a PDF at the page and character limits takes.
const MAX_MEMORY_GROWTH_MEGABYTES = 1_024;
const MEMORY_CHECK_INTERVAL_MS = 25;
const PARSING_TIMEOUT_MS = 5 * 60_000;

const THREAD_SOURCE = `
  const { moduleUrl, port } = require("node:worker_threads").workerData;
  import(moduleUrl).then((pdfWorker) => pdfWorker.WorkerMessageHandler.initializeFromPort(port));`;

type PdfParserThread = {
  port: MessagePort;
  /** Rejects when the thread crashes, or is terminated for passing a limit. */
  failure: Promise<never>;
  terminate(): Promise<unknown>;
};

/**
 * pdf.js decompresses a stream synchronously and without a bound, so only another thread can stop
 * it. The process's resident size is measured because `resourceLimits` does not cover buffers.
 */
export function startPdfParserThread(): PdfParserThread {
  const moduleUrl = pathToFileURL(require.resolve("pdfjs-dist/legacy/build/pdf.worker.min.mjs"));
  const { port1: mainPort, port2: threadPort } = new MessageChannel();
  const thread = new Worker(THREAD_SOURCE, {
    eval: true,
    workerData: { moduleUrl: moduleUrl.href, port: threadPort },
    transferList: [threadPort],
  });
  return { port: mainPort, failure: enforceLimits(thread), terminate: () => thread.terminate() };
}

function enforceLimits(thread: Worker): Promise<never> {
  const maxBytes = process.memoryUsage.rss() + MAX_MEMORY_GROWTH_MEGABYTES * BYTES_PER_MEGABYTE;
  return new Promise((_resolve, reject) => {
    function abortParsing(exceededLimit: string): void {
      void thread.terminate();
      reject(createTooComplexError(exceededLimit));
    }
    const memoryCheck = setInterval(() => {
      if (process.memoryUsage.rss() <= maxBytes) return;
      abortParsing(`MAX_MEMORY_GROWTH_MEGABYTES=${MAX_MEMORY_GROWTH_MEGABYTES}`);
    }, MEMORY_CHECK_INTERVAL_MS);
    const timeout = setTimeout(
      () => abortParsing(`PARSING_TIMEOUT_MS=${PARSING_TIMEOUT_MS}`),
      PARSING_TIMEOUT_MS,
    );
    thread.once("error", reject).once("exit", () => {
      clearInterval(memoryCheck);
      clearTimeout(timeout);
    });
  });
}
