import { addDays, addMinutes, subMinutes } from "date-fns";
import type { Firestore } from "firebase-admin/firestore";

import { COLLECTIONS } from "../../../domain/collections";
import { getReminder, type Reminder } from "../../../domain/reminder";
import { REMINDER_OFFSETS_MIN, taskSchema, type Task } from "../../../domain/task";
import { userProfileSchema } from "../../../domain/userProfile";
import { handleQueryResults } from "../queryPages";
import type { FunctionServices } from "../services";
import { buildReminderMessage } from "./buildReminderMessage";

// Several runs see each reminder, so a missed run or a mail outage delays it instead of losing it.
const LOOKBACK_MINUTES = 30;

/** E-mails each due reminder that no device scheduled, if its owner asked for that. */
export async function dispatchReminders(services: FunctionServices, now: number): Promise<void> {
  for (const remindOffsetMin of REMINDER_OFFSETS_MIN) {
    const latestDueAt = addMinutes(now, remindOffsetMin);
    const dueTasks = services.firestore
      .collection(COLLECTIONS.tasks)
      .where("done", "==", false)
      .where("remindOffsetMin", "==", remindOffsetMin)
      .where("dueAt", ">", subMinutes(latestDueAt, LOOKBACK_MINUTES).getTime())
      .where("dueAt", "<=", latestDueAt.getTime());
    await handleQueryResults(dueTasks, async (document) =>
      dispatchReminder(services, taskSchema.parse(document.data()), now),
    );
  }
}

async function dispatchReminder(
  services: FunctionServices,
  task: Task,
  now: number,
): Promise<void> {
  const { firestore, auth } = services;
  const reminder = getReminder(task);
  if (!reminder || reminder.fireAt > now || task.reminderId === reminder.id) return;

  const profileSnapshot = await firestore.collection(COLLECTIONS.users).doc(task.userId).get();
  if (!profileSnapshot.get("reminderEmailsEnabled")) return;
  const { email, emailVerified } = await auth.getUser(task.userId);
  if (!email || !emailVerified) return;

  const message = buildReminderMessage(
    task.title,
    task.dueAt ?? reminder.fireAt,
    userProfileSchema.parse(profileSnapshot.data()),
  );
  await runOncePerReminder(firestore, task.userId, reminder, () =>
    services.getMailer().sendMail({ ...message, to: email }),
  );
}

/** Claims the reminder before sending, and releases the claim if the mail server rejects it. */
async function runOncePerReminder(
  firestore: Firestore,
  userId: string,
  reminder: Reminder,
  sendMail: () => Promise<void>,
): Promise<void> {
  const delivery = firestore.collection(COLLECTIONS.reminderDeliveries).doc(reminder.id);
  const isClaimed = await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(delivery)).exists) return false;
    transaction.create(delivery, { userId, expiresAt: addDays(reminder.fireAt, 1).getTime() });
    return true;
  });
  if (!isClaimed) return;
  try {
    await sendMail();
  } catch (error) {
    await delivery.delete();
    throw error;
  }
}
