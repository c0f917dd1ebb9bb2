import type { Library, SyncMonitor } from "../../types/library";
import type { PushGateway } from "../../types/reminderServices";

export const RELEASE_TIMEOUT_MS = 4_000;

/**
 * Clears `reminderId` on each task whose reminder this device scheduled, so that the server e-mails
 * it unless another device sets it again. Waits at most RELEASE_TIMEOUT_MS for the upload.
 */
export async function releaseReminders(
  { tasks, sync }: Pick<Library, "tasks" | "sync">,
  pushGateway: PushGateway,
): Promise<void> {
  const scheduledContents = await pushGateway.listScheduled();
  if (scheduledContents.length === 0) return;
  const scheduledIds = new Set(scheduledContents.map(({ reminderId }) => reminderId));
  for (const { id, reminderId } of await tasks.listRecords()) {
    if (reminderId && scheduledIds.has(reminderId))
      await tasks.updateRecord(id, { reminderId: null });
  }
  await waitForEmptyOutbox(sync);
}

function waitForEmptyOutbox(sync: SyncMonitor): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, RELEASE_TIMEOUT_MS);
    const unsubscribe = sync.subscribe(checkPendingCount);
    checkPendingCount();

    function checkPendingCount(): void {
      if (sync.getStatus().pendingCount === 0) stopWaiting();
    }

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
