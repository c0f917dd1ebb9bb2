import { createHash } from "node:crypto";

import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { COLLECTIONS } from "../../../domain/collections";
import { timestampSchema } from "../../../domain/record";

export const magicLinkSchema = z.object({
  email: z.string(),
  deviceSecretHash: z.string(),
  expiresAt: timestampSchema,
});

export type MagicLink = z.infer<typeof magicLinkSchema>;

export function computeHash(text: string): string {
  return createHash("sha256").update(text).digest("hex");
}

/** The document id is the hash of `code`; the code itself is only in the e-mail. */
export function getMagicLinkReference(firestore: Firestore, code: string): DocumentReference {
  return firestore.collection(COLLECTIONS.magicLinks).doc(computeHash(code));
}
