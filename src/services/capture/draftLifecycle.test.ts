import { describe, expect, it, vi } from "vitest";

import { buildImages, createCaptureFixture } from "../../../tests/support/captureFixture";
import { discardDraft, saveDraft } from "./draftLifecycle";
import { addPages } from "./importPages";
import { movePage, rotatePage, updatePage } from "./pageEdits";

describe("saveDraft", () => {
  it("creates the memory and deletes the draft", async () => {
    const { context, library, createScan, listDraftDirectories } = await createCaptureFixture();
    const { id } = await createScan(["a", "b"]);

    await saveDraft(context, id, { title: "Trip letter", area: "school" });

    expect((await library.memories.getMemoryContent(id))?.memory).toMatchObject({
      kind: "scan",
      title: "Trip letter",
      area: "school",
      mediaMime: "image/jpeg",
    });
    expect(await listDraftDirectories()).toEqual([]);
  });

  it("encodes only the edited page again, with its crop and rotation", async () => {
    const { context, createScan, saveAndReadFiles } = await createCaptureFixture();
    const transformImage = vi
      .spyOn(context.imageEditor, "transformImage")
      .mockResolvedValue({ uri: "data:,edited", width: 1, height: 1 });
    const { id, pages } = await createScan(["a", "b"]);
    const crop = { top: 0.25, right: 0, bottom: 0, left: 0.5 };
    await updatePage(context, id, pages[1].id, () => ({ crop }));
    await rotatePage(context, id, pages[1].id);

    expect(await saveAndReadFiles(id)).toEqual(["a", "edited"]);
    const expectedRect = { originX: 900, originY: 600, width: 900, height: 1800 };
    expect(transformImage).toHaveBeenCalledWith(expect.any(String), expectedRect, 90);
  });

  it("retries a failed resize", async () => {
    const { context, createScan, saveAndReadFiles } = await createCaptureFixture();
    vi.spyOn(context.imageEditor, "resizeImage").mockRejectedValueOnce(new Error("ENOSPC"));
    const { id, pages } = await createScan(["a", "b"]);

    expect(pages.map((page) => page.hasResizeFailed)).toEqual([true, false]);
    expect(await saveAndReadFiles(id)).toEqual(["a", "b"]);
  });

  it("names the page that cannot be decoded", async () => {
    const { context, createScan, saveAndReadFiles } = await createCaptureFixture();
    const { id } = await createScan(["a"]);
    vi.spyOn(context.imageEditor, "resizeImage").mockRejectedValue(new Error("invalid image"));
    await addPages(context, id, buildImages(["b"]));

    await expect(saveAndReadFiles(id)).rejects.toMatchObject({
      userMessage: expect.stringContaining("Page 2 couldn't be opened"),
    });
  });

  it("keeps the draft on disk if the memory cannot be created", async () => {
    const { library, createScan, restartApp, saveAndReadFiles } = await createCaptureFixture();
    const { id } = await createScan(["a", "b"]);
    vi.spyOn(library.memories, "createMediaMemory").mockRejectedValueOnce(new Error("ENOSPC"));

    await expect(saveAndReadFiles(id)).rejects.toThrow("ENOSPC");

    expect(await saveAndReadFiles(id, await restartApp())).toEqual(["a", "b"]);
  });

  it("includes a change whose manifest write failed", async () => {
    const { context, createScan, saveAndReadFiles } = await createCaptureFixture();
    const { id } = await createScan(["a", "b"]);
    vi.spyOn(context.fileStore, "writeText").mockRejectedValueOnce(new Error("ENOSPC"));

    await expect(movePage(context, id, 0, 1)).rejects.toThrow("ENOSPC");

    expect(await saveAndReadFiles(id)).toEqual(["b", "a"]);
  });
});

describe("discardDraft", () => {
  it("leaves no file when resizes are still queued", async () => {
    const { context, listDraftDirectories } = await createCaptureFixture();
    const draftId = context.drafts.createDraft("scan");
    await addPages(context, draftId, buildImages(["a", "b", "c"]));
    expect(context.imageMutex.isLocked()).toBe(true);

    await discardDraft(context, draftId);
    await context.imageMutex.waitForUnlock();

    expect(await listDraftDirectories()).toEqual([]);
  });
});

describe("recoverDrafts", () => {
  it("restores the pages with their order and edits", async () => {
    const { context, createScan, restartApp, saveAndReadFiles } = await createCaptureFixture();
    const { id, pages } = await createScan(["a", "b", "c"]);
    await movePage(context, id, 2, 0);
    await rotatePage(context, id, pages[0].id);

    const newContext = await restartApp();

    expect(newContext.drafts.getDrafts()).toEqual(context.drafts.getDrafts());
    expect(await saveAndReadFiles(id, newContext)).toEqual(["c", "a", "b"]);
  });

  it("restores pages whose resize was interrupted", async () => {
    const { context, restartApp, saveAndReadFiles } = await createCaptureFixture();
    vi.spyOn(context.imageEditor, "resizeImage").mockReturnValueOnce(new Promise(() => undefined));
    const draftId = context.drafts.createDraft("scan");
    await addPages(context, draftId, buildImages(["a", "b"]));

    expect(await saveAndReadFiles(draftId, await restartApp())).toEqual(["a", "b"]);
  });

  it("deletes a draft whose memory already exists", async () => {
    const fixture = await createCaptureFixture();
    const { id } = await fixture.createScan(["a"]);
    vi.spyOn(fixture.context.drafts, "deleteDraft").mockRejectedValueOnce(new Error("EIO"));
    await fixture.saveAndReadFiles(id);

    expect((await fixture.restartApp()).drafts.getDrafts()).toEqual([]);
    expect(await fixture.listDraftDirectories()).toEqual([]);
  });

  it("keeps a draft whose manifest cannot be read, and restores the others", async () => {
    const { context, createScan, restartApp, listDraftDirectories } = await createCaptureFixture();
    const invalidDraft = await createScan(["a"]);
    const validDraft = await createScan(["b"]);
    await context.fileStore.writeText(
      context.drafts.buildFilePath(invalidDraft.id, "draft.json"),
      "{",
    );

    expect((await restartApp()).drafts.getDrafts()).toEqual([validDraft]);
    expect(await listDraftDirectories()).toContain(invalidDraft.id);
  });

  it("does not restore the drafts of another user", async () => {
    const { createScan, restartApp } = await createCaptureFixture();
    await createScan(["a"]);

    expect((await restartApp("user-2")).drafts.getDrafts()).toEqual([]);
  });
});
