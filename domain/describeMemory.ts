import { formatCount, formatDuration } from "./format";
import { isRecordingKind, type Memory } from "./memory";

/** The status in the user's words; null when the memory is ready. */
export function describeStatus({
  status,
  progress,
}: Pick<Memory, "status" | "progress">): string | null {
  switch (status) {
    case "ready":
      return null;
    case "local":
      return "Saved on this phone";
    case "uploading":
      return "Uploading";
    case "failed":
      return "Couldn't finish";
    case "processing":
      return describeProgress(progress);
  }
}

function describeProgress(progress: Memory["progress"]): string {
  if (!progress || progress.totalCount < 2 || progress.completedCount >= progress.totalCount) {
    return "Processing";
  }
  const activity = progress.unit === "page" ? "Reading page" : "Transcribing part";
  return `${activity} ${progress.completedCount + 1} of ${progress.totalCount}`;
}

/** What happens to a memory that is waiting for a connection. */
export function describeOfflineWait({ kind }: Pick<Memory, "kind">): string {
  if (kind === "note") return "It will sync when you're back online.";
  if (isRecordingKind(kind)) return "It will be transcribed when you're back online.";
  return "Its text will be read when you're back online.";
}

/** The number of pages that have an image; a PDF has none until it has been processed. */
export function countPageImages(memory: Pick<Memory, "kind" | "mediaIds" | "pageCount">): number {
  const hasCapturedPages = memory.kind === "photo" || memory.kind === "scan";
  return hasCapturedPages ? memory.mediaIds.length : (memory.pageCount ?? 0);
}

/** "3 pages" or "12:40"; null for a memory that has neither. */
export function describeLength(
  memory: Pick<Memory, "kind" | "mediaIds" | "pageCount" | "durationSec">,
): string | null {
  if (memory.durationSec !== null) return formatDuration(memory.durationSec);
  const pageCount = countPageImages(memory);
  return memory.kind !== "photo" && pageCount > 0 ? formatCount(pageCount, "page") : null;
}
