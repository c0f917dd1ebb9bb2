import type { Unsubscribe } from "./backend";

export type DocumentFields = Record<string, unknown>;

export type RemoteDocument = {
  id: string;
  /** The document's `serverUpdatedAt`, in microseconds since the Unix epoch. */
  version: number;
  fields: DocumentFields;
};

/** A position in the order (version, id). With a null `id` it follows every id of that version. */
export type PullCursor = { version: number; id: string | null };

export type PageQuery = {
  collectionName: string;
  userId: string;
  after: PullCursor;
  limit: number;
};

export type PageUpdate = {
  /** The documents that were added or changed since the previous update, in cursor order. */
  documents: RemoteDocument[];
  /** True when the page has reached its limit, so that later changes belong to the next page. */
  isFull: boolean;
};

export type PageObserver = { onUpdate(update: PageUpdate): void; onError(error: unknown): void };

export type DocumentAddress = { collectionName: string; userId: string; id: string };

/** `set` creates or replaces the document; `update` changes only the given fields. */
type DocumentWrite = { type: "set" | "update"; fields: DocumentFields };

export type TransactionOutcome<Result> = { write: DocumentWrite | null; result: Result };

/**
 * The server's documents. Calls fail with NetworkError when repeating them later can succeed, which
 * includes an expired sign-in, and with UserFacingError when the server refuses them.
 */
export interface RemoteDatabase {
  /**
   * Reads one document and commits the write that `computeOutcome` returns, with a new version.
   * `computeOutcome` is called again if the document changed in between.
   */
  runTransaction<Result>(
    address: DocumentAddress,
    computeOutcome: (document: RemoteDocument | null) => Promise<TransactionOutcome<Result>>,
  ): Promise<Result>;
  /** Reports only what the server confirmed. The subscription ends after `onError`. */
  subscribeToPage(query: PageQuery, observer: PageObserver): Unsubscribe;
  /** Returns the server's time minus the device's time, in milliseconds. */
  getClockOffsetMs(): Promise<number>;
}
