import { describe, expect, it } from "vitest";

import {
  BYTES_PER_MEGABYTE,
  MAX_FILE_NAME_LENGTH,
  MAX_FILE_SIZE_BYTES,
} from "../../../domain/limits";
import { DOCX_MIME, PDF_MIME, TXT_MIME } from "../../../domain/media";
import { createCaptureFixture } from "../../../tests/support/captureFixture";
import { importFiles } from "./importFiles";

const GENERIC_MIME = "application/octet-stream";

function buildFile(name: string, mime: string, content: string | ArrayBuffer = "content") {
  return { name, mime, uri: URL.createObjectURL(new Blob([content])) };
}

describe("importFiles", () => {
  it.each([
    ["Policy.PDF", GENERIC_MIME, "content", PDF_MIME],
    ["letter.docx", "application/zip", "content", DOCX_MIME],
    ["notes.txt", "", "content", TXT_MIME],
    ["Minutes 12.03", DOCX_MIME, "content", DOCX_MIME],
    ["README", "text/plain; charset=utf-8", "content", TXT_MIME],
    ["statement.aspx", GENERIC_MIME, "%PDF-1.7", PDF_MIME],
  ])("detects the type of name=%s with mime=%s", async (name, mime, content, expectedMime) => {
    const { context } = await createCaptureFixture();

    const { drafts } = await importFiles(context, [buildFile(name, mime, content)]);

    expect(drafts).toMatchObject([{ document: { fileName: name, mime: expectedMime } }]);
  });

  it.each([
    ["budget.xlsx", GENERIC_MIME, 10, "can't read XLSX files"],
    ["letter.doc", "application/msword", 10, "can't read DOC files"],
    ["logo.svg", "image/svg+xml", 10, "can't read SVG files"],
    ["download", GENERIC_MIME, 10, "can't read this type of file"],
    ["empty.pdf", PDF_MIME, 0, "This file is empty."],
    ["40.pdf", PDF_MIME, 40 * BYTES_PER_MEGABYTE, "This file is 40 MB. Files can be up to 25 MB."],
    ["25.pdf", PDF_MIME, MAX_FILE_SIZE_BYTES + 1, "This file is 25.1 MB."],
  ])("refuses name=%s and keeps no file", async (name, mime, sizeBytes, expectedMessage) => {
    const { context, listDraftDirectories } = await createCaptureFixture();

    const result = await importFiles(context, [buildFile(name, mime, new ArrayBuffer(sizeBytes))]);

    expect(result).toMatchObject({
      drafts: [],
      errors: [{ userMessage: expect.stringContaining(expectedMessage) }],
    });
    expect(await listDraftDirectories()).toEqual([]);
  });

  it("accepts a file of exactly MAX_FILE_SIZE_BYTES", async () => {
    const { context } = await createCaptureFixture();
    const file = buildFile("manual.pdf", PDF_MIME, new ArrayBuffer(MAX_FILE_SIZE_BYTES));

    expect((await importFiles(context, [file])).drafts).toHaveLength(1);
  });

  it("truncates the file name to MAX_FILE_NAME_LENGTH", async () => {
    const { context } = await createCaptureFixture();

    const { drafts } = await importFiles(context, [buildFile(`${"a".repeat(300)}.txt`, "")]);

    expect(drafts[0].document?.fileName).toHaveLength(MAX_FILE_NAME_LENGTH);
  });

  it("creates a photo from one image", async () => {
    const { context } = await createCaptureFixture();

    const { drafts } = await importFiles(context, [buildFile("IMG_1.HEIC", GENERIC_MIME)]);

    expect(drafts).toMatchObject([{ kind: "photo" }]);
  });

  it("creates one scan from several images, in order", async () => {
    const { context, saveAndReadFiles } = await createCaptureFixture();
    const files = [buildFile("2", "image/png", "a"), buildFile("1", "image/jpeg", "b")];

    const { drafts } = await importFiles(context, files);

    expect(drafts).toMatchObject([{ kind: "scan" }]);
    expect(await saveAndReadFiles(drafts[0].id)).toEqual(["a", "b"]);
  });

  it("imports the remaining files after a refusal", async () => {
    const { context, saveAndReadFiles } = await createCaptureFixture();
    const files = [buildFile("a.zip", "application/zip"), buildFile("b.txt", TXT_MIME, "text")];

    const { drafts, errors } = await importFiles(context, files);

    expect(errors).toHaveLength(1);
    expect(await saveAndReadFiles(drafts[0].id)).toEqual(["text"]);
  });
});
