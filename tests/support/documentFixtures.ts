import { mapValues } from "es-toolkit";
import { strToU8, zipSync } from "fflate";
import { PDFDocument, PDFHexString } from "pdf-lib";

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

/** pdf-lib cannot encrypt. A reader stops at this dictionary, which the empty password fails. */
export function buildPasswordProtectedPdf(): Promise<Buffer> {
  return buildPdf([{ text: "Statement" }], ({ context }) => {
    const hash = PDFHexString.of("ab".repeat(32));
    context.trailerInfo.ID = context.obj([hash, hash]);
    context.trailerInfo.Encrypt = context.register(
      context.obj({ Filter: "Standard", V: 1, R: 2, O: hash, U: hash, P: -1 }),
    );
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
