import { onDocumentCreated } from "firebase-functions/firestore";
import { onCall, onRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";

import {
  deletionStatusRequestSchema,
  magicLinkRequestSchema,
  redemptionRequestSchema,
  type DeletionStatus,
} from "../../../domain/account";
import { COLLECTIONS } from "../../../domain/collections";
import { isAccountDeleted, parseRequestData } from "../callable";
import type { FunctionServices } from "../services";
import { purgeAccount, resumeAccountPurges } from "./purgeAccount";
import { redeemMagicLink } from "./redeemMagicLink";
import { requestAccountDeletion } from "./requestAccountDeletion";
import { sendLandingPage } from "./sendLandingPage";
import { sendMagicLink } from "./sendMagicLink";

// These requests only wait on I/O. Most need no sign-in, so maxInstances bounds the cost of a flood.
const REQUEST_OPTIONS = {
  memory: "512MiB",
  cpu: 1,
  concurrency: 40,
  maxInstances: 10,
  timeoutSeconds: 30,
} as const;

export function createAuthFunctions(services: FunctionServices): Record<string, unknown> {
  const { firestore, secretNames } = services;
  const purgeOptions = {
    memory: "512MiB",
    cpu: 1,
    concurrency: 4,
    // The maximum for an event; the schedule continues a purge that exceeds it.
    timeoutSeconds: 540,
    secrets: secretNames.objectStore,
  } as const;

  return {
    requestMagicLink: onCall({ ...REQUEST_OPTIONS, secrets: secretNames.mailer }, (request) =>
      sendMagicLink(
        services,
        parseRequestData(request, magicLinkRequestSchema),
        request.rawRequest.ip,
      ),
    ),
    openMagicLink: onRequest(REQUEST_OPTIONS, sendLandingPage),
    redeemMagicLink: onCall(REQUEST_OPTIONS, (request) =>
      redeemMagicLink(
        services,
        parseRequestData(request, redemptionRequestSchema),
        request.auth?.token,
      ),
    ),
    deleteAccount: onCall(REQUEST_OPTIONS, (request) => requestAccountDeletion(firestore, request)),
    // Needs no sign-in, because a deleted account has none. User ids are random and unlisted.
    getDeletionStatus: onCall(REQUEST_OPTIONS, async (request): Promise<DeletionStatus> => {
      const { userId } = parseRequestData(request, deletionStatusRequestSchema);
      return { isDeleted: await isAccountDeleted(firestore, userId) };
    }),
    purgeAccount: onDocumentCreated(
      { ...purgeOptions, document: `${COLLECTIONS.deletedAccounts}/{userId}` },
      (event) => purgeAccount(services, event.params.userId),
    ),
    resumeAccountPurges: onSchedule({ ...purgeOptions, schedule: "every 15 minutes" }, () =>
      resumeAccountPurges(services),
    ),
  };
}
