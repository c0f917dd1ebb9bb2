import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import type { SignedInClient } from "../../dev/backend/emulatorClient";
import { buildAuthUser } from "../../dev/fakes/createFakeAccountServices";
import { COLLECTIONS } from "../../domain/collections";
import { getDeletionMarkers } from "../../functions/src/auth/deletionMarkers";
import { purgeAccount, resumeAccountPurges } from "../../functions/src/auth/purgeAccount";
import { requestAccountDeletion } from "../../functions/src/auth/requestAccountDeletion";
import { sendMagicLink } from "../../functions/src/auth/sendMagicLink";
import { createFirestoreProfileGateway } from "../../src/adapters/account/firestoreProfileGateway";
import { callFunction, createAccount } from "./support/accountClients";
import { functionServices } from "./support/functionServices";
import { createMemory, waitUntilProcessed } from "./support/memories";

const { auth, firestore } = functionServices;
const objectStore = functionServices.getObjectStore();
const CONFIRMED_REQUEST = { confirmation: "DELETE" };

/** Stores a processed text file, a magic link, and one more document in every collection. */
async function storeUserData({ user, credentials }: SignedInClient) {
  const batch = firestore.batch();
  for (const name of Object.values(COLLECTIONS)) {
    if (name === COLLECTIONS.deletedAccounts) continue;
    batch.set(firestore.collection(name).doc(), { userId: user.uid });
  }
  await batch.commit();
  const memory = await createMemory(
    { userId: user.uid, kind: "document" },
    { mime: "text/plain", files: [Buffer.from("The lease ends in June.")] },
  );
  expect((await waitUntilProcessed(memory.id)).status).toBe("ready");
  await sendMagicLink(
    functionServices,
    { email: credentials.email, deviceSecret: randomUUID() },
    undefined,
  );
}

/** Lists every document and object that refers to the user, except the deletion marker. */
async function listUserData({ user, credentials }: SignedInClient) {
  const paths = await objectStore.listKeys(user.uid);
  for (const collection of await firestore.listCollections()) {
    if (collection.id === COLLECTIONS.deletedAccounts) continue;
    for (const document of (await collection.select("userId", "email").get()).docs) {
      const text = document.id + JSON.stringify(document.data());
      if (text.includes(user.uid) || text.includes(credentials.email))
        paths.push(document.ref.path);
    }
  }
  return paths;
}

async function hasAuthUser({ user }: SignedInClient) {
  return (await auth.getUsers([{ uid: user.uid }])).users.length > 0;
}

async function deleteAccount(account: SignedInClient, request: object = CONFIRMED_REQUEST) {
  await callFunction("deleteAccount", request, account);
  await expect.poll(() => hasAuthUser(account)).toBe(false);
}

function createServicesFailingFor({ user }: SignedInClient) {
  const listKeys = (prefix: string) =>
    prefix.startsWith(user.uid)
      ? Promise.reject(new Error("store is down"))
      : objectStore.listKeys(prefix);
  return { ...functionServices, getObjectStore: () => ({ ...objectStore, listKeys }) };
}

