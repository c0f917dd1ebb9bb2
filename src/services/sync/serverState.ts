import type { z } from "zod";

import { tombstoneSchema } from "../../../domain/record";
import type { RemoteDocument } from "../../types/remoteDatabase";
import { mergeStateSchema, type MergeState } from "./entry";

export type LiveServerState<T> = MergeState & { type: "live"; record: T; version: number };

/** A validated document. */
export type ServerState<T> = LiveServerState<T> | { type: "deleted"; deletedAt: number };

export function parseServerState<T>(
  recordSchema: z.ZodType<T>,
  { fields, version }: RemoteDocument,
): ServerState<T> {
  if (fields.deletedAt !== null) {
    return { type: "deleted", deletedAt: tombstoneSchema.parse(fields).deletedAt };
  }
  const record = recordSchema.parse(fields);
  return { type: "live", record, version, ...mergeStateSchema.parse(fields) };
}
