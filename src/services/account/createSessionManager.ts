import { Mutex } from "async-mutex";
import { delay } from "es-toolkit";

import { deletionStatusSchema } from "../../../domain/account";
import type { AuthUser } from "../../types/accountServices";
import type { Unsubscribe } from "../../types/backend";
import type { Library } from "../../types/library";
import type { LibraryServices } from "../../types/libraryServices";
import type { AppServices } from "../../types/services";
import { openLibrary } from "../library/openLibrary";
import { releaseReminders } from "../reminders/releaseReminders";
import { reportUnexpectedError } from "../reportUnexpectedError";
import { clearUserStorage } from "../userStorage";
import { readAppLockSetting } from "./appLockSetting";
import { applyCurrentUser, readDeviceAccounts, updateDeviceAccounts } from "./deviceAccounts";

type SessionServices = LibraryServices &
  Pick<AppServices, "authGateway" | "clearCacheDirectory" | "functionsClient" | "pushGateway">;

export type OpenSession = { userId: string; library: Library; isInitiallyLocked: boolean };

export type AuthState =
  | { status: "loading" | "signingOut" | "failed" }
  | { status: "signedOut"; expiredEmail: string | null; wasAccountDeleted: boolean }
  | { status: "signedIn"; user: AuthUser; session: OpenSession };

export type SessionManager = {
  /** Follows the signed-in user until the returned function is called. */
  start(): Unsubscribe;
  /** Brings the state into line with the stored record and the AuthGateway. Never rejects. */
  refreshState(): Promise<void>;
  /** Removes the user's data from this device. Rejects only if nothing has changed yet. */
  signOut(options: { wasAccountDeleted: boolean }): Promise<void>;
};

/** Opens the signed-in user's library without waiting for the network, and closes or clears it. */
export function createSessionManager(
  services: SessionServices,
  setState: (state: AuthState) => void,
): SessionManager {
  const { authGateway, errorReporter, functionsClient, keyValueStore, networkMonitor } = services;
  const mutex = new Mutex();
  let session: OpenSession | null = null;
  let wasAccountDeleted = false;

  async function openSession(userId: string): Promise<OpenSession> {
    setState({ status: "loading" });
    const isInitiallyLocked = await readAppLockSetting(keyValueStore, userId);
    return { userId, isInitiallyLocked, library: await openLibrary(services, userId) };
  }

  async function closeSession(status: "loading" | "signingOut"): Promise<void> {
    if (!session) return;
    const { library } = session;
    session = null;
    setState({ status });
    // React unmounts the session's screens before the next macrotask.
    await delay(0);
    if (status === "signingOut" && !wasAccountDeleted && networkMonitor.isOnline()) {
      await releaseReminders(library, services.pushGateway).catch(errorReporter.reportError);
    }
    await library.close();
  }

  function showSignedOut(expiredUser?: AuthUser): void {
    setState({ status: "signedOut", expiredEmail: expiredUser?.email ?? null, wasAccountDeleted });
  }

  async function clearUserData(userId: string): Promise<void> {
    await clearUserStorage(services, userId);
    // While another user's session is open, the reminders and cached files are theirs.
    if (session) return;
    services.clearCacheDirectory();
    await services.pushGateway.cancelAll();
  }

  async function finishSignOut(userId: string): Promise<void> {
    await closeSession("signingOut");
    await clearUserData(userId);
    // authGateway.signOut waits for the restoring of the user, which can hang on the network.
    showSignedOut();
    await authGateway.signOut();
    await updateDeviceAccounts(keyValueStore, () => ({ signingOutUserId: null }));
  }

  async function reconcileSession(): Promise<void> {
    const { signingOutUserId } = await readDeviceAccounts(keyValueStore);
    if (signingOutUserId) await finishSignOut(signingOutUserId);

    const currentUser = authGateway.getCurrentUser();
    const { signedInUser, expiredUsers } = await updateDeviceAccounts(keyValueStore, (accounts) =>
      currentUser === undefined ? {} : applyCurrentUser(accounts, currentUser),
    );
    if (session?.userId !== signedInUser?.id) await closeSession("loading");
    if (!signedInUser) return showSignedOut(expiredUsers.at(-1));

    wasAccountDeleted = false;
    session ??= await openSession(signedInUser.id);
    setState({ status: "signedIn", user: signedInUser, session });
  }

  async function refreshState(): Promise<void> {
    try {
      await mutex.runExclusive(reconcileSession);
    } catch (error) {
      errorReporter.reportError(error);
      if (!session) setState({ status: "failed" });
    }
  }

  async function clearDeletedUser(userId: string): Promise<void> {
    await clearUserData(userId);
    await updateDeviceAccounts(keyValueStore, ({ expiredUsers }) => ({
      expiredUsers: expiredUsers.filter(({ id }) => id !== userId),
    }));
    wasAccountDeleted = true;
  }

  // firebase/auth reports a deleted account and an expired sign-in alike, so the server is asked.
  async function clearDeletedUsers(): Promise<void> {
    for (const { id: userId } of (await readDeviceAccounts(keyValueStore)).expiredUsers) {
      const response = await functionsClient.callFunction("getDeletionStatus", { userId });
      if (!deletionStatusSchema.parse(response).isDeleted) continue;
      await mutex.runExclusive(() => clearDeletedUser(userId));
      await refreshState();
    }
  }

  function handleChange(): void {
    refreshState()
      .then(clearDeletedUsers)
      .catch((error: unknown) => reportUnexpectedError(errorReporter, error));
  }

  return {
    refreshState,
    start() {
      const subscriptions = [
        authGateway.subscribe(handleChange),
        networkMonitor.subscribe(handleChange),
      ];
      handleChange();
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        mutex.runExclusive(() => closeSession("loading")).catch(errorReporter.reportError);
      };
    },
    async signOut(options) {
      await mutex.runExclusive(async () => {
        await updateDeviceAccounts(keyValueStore, ({ signedInUser }) =>
          signedInUser ? { signedInUser: null, signingOutUserId: signedInUser.id } : {},
        );
        wasAccountDeleted = options.wasAccountDeleted;
      });
      await refreshState();
    },
  };
}
