import { uniq } from "es-toolkit";

import { COLLECTIONS } from "../../../domain/collections";
import type { PullTarget } from "../sync/pullWorker";
import { parseDocuments } from "../sync/recordPullTarget";
import type { SyncContext } from "../sync/syncContext";
import type { MemoryJournal } from "./memoryJournal";
import { parsePulledPart, writeTextPart } from "./textPartFiles";

// A page is held in memory whole, and one part can approach 1 MiB.
const TEXT_PART_PAGE_SIZE = 50;

export function createTextPartPullTarget(context: SyncContext, journal: MemoryJournal): PullTarget {
  return {
    collectionName: COLLECTIONS.textParts,
    pageSize: TEXT_PART_PAGE_SIZE,
    async storeDocuments(documents) {
      const parts = parseDocuments(context, documents, parsePulledPart);
      const finishChange = await journal.beginChange(
        uniq(parts.map((part) => part.memoryId)).map((id) => ({ id, isTextChanged: true })),
      );
      try {
        for (const part of parts) await writeTextPart(context, part);
      } finally {
        await finishChange();
      }
    },
  };
}
