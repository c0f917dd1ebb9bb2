import { afterEach, beforeEach, expect, it, vi } from "vitest";

import {
  runWithoutAppLock,
  setAppLockEnabled,
  updateLockForAppState,
  useAppLockStore,
} from "./appLockStore";

function leaveAndReturn(absenceMin = 0) {
  updateLockForAppState("background");
  vi.setSystemTime(Date.now() + absenceMin * 60_000);
  updateLockForAppState("active");
}

function isLocked() {
  return useAppLockStore.getState().isLocked;
}

beforeEach(() => {
  useAppLockStore.setState(useAppLockStore.getInitialState());
  setAppLockEnabled(true);
});
afterEach(() => void vi.useRealTimers());

it("locks when the app enters the background", () => {
  updateLockForAppState("background");

  expect(isLocked()).toBe(true);
});

it("does not lock while it is disabled", () => {
  setAppLockEnabled(false);

  leaveAndReturn();

  expect(isLocked()).toBe(false);
});

it("does not lock for a system prompt", () => {
  updateLockForAppState("inactive");

  expect(isLocked()).toBe(false);
});

it("does not lock while a picker is open", async () => {
  await runWithoutAppLock(async () => leaveAndReturn(1));

  expect(isLocked()).toBe(false);
});

it("locks when a picker is open for longer than MAX_SUSPENDED_BACKGROUND_MS", async () => {
  await runWithoutAppLock(async () => leaveAndReturn(6));

  expect(isLocked()).toBe(true);
});

it("locks again after a picker has failed", async () => {
  await expect(runWithoutAppLock(() => Promise.reject(new Error("denied")))).rejects.toThrow();

  leaveAndReturn();

  expect(isLocked()).toBe(true);
});
