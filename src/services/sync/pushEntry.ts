import type { Semaphore } from "async-mutex";

import { getUserMessage, NetworkError } from "../../../domain/errors";
import type { SyncedRecord } from "../../../domain/record";
import { reportUnexpectedError } from "../reportUnexpectedError";
import { computeCommit } from "./computeCommit";
import type { EntryStore } from "./entryStore";
import {
  beginPush,
  completePush,
  hasUnsentEdits,
  isEntryPending,
  setPushState,
} from "./entryTransitions";
import { assertConnected, type SyncContext } from "./syncContext";
import { DEFAULT_SYNC_ERROR_MESSAGE } from "./syncStatusStore";

/** `progressed` means that the entry can be pushed again at once, if it is still pending. */
export type PushOutcome = "progressed" | "unreachable" | "failed";

/** Makes one attempt to send an entry. Rejects with a failure that the record itself cannot show. */
export async function pushEntry<T extends SyncedRecord>(
  context: SyncContext,
  store: EntryStore<T>,
  commitSemaphore: Semaphore,
  id: string,
): Promise<PushOutcome> {
  const initialEntry = await store.readEntry(id);
  try {
    if (isEntryPending(initialEntry)) assertConnected(context);
    if (initialEntry?.type === "live") await store.definition.uploadFiles?.(initialEntry);
    await commitSemaphore.runExclusive(() => commitEntry(context, store, id));
    return "progressed";
  } catch (error) {
    if (error instanceof NetworkError) {
      await store.updateLiveEntry(id, (entry) =>
        entry.pushState.status === "sending" ? setPushState(entry, { status: "idle" }) : entry,
      );
      return "unreachable";
    }
    const errorMessage = getUserMessage(error, DEFAULT_SYNC_ERROR_MESSAGE);
    await store.updateLiveEntry(id, (entry) =>
      setPushState(entry, { status: "failed", errorMessage }),
    );
    const entry = await store.readEntry(id);
    const wasDeletedMeanwhile = entry?.type !== initialEntry?.type;
    if (wasDeletedMeanwhile) return "progressed";
    if (entry?.type !== "live" || !store.definition.showsPushFailure) throw error;
    reportUnexpectedError(context.errorReporter, error);
    return "failed";
  }
}

/** Commits one change. Edits that are made meanwhile stay pending. */
async function commitEntry<T extends SyncedRecord>(
  context: SyncContext,
  store: EntryStore<T>,
  id: string,
): Promise<void> {
  const { remoteDatabase, userId } = context;
  const initialEntry = await store.readEntry(id);
  // Rewriting an entry that has nothing to send removes it from the outbox.
  if (!isEntryPending(initialEntry)) return store.updateEntry(id, (entry) => entry);

  assertConnected(context);
  const needsTimestamps = initialEntry?.type === "live" && hasUnsentEdits(initialEntry);
  const clockOffsetMs = needsTimestamps ? await remoteDatabase.getClockOffsetMs() : null;
  await store.updateLiveEntry(id, (entry) => beginPush(entry, clockOffsetMs));

  const sentEntry = await store.readEntry(id);
  if (!sentEntry) return;
  const address = { collectionName: store.definition.name, userId, id };
  const serverState = await remoteDatabase.runTransaction(address, (document) =>
    computeCommit(store.definition, address, sentEntry, document),
  );
  await store.updateEntry(id, (entry) => entry && completePush(entry, serverState));
}
