import { randomUUID } from "node:crypto";

import { onTestFinished } from "vitest";

import { createFakeCaptureServices } from "../../dev/fakes/createFakeCaptureServices";
import { createFakeLibraryServices } from "../../dev/fakes/createFakeLibraryServices";
import { createCaptureContext } from "../../src/services/capture/captureContext";
import { recoverDrafts, saveDraft } from "../../src/services/capture/draftLifecycle";
import { addPages } from "../../src/services/capture/importPages";
import { openLibrary } from "../../src/services/library/openLibrary";
import { buildUserPath } from "../../src/services/userStorage";

const USER_ID = "user-1";

export function buildImages(contents: string[]) {
  return contents.map((content) => ({ uri: `data:,${content}` }));
}

/** The capture services on the real library, with in-memory storage and the fake image editor. */
export async function createCaptureFixture() {
  const services = { ...createFakeLibraryServices(), ...createFakeCaptureServices() };
  const library = await openLibrary(services, USER_ID);
  onTestFinished(() => library.close());
  const dependencies = { ...services, memories: library.memories, createId: randomUUID };
  const context = createCaptureContext(dependencies, USER_ID);

  return {
    context,
    library,
    listDraftDirectories: () =>
      services.fileStore.listDirectory(buildUserPath(USER_ID, "captureDrafts")),

    /** Resolves when every page has been resized. */
    async createScan(pageContents: string[]) {
      const draftId = context.drafts.createDraft("scan");
      await addPages(context, draftId, buildImages(pageContents));
      await context.imageMutex.waitForUnlock();
      return context.drafts.getDraft(draftId)!;
    },

    /** Returns the context of a new launch on the same storage. */
    async restartApp(userId = USER_ID) {
      const newContext = createCaptureContext(dependencies, userId);
      await recoverDrafts(newContext);
      return newContext;
    },

    /** Returns the content of the saved memory's files, in order. */
    async saveAndReadFiles(draftId: string, savingContext = context) {
      await saveDraft(savingContext, draftId, { title: "", area: "none" });
      const content = await library.memories.getMemoryContent(draftId);
      const paths = await library.mediaCache.getOriginalPaths(content!.memory);
      return Promise.all(paths.map((path) => services.fileStore.readText(path)));
    },
  };
}
