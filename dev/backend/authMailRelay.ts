import { setTimeout } from "node:timers/promises";

import { z } from "zod";

import type { Mailer } from "../../functions/src/services";
import { BACKEND_PORTS, LOOPBACK_HOST, PROJECT_ID } from "../addresses";

const ACTION_CODES_URL = `http://${LOOPBACK_HOST}:${BACKEND_PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
const POLL_INTERVAL_MS = 1_000;

const actionCodeSchema = z.object({
  email: z.string(),
  requestType: z.string(),
  oobCode: z.string(),
  oobLink: z.string(),
});

/** The unused codes that Firebase would have e-mailed; the Auth emulator sends no mail. */
export async function listActionCodes(): Promise<z.infer<typeof actionCodeSchema>[]> {
  const response = await fetch(ACTION_CODES_URL);
  return z.object({ oobCodes: z.array(actionCodeSchema) }).parse(await response.json()).oobCodes;
}

/** Sends each verification and password-reset link to the dev inbox, until the process ends. */
export async function relayAuthMail(mailer: Mailer): Promise<never> {
  const sentCodes = new Set<string>();
  while (true) {
    for (const { email, requestType, oobCode, oobLink } of await listActionCodes()) {
      if (sentCodes.has(oobCode)) continue;
      sentCodes.add(oobCode);
      const subject =
        requestType === "PASSWORD_RESET"
          ? "Reset your password (put the new one at the end of the link)"
          : "Confirm your address";
      const suffix = requestType === "PASSWORD_RESET" ? "&newPassword=" : "";
      await mailer.sendMail({ to: email, subject, text: oobLink + suffix });
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
