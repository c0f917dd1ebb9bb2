import { randomUUID } from "node:crypto";

import { collection, deleteDoc, getDoc, getDocs, query, setDoc, where } from "firebase/firestore";
import { describe, expect, it } from "vitest";

import { COLLECTIONS } from "../../domain/collections";
import {
  buildCorrection,
  buildNote,
  buildProfile,
  buildRecord,
  buildScan,
  buildTask,
  buildTombstone,
} from "./support/documents";
import {
  AUTH_TIME_SEC,
  getAccess,
  OTHER_USER_ID,
  OWNER_ID,
  setUpRulesEnvironment,
} from "./support/rulesEnvironment";

const { getDatabase, getReference, writeAsServer } = setUpRulesEnvironment();

/** A collection that is not listed is only for the server. */
const OWNER_OPERATIONS = {
  users: ["create", "get", "update"],
  memories: ["create", "get", "list", "update", "tombstone"],
  tasks: ["create", "get", "list", "update", "tombstone"],
  corrections: ["create", "get", "list", "update"],
  questions: ["get", "list", "tombstone"],
  mediaFiles: ["get", "list"],
  textParts: ["get", "list"],
  chunks: ["get", "list"],
};

async function buildDocument(collectionName, userId) {
  if (collectionName === "users") return buildProfile(userId);
  if (collectionName === "memories") return buildNote({ userId });
  if (collectionName === "tasks") return buildTask({ userId });
  if (collectionName !== "corrections") return buildRecord({ userId });
  return buildCorrection(await writeAsServer("memories", buildScan({ userId })));
}

async function listAllowedOperations(collectionName, ownerId, actorId) {
  const document = await buildDocument(collectionName, ownerId);
  const reference = getReference(actorId, collectionName, document.id);
  const allDocuments = collection(getDatabase(actorId), collectionName);
  const createAccess = await getAccess(setDoc(reference, document));
  await writeAsServer(collectionName, document);
  const accessByOperation = {
    create: createAccess,
    get: await getAccess(getDoc(reference)),
    list: await getAccess(getDocs(query(allDocuments, where("userId", "==", ownerId)))),
    listUnfiltered: await getAccess(getDocs(allDocuments)),
    update: await getAccess(setDoc(reference, document)),
    tombstone: await getAccess(setDoc(reference, buildTombstone(document))),
    delete: await getAccess(deleteDoc(reference)),
  };
  return Object.keys(accessByOperation).filter((name) => accessByOperation[name] === "allowed");
}

describe.each(Object.values(COLLECTIONS))("%s", (collectionName) => {
  it("allows the owner only the listed operations", async () => {
    const operations = await listAllowedOperations(collectionName, OWNER_ID, OWNER_ID);

    expect(operations).toEqual(OWNER_OPERATIONS[collectionName] ?? []);
  });

  it("allows another user nothing", async () => {
    expect(await listAllowedOperations(collectionName, randomUUID(), OTHER_USER_ID)).toEqual([]);
  });

  it("allows a signed-out user nothing", async () => {
    expect(await listAllowedOperations(collectionName, randomUUID(), null)).toEqual([]);
  });
});

describe.each(Object.keys(OWNER_OPERATIONS))("an unexpired token on %s", (collectionName) => {
  it("is allowed nothing after the account is deleted", async () => {
    const { id } = await writeAsServer("deletedAccounts", { id: "deleted-user-id" });

    expect(await listAllowedOperations(collectionName, id, id)).toEqual([]);
  });

  it("is allowed nothing after it is revoked", async () => {
    const revocation = { id: "revoked-user-id", revokedAtSec: AUTH_TIME_SEC + 1 };
    const { id } = await writeAsServer("tokenRevocations", revocation);

    expect(await listAllowedOperations(collectionName, id, id)).toEqual([]);
  });
});

it("accepts a sign-in at revokedAtSec", async () => {
  const revocation = { id: "returning-user-id", revokedAtSec: AUTH_TIME_SEC };
  const { id } = await writeAsServer("tokenRevocations", revocation);

  expect(await listAllowedOperations("tasks", id, id)).toEqual(OWNER_OPERATIONS.tasks);
});

it.each([
  ["users", "new-user-id", "new-user-id", "allowed"],
  ["users", "new-user-id", OTHER_USER_ID, "denied"],
  ["memories", "missing-id", OWNER_ID, "allowed"],
  ["memories", "missing-id", null, "denied"],
])("reading the missing document %s/%s as %s is %s", async (name, id, actorId, expected) => {
  expect(await getAccess(getDoc(getReference(actorId, name, id)))).toBe(expected);
});
