import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, setDoc, setLogLevel } from "firebase/firestore";
import { afterAll, beforeAll } from "vitest";

import { BACKEND_PORTS, LOOPBACK_HOST } from "../../../dev/addresses";

export const OWNER_ID = "owner-id";
export const OTHER_USER_ID = "other-user-id";
export const AUTH_TIME_SEC = 1_000;

export function buildEmail(userId) {
  return `${userId}@tuckaway.test`;
}

/** Resolves to "allowed" or "denied". Any other failure rejects. */
export async function getAccess(request: Promise<unknown>) {
  try {
    await request;
    return "allowed";
  } catch (error) {
    if (error.code === "permission-denied") return "denied";
    throw error;
  }
}

/** Loads firestore.rules into a project of its own, where no function is triggered. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;
  let serverDatabase;
  let closeServerDatabase;
  const databases = new Map();

  beforeAll(async () => {
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: BACKEND_PORTS.firestore,
        rules: readFileSync("firestore.rules", "utf8"),
      },
    });
    // The connection lasts until the callback resolves, and one for each write would be slow.
    void environment.withSecurityRulesDisabled((context) => {
      serverDatabase = context.firestore();
      return new Promise((resolve) => (closeServerDatabase = resolve));
    });
  });

  afterAll(async () => {
    closeServerDatabase();
    await environment.cleanup();
  });

  /** A null `userId` is a signed-out user. */
  function getDatabase(userId: string | null) {
    if (!databases.has(userId)) {
      const claims = { email: buildEmail(userId), auth_time: AUTH_TIME_SEC };
      const context = userId
        ? environment.authenticatedContext(userId, claims)
        : environment.unauthenticatedContext();
      databases.set(userId, context.firestore());
    }
    return databases.get(userId);
  }

  return {
    getDatabase,
    getReference: (userId, collectionName, id) => doc(getDatabase(userId), collectionName, id),
    async writeAsServer(collectionName, document) {
      await setDoc(doc(serverDatabase, collectionName, document.id), document);
      return document;
    },
  };
}
