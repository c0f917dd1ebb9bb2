import { MAX_DOCUMENT_OCR_PAGE_COUNT } from "../../../../domain/limits";
import { validateOcrPageCount } from "./documentErrors";
import { hasScanSizedImage } from "./hasScanSizedImage";
import type { PdfParser } from "./pdfParser";
import { readPdfRuns, type PageRuns } from "./readPdfRuns";

/** A `sparse` layer may be only a scanner's stamp or a page number over a scanned image. */
type TextLayerQuality = "missing" | "sparse" | "complete";

export type PagePlan = PageRuns & {
  textLayer: TextLayerQuality;
  ocr: "needed" | "unneeded" | "over-limit";
};

const MIN_COMPLETE_LAYER_LENGTH = 200;
// A font without a Unicode mapping yields control and private-use characters.
const UNMAPPED_CHARACTER_PATTERN = /[\p{Cc}\p{Co}\uFFFD]/gu;
const MAX_UNMAPPED_RATIO = 0.15;

/** Pages without a text layer must fit the OCR limit. Stamped scans share what is left, in order. */
export async function planPdfPages(parser: PdfParser): Promise<PagePlan[]> {
  const plans = (await parser.readDocument(readPdfRuns)).map((page): PagePlan => {
    const textLayer = assessTextLayer(page);
    return { ...page, textLayer, ocr: textLayer === "missing" ? "needed" : "unneeded" };
  });
  let ocrPageCount = plans.filter(({ ocr }) => ocr === "needed").length;
  validateOcrPageCount(ocrPageCount);

  for (const [pageIndex, plan] of plans.entries()) {
    if (plan.textLayer !== "sparse" || !(await isPossibleScan(parser, pageIndex))) continue;
    ocrPageCount += 1;
    plan.ocr = ocrPageCount <= MAX_DOCUMENT_OCR_PAGE_COUNT ? "needed" : "over-limit";
  }
  return plans;
}

function assessTextLayer({ contentRuns }: PageRuns): TextLayerQuality {
  const text = contentRuns.map((run) => run.text.trim()).join("");
  const unmappedCount = text.match(UNMAPPED_CHARACTER_PATTERN)?.length ?? 0;
  if (text === "" || unmappedCount > text.length * MAX_UNMAPPED_RATIO) return "missing";
  return text.length < MIN_COMPLETE_LAYER_LENGTH ? "sparse" : "complete";
}

/** An image that pdf.js cannot decode within its limits may still be a scan that PDFium can draw. */
function isPossibleScan(parser: PdfParser, pageIndex: number): Promise<boolean> {
  return parser
    .readDocument(async (pdf) => hasScanSizedImage(await pdf.getPage(pageIndex + 1)))
    .catch(() => true);
}
