import { randomUUID } from "node:crypto";

import { signInWithCustomToken } from "firebase/auth";
import { doc, getDocFromServer } from "firebase/firestore";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { buildFunctionsBaseUrl, LOOPBACK_HOST } from "../../dev/addresses";
import {
  generateCredentials,
  signInClient,
  type EmulatorClient,
} from "../../dev/backend/emulatorClient";
import { parseMagicLinkCode, type RedemptionResponse } from "../../domain/account";
import { COLLECTIONS } from "../../domain/collections";
import { MAX_MAGIC_LINKS_PER_HOUR } from "../../domain/limits";
import { computeHash } from "../../functions/src/auth/magicLinks";
import { redeemMagicLink } from "../../functions/src/auth/redeemMagicLink";
import {
  MAX_MAGIC_LINKS_PER_IP_PER_HOUR,
  sendMagicLink,
} from "../../functions/src/auth/sendMagicLink";
import {
  callFunction,
  closeAfterTest,
  createAccount,
  createClient,
} from "./support/accountClients";
import { functionServices } from "./support/functionServices";
import { extractLinkUrl, listReceivedMail } from "./support/receivedMail";

const { auth, firestore } = functionServices;
const functionsBaseUrl = buildFunctionsBaseUrl(LOOPBACK_HOST);
const deviceSecret = randomUUID();

async function requestLink(email = generateCredentials().email) {
  const response = await callFunction("requestMagicLink", { email, deviceSecret });
  await expect.poll(() => listReceivedMail(email)).toHaveLength(1);
  const [message] = await listReceivedMail(email);
  const url = extractLinkUrl(message);
  return { email, response, message, url, code: parseMagicLinkCode(url)! };
}

function redeemCode(code: string, client?: EmulatorClient) {
  return callFunction(
    "redeemMagicLink",
    { code, deviceSecret },
    client,
  ) as Promise<RedemptionResponse>;
}

describe("requestMagicLink", () => {
  it("answers alike for a known and an unknown address", async () => {
    const account = await createAccount();

    const known = await requestLink(account.credentials.email);
    const unknown = await requestLink();

    expect(known.response).toEqual(unknown.response);
    expect(known.message.text.replace(known.code, "")).toBe(
      unknown.message.text.replace(unknown.code, ""),
    );
  });

  it("stores neither the code nor the device secret", async () => {
    const { email, code } = await requestLink();

    const { docs } = await firestore
      .collection(COLLECTIONS.magicLinks)
      .where("email", "==", email)
      .get();

    const storedText = JSON.stringify([docs[0].id, docs[0].data()]);
    expect(storedText).not.toContain(code);
    expect(storedText).not.toContain(deviceSecret);
  });

  it("refuses more than MAX_MAGIC_LINKS_PER_HOUR for an address, in any letter case", async () => {
    const { email } = generateCredentials();
    for (let count = 0; count < MAX_MAGIC_LINKS_PER_HOUR; count++) {
      await callFunction("requestMagicLink", { email, deviceSecret });
    }

    const request = callFunction("requestMagicLink", { email: email.toUpperCase(), deviceSecret });

    await expect(request).rejects.toMatchObject({ code: "functions/resource-exhausted" });
  });

  it("refuses more than MAX_MAGIC_LINKS_PER_IP_PER_HOUR from one client", async () => {
    const clientIp = randomUUID();
    await firestore
      .doc(`${COLLECTIONS.rateLimits}/magicLink:${computeHash(clientIp)}`)
      .set({ requestTimes: Array(MAX_MAGIC_LINKS_PER_IP_PER_HOUR).fill(Date.now()) });
    const { email } = generateCredentials();

    const request = sendMagicLink(functionServices, { email, deviceSecret }, clientIp);

    await expect(request).rejects.toMatchObject({ code: "resource-exhausted" });
  });

  it("reports a failed delivery", async () => {
    const mailer = { sendMail: () => Promise.reject(new Error("connection refused")) };
    const services = { ...functionServices, getMailer: () => mailer };
    const { email } = generateCredentials();

    const request = sendMagicLink(services, { email, deviceSecret }, undefined);

    await expect(request).rejects.toMatchObject({ code: "unavailable" });
  });
});

describe("openMagicLink", () => {
  it("links to the app without consuming the code", async () => {
    const { url, code } = await requestLink();

    const html = await (await fetch(url)).text();

    expect(html).toContain(`href="tuckaway://sign-in?code=${code}"`);
    await expect(redeemCode(code)).resolves.toHaveProperty("customToken");
  });

  it.each(["", '?code="><b>text', "?code=a&code=b"])(
    "refuses query=%j without echoing it",
    async (query) => {
      const response = await fetch(`${functionsBaseUrl}/openMagicLink${query}`);

      expect(response.status).toBe(400);
      expect(await response.text()).not.toMatch(/<b>|href/);
    },
  );

  it("refuses a request with an oversize body", async () => {
    const body = "x".repeat(1_000_000);

    const response = await fetch(`${functionsBaseUrl}/openMagicLink`, { method: "POST", body });

    expect(response.status).toBe(405);
  });
});

