import { useQuery } from "@tanstack/react-query";

import { buildPagePaths } from "../../services/capture/pageImages";
import type { DraftPage } from "../../types/captureDraft";
import { useCaptureContext } from "./useCaptureContext";

export type PageVariant = "image" | "thumbnail";

/** Returns undefined until the page has been resized. */
export function usePageUri(
  draftId: string,
  page: DraftPage,
  variant: PageVariant,
): string | undefined {
  const context = useCaptureContext();
  const path = buildPagePaths(context, draftId, page.id)[variant];
  return useQuery({
    queryKey: ["draftFileUri", path],
    queryFn: () => context.fileStore.getUri(path),
    enabled: page.imageSize !== null,
  }).data;
}
