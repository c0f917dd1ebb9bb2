import { z } from "zod";

/** Ids become Firestore document ids, URL segments and file names, so the alphabet is restricted. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int();

/**
 * Fields of every record that syncs. In Firestore each also has `serverUpdatedAt`, the pull cursor:
 * every write, by a client or the server, must set it to the server timestamp.
 */
export const recordSchema = z.object({
  id: idSchema,
  userId: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: z.null(),
});

/** Replaces a deleted record. It holds no content and never becomes a live record again. */
export const tombstoneSchema = z.object({
  id: idSchema,
  userId: z.string(),
  deletedAt: timestampSchema,
});

export type SyncedRecord = z.infer<typeof recordSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
