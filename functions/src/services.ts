import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

export type StoredObject = { bytes: Uint8Array; mime: string };

/** Where the `media` function keeps bytes. Keys have the form `userId/memoryId/fileId`. */
export interface ObjectStore {
  putObject(key: string, object: StoredObject): Promise<void>;
  /** Returns null if no object has this key. */
  getObject(key: string): Promise<StoredObject | null>;
  listKeys(prefix: string): Promise<string[]>;
  /** Ignores keys that do not exist. */
  deleteObjects(keys: string[]): Promise<void>;
}

export type MailMessage = { to: string; subject: string; text: string; html?: string };

export interface Mailer {
  /** Rejects with an error that holds nothing of `message`, so that it can be logged. */
  sendMail(message: MailMessage): Promise<void>;
}

export type FunctionSettings = {
  questionsPerMinute: number;
  /** The operator's chat-completions server; null selects the default answer generator. */
  answerModel: { baseUrl: string; modelName: string; timeoutMs: number } | null;
  /** Public URL under which the HTTP functions are served, without a trailing slash. */
  functionsBaseUrl: string;
};

/**
 * Getters are lazy because deployment loads the entry point without configuration, and because a
 * secret is readable only inside a function that lists it in its `secrets` option.
 */
export type FunctionServices = {
  firestore: Firestore;
  auth: Auth;
  getSettings(): FunctionSettings;
  getObjectStore(): ObjectStore;
  getMailer(): Mailer;
  secretNames: { objectStore: string[]; mailer: string[] };
  /** The number of memories that are processed at once, across all users. */
  maxProcessingInstanceCount?: number;
};
