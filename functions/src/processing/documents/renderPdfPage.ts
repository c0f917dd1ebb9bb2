import { createCanvas } from "@napi-rs/canvas";
import { sum } from "es-toolkit";
import type { PDFPageProxy } from "pdfjs-dist";

import { createDamagedError } from "./documentErrors";

/** An A4 page is about 140 dpi for display and 200 dpi for OCR. */
const RENDER_SETTINGS = {
  display: { pixelCount: 1_900_000, jpegQuality: 70 },
  ocr: { pixelCount: 4_000_000, jpegQuality: 85 },
};
const MAX_SIDE_PX = 8_000;
// Larger than a logo or a signature, and smaller than a legible scan.
const MIN_SCAN_PIXEL_COUNT = 300_000;

/** Returns a JPEG of the page as a reader shows it, with its rotation and form values. */
export async function renderPdfPage(
  page: PDFPageProxy,
  purpose: keyof typeof RENDER_SETTINGS,
): Promise<Buffer> {
  const { pixelCount, jpegQuality } = RENDER_SETTINGS[purpose];
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(
    Math.sqrt(pixelCount / (width * height)),
    MAX_SIDE_PX / Math.max(width, height),
  );
  const viewport = page.getViewport({ scale });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  try {
    await page.render({ canvasContext: canvas.getContext("2d"), viewport }).promise;
  } catch (error) {
    throw createDamagedError(error);
  }
  return canvas.encode("jpeg", jpegQuality);
}

/** Returns true if the page paints enough image pixels to be a scan. Scanners may store strips. */
export async function hasScanSizedImage(page: PDFPageProxy): Promise<boolean> {
  const { OPS } = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const { fnArray, argsArray } = await page.getOperatorList();
  const pixelCounts = fnArray.map((operator, index): number => {
    const operands = argsArray[index];
    switch (operator) {
      case OPS.paintImageXObject:
        return operands[1] * operands[2];
      case OPS.paintImageMaskXObject:
      case OPS.paintInlineImageXObject:
        return operands[0].width * operands[0].height;
      default:
        return 0;
    }
  });
  return sum(pixelCounts) >= MIN_SCAN_PIXEL_COUNT;
}
