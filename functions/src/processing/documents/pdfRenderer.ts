import { PDFiumLibrary, type PDFiumPage } from "@hyzyla/pdfium";
import sharp from "sharp";

import { createDamagedError } from "./documentErrors";

/** An A4 page is about 140 dpi for display and 200 dpi for OCR. */
const RENDER_SETTINGS = {
  display: { pixelCount: 1_900_000, jpegQuality: 70 },
  ocr: { pixelCount: 4_000_000, jpegQuality: 85 },
};
const MAX_SIDE_PX = 8_000;

type RenderPurpose = keyof typeof RENDER_SETTINGS;

export type PdfRenderer = {
  /** Returns a JPEG of the page as a reader shows it, with its rotation and form values. */
  renderPage(pageIndex: number, purpose: RenderPurpose): Promise<Buffer>;
  close(): void;
};

/** Uses PDFium because in Node pdf.js draws no text in most fonts that a file does not embed. */
export async function openPdfRenderer(bytes: Buffer): Promise<PdfRenderer> {
  // WebAssembly memory never shrinks, so each document gets its own instance.
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(bytes).catch((error: unknown) => {
    throw createDamagedError(error);
  });
  document.initializeFormFields();
  return {
    async renderPage(pageIndex, purpose) {
      try {
        return await renderJpeg(document.getPage(pageIndex), purpose);
      } catch (error) {
        throw createDamagedError(error);
      }
    },
    close() {
      document.destroy();
      library.destroy();
    },
  };
}

async function renderJpeg(page: PDFiumPage, purpose: RenderPurpose): Promise<Buffer> {
  const { pixelCount, jpegQuality } = RENDER_SETTINGS[purpose];
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = Math.min(
    Math.sqrt(pixelCount / (originalWidth * originalHeight)),
    MAX_SIDE_PX / Math.max(originalWidth, originalHeight),
  );
  const { data, width, height } = await page.render({
    scale,
    render: "bitmap",
    renderFormFields: true,
  });
  return sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .jpeg({ quality: jpegQuality })
    .toBuffer();
}
