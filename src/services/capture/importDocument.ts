import { UserFacingError } from "../../../domain/errors";
import { assertFileSize } from "../../../domain/fileSize";
import { MAX_FILE_NAME_LENGTH } from "../../../domain/limits";
import { PDF_SIGNATURE } from "../../../domain/media";
import { sliceText } from "../../../domain/truncateText";
import type { SourceFile } from "../../types/captureServices";
import type { CaptureContext } from "./captureContext";
import { detectDocumentMime } from "./documentTypes";

export function buildDocumentPath({ drafts }: CaptureContext, draftId: string): string {
  return drafts.buildFilePath(draftId, "document");
}

/** Stores the file and then checks it, because pickers and other apps report unreliable sizes. */
export async function importDocument(
  context: CaptureContext,
  draftId: string,
  file: SourceFile,
): Promise<void> {
  const { fileStore, drafts } = context;
  const path = buildDocumentPath(context, draftId);
  await fileStore.importFile(file.uri, path);

  const sizeBytes = await fileStore.getSizeBytes(path);
  if (!sizeBytes) {
    throw new UserFacingError(
      `sizeBytes=${sizeBytes} for draftId=${draftId}`,
      "This file is empty. If it's still downloading, wait and choose it again.",
    );
  }
  const headerBytes = await fileStore.readBytes(path, 0, PDF_SIGNATURE.length);
  const mime = detectDocumentMime(file, String.fromCharCode(...headerBytes));
  assertFileSize(sizeBytes);
  const fileName = sliceText(file.name.trim(), MAX_FILE_NAME_LENGTH) || "Document";
  await drafts.updateDraft(draftId, () => ({ document: { fileName, mime, sizeBytes } }));
}
