import { create } from "zustand";

type AppLockState = {
  /** While true, incoming links, shares and notification taps must wait. */
  isLocked: boolean;
  suspensionCount: number;
};

export const useAppLockStore = create<AppLockState>(() => ({
  isLocked: false,
  suspensionCount: 0,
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
