import { dirname } from "node:path";

import type { PDFDocumentProxy } from "pdfjs-dist";

import { MAX_IMAGE_PIXEL_COUNT } from "../../../../domain/limits";
import { createDamagedError, createPasswordError } from "./documentErrors";

export async function loadPdf(bytes: Buffer): Promise<PDFDocumentProxy> {
  // An ES module, which the CommonJS bundle can only import dynamically.
  const { getDocument, VerbosityLevel } = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const packageDirectory = dirname(require.resolve("pdfjs-dist/package.json"));
  const loadingTask = getDocument({
    // pdf.js takes ownership of the array, so it gets a copy.
    data: new Uint8Array(bytes),
    cMapUrl: `${packageDirectory}/cmaps/`,
    standardFontDataUrl: `${packageDirectory}/standard_fonts/`,
    maxImageSize: MAX_IMAGE_PIXEL_COUNT,
    isEvalSupported: false,
    // Warnings quote the file's content.
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await loadingTask.promise;
  } catch (error) {
    await loadingTask.destroy();
    const needsPassword = error instanceof Error && error.name === "PasswordException";
    throw needsPassword ? createPasswordError() : createDamagedError(error);
  }
}
