import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { runWithoutAppLock } from "../../stores/appLockStore";
import type { NotificationPermission } from "../../types/reminderServices";
import { useServices } from "../useServices";

type NotificationPermissionState = {
  /** Undefined until it has been read. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt if it can still be shown. Returns whether reminders are allowed. */
  requestPermission: () => Promise<boolean>;
  /** The step that turns reminders on from the current state. */
  enableAction: { label: string; onPress: () => void };
};

export function useNotificationPermission(): NotificationPermissionState {
  const { pushGateway, openAppSettings } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ["notification-permission"],
    queryFn: () => pushGateway.getPermission(),
  });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  async function requestPermission(): Promise<boolean> {
    const token = await runWithoutAppLock(() => pushGateway.register());
    await refetch();
    return token !== null;
  }

  const enableAction =
    permission === "undetermined"
      ? { label: "Turn on", onPress: () => void requestPermission() }
      : { label: "Open settings", onPress: () => void openAppSettings() };
  return { permission, requestPermission, enableAction };
}
