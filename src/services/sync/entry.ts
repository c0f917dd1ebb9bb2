import { z } from "zod";

import { timestampSchema, type SyncedRecord } from "../../../domain/record";

/** Fields that clients keep on each document, beside the record, to merge their edits. */
export const mergeStateSchema = z.object({
  /** Server time of the latest edit to each field. */
  fieldUpdatedAt: z.record(z.string(), timestampSchema).default({}),
  /** Lets a device recognise a change that was committed although its response never arrived. */
  recentChangeIds: z.array(z.string()).default([]),
});

/** `baseValue` is the value that the user edited, for a three-way merge. */
const valueEditSchema = z.object({ value: z.unknown(), baseValue: z.unknown() });

export const textEditSchema = z.object({ value: z.string(), baseValue: z.string() });

const unsentEditSchema = valueEditSchema.extend({
  /** Device time. */
  editedAt: timestampSchema,
  /** Server time of the newest edit to the field that this device had seen. */
  baseTimestamp: timestampSchema,
});

/** Edits whose id and server timestamps are fixed, so that every attempt sends the same change. */
const changeSchema = z.object({
  id: z.string(),
  edits: z.record(z.string(), valueEditSchema.extend({ timestamp: timestampSchema })),
});

const liveEntrySchema = z.object({
  type: z.literal("live"),
  /** A pulled document replaces `baseRecord` if its version is greater. Null until it is created. */
  version: z.number().nullable(),
  fieldUpdatedAt: mergeStateSchema.shape.fieldUpdatedAt,
  sentChange: changeSchema.nullable(),
  unsentEdits: z.record(z.string(), unsentEditSchema),
  pushState: z.discriminatedUnion("status", [
    z.object({ status: z.enum(["idle", "sending"]) }),
    z.object({ status: z.literal("failed"), errorMessage: z.string() }),
  ]),
  /** Device time at which each file was uploaded for the push in progress. */
  fileUploadedAt: z.record(z.string(), timestampSchema),
});

const deletedEntrySchema = z.object({
  type: z.literal("deleted"),
  deletedAt: timestampSchema,
  isPending: z.boolean(),
});

export type MergeState = z.infer<typeof mergeStateSchema>;
export type Change = z.infer<typeof changeSchema>;
export type DeletedEntry = z.infer<typeof deletedEntrySchema>;

export type LiveEntry<T> = z.infer<typeof liveEntrySchema> & {
  /** The record as the server last had it, or as it was created. Edits are kept apart from it. */
  baseRecord: T;
};

/** Everything that the device knows about one record. It is one value, so it changes atomically. */
export type Entry<T> = LiveEntry<T> | DeletedEntry;

export function buildEntrySchema<T extends SyncedRecord>(
  recordSchema: z.ZodType<T>,
): z.ZodType<Entry<T>> {
  return z.union([liveEntrySchema.extend({ baseRecord: recordSchema }), deletedEntrySchema]);
}
