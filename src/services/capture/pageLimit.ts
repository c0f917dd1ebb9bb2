import { UserFacingError } from "../../../domain/errors";
import { formatCount } from "../../../domain/format";
import { MAX_SCAN_PAGE_COUNT } from "../../../domain/limits";
import type { CaptureDraft } from "../../types/captureDraft";

export function getRemainingPageCount({ kind, pages }: CaptureDraft): number {
  return (kind === "scan" ? MAX_SCAN_PAGE_COUNT : 1) - pages.length;
}

/** `omittedCount` is the number of chosen images that did not fit. */
export function createPageLimitError(omittedCount = 0): UserFacingError {
  const omission =
    omittedCount > 0 ? `, so we left out ${formatCount(omittedCount, "picture")}` : "";
  return new UserFacingError(
    `the draft has MAX_SCAN_PAGE_COUNT=${MAX_SCAN_PAGE_COUNT} pages; omittedCount=${omittedCount}`,
    `A scan can have up to ${MAX_SCAN_PAGE_COUNT} pages${omission}. Save this one, then start another.`,
  );
}

export function assertCanAddPage(draft: CaptureDraft): void {
  if (getRemainingPageCount(draft) === 0) throw createPageLimitError();
}
