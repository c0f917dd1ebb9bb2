import { range } from "es-toolkit";
import { describe, expect, it, vi } from "vitest";

import { MAX_SCAN_PAGE_COUNT } from "../../../domain/limits";
import { buildImages, createCaptureFixture } from "../../../tests/support/captureFixture";
import { addPages, insertPage, replacePage } from "./importPages";
import { removePage, rotatePage } from "./pageEdits";
import { buildPagePaths } from "./pageImages";

const FULL_SCAN_CONTENTS = range(MAX_SCAN_PAGE_COUNT).map(String);

describe("addPages", () => {
  it("resolves while the resize is still running", async () => {
    const { context } = await createCaptureFixture();
    vi.spyOn(context.imageEditor, "resizeImage").mockReturnValue(new Promise(() => undefined));
    const draftId = context.drafts.createDraft("scan");

    await addPages(context, draftId, buildImages(["a"]));
    await addPages(context, draftId, buildImages(["b"]));

    expect(context.drafts.getDraft(draftId)?.pages).toHaveLength(2);
  });

  it("decodes one image at a time", async () => {
    const { context, createScan } = await createCaptureFixture();
    const concurrentCounts: number[] = [];
    let activeCount = 0;
    vi.spyOn(context.imageEditor, "resizeImage").mockImplementation(async (uri) => {
      concurrentCounts.push(++activeCount);
      await new Promise(setImmediate);
      activeCount--;
      return { uri, width: 3, height: 4 };
    });

    await createScan(FULL_SCAN_CONTENTS);

    expect(Math.max(...concurrentCounts)).toBe(1);
  });

  it("deletes the source file, which holds the location data, after the resize", async () => {
    const { context, createScan } = await createCaptureFixture();

    const { id, pages } = await createScan(["a"]);

    const paths = buildPagePaths(context, id, pages[0].id);
    expect(await context.fileStore.getSizeBytes(paths.source)).toBeNull();
    expect(pages[0].imageSize).toEqual({ width: 1800, height: 2400 });
  });

  it("keeps the first 30 images and reports how many were omitted", async () => {
    const { context, saveAndReadFiles } = await createCaptureFixture();
    const draftId = context.drafts.createDraft("scan");

    const result = addPages(context, draftId, buildImages([...FULL_SCAN_CONTENTS, "x", "y"]));

    await expect(result).rejects.toMatchObject({
      userMessage: expect.stringContaining("up to 30 pages, so we left out 2 pictures"),
    });
    expect(await saveAndReadFiles(draftId)).toEqual(FULL_SCAN_CONTENTS);
  });

  it("refuses an image over MAX_IMAGE_PIXEL_COUNT", async () => {
    const { context } = await createCaptureFixture();
    const draftId = context.drafts.createDraft("photo");

    const result = addPages(context, draftId, [{ uri: "data:,a", pixelCount: 12_000 * 9_000 }]);

    await expect(result).rejects.toMatchObject({
      userMessage: expect.stringMatching(/108 megapixels.*up to 50/),
    });
  });

  it("accepts the output of a 50-megapixel sensor", async () => {
    const { context } = await createCaptureFixture();
    const draftId = context.drafts.createDraft("photo");

    await addPages(context, draftId, [{ uri: "data:,a", pixelCount: 8_192 * 6_144 }]);

    expect(context.drafts.getDraft(draftId)?.pages).toHaveLength(1);
  });
});

describe("replacePage", () => {
  it("replaces a page of a full scan at the same index", async () => {
    const { context, createScan, saveAndReadFiles } = await createCaptureFixture();
    const { id, pages } = await createScan(FULL_SCAN_CONTENTS);

    await replacePage(context, id, pages[1].id, { uri: "data:,retake" });

    expect(await saveAndReadFiles(id)).toEqual(["0", "retake", ...FULL_SCAN_CONTENTS.slice(2)]);
  });

  it("resets the rotation", async () => {
    const { context, createScan } = await createCaptureFixture();
    const { id, pages } = await createScan(["a"]);
    await rotatePage(context, id, pages[0].id);

    await replacePage(context, id, pages[0].id, { uri: "data:,retake" });

    expect(context.drafts.getDraft(id)?.pages[0].rotationDegrees).toBe(0);
  });

  it("keeps the previous page if the new image cannot be stored", async () => {
    const { context, createScan, saveAndReadFiles } = await createCaptureFixture();
    const { id, pages } = await createScan(["a"]);
    vi.spyOn(context.fileStore, "importFile").mockRejectedValueOnce(new Error("ENOSPC"));

    await expect(replacePage(context, id, pages[0].id, { uri: "data:,b" })).rejects.toThrow();

    expect(await saveAndReadFiles(id)).toEqual(["a"]);
  });
});

describe("insertPage", () => {
  it("refuses to restore a removed page as page 31", async () => {
    const { context, createScan } = await createCaptureFixture();
    const { id, pages } = await createScan(FULL_SCAN_CONTENTS);
    await removePage(context, id, pages[0].id);
    await addPages(context, id, buildImages(["x"]));

    await expect(insertPage(context, id, pages[0], 0)).rejects.toThrow("MAX_SCAN_PAGE_COUNT");
  });
});
