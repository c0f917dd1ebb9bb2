import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import type { AuthUser } from "../../types/accountServices";
import { useIsOnline } from "../useIsOnline";
import { useServices } from "../useServices";
import { useReportUnexpectedError } from "./useReportUnexpectedError";

/**
 * Creates the user's profile once online, and reloads the user on each return to the app, which
 * detects a verified address, a changed password and a deleted account.
 */
export function useAccountRefresh(user: AuthUser): void {
  const { authGateway, profileGateway } = useServices();
  const isOnline = useIsOnline();
  const reportUnexpectedError = useReportUnexpectedError();

  const syncProfile = useEffectEvent(() =>
    profileGateway.syncProfile(user).catch(reportUnexpectedError),
  );
  const reloadUser = useEffectEvent(() => authGateway.reloadUser().catch(reportUnexpectedError));

  useEffect(() => {
    if (!isOnline) return;
    void reloadUser();
    void syncProfile();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void reloadUser();
    });
    return () => subscription.remove();
  }, [isOnline]);
}
