import type { Memory } from "../../../domain/memory";
import type { LiveEntry } from "../sync/entry";
import { buildEditedRecord } from "../sync/entryTransitions";

/** Adds the statuses that only this device knows: `local`, `uploading` and a failed push. */
export function buildVisibleMemory(entry: LiveEntry<Memory>): Memory {
  const { pushState, version } = entry;
  const memory = buildEditedRecord(entry);
  if (pushState.status === "failed") return { ...memory, ...pushState, failedStep: "upload" };
  if (version !== null) return memory;
  return { ...memory, status: pushState.status === "sending" ? "uploading" : "local" };
}
