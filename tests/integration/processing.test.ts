// Runs the emulated triggers, task queue and models end to end.
import { expect, it } from "vitest";

import { COLLECTIONS } from "../../domain/collections";
import { DOCX_MIME, JPEG_MIME, PDF_MIME, TXT_MIME } from "../../domain/media";
import { buildCorrectionId } from "../../domain/textSection";
import {
  buildDocx,
  buildParagraphXml,
  buildPasswordProtectedPdf,
  buildPdf,
  renderPrintedPage,
} from "../support/documentFixtures";
import { functionServices } from "./support/functionServices";
import {
  createMemory,
  listMemoryContent,
  readChunkText,
  requestProcessing,
  waitUntilProcessed,
} from "./support/memories";

async function processMedia(kind: string, mime: string, files: Buffer[]) {
  const { id } = await createMemory({ kind }, { mime, files });
  return waitUntilProcessed(id);
}

it("replaces a note's chunks after an edit", async () => {
  const memory = await createMemory({ body: "The school trip costs 40 on Friday" });
  await waitUntilProcessed(memory.id);

  await requestProcessing(memory.id, { body: "The school trip costs 45 on Monday" });

  expect(await waitUntilProcessed(memory.id, 2)).toMatchObject({ status: "ready" });
  expect(await readChunkText(memory)).toBe("The school trip costs 45 on Monday");
});

it("reads the pages of a scan and stores its thumbnail", async () => {
  const pages = [await renderPrintedPage("Parents evening"), await renderPrintedPage("Room 12")];

  const memory = await processMedia("scan", JPEG_MIME, pages);

  expect(memory).toMatchObject({
    status: "ready",
    extractedText: "Parents evening\n\nRoom 12",
    pageCount: 2,
    progress: null,
  });
  expect(await listMemoryContent(memory)).toContain("thumbnail");
});

it("makes a photo without text ready", async () => {
  const memory = await processMedia("photo", JPEG_MIME, [await renderPrintedPage("")]);

  expect(memory).toMatchObject({ status: "ready", extractedText: "", pageCount: 1 });
});

it("stores a PDF's text, chunks and page images, and keeps no checkpoints", async () => {
  const pdf = await buildPdf([{ text: "Tenancy agreement" }, { text: "The deposit is £900." }]);

  const memory = await processMedia("document", PDF_MIME, [pdf]);

  expect(memory).toMatchObject({ status: "ready", pageCount: 2 });
  expect(new Set(await listMemoryContent(memory))).toEqual(
    new Set([
      ...memory.mediaIds,
      "page-0",
      "page-1",
      "thumbnail",
      "mediaFiles",
      "textParts",
      "chunks",
    ]),
  );
});

it("reads a DOCX document, which has no pages", async () => {
  const docx = buildDocx({ "word/document.xml": buildParagraphXml("Kit list") });

  const memory = await processMedia("document", DOCX_MIME, [docx]);

  expect(memory).toMatchObject({ status: "ready", extractedText: "Kit list", pageCount: null });
});

it("embeds a correction, and keeps it after Retry", async () => {
  const memory = await processMedia("document", TXT_MIME, [Buffer.from("Give 15 ml at night.")]);
  const id = buildCorrectionId(memory.id, 0);

  await functionServices.firestore.doc(`${COLLECTIONS.corrections}/${id}`).set({
    id,
    userId: memory.userId,
    createdAt: 1,
    updatedAt: 1,
    deletedAt: null,
    memoryId: memory.id,
    sectionIndex: 0,
    text: "Give 1.5 ml at night.",
  });
  await waitUntilProcessed(memory.id, 2);
  await requestProcessing(memory.id);
  await waitUntilProcessed(memory.id, 3);

  expect(await readChunkText(memory)).toBe("Give 1.5 ml at night.");
});

it("fails a password-protected PDF without Retry and keeps the original", async () => {
  const memory = await processMedia("document", PDF_MIME, [await buildPasswordProtectedPdf()]);

  expect(memory).toMatchObject({ status: "failed", failedStep: null });
  expect(memory.errorMessage).toContain("password-protected");
  expect(await listMemoryContent(memory)).toEqual([...memory.mediaIds, "mediaFiles"]);
});

it("names the damaged page of a scan", async () => {
  const pages = [await renderPrintedPage(""), Buffer.from("not an image")];

  const memory = await processMedia("scan", JPEG_MIME, pages);

  expect(memory).toMatchObject({ status: "failed", failedStep: null });
  expect(memory.errorMessage).toMatch(/^Page 2: .*damaged/);
});

it("fails at the upload step when a file is missing", async () => {
  const { id } = await createMemory({ kind: "photo", mediaMime: JPEG_MIME, mediaIds: ["missing"] });

  expect(await waitUntilProcessed(id)).toMatchObject({ status: "failed", failedStep: "upload" });
});
