import { sum } from "es-toolkit";
import type { PDFPageProxy } from "pdfjs-dist";

// Larger than a logo or a signature, and smaller than a legible scan.
const MIN_SCAN_PIXEL_COUNT = 300_000;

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
  // Releases the decoded images.
  page.cleanup();
  return sum(pixelCounts) >= MIN_SCAN_PIXEL_COUNT;
}
