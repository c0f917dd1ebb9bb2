import { applyActionCode, confirmPasswordReset } from "firebase/auth";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { listActionCodes } from "../../dev/backend/authMailRelay";
import { generateCredentials } from "../../dev/backend/emulatorClient";
import { createFirebaseAuthGateway } from "../../src/adapters/account/firebaseAuthGateway";
import { createFirestoreProfileGateway } from "../../src/adapters/account/firestoreProfileGateway";
import { createClient } from "./support/accountClients";
import { functionServices } from "./support/functionServices";

async function signUpThroughGateway() {
  const { auth, firestore } = createClient();
  const authGateway = createFirebaseAuthGateway(auth);
  const listener = vi.fn();
  onTestFinished(authGateway.subscribe(listener));
  const credentials = generateCredentials();
  await authGateway.signUp(credentials);
  return {
    auth,
    authGateway,
    credentials,
    listener,
    profileGateway: createFirestoreProfileGateway(firestore),
  };
}

async function waitForActionCode(email: string, requestType: string) {
  const findEntry = async () =>
    (await listActionCodes()).find(
      (entry) => entry.email === email && entry.requestType === requestType,
    );
  return (await vi.waitUntil(findEntry, 30_000)).oobCode;
}

describe("AuthGateway", () => {
  it("gives one message for a wrong password and an unknown address", async () => {
    const { authGateway, credentials } = await signUpThroughGateway();
    const expected = { userMessage: expect.stringContaining("don't match") };

    await expect(authGateway.signIn({ ...credentials, password: "wrong" })).rejects.toMatchObject(
      expected,
    );
    await expect(authGateway.signIn(generateCredentials())).rejects.toMatchObject(expected);
  });

  it("says that an address is already registered", async () => {
    const { authGateway, credentials } = await signUpThroughGateway();

    await expect(authGateway.signUp(credentials)).rejects.toMatchObject({
      userMessage: expect.stringContaining("already an account"),
    });
  });

  it("keeps the user signed in when reauthentication fails", async () => {
    const { authGateway, credentials } = await signUpThroughGateway();

    await expect(authGateway.reauthenticate("wrong")).rejects.toThrow("auth/wrong-password");

    expect(authGateway.getCurrentUser()).toMatchObject({
      email: credentials.email,
      hasPassword: true,
    });
  });

  it("reports a verified address after a reload", async () => {
    const { auth, authGateway, credentials, listener } = await signUpThroughGateway();
    await applyActionCode(auth, await waitForActionCode(credentials.email, "VERIFY_EMAIL"));
    listener.mockClear();

    await authGateway.reloadUser();

    expect(listener).toHaveBeenCalled();
    expect(authGateway.getCurrentUser()?.isEmailVerified).toBe(true);
  });

  it("signs in with a password chosen through the reset link", async () => {
    const { auth, authGateway, credentials } = await signUpThroughGateway();
    await authGateway.signOut();

    await authGateway.sendPasswordReset(credentials.email);
    const code = await waitForActionCode(credentials.email, "PASSWORD_RESET");
    await confirmPasswordReset(auth, code, "a new password");
    await authGateway.signIn({ ...credentials, password: "a new password" });

    expect(authGateway.getCurrentUser()?.email).toBe(credentials.email);
  });

  it("accepts a password reset for an unknown address", async () => {
    const authGateway = createFirebaseAuthGateway(createClient().auth);

    await expect(
      authGateway.sendPasswordReset(generateCredentials().email),
    ).resolves.toBeUndefined();
  });

  it("has no user after reloading a deleted account", async () => {
    const { authGateway } = await signUpThroughGateway();
    await functionServices.auth.deleteUser(authGateway.getCurrentUser().id);

    await expect(authGateway.reloadUser()).rejects.toThrow("auth/user-token-expired");

    expect(authGateway.getCurrentUser()).toBeNull();
  });
});

describe("ProfileGateway", () => {
  it("creates the profile once, with reminder e-mails off", async () => {
    const { authGateway, profileGateway, credentials } = await signUpThroughGateway();

    const profile = await profileGateway.syncProfile(authGateway.getCurrentUser());

    expect(profile).toMatchObject({ email: credentials.email, reminderEmailsEnabled: false });
    expect(await profileGateway.syncProfile(authGateway.getCurrentUser())).toEqual(profile);
  });

  it("stores reminderEmailsEnabled once the address is verified", async () => {
    const { authGateway, profileGateway } = await signUpThroughGateway();
    const user = authGateway.getCurrentUser();
    await profileGateway.syncProfile(user);
    await functionServices.auth.updateUser(user.id, { emailVerified: true });
    await authGateway.reloadUser();

    await profileGateway.syncProfile(user, { reminderEmailsEnabled: true });

    expect((await profileGateway.syncProfile(user)).reminderEmailsEnabled).toBe(true);
  });
});
