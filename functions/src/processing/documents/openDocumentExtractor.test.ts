import { describe, expect, it } from "vitest";

import {
  MAX_DOCUMENT_OCR_PAGE_COUNT,
  MAX_DOCUMENT_PAGE_COUNT,
  MAX_DOCUMENT_TEXT_LENGTH,
  MAX_UNZIPPED_DOCX_BYTES,
} from "../../../../domain/limits";
import { DOCX_MIME, PDF_MIME, TXT_MIME } from "../../../../domain/media";
import {
  buildDocx,
  buildHighlyCompressedPdf,
  buildLongTextPdf,
  buildParagraphXml,
  buildPasswordProtectedPdf,
  buildPdf,
} from "../../../../tests/support/documentFixtures";
import { extractMedia } from "../../../../tests/support/extractMedia";
import { openDocumentExtractor } from "./openDocumentExtractor";

const OVERLONG_TEXT = "a".repeat(MAX_DOCUMENT_TEXT_LENGTH + 1);

function buildTextDocx(text: string) {
  return buildDocx({ "word/document.xml": buildParagraphXml(text) });
}

function buildCompoundFile(streamName: string) {
  return Buffer.concat([
    Buffer.from("d0cf11e0a1b11ae1", "hex"),
    Buffer.from(streamName, "utf16le"),
  ]);
}

/** Overwrites the uncompressed size that the ZIP's central directory declares for its only entry. */
function buildDocxDeclaringSize(sizeBytes: number) {
  const docx = buildTextDocx("Letter");
  docx.writeUInt32LE(sizeBytes, docx.lastIndexOf("PK\x01\x02") + 24);
  return docx;
}

describe("TXT", () => {
  it.each([
    ["macOS", "Café £4\nTea €2\n"],
    ["Windows", "\uFEFFCafé £4\r\nTea €2\r\n"],
    ["decomposed", "Cafe\u0301 £4\rTea €2"],
  ])("reads %s UTF-8 text", async (_name, content) => {
    const { sections } = await extractMedia(Buffer.from(content), TXT_MIME);

    expect(sections).toMatchObject([{ text: "Café £4\nTea €2", pageIndex: null }]);
  });

  it("accepts exactly MAX_DOCUMENT_TEXT_LENGTH characters", async () => {
    const { sections } = await extractMedia(Buffer.from(OVERLONG_TEXT.slice(1)), TXT_MIME);

    expect(sections.map(({ text }) => text).join("")).toHaveLength(MAX_DOCUMENT_TEXT_LENGTH);
  });
});

describe.each([
  {
    mime: PDF_MIME,
    cases: [
      ["a password", "password-protected", buildPasswordProtectedPdf],
      ["a truncated file", "damaged", async () => (await buildPdf([{}])).subarray(0, 90)],
      ["a web page", "named as a PDF but isn't", () => Buffer.from("<html>Sign in</html>")],
      ["an empty file", "named as a PDF but isn't", () => Buffer.alloc(0)],
      ["too many pages", "501 pages", () => buildPdf(Array(MAX_DOCUMENT_PAGE_COUNT + 1).fill({}))],
      [
        "too many scans",
        "101 scanned pages",
        () => buildPdf(Array(MAX_DOCUMENT_OCR_PAGE_COUNT + 1).fill({})),
      ],
      ["too much text", "2,000,000 characters", () => buildLongTextPdf(MAX_DOCUMENT_TEXT_LENGTH)],
      ["a 4 GB content stream", "unpacks to more", () => buildHighlyCompressedPdf(4_096)],
    ],
  },
  {
    mime: DOCX_MIME,
    cases: [
      ["a password", "password-protected", () => buildCompoundFile("EncryptedPackage")],
      ["a .doc file", "named as a DOCX", () => buildCompoundFile("WordDocument")],
      ["a spreadsheet", "named as a DOCX", () => buildDocx({ "xl/workbook.xml": "" })],
      ["a truncated file", "damaged", () => buildTextDocx("Letter").subarray(0, 90)],
      ["malformed XML", "damaged", () => buildTextDocx("<unclosed>")],
      ["an understated size", "damaged", () => buildDocxDeclaringSize(10)],
      ["a large archive", "200 MB", () => buildDocxDeclaringSize(MAX_UNZIPPED_DOCX_BYTES + 1)],
      ["too much text", "2,000,000 characters", () => buildTextDocx(OVERLONG_TEXT)],
    ],
  },
  {
    mime: TXT_MIME,
    cases: [
      ["Windows-1252", "UTF-8", () => Buffer.from("Café £4", "latin1")],
      ["UTF-16", "UTF-8", () => Buffer.from("\uFEFFTea", "utf16le")],
      ["UTF-16 without a byte order mark", "UTF-8", () => Buffer.from("Tea", "utf16le")],
      ["rich text", "named as a plain text file", () => Buffer.from("{\\rtf1\\ansi Tea}")],
      ["a PDF", "named as a plain text file", () => buildPdf([{}])],
      ["too much text", "2,000,000 characters", () => Buffer.from(OVERLONG_TEXT)],
    ],
  },
])("opening $mime", ({ mime, cases }) => {
  it.each(cases)("refuses %s with a message containing %j", async (_name, phrase, buildFile) => {
    await expect(openDocumentExtractor(await buildFile(), mime)).rejects.toMatchObject({
      userMessage: expect.stringContaining(phrase),
    });
  });
});
