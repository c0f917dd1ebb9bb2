import { MAX_DOCUMENT_OCR_PAGE_COUNT } from "../../../../domain/limits";
import { validateOcrPageCount } from "./documentErrors";
import type { PageRuns } from "./readPdfRuns";

/** A `sparse` layer may be only a scanner's stamp or a page number over a scanned image. */
type TextLayerQuality = "missing" | "sparse" | "complete";

export type PagePlan = PageRuns & { textLayer: TextLayerQuality; isOcrAllowed: boolean };

const MIN_COMPLETE_LAYER_LENGTH = 200;
// A font without a Unicode mapping yields control and private-use characters.
const UNMAPPED_CHARACTER_PATTERN = /[\p{Cc}\p{Co}\uFFFD]/gu;
const MAX_UNMAPPED_RATIO = 0.15;

/** Pages without a text layer must fit the OCR limit. Sparse pages share what is left, in order. */
export function planPdfOcr(pages: PageRuns[]): PagePlan[] {
  const assessedPages = pages.map((page) => ({ ...page, textLayer: assessTextLayer(page) }));
  let ocrPageCount = assessedPages.filter(({ textLayer }) => textLayer === "missing").length;
  validateOcrPageCount(ocrPageCount);
  return assessedPages.map((page) => {
    if (page.textLayer !== "sparse") return { ...page, isOcrAllowed: true };
    ocrPageCount += 1;
    return { ...page, isOcrAllowed: ocrPageCount <= MAX_DOCUMENT_OCR_PAGE_COUNT };
  });
}

function assessTextLayer({ contentRuns }: PageRuns): TextLayerQuality {
  const text = contentRuns.map((run) => run.text.trim()).join("");
  const unmappedCount = text.match(UNMAPPED_CHARACTER_PATTERN)?.length ?? 0;
  if (text === "" || unmappedCount > text.length * MAX_UNMAPPED_RATIO) return "missing";
  return text.length < MIN_COMPLETE_LAYER_LENGTH ? "sparse" : "complete";
}
