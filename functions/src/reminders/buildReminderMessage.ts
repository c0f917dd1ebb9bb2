import type { UserProfile } from "../../../domain/userProfile";
import type { MailMessage } from "../services";

/** Plain text only, so that a task's title is never interpreted as markup. */
export function buildReminderMessage(
  title: string,
  dueAt: number,
  { timeZone }: UserProfile,
): Omit<MailMessage, "to"> {
  const dueTime = new Date(dueAt).toLocaleString("en-GB", {
    timeZone,
    dateStyle: "full",
    timeStyle: "short",
  });
  return {
    subject: `Reminder: ${title}`,
    text: [
      title,
      `Due ${dueTime}.`,
      "None of your devices could show this reminder, so Tuckaway sent it here. You can turn these e-mails off in Settings.",
    ].join("\n\n"),
  };
}
