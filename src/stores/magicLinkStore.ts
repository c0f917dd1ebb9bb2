import { create } from "zustand";

import { parseMagicLinkCode } from "../../domain/account";

type MagicLinkState = {
  /** The code of an opened link, held until the app has loaded and is unlocked. */
  pendingCode: string | null;
  isRedeeming: boolean;
  /** True once a signed-in user has renewed their sign-in with a link. The server checks its age. */
  isReauthenticated: boolean;
  /** True from a redemption that replaced the password until the user has been told. */
  wasPasswordReplaced: boolean;
  errorMessage: string | null;
};

export const useMagicLinkStore = create<MagicLinkState>(() => ({
  pendingCode: null,
  isRedeeming: false,
  isReauthenticated: false,
  wasPasswordReplaced: false,
  errorMessage: null,
}));

/** Ignores a `url` that is not a magic link. */
export function receiveMagicLink(url: string): void {
  const pendingCode = parseMagicLinkCode(url);
  if (pendingCode) useMagicLinkStore.setState({ pendingCode });
}

export function clearRedemptionResult(): void {
  useMagicLinkStore.setState({ isReauthenticated: false, errorMessage: null });
}
