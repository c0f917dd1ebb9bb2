import type { PageViewport, PDFDocumentProxy, PDFPageProxy } from "pdfjs-dist";
import type { TextContent, TextItem } from "pdfjs-dist/types/src/display/api";

import { validatePageCount, validateTextLength } from "./documentErrors";
import type { TextRun } from "./pdfLines";
import { readPdfFormValues } from "./readPdfFormValues";

export type PageRuns = { contentRuns: TextRun[]; formValues: TextRun[]; viewport: PageViewport };

/** Returns each page's text layer. Text is streamed, so that reading stops at the length limit. */
export async function readPdfRuns(pdf: PDFDocumentProxy): Promise<PageRuns[]> {
  validatePageCount(pdf.numPages);
  let textLength = 0;
  function countRun(run: TextRun): TextRun {
    textLength += run.text.length;
    validateTextLength(textLength);
    return run;
  }

  const pages: PageRuns[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const contentRuns: TextRun[] = [];
    for await (const run of streamContentRuns(page)) contentRuns.push(countRun(run));
    const formValues = (await readPdfFormValues(page)).map(countRun);
    pages.push({ contentRuns, formValues, viewport: page.getViewport({ scale: 1 }) });
  }
  return pages;
}

async function* streamContentRuns(page: PDFPageProxy): AsyncGenerator<TextRun> {
  const stream: ReadableStream<TextContent> = page.streamTextContent();
  // pdf.js throws if its stream is cancelled without a reason; destroying the document ends it.
  for await (const { items } of stream.values({ preventCancel: true })) {
    for (const item of items) {
      if ("str" in item && item.str !== "") yield convertTextItem(item);
    }
  }
}

function convertTextItem({ str, transform, width, height }: TextItem): TextRun {
  const [scaleX, skewY, , , x, y] = transform;
  return { text: str, x, y, angle: Math.atan2(skewY, scaleX), width, height };
}
