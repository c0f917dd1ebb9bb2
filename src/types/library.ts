import type { Area } from "../../domain/area";
import type { MediaMime } from "../../domain/media";
import type { Memory, MemoryKind } from "../../domain/memory";
import type { Question } from "../../domain/question";
import type { SyncedRecord } from "../../domain/record";
import type { Task } from "../../domain/task";
import type { Unsubscribe } from "./backend";
import type { MemoryContent, MemoryIndex } from "./memoryIndex";

export type RecordFields<T extends SyncedRecord> = Omit<T, keyof SyncedRecord>;

/** `record` is null when the record was deleted. */
export type RecordChange<T> = { id: string; record: T | null };

/** The offline copy of one collection. A write is durable on the device when its promise resolves. */
export interface SyncedCollection<T extends SyncedRecord> {
  getRecord(id: string): Promise<T | null>;
  listRecords(): Promise<T[]>;
  /** Does nothing if `id` exists or was deleted, so an interrupted save can be repeated. */
  createRecord(id: string, fields: RecordFields<T>): Promise<void>;
  /** Writes only the fields whose value differs. Does nothing if the record was deleted. */
  updateRecord(id: string, fields: Partial<RecordFields<T>>): Promise<void>;
  deleteRecord(id: string): Promise<void>;
  /** Stores a record that a function returned, ahead of the pull that will also deliver it. */
  storeServerRecord(record: T): Promise<void>;
  /** Reports local and remote changes. */
  subscribe(listener: (changes: RecordChange<T>[]) => void): Unsubscribe;
}

type NewMemoryFields = {
  /** Chosen when the draft starts, so that repeating an interrupted save creates one memory. */
  id: string;
  title: string | null;
  area: Area;
};

export type NewNote = NewMemoryFields & { body: string };

export type NewMediaMemory = NewMemoryFields & {
  kind: Exclude<MemoryKind, "note">;
  mime: MediaMime;
  /**
   * FileStore paths: the pages in order, or the one document or recording. The files are copied, so
   * the caller deletes its draft afterwards. A recording of any size is split into uploadable parts.
   */
  sourcePaths: string[];
  fileName?: string;
  durationSec?: number;
};

export type MemoryEdit = {
  title?: string | null;
  area?: Area;
  /** `base` is the body that the editor opened with; a change made since then is kept too. */
  body?: { base: string; edited: string };
};

export interface MemoryService {
  getMemoryContent(memoryId: string): Promise<MemoryContent | null>;
  createNote(note: NewNote): Promise<void>;
  createMediaMemory(memory: NewMediaMemory): Promise<void>;
  editMemory(memoryId: string, edit: MemoryEdit): Promise<void>;
  /** `baseText` is the text that the editor opened with; a change made since then is kept too. */
  correctSection(
    memoryId: string,
    sectionIndex: number,
    text: string,
    baseText?: string,
  ): Promise<void>;
  retryMemory(memoryId: string): Promise<void>;
  /** Also clears `memoryId` on the memory's tasks. */
  deleteMemory(memoryId: string): Promise<void>;
}

export type MediaOwner = Pick<Memory, "id" | "kind" | "mediaIds" | "mediaMime" | "pageCount">;

/** Returns FileStore paths. A file that is not on the device is downloaded once and kept. */
export interface MediaCache {
  /** A page of a photo, scan or PDF, as a JPEG. */
  getPageImagePath(memory: MediaOwner, pageIndex: number): Promise<string>;
  /** Null if the memory has no picture. */
  getThumbnailPath(memory: MediaOwner): Promise<string | null>;
  /** What was captured: every page, the document, or the recording joined into one file. */
  getOriginalPaths(memory: MediaOwner): Promise<string[]>;
}

export type SyncStatus = {
  /** Records with changes that the server does not have yet. */
  pendingCount: number;
  /** False on a new device until the first pull is complete. */
  hasCompletedFirstPull: boolean;
  /** A storage fault or refusal that no single memory shows, in the user's words. */
  errorMessage: string | null;
};

export interface SyncMonitor {
  /** Returns the same object until the status changes. */
  getStatus(): SyncStatus;
  subscribe(listener: () => void): Unsubscribe;
  retrySync(): void;
}

/** One user's data on this device, kept in sync with the server while it is open. */
export interface Library {
  memories: MemoryService;
  memoryIndex: MemoryIndex;
  mediaCache: MediaCache;
  tasks: SyncedCollection<Task>;
  questions: SyncedCollection<Question>;
  sync: SyncMonitor;
  /** Stops syncing, waits for local writes in progress and closes the index. */
  close(): Promise<void>;
}
