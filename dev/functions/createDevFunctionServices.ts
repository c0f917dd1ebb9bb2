import { once } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { createSmtpMailer } from "../../functions/src/adapters/smtpMailer";
import { parseSettings } from "../../functions/src/parseSettings";
import type { FunctionServices } from "../../functions/src/services";
import { BACKEND_PORTS, buildFunctionsBaseUrl, LOOPBACK_HOST, PROJECT_ID } from "../addresses";
import { connectObjectStore } from "../backend/objectStoreServer";

/** The Admin SDK finds the emulators through variables that the Firebase CLI sets. */
export function createDevFunctionServices(): FunctionServices {
  const app = initializeApp({
    projectId: PROJECT_ID,
    // Without serviceAccountId, enqueueing a task asks the cloud metadata server for it.
    serviceAccountId: `functions@${PROJECT_ID}.iam.gserviceaccount.com`,
  });
  const smtpUrl = `smtp://${LOOPBACK_HOST}:${BACKEND_PORTS.smtp}?ignoreTLS=true`;
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getSettings: () =>
      parseSettings({ PUBLIC_FUNCTIONS_URL: buildFunctionsBaseUrl(LOOPBACK_HOST), ...process.env }),
    getObjectStore: connectObjectStore,
    getMailer: once(() => createSmtpMailer(smtpUrl, "Tuckaway <hello@tuckaway.test>")),
    // The emulator starts a process, with its own copy of the models, for each concurrent run.
    maxProcessingInstanceCount: 2,
    secretNames: { objectStore: [], mailer: [] },
  };
}
