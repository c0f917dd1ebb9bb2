import { isEqual, pick } from "es-toolkit";

import { NO_CROP, type DraftPage, type Size } from "../../types/captureDraft";
import type { CaptureContext } from "./captureContext";
import { computeCropRect, computePageSize, computeThumbnailSize } from "./imageSizes";
import { updatePage } from "./pageEdits";

type PagePaths = Record<"source" | "image" | "thumbnail" | "edited", string>;

export function buildPagePaths(
  { drafts }: CaptureContext,
  draftId: string,
  pageId: string,
): PagePaths {
  const prefix = drafts.buildFilePath(draftId, pageId);
  return {
    source: `${prefix}.source`,
    image: `${prefix}.jpg`,
    thumbnail: `${prefix}-thumbnail.jpg`,
    edited: `${prefix}-edited.jpg`,
  };
}

/** Resizes each page whose resize was interrupted or failed. Never rejects. */
export async function resizePendingPages(context: CaptureContext, draftId: string): Promise<void> {
  const pages = context.drafts.getDraft(draftId)?.pages ?? [];
  await Promise.all(pages.map((page) => resizePage(context, draftId, page.id)));
}

/** Replaces the source file with the page's JPEG and thumbnail. Never rejects. */
export async function resizePage(
  context: CaptureContext,
  draftId: string,
  pageId: string,
): Promise<void> {
  await context.imageMutex
    .runExclusive(() => resizePageIfPending(context, draftId, pageId))
    .catch((error) => context.errorReporter.reportError(error));
}

async function resizePageIfPending(
  context: CaptureContext,
  draftId: string,
  pageId: string,
): Promise<void> {
  const page = context.drafts.getDraft(draftId)?.pages.find(({ id }) => id === pageId);
  if (!page || page.imageSize) return;

  const paths = buildPagePaths(context, draftId, pageId);
  const imageSize = await writePageImages(context, paths).catch((error) => {
    context.errorReporter.reportError(error);
    return null;
  });
  await updatePage(context, draftId, pageId, () => ({ imageSize, hasResizeFailed: !imageSize }));
  if (imageSize) await context.fileStore.deletePath(paths.source);
}

async function writePageImages(context: CaptureContext, paths: PagePaths): Promise<Size> {
  const imageSize = await resizeFile(context, paths.source, paths.image, computePageSize);
  await resizeFile(context, paths.image, paths.thumbnail, computeThumbnailSize);
  return imageSize;
}

async function resizeFile(
  { fileStore, imageEditor }: CaptureContext,
  inputPath: string,
  outputPath: string,
  computeSize: (inputSize: Size) => Size,
): Promise<Size> {
  const image = await imageEditor.resizeImage(await fileStore.getUri(inputPath), computeSize);
  await fileStore.importFile(image.uri, outputPath);
  return pick(image, ["width", "height"]);
}

/** Returns the path of the page's final JPEG. Only a cropped or rotated page is encoded again. */
export async function renderPage(
  context: CaptureContext,
  draftId: string,
  page: DraftPage & { imageSize: Size },
): Promise<string> {
  const { fileStore, imageEditor, imageMutex } = context;
  const paths = buildPagePaths(context, draftId, page.id);
  if (page.rotationDegrees === 0 && isEqual(page.crop, NO_CROP)) return paths.image;

  const imageUri = await fileStore.getUri(paths.image);
  const cropRect = computeCropRect(page.imageSize, page.crop);
  const editedImage = await imageMutex.runExclusive(() =>
    imageEditor.transformImage(imageUri, cropRect, page.rotationDegrees),
  );
  await fileStore.importFile(editedImage.uri, paths.edited);
  return paths.edited;
}
