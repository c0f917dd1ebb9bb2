import { useEffect, useEffectEvent } from "react";

import { getUserMessage } from "../../../domain/errors";
import { signInWithMagicLink } from "../../services/account/magicLink";
import { useAppLockStore } from "../../stores/appLockStore";
import { useAuthStore } from "../../stores/authStore";
import { requestConfirmation, showToast } from "../../stores/feedbackStore";
import { receiveMagicLink, useMagicLinkStore } from "../../stores/magicLinkStore";
import type { AuthGateway } from "../../types/accountServices";
import { useServices } from "../useServices";
import { useShowError } from "../useShowError";
import { useReportUnexpectedError } from "./useReportUnexpectedError";

/** Redeems each opened magic link once the app has loaded and is unlocked. */
export function useMagicLinkRedemption(): void {
  const services = useServices();
  const showError = useShowError();
  const reportUnexpectedError = useReportUnexpectedError();
  const pendingCode = useMagicLinkStore((state) => state.pendingCode);
  const isPasswordOfferDue = useMagicLinkStore((state) => state.wasPasswordReplaced);
  const authStatus = useAuthStore((state) => state.status);
  const isLocked = useAppLockStore((state) => state.isLocked);
  const canRedeem = (authStatus === "signedIn" || authStatus === "signedOut") && !isLocked;

  const redeemCode = useEffectEvent(async (code: string): Promise<void> => {
    useMagicLinkStore.setState({ pendingCode: null });
    // A second tap on the same link must not report it as used.
    if (useMagicLinkStore.getState().isRedeeming) return;
    useMagicLinkStore.setState({ isRedeeming: true, errorMessage: null });
    const isSignedIn = authStatus === "signedIn";
    try {
      const { wasPasswordReplaced } = await signInWithMagicLink(services, code);
      useMagicLinkStore.setState({ isReauthenticated: isSignedIn, wasPasswordReplaced });
    } catch (error) {
      reportUnexpectedError(error);
      const message = getUserMessage(error, "That link didn't work. Ask for a new one.");
      if (isSignedIn) showToast(message);
      else useMagicLinkStore.setState({ errorMessage: message });
    } finally {
      useMagicLinkStore.setState({ isRedeeming: false });
    }
  });

  useEffect(() => services.incomingLinks.subscribe(receiveMagicLink), [services]);
  useEffect(() => {
    if (pendingCode && canRedeem) void redeemCode(pendingCode);
  }, [pendingCode, canRedeem]);

  // Opening a session dismisses any dialog, so the offer waits for the session.
  useEffect(() => {
    if (!isPasswordOfferDue || authStatus !== "signedIn") return;
    useMagicLinkStore.setState({ wasPasswordReplaced: false });
    offerPasswordReset(services.authGateway).catch((error: unknown) =>
      showError(error, "The e-mail couldn't be sent. Try again from Settings."),
    );
  }, [isPasswordOfferDue, authStatus, services, showError]);
}

async function offerPasswordReset(authGateway: AuthGateway): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: "Your old password no longer works",
    message:
      "It was set before this address was confirmed, so we removed it and signed out any other devices. Everything you saved is still here.",
    confirmLabel: "Set a new password",
    cancelLabel: "Not now",
  });
  const user = authGateway.getCurrentUser();
  if (!isConfirmed || !user) return;
  await authGateway.sendPasswordReset(user.email);
  showToast("Check your e-mail for a link to set your password.");
}
