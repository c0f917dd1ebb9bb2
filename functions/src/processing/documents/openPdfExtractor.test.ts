import { degrees, PDFName, PDFString } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { MAX_DOCUMENT_OCR_PAGE_COUNT } from "../../../../domain/limits";
import { PDF_MIME } from "../../../../domain/media";
import { buildPdf, renderPrintedPage } from "../../../../tests/support/documentFixtures";
import { extractMedia } from "../../../../tests/support/extractMedia";
import { recognizePage } from "../ocr/recognizePage";
import { openPdfExtractor } from "./openPdfExtractor";

async function extractPageTexts(pdf: Buffer) {
  const { sections } = await extractMedia(pdf, PDF_MIME);
  return sections.map((section) => section.text);
}

describe("text layer", () => {
  it("returns each page's text with its page index", async () => {
    const pdf = await buildPdf([{ text: "Rent is £950" }, { text: "Café: 12 €" }]);

    const { sections } = await extractMedia(pdf, PDF_MIME);

    expect(sections).toMatchObject([
      { pageIndex: 0, text: "Rent is £950", isUnclear: false },
      { pageIndex: 1, text: "Café: 12 €", isUnclear: false },
    ]);
  });

  it("reads a file whose password only restricts editing", async () => {
    const pdf = await buildPdf([{ text: "Statement" }], (document) =>
      document.encrypt({ ownerPassword: "secret" }),
    );

    expect(await extractPageTexts(pdf)).toEqual(["Statement"]);
  });

  it("gives each line a span and separates paragraphs with a blank line", async () => {
    const text = "Dear parent,\n\nThe trip is on Friday\nand costs 40.";

    const { sections } = await extractMedia(await buildPdf([{ text }]), PDF_MIME);

    expect(sections[0].text).toBe(text);
    expect(sections[0].spans.map(({ start, end }) => text.slice(start, end))).toEqual(
      text.split(/\n+/),
    );
  });

  it("reads one column after the other", async () => {
    const pdf = await buildPdf([{ text: "Left one\nLeft two" }], (document) =>
      document
        .getPage(0)
        .drawText("Right one\nRight two", { x: 320, y: 780, size: 12, lineHeight: 17 }),
    );

    expect(await extractPageTexts(pdf)).toEqual(["Left one\nLeft two\nRight one\nRight two"]);
  });

  it.each([0, 90, 180])("puts the quad around the printed line at rotation=%i", async (angle) => {
    const pdf = await buildPdf([{ text: "Policy number 4471" }], (document) =>
      document.getPage(0).setRotation(degrees(angle)),
    );

    const { units, sections } = await extractMedia(pdf, PDF_MIME);

    const image = sharp(units[0].pageImage);
    const { width, height } = await image.metadata();
    const { info } = await image.trim({ threshold: 80 }).toBuffer({ resolveWithObject: true });
    const xs = sections[0].spans[0].quad.map(([x]) => x);
    const ys = sections[0].spans[0].quad.map(([, y]) => y);
    expect(Math.min(...xs)).toBeCloseTo(-info.trimOffsetLeft / width, 2);
    expect(Math.max(...xs)).toBeCloseTo((info.width - info.trimOffsetLeft) / width, 2);
    expect(Math.min(...ys)).toBeCloseTo(-info.trimOffsetTop / height, 2);
    expect(Math.max(...ys)).toBeCloseTo((info.height - info.trimOffsetTop) / height, 2);
  });
});

it("draws text whose font is neither embedded nor installed", async () => {
  const pdf = await buildPdf([{}], (document) => {
    const [{ context }, { node }] = [document, document.getPage(0)];
    const font = context.obj({ Type: "Font", Subtype: "TrueType", BaseFont: "Uninstalled" });
    node.setFontDictionary(PDFName.of("F1"), context.register(font));
    node.addContentStream(context.register(context.stream("BT /F1 40 Tf 60 700 Td (Rent) Tj ET")));
  });

  const { units } = await extractMedia(pdf, PDF_MIME);

  expect((await recognizePage(units[0].pageImage)).text).toContain("Rent");
});

describe("form values", () => {
  it("puts each value on the line of its label", async () => {
    const pdf = await buildPdf(
      [{ text: "Child:\nLunch:\nMay swim\nMay walk home" }],
      (document) => {
        const [form, page] = [document.getForm(), document.getPage(0)];
        const nameField = form.createTextField("name");
        nameField.setText("Noor Haddad");
        nameField.addToPage(page, { x: 120, y: 776, width: 150, height: 14 });
        const lunchField = form.createDropdown("lunch");
        lunchField.setOptions(["Hot", "Packed"]);
        lunchField.select("Packed");
        lunchField.addToPage(page, { x: 120, y: 759, width: 150, height: 14 });
        form.createCheckBox("swim").addToPage(page, { x: 44, y: 745, width: 10, height: 10 });
        form.createCheckBox("walk").addToPage(page, { x: 44, y: 728, width: 10, height: 10 });
        form.getCheckBox("swim").check();
      },
    );

    expect(await extractPageTexts(pdf)).toEqual([
      "Child: Noor Haddad\nLunch: Packed\n☑ May swim\n☐ May walk home",
    ]);
  });

  it("includes text typed with a markup tool", async () => {
    const pdf = await buildPdf([{ text: "Meter reading:" }], (document) => {
      const annotation = {
        Subtype: "FreeText",
        Rect: [160, 775, 260, 791],
        Contents: PDFString.of("40213"),
      };
      document.getPage(0).node.set(PDFName.of("Annots"), document.context.obj([annotation]));
    });

    expect(await extractPageTexts(pdf)).toEqual(["Meter reading: 40213"]);
  });
});

describe("scanned pages", () => {
  it("reads a page without a text layer by OCR", async () => {
    const image = await renderPrintedPage("Boiler service on 14 March");

    const texts = await extractPageTexts(await buildPdf([{ text: "Cover letter" }, { image }]));

    expect(texts).toEqual(["Cover letter", "Boiler service on 14 March"]);
  });

  it("reads a scan whose text layer is only a stamp", async () => {
    const image = await renderPrintedPage("Boiler service on 14 March");

    const [text] = await extractPageTexts(await buildPdf([{ image, text: "Scanned copy" }]));

    expect(text).toContain("Boiler service on 14 March");
  });

  it.each([
    ["pages that need OCR", {}, { text: "Scanned copy", isUnclear: true }],
    ["slides", { text: "Slide" }, { text: expect.stringContaining("Appendix"), isUnclear: false }],
  ])("applies the OCR limit to a stamped scan after 100 %s", async (_name, page, expected) => {
    const stampedScan = { image: await renderPrintedPage("Appendix"), text: "Scanned copy" };
    const earlierPages = Array(MAX_DOCUMENT_OCR_PAGE_COUNT).fill(page);
    const extractor = await openPdfExtractor(await buildPdf([...earlierPages, stampedScan]));

    const unit = await extractor.extractUnit(earlierPages.length).finally(extractor.close);

    expect(unit.sections).toMatchObject([expected]);
  });
});
