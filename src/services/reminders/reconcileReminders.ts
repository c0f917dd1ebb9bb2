import type { Task } from "../../../domain/task";
import type { SyncedCollection } from "../../types/library";
import type { PushGateway } from "../../types/reminderServices";
import { planReminders } from "./planReminders";

type ReconcileOptions = {
  pushGateway: PushGateway;
  taskCollection: Pick<SyncedCollection<Task>, "updateRecord">;
  tasks: Task[];
  now: number;
  /** Also schedules the reminders that the system lists as pending. */
  shouldReschedule?: boolean;
  /** Stops a run whose tasks are outdated, or whose user has signed out. */
  signal?: AbortSignal;
};

/**
 * Makes the system's pending notifications equal to what the tasks call for. A task's `reminderId`
 * tells the server that a device covers the reminder, so it is set only after scheduling.
 */
export async function reconcileReminders({
  pushGateway,
  taskCollection,
  tasks,
  now,
  shouldReschedule = false,
  signal,
}: ReconcileOptions): Promise<void> {
  const isPermitted = (await pushGateway.getPermission()) === "granted";
  const { upcomingReminders, dueReminderIds } = planReminders(isPermitted ? tasks : [], now);
  const upcomingIds = new Set(upcomingReminders.map(({ content }) => content.reminderId));
  const scheduledContents = new Map(
    (await pushGateway.listScheduled()).map((content) => [content.reminderId, content]),
  );

  for (const reminderId of scheduledContents.keys()) {
    if (signal?.aborted) return;
    if (upcomingIds.has(reminderId) || dueReminderIds.has(reminderId)) continue;
    await pushGateway.cancel(reminderId);
    const task = tasks.find((candidate) => candidate.reminderId === reminderId);
    if (task) await taskCollection.updateRecord(task.id, { reminderId: null });
  }

  for (const { task, fireAt, content } of upcomingReminders) {
    if (signal?.aborted) return;
    const scheduledContent = scheduledContents.get(content.reminderId);
    const isCurrent =
      scheduledContent?.title === content.title && scheduledContent.body === content.body;
    if (shouldReschedule || !isCurrent) await pushGateway.schedule(task.id, fireAt, content);
  }

  for (const { task, content } of upcomingReminders) {
    if (signal?.aborted) return;
    const { reminderId } = content;
    if (task.reminderId !== reminderId) await taskCollection.updateRecord(task.id, { reminderId });
  }
}
