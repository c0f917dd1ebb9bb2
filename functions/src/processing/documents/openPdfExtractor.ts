import type { Extractor } from "../extractor";
import { createThumbnail } from "../images/createThumbnail";
import { buildPdfPageText, type PageText } from "./buildPdfPageText";
import { openPdfParser } from "./pdfParser";
import { openPdfRenderer, type PdfRenderer } from "./pdfRenderer";
import { planPdfPages, type PagePlan } from "./planPdfPages";

type ExtractedPage = PageText & { isUnclear: boolean; pageImage: Buffer };

// OCR also reads a sparse text layer, less exactly, so it replaces the layer only if it finds more.
const MIN_OCR_LENGTH_RATIO = 1.2;

export async function openPdfExtractor(bytes: Buffer): Promise<Extractor> {
  const parser = await openPdfParser(bytes);
  const plans = await planPdfPages(parser).finally(parser.close);
  const renderer = await openPdfRenderer(bytes);

  return {
    unit: "page",
    unitCount: plans.length,
    async extractUnit(pageIndex) {
      const plan = plans[pageIndex];
      if (!plan) throw new RangeError(`pageIndex=${pageIndex} exceeds pageCount=${plans.length}`);
      const { pageImage, ...content } = await extractPage(renderer, pageIndex, plan);
      return {
        sections: [{ ...content, pageIndex, startSec: null }],
        pageImage,
        thumbnail: pageIndex === 0 ? await createThumbnail(pageImage) : undefined,
      };
    },
    close: async () => renderer.close(),
  };
}

async function extractPage(
  renderer: PdfRenderer,
  pageIndex: number,
  plan: PagePlan,
): Promise<ExtractedPage> {
  const layerText = buildPdfPageText(plan);
  if (plan.ocr !== "needed") {
    return {
      ...layerText,
      isUnclear: plan.ocr === "over-limit",
      pageImage: await renderer.renderPage(pageIndex, "display"),
    };
  }

  const pageImage = await renderer.renderPage(pageIndex, "ocr");
  const { recognizePage } = await import("../ocr/recognizePage");
  const recognized = await recognizePage(pageImage);
  const isSparse = plan.textLayer === "sparse";
  if (isSparse && recognized.text.length < layerText.text.length * MIN_OCR_LENGTH_RATIO) {
    return { ...layerText, isUnclear: recognized.isUnclear, pageImage };
  }
  return { ...recognized, pageImage };
}
