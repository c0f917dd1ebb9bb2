import { PageSizes, PDFDocument } from "@cantoo/pdf-lib";
import { invariant } from "es-toolkit";

import type { FileStore } from "../../types/storage";

const [A4_WIDTH_POINTS] = PageSizes.A4;
// PDF readers reject a page with a longer side.
const MAX_PAGE_SIDE_POINTS = 14_400;

/**
 * Writes one PDF page per JPEG, with the image's proportions and the short side of A4. The JPEG
 * bytes are embedded without being decoded, so no bitmap is held in memory.
 */
export async function writeScanPdf(
  fileStore: FileStore,
  pagePaths: string[],
  outputPath: string,
): Promise<void> {
  const pdf = await PDFDocument.create();
  for (const pagePath of pagePaths) {
    const image = await pdf.embedJpg(await readFileBytes(fileStore, pagePath));
    const { width, height } = image.scale(
      Math.min(
        A4_WIDTH_POINTS / Math.min(image.width, image.height),
        MAX_PAGE_SIDE_POINTS / Math.max(image.width, image.height),
      ),
    );
    pdf.addPage([width, height]).drawImage(image, { width, height });
  }
  const pdfBytes = await pdf.save();
  await fileStore.deletePath(outputPath);
  await fileStore.appendBytes(outputPath, pdfBytes);
}

async function readFileBytes(fileStore: FileStore, path: string): Promise<Uint8Array> {
  const sizeBytes = await fileStore.getSizeBytes(path);
  invariant(sizeBytes !== null, `no file at path=${path}`);
  return fileStore.readBytes(path, 0, sizeBytes);
}
