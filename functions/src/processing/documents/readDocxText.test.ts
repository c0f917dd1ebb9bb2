import { expect, it } from "vitest";

import { buildDocx, buildParagraphXml } from "../../../../tests/support/documentFixtures";
import { readDocxText } from "./readDocxText";

function readBodyText(xml: string) {
  return readDocxText(buildDocx({ "word/document.xml": xml }));
}

it("reads headers, body, footnotes and footers in order, and a repeated header once", async () => {
  const docx = buildDocx({
    "word/footer1.xml": buildParagraphXml("Footer"),
    "word/footnotes.xml": buildParagraphXml("Footnote"),
    "word/document.xml": buildParagraphXml("Body"),
    "word/header1.xml": buildParagraphXml("Header"),
    "word/header2.xml": buildParagraphXml("Header"),
  });

  expect(await readDocxText(docx)).toBe("Header\n\nBody\n\nFootnote\n\nFooter");
});

it("keeps a table row on one line", async () => {
  const labelCell = "<w:tc><w:p><w:r><w:t>Coach</w:t><w:br/><w:t>hire</w:t></w:r></w:p></w:tc>";
  const row = `<w:tr>${labelCell}<w:tc>${buildParagraphXml("£12")}</w:tc></w:tr>`;

  expect(await readBodyText(`<w:tbl>${row}${row}</w:tbl>`)).toBe(
    "Coach hire\t£12\nCoach hire\t£12",
  );
});

it("reads a text box once, after the sentence that anchors it", async () => {
  const textBox = `<w:txbxContent>${buildParagraphXml("Bring boots")}</w:txbxContent>`;
  const drawing = `<mc:Choice>${textBox}</mc:Choice><mc:Fallback>${textBox}</mc:Fallback>`;

  const text = await readBodyText(`<w:p><w:t>We leave </w:t>${drawing}<w:t>at 9.</w:t></w:p>`);

  expect(text).toBe("We leave at 9.\n\nBring boots");
});

it("leaves out tracked deletions, moved text and field codes", async () => {
  const text = await readBodyText(`<w:p>
    <w:t>Take </w:t>
    <w:del><w:delText>15</w:delText></w:del>
    <w:moveFrom><w:t>daily</w:t></w:moveFrom>
    <w:instrText>PAGE</w:instrText>
    <w:ins><w:t>1</w:t><w:noBreakHyphen/><w:t>2 ml</w:t></w:ins>
  </w:p>`);

  expect(text).toBe("Take 1-2 ml");
});

it("decodes characters that straddle stream chunks", async () => {
  const text = "€5".repeat(50_000);

  expect(await readBodyText(buildParagraphXml(text))).toBe(text);
});
