import { partition } from "es-toolkit";

import type { CaptureDraft, CaptureKind } from "../../types/captureDraft";
import type { SourceFile } from "../../types/captureServices";
import type { CaptureContext } from "./captureContext";
import { isImageFile } from "./documentTypes";
import { hasDraftContent } from "./draftRepository";
import { importDocument } from "./importDocument";
import { addPages } from "./importPages";

type ImportResult = { drafts: CaptureDraft[]; errors: unknown[] };

/**
 * One image becomes a photo draft, several become one scan draft, and each other file becomes a
 * document draft. A refused file leaves nothing on disk and does not stop the others.
 */
export async function importFiles(
  context: CaptureContext,
  files: SourceFile[],
): Promise<ImportResult> {
  const result: ImportResult = { drafts: [], errors: [] };

  async function importIntoNewDraft(
    kind: CaptureKind,
    importContent: (draftId: string) => Promise<void>,
  ): Promise<void> {
    const draftId = context.drafts.createDraft(kind);
    await importContent(draftId).catch((error) => result.errors.push(error));
    const draft = context.drafts.getDraft(draftId);
    if (draft && hasDraftContent(draft)) result.drafts.push(draft);
    else await context.drafts.deleteDraft(draftId);
  }

  const [images, documents] = partition(files, isImageFile);
  if (images.length > 0) {
    const kind = images.length === 1 ? "photo" : "scan";
    await importIntoNewDraft(kind, (draftId) => addPages(context, draftId, images));
  }
  for (const file of documents) {
    await importIntoNewDraft("document", (draftId) => importDocument(context, draftId, file));
  }
  return result;
}
