import { noop } from "es-toolkit";
import { FirebaseError } from "firebase/app";
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  type Auth,
  type User,
} from "firebase/auth";

import { SIGN_IN_REQUIRED_MESSAGE, UserFacingError } from "../../../domain/errors";
import type { AuthGateway, AuthUser } from "../../types/accountServices";
import { translateFirebaseErrors } from "./translateFirebaseErrors";

export function createFirebaseAuthGateway(auth: Auth): AuthGateway {
  let isRestored = false;

  async function requireUser(): Promise<User> {
    await auth.authStateReady();
    if (auth.currentUser) return auth.currentUser;
    throw new UserFacingError("auth.currentUser is null", SIGN_IN_REQUIRED_MESSAGE);
  }

  return {
    getCurrentUser: () => (isRestored ? auth.currentUser && mapUser(auth.currentUser) : undefined),
    subscribe: (listener) =>
      onIdTokenChanged(auth, () => {
        isRestored = true;
        listener();
      }),
    async signUp({ email, password }) {
      const { user } = await translateFirebaseErrors(
        createUserWithEmailAndPassword(auth, email, password),
      );
      // The account works unverified, and Settings can send this again.
      sendEmailVerification(user).catch(noop);
    },
    async signIn({ email, password }) {
      await translateFirebaseErrors(signInWithEmailAndPassword(auth, email, password));
    },
    async signInWithToken(customToken) {
      await translateFirebaseErrors(signInWithCustomToken(auth, customToken));
    },
    async reauthenticate(password) {
      const user = await requireUser();
      const credential = EmailAuthProvider.credential(mapUser(user).email, password);
      await translateFirebaseErrors(reauthenticateWithCredential(user, credential));
    },
    sendPasswordReset: (email) =>
      translateFirebaseErrors(sendPasswordResetEmail(auth, email).catch(ignoreUnknownAddress)),
    sendVerificationEmail: () => translateFirebaseErrors(requireUser().then(sendEmailVerification)),
    reloadUser: () => translateFirebaseErrors(requireUser().then(reloadUserAndClaims)),
    signOut: () => auth.signOut(),
  };
}

function mapUser(user: User): AuthUser {
  return {
    id: user.uid,
    email: user.email ?? "",
    isEmailVerified: user.emailVerified,
    hasPassword: user.providerData.some(
      ({ providerId }) => providerId === EmailAuthProvider.PROVIDER_ID,
    ),
  };
}

async function reloadUserAndClaims(user: User): Promise<void> {
  await user.reload();
  // The server reads `email_verified` from the ID token, which a reload does not renew.
  const { claims } = await user.getIdTokenResult();
  if (user.emailVerified && !claims.email_verified) await user.getIdToken(true);
}

/** A password reset answers alike for known and unknown addresses. */
function ignoreUnknownAddress(error: unknown): void {
  if (!(error instanceof FirebaseError && error.code === "auth/user-not-found")) throw error;
}
