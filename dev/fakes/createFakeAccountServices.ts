import { createEmitter } from "../../src/services/createEmitter";
import type {
  AccountServices,
  AuthGateway,
  AuthUser,
  IncomingLinks,
  ProfileChanges,
  ProfileGateway,
} from "../../src/types/accountServices";

type FakeAuthGateway = AuthGateway & { setCurrentUser(user: AuthUser | null | undefined): void };

type FakeAccountServices = AccountServices & {
  authGateway: FakeAuthGateway;
  incomingLinks: IncomingLinks & { emit(url: string): void };
};

/** The user's id is the part of `email` before the "@". */
export function buildAuthUser(email: string): AuthUser {
  return { id: email.replace(/@.*/, ""), email, isEmailVerified: false, hasPassword: true };
}

/** Accepts every password, and takes a custom token to be an e-mail address. */
function createFakeAuthGateway(): FakeAuthGateway {
  const emitter = createEmitter();
  let currentUser: AuthUser | null | undefined = null;

  function setCurrentUser(user: AuthUser | null | undefined): void {
    currentUser = user;
    emitter.emit();
  }

  return {
    setCurrentUser,
    getCurrentUser: () => currentUser,
    subscribe: emitter.subscribe,
    signUp: async ({ email }) => setCurrentUser(buildAuthUser(email)),
    signIn: async ({ email }) => setCurrentUser(buildAuthUser(email)),
    signInWithToken: async (email) => setCurrentUser(buildAuthUser(email)),
    reauthenticate: async () => {},
    sendPasswordReset: async () => {},
    sendVerificationEmail: async () => {},
    reloadUser: async () => {},
    signOut: async () => setCurrentUser(null),
  };
}

function createFakeProfileGateway(): ProfileGateway {
  const changesByUserId = new Map<string, ProfileChanges>();
  return {
    async syncProfile({ id, email }, changes) {
      changesByUserId.set(id, { ...changesByUserId.get(id), ...changes });
      return {
        id,
        userId: id,
        email,
        createdAt: 0,
        pushToken: null,
        reminderEmailsEnabled: false,
        timeZone: "UTC",
        ...changesByUserId.get(id),
      };
    },
  };
}

export function createFakeAccountServices(): FakeAccountServices {
  return {
    authGateway: createFakeAuthGateway(),
    profileGateway: createFakeProfileGateway(),
    deviceSecurity: {
      authenticateOwner: async () => "authenticated",
      setAppSwitcherProtection: async () => {},
    },
    incomingLinks: createEmitter<string>(),
    appVersion: "1.0.0 (1)",
  };
}
