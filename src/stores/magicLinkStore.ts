import { create } from "zustand";

import { parseMagicLinkCode } from "../../domain/account";

type MagicLinkState = {
  /** The code of an opened link, held until the app has loaded and is unlocked. */
  pendingCode: string | null;
  status: "idle" | "redeeming" | "redeemed";
  errorMessage: string | null;
};

export const useMagicLinkStore = create<MagicLinkState>(() => ({
  pendingCode: null,
  status: "idle",
  errorMessage: null,
}));

/** Ignores a `url` that is not a magic link. */
export function receiveMagicLink(url: string): void {
  const pendingCode = parseMagicLinkCode(url);
  if (pendingCode) useMagicLinkStore.setState({ pendingCode });
}

export function clearRedemptionResult(): void {
  useMagicLinkStore.setState({ status: "idle", errorMessage: null });
}
