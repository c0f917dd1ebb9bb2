import type { Credentials } from "../../domain/account";
import type { UserProfile } from "../../domain/userProfile";
import type { Unsubscribe } from "./backend";

export type AuthUser = {
  id: string;
  email: string;
  isEmailVerified: boolean;
  /** False for an account that has only ever used magic links. */
  hasPassword: boolean;
};

/** Calls reject with NetworkError when unreachable, and with UserFacingError when refused. */
export interface AuthGateway {
  /** Undefined until the stored sign-in is restored, which can wait a minute for the network. */
  getCurrentUser(): AuthUser | null | undefined;
  /** Calls `listener` whenever the result of `getCurrentUser` may have changed. */
  subscribe(listener: () => void): Unsubscribe;
  /** Also sends the verification e-mail. */
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  signInWithToken(customToken: string): Promise<void>;
  /** Renews the time of the current user's sign-in. */
  reauthenticate(password: string): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  sendVerificationEmail(): Promise<void>;
  /** Reads the user from the server. A revoked or deleted user becomes null. */
  reloadUser(): Promise<void>;
  signOut(): Promise<void>;
}

export type ProfileChanges = Partial<Pick<UserProfile, "reminderEmailsEnabled">>;

export interface ProfileGateway {
  /** Creates `users/{id}` if it is missing, then applies the device's time zone and `changes`. */
  syncProfile(user: AuthUser, changes?: ProfileChanges): Promise<UserProfile>;
}

/** `unavailable` means that the device has no passcode. */
export type DeviceAuthResult = "authenticated" | "rejected" | "unavailable";

export interface DeviceSecurity {
  /** Prompts for biometrics, falling back to the device passcode. */
  authenticateOwner(promptMessage: string): Promise<DeviceAuthResult>;
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

export interface IncomingLinks {
  /** Reports the URL that launched the app, if any, and each URL opened afterwards. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export type AccountServices = {
  authGateway: AuthGateway;
  profileGateway: ProfileGateway;
  deviceSecurity: DeviceSecurity;
  incomingLinks: IncomingLinks;
  appVersion: string;
};
