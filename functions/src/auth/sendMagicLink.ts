import { randomBytes } from "node:crypto";

import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import type { Firestore } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { buildLandingPageUrl, type MagicLinkRequest } from "../../../domain/account";
import { MAGIC_LINK_LIFETIME_MIN, MAX_MAGIC_LINKS_PER_HOUR } from "../../../domain/limits";
import { createRefusal } from "../callable";
import { consumeRateLimit } from "../rateLimit";
import type { FunctionServices, MailMessage } from "../services";
import { computeHash, getMagicLinkReference, type MagicLink } from "./magicLinks";

/** Across all addresses. A mobile network puts many users behind one IP address. */
export const MAX_MAGIC_LINKS_PER_IP_PER_HOUR = 60;

/** Never looks the account up, so known and unknown addresses get the same response and timing. */
export async function sendMagicLink(
  services: FunctionServices,
  { email, deviceSecret }: MagicLinkRequest,
  clientIp: string | undefined,
): Promise<void> {
  const { firestore } = services;
  if (clientIp) await enforceHourlyLimit(firestore, clientIp, MAX_MAGIC_LINKS_PER_IP_PER_HOUR);
  await enforceHourlyLimit(firestore, email, MAX_MAGIC_LINKS_PER_HOUR);

  const code = randomBytes(32).toString("hex");
  const link: MagicLink = {
    email,
    deviceSecretHash: computeHash(deviceSecret),
    expiresAt: Date.now() + MAGIC_LINK_LIFETIME_MIN * millisecondsInMinute,
  };
  await getMagicLinkReference(firestore, code).create(link);

  const url = buildLandingPageUrl(services.getSettings().functionsBaseUrl, code);
  await services.getMailer().sendMail(buildMessage(email, url)).catch(throwMailRefusal);
}

async function enforceHourlyLimit(
  firestore: Firestore,
  subject: string,
  maxRequestCount: number,
): Promise<void> {
  const key = `magicLink:${computeHash(subject)}`;
  const limit = { key, userId: null, maxRequestCount, windowMs: millisecondsInHour };
  if (await consumeRateLimit(firestore, limit)) return;
  throw createRefusal(
    "resource-exhausted",
    `magic link requests exceed maxRequestCount=${maxRequestCount} per hour`,
    `We can send up to ${maxRequestCount} links an hour. Use the latest one, or try again later.`,
  );
}

function throwMailRefusal(error: unknown): never {
  logger.error("magic link delivery failed", error);
  throw createRefusal(
    "unavailable",
    "SMTP delivery failed",
    "We couldn't send the e-mail. Check the address and try again.",
  );
}

function buildMessage(email: string, url: string): MailMessage {
  const instruction = `Open this link on the device where you asked for it. It works once, for ${MAGIC_LINK_LIFETIME_MIN} minutes.`;
  const warning = "If you didn't ask for it, ignore this e-mail and don't pass the link to anyone.";
  return {
    to: email,
    subject: "Your Tuckaway sign-in link",
    text: [instruction, url, warning].join("\n\n"),
    html: `<div style="max-width:420px;padding:24px;border-radius:16px;background:#F6F1E9;color:#17223B;font:16px/24px system-ui,sans-serif">
<h1 style="font:30px Georgia,serif">Tuckaway</h1>
<p>${instruction}</p>
<p><a href="${url}" style="display:inline-block;padding:12px 24px;border-radius:12px;background:#9DC2E0;color:#17223B;font-weight:600;text-decoration:none">Sign in to Tuckaway</a></p>
<p style="color:#4B586B;font-size:14px">${warning}</p>
</div>`,
  };
}