describe("redeemMagicLink", () => {
  it("creates a verified account for a new address", async () => {
    const { email, code } = await requestLink();

    const { customToken, wasPasswordReplaced } = await redeemCode(code);

    const { user } = await signInWithCustomToken(createClient().auth, customToken);
    expect(user).toMatchObject({ email, emailVerified: true });
    expect(wasPasswordReplaced).toBe(false);
  });

  it("lets one of several concurrent redemptions succeed", async () => {
    const { code } = await requestLink();

    const results = await Promise.allSettled(
      [1, 2, 3].map(() => redeemMagicLink(functionServices, { code, deviceSecret }, undefined)),
    );

    const outcomes = results.map((result) => ("reason" in result ? result.reason.code : "ok"));
    expect(outcomes.sort()).toEqual(["not-found", "not-found", "ok"]);
  });

  it("refuses a code after 15 minutes", async () => {
    const { code } = await requestLink();
    vi.setSystemTime(Date.now() + 15 * 60_000);
    onTestFinished(() => void vi.useRealTimers());

    const redemption = redeemMagicLink(functionServices, { code, deviceSecret }, undefined);

    await expect(redemption).rejects.toMatchObject({ code: "not-found" });
  });

  it("refuses another device and keeps the code for the requesting device", async () => {
    const { code } = await requestLink();

    const redemption = callFunction("redeemMagicLink", { code, deviceSecret: randomUUID() });

    await expect(redemption).rejects.toMatchObject({ code: "functions/permission-denied" });
    await expect(redeemCode(code)).resolves.toHaveProperty("customToken");
  });

  it("refuses another address's code while a user is signed in", async () => {
    const { code } = await requestLink();

    const redemption = redeemCode(code, await createAccount());

    await expect(redemption).rejects.toMatchObject({ code: "functions/failed-precondition" });
  });

  it("refuses a disabled account", async () => {
    const account = await createAccount();
    await auth.updateUser(account.user.uid, { disabled: true });
    const { code } = await requestLink(account.credentials.email);

    await expect(redeemCode(code)).rejects.toMatchObject({ code: "functions/failed-precondition" });
  });

  it("keeps the password of a verified account", async () => {
    const account = await createAccount();
    await auth.updateUser(account.user.uid, { emailVerified: true });

    await redeemCode((await requestLink(account.credentials.email)).code);

    expect(closeAfterTest(await signInClient(account.credentials)).user.uid).toBe(account.user.uid);
  });

  it("verifies the address and keeps the password when the account's own user redeems", async () => {
    const account = await createAccount();

    await redeemCode((await requestLink(account.credentials.email)).code, account);

    expect(closeAfterTest(await signInClient(account.credentials)).user.emailVerified).toBe(true);
  });

  it("moves all access to an unverified account from its registrant to the address's owner", async () => {
    const registrant = await createAccount();
    const owner = createClient();
    const readProfile = (client: EmulatorClient) =>
      getDocFromServer(doc(client.firestore, COLLECTIONS.users, registrant.user.uid));
    const headers = { authorization: `Bearer ${await registrant.user.getIdToken()}` };

    const response = await redeemCode((await requestLink(registrant.credentials.email)).code);
    await signInWithCustomToken(owner.auth, response.customToken);

    expect(response.wasPasswordReplaced).toBe(true);
    await expect(readProfile(owner)).resolves.toBeDefined();
    await expect(readProfile(registrant)).rejects.toMatchObject({ code: "permission-denied" });
    await expect(signInClient(registrant.credentials)).rejects.toThrow("auth/wrong-password");
    await expect(
      callFunction("deleteAccount", { confirmation: "DELETE" }, registrant),
    ).rejects.toMatchObject({ code: "functions/unauthenticated" });
    expect((await fetch(`${functionsBaseUrl}/media/memory/file`, { headers })).status).toBe(401);
  });
});

describe("request validation", () => {
  const email = "ada@tuckaway.test";
  const code = "0".repeat(64);
  const padding = "x".repeat(100_000);

  it.each([
    ["requestMagicLink", "no data", null],
    ["requestMagicLink", "a list of addresses", { email: `${email},${email}`, deviceSecret }],
    [
      "requestMagicLink",
      "a header in the address",
      { email: `${email}\r\nBcc: ${email}`, deviceSecret },
    ],
    ["requestMagicLink", "a short deviceSecret", { email, deviceSecret: "1" }],
    ["requestMagicLink", "an oversize body", { email, deviceSecret, padding }],
    ["redeemMagicLink", "a malformed code", { code: "../users/1", deviceSecret }],
    ["redeemMagicLink", "no deviceSecret", { code }],
    ["redeemMagicLink", "an oversize body", { code, deviceSecret, padding }],
  ])("%s refuses %s", async (name, _description, data) => {
    await expect(callFunction(name, data)).rejects.toMatchObject({
      code: "functions/invalid-argument",
    });
  });
});
