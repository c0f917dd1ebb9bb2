import { dirname } from "node:path";

import type { PDFDocumentProxy } from "pdfjs-dist";

import { createDamagedError, createPasswordError } from "./documentErrors";
import { startPdfParserThread } from "./pdfParserThread";

export type PdfParser = {
  /** Rejects with UnreadableFileError if the file is the cause of a failure. */
  readDocument<Result>(read: (pdf: PDFDocumentProxy) => Promise<Result>): Promise<Result>;
  close(): Promise<unknown>;
};

export async function openPdfParser(bytes: Buffer): Promise<PdfParser> {
  // An ES module, which the CommonJS bundle can only import dynamically.
  const pdfJs = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const packageDirectory = dirname(require.resolve("pdfjs-dist/package.json"));
  // Warnings quote the file's content.
  const verbosity = pdfJs.VerbosityLevel.ERRORS;
  const thread = startPdfParserThread();
  const loadingTask = pdfJs.getDocument({
    // pdf.js takes ownership of the array, so it gets a copy.
    data: new Uint8Array(bytes),
    worker: pdfJs.PDFWorker.fromPort({ port: thread.port, verbosity }),
    cMapUrl: `${packageDirectory}/cmaps/`,
    standardFontDataUrl: `${packageDirectory}/standard_fonts/`,
    isEvalSupported: false,
    verbosity,
  });
  return {
    readDocument: (read) =>
      Promise.race([thread.failure, loadingTask.promise.then(read).catch(throwUnreadableError)]),
    close: thread.terminate,
  };
}

function throwUnreadableError(error: unknown): never {
  const needsPassword = error instanceof Error && error.name === "PasswordException";
  throw needsPassword ? createPasswordError() : createDamagedError(error);
}
