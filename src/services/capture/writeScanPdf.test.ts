import { PDFDocument } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { createInMemoryFileStore } from "../../../dev/fakes/blobFileStore";
import { writeScanPdf } from "./writeScanPdf";

function createJpeg(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "white" } })
    .jpeg()
    .toBuffer();
}

async function convertToPdf(jpegs: Buffer[], fileStore = createInMemoryFileStore()) {
  for (const [index, jpeg] of jpegs.entries()) await fileStore.appendBytes(`${index}.jpg`, jpeg);
  const pagePaths = jpegs.map((_, index) => `${index}.jpg`);
  await writeScanPdf(fileStore, pagePaths, "scan.pdf");
  const sizeBytes = await fileStore.getSizeBytes("scan.pdf");
  return Buffer.from(await fileStore.readBytes("scan.pdf", 0, sizeBytes!));
}

async function readPageSizes(pdfBytes: Buffer) {
  const pages = (await PDFDocument.load(pdfBytes)).getPages();
  return pages.map((page) => [Math.round(page.getWidth()), Math.round(page.getHeight())]);
}

describe("writeScanPdf", () => {
  it("writes one page per JPEG, in order and with its aspect ratio", async () => {
    const pdfBytes = await convertToPdf([await createJpeg(30, 40), await createJpeg(60, 30)]);

    expect(await readPageSizes(pdfBytes)).toEqual([
      [595, 794],
      [1191, 595],
    ]);
  });

  it("limits the page of a very long image to 14,400 points", async () => {
    const pdfBytes = await convertToPdf([await createJpeg(10, 1000)]);

    expect(await readPageSizes(pdfBytes)).toEqual([[144, 14_400]]);
  });

  it("embeds the JPEG bytes unchanged", async () => {
    const jpeg = await createJpeg(30, 40);

    expect((await convertToPdf([jpeg])).includes(jpeg)).toBe(true);
  });

  it("replaces an existing file at outputPath", async () => {
    const fileStore = createInMemoryFileStore();
    await fileStore.writeText("scan.pdf", "previous content");

    const pdfBytes = await convertToPdf([await createJpeg(30, 40)], fileStore);

    expect(pdfBytes.toString("latin1")).toMatch(/^%PDF-/);
  });
});
