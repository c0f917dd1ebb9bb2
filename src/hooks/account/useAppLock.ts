import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import {
  runWithoutAppLock,
  setAppLocked,
  updateLockForAppState,
  useAppLockStore,
} from "../../stores/appLockStore";
import { useServices } from "../useServices";
import { useFormMutation, type FormMutation } from "./useFormMutation";

/** Locks the app when it is left, and prompts on return. Returns the mutation that unlocks it. */
export function useAppLock(): FormMutation<void> {
  const { deviceSecurity, errorReporter } = useServices();
  const isEnabled = useAppLockStore((state) => state.isEnabled);

  const unlock = useFormMutation(async () => {
    // Android shows its passcode prompt as another activity, which backgrounds the app.
    const result = await runWithoutAppLock(() =>
      deviceSecurity.authenticateOwner("Unlock Tuckaway"),
    );
    // "unavailable" unlocks too: only someone who knew the passcode can have removed it.
    if (result !== "rejected") setAppLocked(false);
  });

  const promptIfDue = useEffectEvent(() => {
    if (!useAppLockStore.getState().isPromptDue) return;
    useAppLockStore.setState({ isPromptDue: false });
    unlock.mutate();
  });

  useEffect(() => {
    if (!isEnabled) return;
    deviceSecurity.setAppSwitcherProtection(true).catch(errorReporter.reportError);
    if (AppState.currentState === "active") promptIfDue();
    const subscription = AppState.addEventListener("change", (appState) => {
      updateLockForAppState(appState);
      if (appState === "active") promptIfDue();
    });
    return () => {
      subscription.remove();
      deviceSecurity.setAppSwitcherProtection(false).catch(errorReporter.reportError);
    };
  }, [isEnabled, deviceSecurity, errorReporter]);

  return unlock;
}