describe("deleteAccount", () => {
  it("removes all of the caller's data and none of the user whose id is in the request", async () => {
    const [account, otherAccount] = await Promise.all([createAccount(), createAccount()]);
    await storeUserData(account);
    await storeUserData(otherAccount);
    const otherPaths = await listUserData(otherAccount);

    await deleteAccount(account, { ...CONFIRMED_REQUEST, userId: otherAccount.user.uid });

    expect(await listUserData(account)).toEqual([]);
    expect(otherPaths.length).toBeGreaterThan(Object.keys(COLLECTIONS).length);
    expect(await listUserData(otherAccount)).toEqual(otherPaths);
    expect(await hasAuthUser(otherAccount)).toBe(true);
  });

  it("leaves an unexpired ID token unable to write or call a function", async () => {
    const account = await createAccount();
    const user = { ...buildAuthUser(account.credentials.email), id: account.user.uid };

    await deleteAccount(account);

    await expect(
      createFirestoreProfileGateway(account.firestore).syncProfile(user),
    ).rejects.toThrow("permission-denied");
    await expect(callFunction("deleteAccount", CONFIRMED_REQUEST, account)).rejects.toMatchObject({
      code: "functions/unauthenticated",
    });
  });

  it("refuses a signed-out caller", async () => {
    await expect(callFunction("deleteAccount", CONFIRMED_REQUEST)).rejects.toMatchObject({
      code: "functions/unauthenticated",
    });
  });

  it.each([
    ["no data", null],
    ["a confirmation in lower case", { confirmation: "delete" }],
    ["an oversize body", { ...CONFIRMED_REQUEST, padding: "x".repeat(100_000) }],
  ])("refuses %s", async (_description, data) => {
    await expect(callFunction("deleteAccount", data, await createAccount())).rejects.toMatchObject({
      code: "functions/invalid-argument",
    });
  });

  it("refuses a sign-in that is older than MAX_SIGN_IN_AGE_MIN", async () => {
    const uid = randomUUID();
    const request = {
      auth: { uid, token: { uid, auth_time: Date.now() / 1000 - 11 * 60 } },
      data: CONFIRMED_REQUEST,
      rawRequest: { rawBody: Buffer.alloc(0) },
    };

    await expect(requestAccountDeletion(firestore, request)).rejects.toMatchObject({
      code: "failed-precondition",
    });
  });
});

describe("purgeAccount", () => {
  it("keeps the Auth user, disabled, until the objects are deleted", async () => {
    const account = await createAccount();

    await expect(purgeAccount(createServicesFailingFor(account), account.user.uid)).rejects.toThrow(
      "store is down",
    );

    expect((await auth.getUser(account.user.uid)).disabled).toBe(true);
  });
});

describe("resumeAccountPurges", () => {
  async function createDeletedAccount(ageMin: number) {
    const account = await createAccount();
    await deleteAccount(account);
    const marker = getDeletionMarkers(firestore).doc(account.user.uid);
    await marker.update({ requestedAt: Date.now() - ageMin * 60_000 });
    return { account, isPurgeComplete: async () => (await marker.get()).get("isPurgeComplete") };
  }

  it("removes late writes, and continues while a function could still be running", async () => {
    const { account, isPurgeComplete } = await createDeletedAccount(30);
    await firestore.collection(COLLECTIONS.chunks).add({ userId: account.user.uid });
    await objectStore.putObject(`${account.user.uid}/memory/thumbnail`, {
      bytes: Buffer.from("late"),
      mime: "image/jpeg",
    });

    await resumeAccountPurges(functionServices);

    expect(await listUserData(account)).toEqual([]);
    expect(await isPurgeComplete()).toBe(false);
  });

  it("completes a purge after an hour, even if another account's purge fails", async () => {
    const failing = await createDeletedAccount(61);
    const succeeding = await createDeletedAccount(61);

    await resumeAccountPurges(createServicesFailingFor(failing.account));

    expect(await failing.isPurgeComplete()).toBe(false);
    expect(await succeeding.isPurgeComplete()).toBe(true);
  });
});

describe("getDeletionStatus", () => {
  it("tells a signed-out device that its account was deleted", async () => {
    const account = await createAccount();
    await deleteAccount(account);

    expect(await callFunction("getDeletionStatus", { userId: account.user.uid })).toEqual({
      isDeleted: true,
    });
  });

  it("answers alike for another user's id and an unknown id", async () => {
    const account = await createAccount();

    for (const userId of [account.user.uid, randomUUID()]) {
      expect(await callFunction("getDeletionStatus", { userId })).toEqual({ isDeleted: false });
    }
  });

  it.each([
    ["a path as userId", { userId: "a/b/c" }],
    ["an oversize body", { userId: "a", padding: "x".repeat(100_000) }],
  ])("refuses %s", async (_description, data) => {
    await expect(callFunction("getDeletionStatus", data)).rejects.toMatchObject({
      code: "functions/invalid-argument",
    });
  });
});
