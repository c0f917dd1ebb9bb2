import { invariant } from "es-toolkit";

import { buildFileBaseName } from "../../../domain/fileName";
import { FILE_EXTENSIONS, PDF_MIME, type MediaMime } from "../../../domain/media";
import type { MemorySummary } from "../../../domain/memorySummary";
import type { MediaCache } from "../../types/library";
import type { ShareSheet } from "../../types/services";
import type { FileStore } from "../../types/storage";
import { writeScanPdf } from "../capture/writeScanPdf";
import { buildUserPath } from "../userStorage";

type ShareServices = { mediaCache: MediaCache; fileStore: FileStore; shareSheet: ShareSheet };

/** Shares a photo, document or recording as it was captured. */
export async function shareOriginal(
  services: ShareServices,
  summary: MemorySummary,
): Promise<void> {
  const [path] = await services.mediaCache.getOriginalPaths(summary);
  invariant(path && summary.mediaMime, `memoryId=${summary.id} has no media`);
  await shareNamedFile(services, summary, path, summary.mediaMime);
}

export async function shareScanAsPdf(
  services: ShareServices,
  summary: MemorySummary,
): Promise<void> {
  const pdfPath = buildUserPath(summary.userId, "outgoing-scan.pdf");
  try {
    await writeScanPdf(
      services.fileStore,
      await services.mediaCache.getOriginalPaths(summary),
      pdfPath,
    );
    await shareNamedFile(services, summary, pdfPath, PDF_MIME);
  } finally {
    await services.fileStore.deletePath(pdfPath);
  }
}

async function shareNamedFile(
  { fileStore, shareSheet }: ShareServices,
  summary: MemorySummary,
  path: string,
  mime: MediaMime,
): Promise<void> {
  const baseName = buildFileBaseName(
    summary.fileName?.replace(/\.\w+$/, "") ?? summary.displayTitle,
  );
  await shareSheet.shareFile({
    uri: await fileStore.getUri(path),
    name: `${baseName}.${FILE_EXTENSIONS[mime]}`,
    mime,
  });
}
