import { z } from "zod";

import { idSchema } from "./record";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;

/** Account deletion is refused when the sign-in is older than this. */
export const MAX_SIGN_IN_AGE_MIN = 10;
export const DELETION_CONFIRMATION = "DELETE";

export const OTHER_DEVICE_MESSAGE =
  "That link only works on the device that asked for it. Ask for a new one here.";
const INVALID_EMAIL_MESSAGE = "That doesn't look like an e-mail address.";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "Enter your e-mail address.")
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const passwordSchema = z.string().min(1, "Enter your password.");

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const signUpSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(MAX_PASSWORD_LENGTH, `A password can be up to ${MAX_PASSWORD_LENGTH} characters.`),
});

/** 32 random bytes in hexadecimal. */
export const magicLinkCodeSchema = z.string().regex(/^[0-9a-f]{64}$/);

/** `deviceSecret` is never in the e-mail, so only the requesting device can redeem the link. */
export const magicLinkRequestSchema = z.object({ email: emailSchema, deviceSecret: z.uuid() });

export const redemptionRequestSchema = z.object({
  code: magicLinkCodeSchema,
  deviceSecret: z.uuid(),
});

export const redemptionResponseSchema = z.object({
  customToken: z.string(),
  /** True if the address was unverified, so the account's password was invalidated. */
  wasPasswordReplaced: z.boolean(),
});

export const deletionRequestSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(new RegExp(`^${DELETION_CONFIRMATION}$`), `Type ${DELETION_CONFIRMATION} in capitals.`),
});

export const deletionStatusRequestSchema = z.object({ userId: idSchema });
export const deletionStatusSchema = z.object({ isDeleted: z.boolean() });

export type Credentials = z.infer<typeof signInSchema>;
export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;
export type RedemptionRequest = z.infer<typeof redemptionRequestSchema>;
export type RedemptionResponse = z.infer<typeof redemptionResponseSchema>;
export type DeletionStatus = z.infer<typeof deletionStatusSchema>;

/** The link in the e-mail. It is HTTPS because mail clients strip custom schemes. */
export function buildLandingPageUrl(functionsBaseUrl: string, code: string): string {
  return `${functionsBaseUrl}/openMagicLink?code=${code}`;
}

/** The link with which the landing page opens the app. */
export function buildAppLinkUrl(code: string): string {
  return `tuckaway://sign-in?code=${code}`;
}

/** Returns the code in either form of link, or null if `url` is not a magic link. */
export function parseMagicLinkCode(url: string): string | null {
  const code = /\/(?:openMagicLink|sign-in)\?code=(\w+)/.exec(url)?.[1];
  return magicLinkCodeSchema.safeParse(code).data ?? null;
}
