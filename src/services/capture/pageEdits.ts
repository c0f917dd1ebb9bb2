import type { DraftPage } from "../../types/captureDraft";
import type { CaptureContext } from "./captureContext";

export function updatePage(
  { drafts }: CaptureContext,
  draftId: string,
  pageId: string,
  buildChanges: (page: DraftPage) => Partial<DraftPage>,
): Promise<void> {
  return drafts.updateDraft(draftId, ({ pages }) => ({
    pages: pages.map((page) => (page.id === pageId ? { ...page, ...buildChanges(page) } : page)),
  }));
}

/** Rotates by 90 degrees clockwise. */
export function rotatePage(
  context: CaptureContext,
  draftId: string,
  pageId: string,
): Promise<void> {
  return updatePage(context, draftId, pageId, ({ rotationDegrees }) => ({
    rotationDegrees: (rotationDegrees + 90) % 360,
  }));
}

export function movePage(
  { drafts }: CaptureContext,
  draftId: string,
  fromIndex: number,
  toIndex: number,
): Promise<void> {
  return drafts.updateDraft(draftId, (draft) => {
    const pages = [...draft.pages];
    const movedPages = pages.splice(fromIndex, 1);
    pages.splice(toIndex, 0, ...movedPages);
    return { pages };
  });
}

/** The page's files stay until the draft is deleted, so that `insertPage` can undo this. */
export function removePage(
  { drafts }: CaptureContext,
  draftId: string,
  pageId: string,
): Promise<void> {
  return drafts.updateDraft(draftId, ({ pages }) => ({
    pages: pages.filter(({ id }) => id !== pageId),
  }));
}
