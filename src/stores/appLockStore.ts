import { minutesToMilliseconds } from "date-fns";
import type { AppStateStatus } from "react-native";
import { create } from "zustand";

/** A picker that is left open for longer no longer keeps the app unlocked. */
const MAX_SUSPENDED_BACKGROUND_MS = minutesToMilliseconds(5);

type AppLockState = {
  isEnabled: boolean;
  /** While true, incoming links, shares and notification taps must wait. */
  isLocked: boolean;
  /** True from each locking until the unlock prompt opens by itself, which it does once. */
  isPromptDue: boolean;
  suspensionCount: number;
  /** When the app entered the background during a suspension. */
  backgroundedAt: number | null;
};

export const useAppLockStore = create<AppLockState>(() => ({
  isEnabled: false,
  isLocked: false,
  isPromptDue: false,
  suspensionCount: 0,
  backgroundedAt: null,
}));

/** Runs an action that leaves the app for a system screen, such as a picker, without locking. */
export async function runWithoutAppLock<Result>(action: () => Promise<Result>): Promise<Result> {
  useAppLockStore.setState((state) => ({ suspensionCount: state.suspensionCount + 1 }));
  try {
    return await action();
  } finally {
    useAppLockStore.setState((state) => ({ suspensionCount: state.suspensionCount - 1 }));
  }
}

export function setAppLockEnabled(isEnabled: boolean): void {
  useAppLockStore.setState({ isEnabled, backgroundedAt: null });
}

export function setAppLocked(isLocked: boolean): void {
  useAppLockStore.setState({ isLocked, isPromptDue: isLocked });
}

/** Ignores "inactive", which iOS also reports for Face ID and permission prompts. */
export function updateLockForAppState(appState: AppStateStatus): void {
  const { isEnabled, suspensionCount, backgroundedAt } = useAppLockStore.getState();
  if (!isEnabled) return;
  if (appState === "background") {
    if (suspensionCount === 0) setAppLocked(true);
    else useAppLockStore.setState({ backgroundedAt: Date.now() });
  } else if (appState === "active" && backgroundedAt !== null) {
    useAppLockStore.setState({ backgroundedAt: null });
    if (Date.now() - backgroundedAt > MAX_SUSPENDED_BACKGROUND_MS) setAppLocked(true);
  }
}
