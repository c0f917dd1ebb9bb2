import { z } from "zod";

import { timestampSchema } from "./record";

/** The document `users/{userId}`, written by its owner. */
export const userProfileSchema = z.object({
  id: z.string(),
  userId: z.string(),
  email: z.string(),
  createdAt: timestampSchema,
  pushToken: z.string().nullable(),
  reminderEmailsEnabled: z.boolean(),
  /** IANA time zone in which reminder e-mails state the due time. */
  timeZone: z.string(),
});

export type UserProfile = z.infer<typeof userProfileSchema>;
