import { delay } from "es-toolkit";

import type { ObjectStore, StoredObject } from "../../functions/src/services";

/** `slow` delays each call; `fail` is an outage; `refuse` rejects uploads, as a full store does. */
export type StoreBehavior =
  { mode: "normal" | "fail" | "refuse" } | { mode: "slow"; delayMs: number };

export type InMemoryObjectStore = ObjectStore & {
  /** Applies `behavior` to the keys of `userId`, so that concurrent tests do not affect each other. */
  setBehavior(userId: string, behavior: StoreBehavior): Promise<void>;
};

export function createInMemoryObjectStore(): InMemoryObjectStore {
  const objects = new Map<string, StoredObject>();
  const behaviors = new Map<string, StoreBehavior>();

  async function applyBehavior(key: string, operation: keyof ObjectStore): Promise<void> {
    const [userId = ""] = key.split("/");
    const behavior = behaviors.get(userId);
    if (behavior?.mode === "slow") await delay(behavior.delayMs);
    if (behavior?.mode === "fail" || (behavior?.mode === "refuse" && operation === "putObject")) {
      throw new Error(`${operation} rejected for key=${key}: mode=${behavior.mode}`);
    }
  }

  return {
    async setBehavior(userId, behavior) {
      behaviors.set(userId, behavior);
    },
    async putObject(key, object) {
      await applyBehavior(key, "putObject");
      objects.set(key, object);
    },
    async getObject(key) {
      await applyBehavior(key, "getObject");
      return objects.get(key) ?? null;
    },
    async listKeys(prefix) {
      await applyBehavior(prefix, "listKeys");
      return [...objects.keys()].filter((key) => key.startsWith(prefix)).sort();
    },
    async deleteObjects(keys) {
      for (const key of keys) {
        await applyBehavior(key, "deleteObjects");
        objects.delete(key);
      }
    },
  };
}
