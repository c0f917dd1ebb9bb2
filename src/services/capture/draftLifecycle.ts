import { invariant } from "es-toolkit";

import { UserFacingError } from "../../../domain/errors";
import { JPEG_MIME } from "../../../domain/media";
import type { CaptureDraft, DraftDetails } from "../../types/captureDraft";
import type { NewMediaMemory } from "../../types/library";
import type { CaptureContext } from "./captureContext";
import { hasDraftContent } from "./draftRepository";
import { buildDocumentPath } from "./importDocument";
import { renderPage, resizePendingPages } from "./pageImages";

type DraftMedia = Pick<NewMediaMemory, "mime" | "sourcePaths" | "fileName">;

// Above the default of 0, so that a discard does not wait for the queued pages.
const DISCARD_PRIORITY = 1;

/** Creates the memory `draftId` and deletes the draft. If it rejects, the draft is intact. */
export async function saveDraft(
  context: CaptureContext,
  draftId: string,
  { title, area }: DraftDetails,
): Promise<void> {
  await resizePendingPages(context, draftId);
  const draft = context.drafts.getDraft(draftId);
  invariant(draft && hasDraftContent(draft), `draftId=${draftId} has no content`);
  await context.memories.createMediaMemory({
    id: draftId,
    kind: draft.kind,
    title: title || null,
    area,
    ...(await buildDraftMedia(context, draft)),
  });
  await discardDraft(context, draftId);
}

/** Waits for the page being resized, which would otherwise recreate the directory. Never rejects. */
export async function discardDraft(context: CaptureContext, draftId: string): Promise<void> {
  await context.imageMutex
    .runExclusive(() => context.drafts.deleteDraft(draftId), DISCARD_PRIORITY)
    .catch((error) => context.errorReporter.reportError(error));
}

/** Loads the drafts that an earlier launch left. One that cannot be read stays on disk. */
export async function recoverDrafts(context: CaptureContext): Promise<void> {
  for (const draftId of await context.drafts.listUnloadedDraftIds()) {
    await recoverDraft(context, draftId).catch((error) => context.errorReporter.reportError(error));
  }
}

async function recoverDraft({ drafts, memories }: CaptureContext, draftId: string): Promise<void> {
  const draft = await drafts.readManifest(draftId);
  const isSaved = (await memories.getMemoryContent(draftId)) !== null;
  if (draft && hasDraftContent(draft) && !isSaved) drafts.addDraft(draft);
  else await drafts.deleteDraft(draftId);
}

async function buildDraftMedia(context: CaptureContext, draft: CaptureDraft): Promise<DraftMedia> {
  if (draft.document) {
    const { mime, fileName } = draft.document;
    return { mime, fileName, sourcePaths: [buildDocumentPath(context, draft.id)] };
  }
  const sourcePaths: string[] = [];
  for (const [pageIndex, { imageSize, ...page }] of draft.pages.entries()) {
    if (!imageSize) throw createUnreadablePageError(draft, pageIndex);
    sourcePaths.push(await renderPage(context, draft.id, { ...page, imageSize }));
  }
  return { mime: JPEG_MIME, sourcePaths };
}

function createUnreadablePageError(draft: CaptureDraft, pageIndex: number): UserFacingError {
  return new UserFacingError(
    `pageIndex=${pageIndex} of draftId=${draft.id} could not be resized`,
    draft.kind === "scan"
      ? `Page ${pageIndex + 1} couldn't be opened. Retake or remove it, then save.`
      : "This picture couldn't be opened. Retake it, then save.",
  );
}
