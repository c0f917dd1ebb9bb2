import { constants, deflateRawSync } from "node:zlib";

import { PDFDocument } from "@cantoo/pdf-lib";
import { mapValues } from "es-toolkit";
import { strToU8, zipSync } from "fflate";

import { BYTES_PER_MEGABYTE } from "../../domain/limits";
import { openPdfRenderer } from "../../functions/src/processing/documents/pdfRenderer";

/** An A4 page with a text layer, a JPEG that fills it, or both. */
type PageContent = { text?: string; image?: Uint8Array; fontSize?: number };

export async function buildPdf(
  pages: PageContent[],
  editPdf?: (pdf: PDFDocument) => void,
): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  for (const { text, image, fontSize = 12 } of pages) {
    const page = pdf.addPage();
    if (image) page.drawImage(await pdf.embedJpg(new Uint8Array(image)), page.getSize());
    const layout = { x: 60, y: 780, size: fontSize, lineHeight: fontSize * 1.4, maxWidth: 475 };
    // pdf-lib drops empty lines when it wraps text.
    if (text) page.drawText(text.replace(/^$/gm, " "), layout);
  }
  editPdf?.(pdf);
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

export function buildPasswordProtectedPdf(): Promise<Buffer> {
  return buildPdf([{ text: "Statement" }], (pdf) => pdf.encrypt({ userPassword: "secret" }));
}

/** Returns one page with more than `textLength` characters of tiny print. */
export function buildLongTextPdf(textLength: number): Promise<Buffer> {
  const lineLength = 2_000;
  return buildPdf([{ text: "a" }], (pdf) => {
    const { node } = pdf.getPage(0);
    const [fontName] = node.normalizedEntries().Font.keys();
    const line = `BT ${fontName} 0.1 Tf 60 700 Td (${"a".repeat(lineLength)}) Tj ET\n`;
    const content = pdf.context.flateStream(line.repeat(Math.ceil(textLength / lineLength)));
    node.addContentStream(pdf.context.register(content));
  });
}

/** Returns one page with a content stream of spaces, a thousand times the size of the file. */
export function buildHighlyCompressedPdf(streamMegabytes: number): Promise<Buffer> {
  const zlibHeader = Buffer.from([0x78, 0x9c]);
  // A flushed block is not final, so it can be repeated.
  const block = deflateRawSync(Buffer.alloc(BYTES_PER_MEGABYTE, " "), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const bytes = Buffer.concat([
    zlibHeader,
    ...Array(streamMegabytes).fill(block),
    deflateRawSync(""),
  ]);
  return buildPdf([{ text: "a" }], (pdf) => {
    const content = pdf.context.stream(bytes, { Filter: "FlateDecode" });
    pdf.getPage(0).node.addContentStream(pdf.context.register(content));
  });
}

/** Returns a JPEG of a printed page. It uses the fonts that PDFium ships, not the system's. */
export async function renderPrintedPage(text: string): Promise<Buffer> {
  const renderer = await openPdfRenderer(await buildPdf([{ text: `\n\n${text}`, fontSize: 20 }]));
  return renderer.renderPage(0, "display").finally(renderer.close);
}

export function buildParagraphXml(text: string): string {
  return `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;
}

/** `parts` maps the path of a part, such as "word/document.xml", to the XML inside its root. */
export function buildDocx(parts: Record<string, string>): Buffer {
  const namespace = "http://schemas.openxmlformats.org/wordprocessingml/2006/main";
  const files = mapValues(parts, (xml) =>
    strToU8(`<w:document xmlns:w="${namespace}">${xml}</w:document>`),
  );
  return Buffer.from(zipSync(files));
}
