import { memoize } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { createS3ObjectStore, storageEnvironmentSchema } from "./adapters/s3ObjectStore";
import { createSmtpMailer } from "./adapters/smtpMailer";
import { createFunctions } from "./createFunctions";
import { parseSettings } from "./parseSettings";

const mailEnvironmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
});

const app = initializeApp();

export = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  getSettings: memoize(() => parseSettings(process.env)),
  getObjectStore: memoize(() => createS3ObjectStore(storageEnvironmentSchema.parse(process.env))),
  getMailer: memoize(() => {
    const { SMTP_URL, MAIL_FROM } = mailEnvironmentSchema.parse(process.env);
    return createSmtpMailer(SMTP_URL, MAIL_FROM);
  }),
  secretNames: {
    objectStore: ["STORAGE_ACCESS_KEY_ID", "STORAGE_SECRET_ACCESS_KEY"],
    mailer: ["SMTP_URL"],
  },
});
