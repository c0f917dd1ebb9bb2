import type { z } from "zod";

import type { DocumentFields } from "../../types/remoteDatabase";
import type { Change, LiveEntry } from "./entry";

/** `previousRecord` is null for a new record, and `record` for a deleted one. */
export type RecordTransition<T> = { id: string; previousRecord: T | null; record: T | null };

export type ChangeResolution<T> = {
  serverRecord: T;
  /** The values of the edits that are newer than the server's. */
  latestValues: DocumentFields;
  change: Change;
};

/** What differs between the collections that the sync engine handles. */
export type CollectionDefinition<T> = {
  name: string;
  recordSchema: z.ZodType<T>;
  /** Returns the record that readers get. The default is `buildEditedRecord`. */
  buildVisibleRecord?(entry: LiveEntry<T>): T;
  /** True if the visible record shows a failed push. Otherwise the sync status shows it. */
  showsPushFailure?: boolean;
  /**
   * Runs before `transitions` are stored, while the collection is locked. The returned function runs
   * after the lock is released and before the write resolves.
   */
  prepareWrite?(transitions: RecordTransition<T>[]): Promise<() => Promise<void>>;
  /** Runs before each attempt to commit the entry. */
  uploadFiles?(entry: LiveEntry<T>): Promise<void>;
  /** Returns the fields to write for a change. The default is `latestValues`. */
  resolveChange?(resolution: ChangeResolution<T>): Promise<DocumentFields>;
};
