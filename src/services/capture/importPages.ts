import { UserFacingError } from "../../../domain/errors";
import { MAX_IMAGE_PIXEL_COUNT, PIXELS_PER_MEGAPIXEL } from "../../../domain/limits";
import { NO_CROP, type DraftPage } from "../../types/captureDraft";
import type { SourceImage } from "../../types/captureServices";
import type { CaptureContext } from "./captureContext";
import { updatePage } from "./pageEdits";
import { buildPagePaths, resizePage } from "./pageImages";
import { assertCanAddPage, createPageLimitError, getRemainingPageCount } from "./pageLimit";

const MAX_MEGAPIXELS = MAX_IMAGE_PIXEL_COUNT / PIXELS_PER_MEGAPIXEL;

/**
 * Resolves when the images are on disk; resizing continues in the background. If they exceed the
 * page limit, adds those that fit and then rejects.
 */
export async function addPages(
  context: CaptureContext,
  draftId: string,
  images: SourceImage[],
): Promise<void> {
  const draft = context.drafts.getDraft(draftId);
  if (!draft) return;
  const acceptedImages = images.slice(0, getRemainingPageCount(draft));
  acceptedImages.forEach(assertPixelCount);
  for (const image of acceptedImages) {
    await insertPage(context, draftId, await storeSourceImage(context, draftId, image));
  }
  const omittedCount = images.length - acceptedImages.length;
  if (omittedCount > 0) throw createPageLimitError(omittedCount);
}

/** Puts a new page, without the previous crop or rotation, at the index of `pageId`. */
export async function replacePage(
  context: CaptureContext,
  draftId: string,
  pageId: string,
  image: SourceImage,
): Promise<void> {
  assertPixelCount(image);
  const newPage = await storeSourceImage(context, draftId, image);
  try {
    await updatePage(context, draftId, pageId, () => newPage);
  } finally {
    void resizePage(context, draftId, newPage.id);
  }
}

/** Inserts a page whose source file is stored, by default at the end, and starts its resize. */
export async function insertPage(
  context: CaptureContext,
  draftId: string,
  page: DraftPage,
  pageIndex = Infinity,
): Promise<void> {
  try {
    await context.drafts.updateDraft(draftId, (draft) => {
      assertCanAddPage(draft);
      return { pages: [...draft.pages.slice(0, pageIndex), page, ...draft.pages.slice(pageIndex)] };
    });
  } finally {
    void resizePage(context, draftId, page.id);
  }
}

async function storeSourceImage(
  context: CaptureContext,
  draftId: string,
  image: SourceImage,
): Promise<DraftPage> {
  const id = context.createId();
  await context.fileStore.importFile(image.uri, buildPagePaths(context, draftId, id).source);
  return { id, imageSize: null, hasResizeFailed: false, crop: NO_CROP, rotationDegrees: 0 };
}

function assertPixelCount({ pixelCount = 0 }: SourceImage): void {
  // Rounding admits the pictures of "50 MP" sensors, which have slightly more pixels than that.
  const megapixels = Math.round(pixelCount / PIXELS_PER_MEGAPIXEL);
  if (megapixels <= MAX_MEGAPIXELS) return;
  throw new UserFacingError(
    `pixelCount=${pixelCount} exceeds MAX_IMAGE_PIXEL_COUNT=${MAX_IMAGE_PIXEL_COUNT}`,
    `You chose a picture of ${megapixels} megapixels. Pictures can be up to ${MAX_MEGAPIXELS} megapixels.`,
  );
}
