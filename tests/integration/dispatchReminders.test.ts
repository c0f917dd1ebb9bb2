import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { buildTask } from "../../dev/fakes/buildTask";
import { COLLECTIONS } from "../../domain/collections";
import { dispatchReminders } from "../../functions/src/reminders/dispatchReminders";
import { functionServices } from "./support/functionServices";
import { listReceivedMail } from "./support/receivedMail";

const NOW = Date.parse("2031-06-02T08:02Z");
const FIRE_AT = Date.parse("2031-06-02T08:00Z");
const HOUR_MS = 3_600_000;

/** Creates a user with a task whose reminder has just become due. Returns the user's address. */
async function createDueReminder({
  emailVerified = true,
  reminderEmailsEnabled = true,
  isScheduled = false,
  ...taskFields
} = {}) {
  const { auth, firestore } = functionServices;
  const id = randomUUID();
  const email = `${id}@tuckaway.test`;
  const { uid: userId } = await auth.createUser({ email, emailVerified });
  const profile = {
    id: userId,
    userId,
    email,
    createdAt: 0,
    pushToken: null,
    reminderEmailsEnabled,
    timeZone: "Europe/London",
  };
  const reminderId = isScheduled ? `${id}_${FIRE_AT}` : null;
  await firestore.collection(COLLECTIONS.users).doc(userId).set(profile);
  await firestore
    .collection(COLLECTIONS.tasks)
    .doc(id)
    .set(
      buildTask({
        id,
        userId,
        reminderId,
        dueAt: FIRE_AT + HOUR_MS,
        remindOffsetMin: 60,
        ...taskFields,
      }),
    );
  return email;
}

/** Services whose mailer records each recipient. */
function createRecordingServices() {
  const recipients = [];
  const mailer = { sendMail: async ({ to }) => void recipients.push(to) };
  return { recipients, services: { ...functionServices, getMailer: () => mailer } };
}

it("e-mails a due reminder with the due time in the owner's time zone", async () => {
  const email = await createDueReminder();

  await dispatchReminders(functionServices, NOW);

  await expect
    .poll(() => listReceivedMail(email))
    .toMatchObject([
      {
        subject: "Reminder: Call the plumber",
        text: expect.stringContaining("2 June 2031 at 10:00"),
      },
    ]);
});

it("sends once across overlapping and repeated runs", async () => {
  const email = await createDueReminder();
  const { services, recipients } = createRecordingServices();

  await Promise.all([dispatchReminders(services, NOW), dispatchReminders(services, NOW)]);
  await dispatchReminders(services, NOW + 300_000);

  expect(recipients).toEqual([email]);
});

it("sends on the next run when the mail server was down", async () => {
  const email = await createDueReminder();
  const { services, recipients } = createRecordingServices();
  await dispatchReminders(
    {
      ...services,
      getMailer: () => ({ sendMail: () => Promise.reject(new Error("ECONNREFUSED")) }),
    },
    NOW,
  );

  await dispatchReminders(services, NOW + 300_000);

  expect(recipients).toEqual([email]);
});

it.each([
  ["a device scheduled the reminder", { isScheduled: true }],
  ["the address is not verified", { emailVerified: false }],
  ["the owner has not turned e-mails on", { reminderEmailsEnabled: false }],
  ["the task is done", { done: true }],
  ["the reminder is not due yet", { remindOffsetMin: 10 }],
])("sends nothing when %s", async (_, options) => {
  await createDueReminder(options);
  const { services, recipients } = createRecordingServices();

  await dispatchReminders(services, NOW);

  expect(recipients).toEqual([]);
});
