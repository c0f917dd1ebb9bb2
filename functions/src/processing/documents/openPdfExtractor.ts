import type { PDFPageProxy } from "pdfjs-dist";

import type { Extractor } from "../extractor";
import { createThumbnail } from "../images/createThumbnail";
import { buildPdfPageText, type PageText } from "./buildPdfPageText";
import { createDamagedError, validatePageCount } from "./documentErrors";
import { hasScanSizedImage } from "./hasScanSizedImage";
import { loadPdf } from "./loadPdf";
import { openPdfRenderer, type PdfRenderer } from "./pdfRenderer";
import { planPdfOcr, type PagePlan } from "./planPdfOcr";
import { readPdfRuns } from "./readPdfRuns";

type ExtractedPage = PageText & { isUnclear: boolean; pageImage: Buffer };

// OCR also reads a sparse text layer, less exactly, so it replaces the layer only if it finds more.
const MIN_OCR_LENGTH_RATIO = 1.2;

export async function openPdfExtractor(bytes: Buffer): Promise<Extractor> {
  const pdf = await loadPdf(bytes);
  let plans: PagePlan[];
  let renderer: PdfRenderer;
  try {
    validatePageCount(pdf.numPages);
    plans = planPdfOcr(await readPdfRuns(pdf));
    renderer = await openPdfRenderer(bytes);
  } catch (error) {
    await pdf.destroy();
    throw createDamagedError(error);
  }

  return {
    unit: "page",
    unitCount: plans.length,
    async extractUnit(pageIndex) {
      const plan = plans[pageIndex];
      if (!plan) throw new RangeError(`pageIndex=${pageIndex} exceeds pageCount=${plans.length}`);
      const page = await pdf.getPage(pageIndex + 1);
      const { pageImage, ...content } = await extractPage(renderer, page, plan);
      return {
        sections: [{ ...content, pageIndex, startSec: null }],
        pageImage,
        thumbnail: pageIndex === 0 ? await createThumbnail(pageImage) : undefined,
      };
    },
    close: () => pdf.destroy().finally(renderer.close),
  };
}

async function extractPage(
  renderer: PdfRenderer,
  page: PDFPageProxy,
  plan: PagePlan,
): Promise<ExtractedPage> {
  const pageIndex = page.pageNumber - 1;
  const viewport = page.getViewport({ scale: 1 });
  const layerText = buildPdfPageText(plan, viewport);
  const isSparse = plan.textLayer === "sparse";
  const needsOcr = plan.textLayer === "missing" || (isSparse && (await hasScanSizedImage(page)));
  if (!needsOcr || !plan.isOcrAllowed) {
    return {
      ...layerText,
      isUnclear: needsOcr,
      pageImage: await renderer.renderPage(pageIndex, "display"),
    };
  }

  const pageImage = await renderer.renderPage(pageIndex, "ocr");
  const { recognizePage } = await import("../ocr/recognizePage");
  const recognized = await recognizePage(pageImage);
  if (isSparse && recognized.text.length < layerText.text.length * MIN_OCR_LENGTH_RATIO) {
    return { ...layerText, isUnclear: recognized.isUnclear, pageImage };
  }
  return { ...recognized, pageImage };
}
