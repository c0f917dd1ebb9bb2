import { create } from "zustand";

import type { AuthState, OpenSession } from "../services/account/createSessionManager";
import { setAppLocked, setAppLockEnabled } from "./appLockStore";
import { closeCaptureSheet } from "./captureSheetStore";
import { dismissToast, resolveConfirmation } from "./feedbackStore";

export const useAuthStore = create<AuthState>(() => ({ status: "loading" }));

/** The lock is set before the state, so that a locked session is never rendered unlocked. */
export function setAuthState(state: AuthState): void {
  const previousSession = getSession(useAuthStore.getState());
  const session = getSession(state);
  if (session !== previousSession) {
    dismissOverlays();
    const isLocked = session?.isInitiallyLocked ?? false;
    setAppLockEnabled(isLocked);
    setAppLocked(isLocked);
  }
  useAuthStore.setState(state, true);
}

function getSession(state: AuthState): OpenSession | null {
  return state.status === "signedIn" ? state.session : null;
}

/** A toast or dialog can quote a memory, so none passes from one session to the next. */
function dismissOverlays(): void {
  dismissToast();
  resolveConfirmation(false);
  closeCaptureSheet();
}
