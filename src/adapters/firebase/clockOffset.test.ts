import { millisecondsInHour } from "date-fns/constants";
import { afterEach, expect, it, vi } from "vitest";

import { createClockOffsetReader } from "./clockOffset";

const SERVER_TIME = Date.UTC(2027, 0, 1);

afterEach(() => void vi.useRealTimers());

function createFixture() {
  const issuedAtTime = new Date(SERVER_TIME).toUTCString();
  const getIdTokenResult = vi.fn().mockResolvedValue({ issuedAtTime });
  const auth = { authStateReady: async () => {}, currentUser: { getIdTokenResult } };
  return { getIdTokenResult, readOffsetMs: createClockOffsetReader(auth) };
}

it.each([
  [millisecondsInHour, -millisecondsInHour],
  [-millisecondsInHour, millisecondsInHour],
  [900, 0],
])("reads a clock skew of %i ms as an offset of %i ms", async (skewMs, expectedOffsetMs) => {
  vi.setSystemTime(SERVER_TIME + skewMs);

  expect(await createFixture().readOffsetMs()).toBe(expectedOffsetMs);
});

it("refreshes the token once for concurrent calls", async () => {
  const { getIdTokenResult, readOffsetMs } = createFixture();

  await Promise.all([readOffsetMs(), readOffsetMs()]);

  expect(getIdTokenResult).toHaveBeenCalledOnce();
});

it("measures again after the clock is set back", async () => {
  const { readOffsetMs } = createFixture();
  vi.setSystemTime(SERVER_TIME + millisecondsInHour);
  await readOffsetMs();

  vi.setSystemTime(SERVER_TIME);

  expect(await readOffsetMs()).toBe(0);
});

it("rejects with NetworkError when the refresh fails", async () => {
  const { getIdTokenResult, readOffsetMs } = createFixture();
  getIdTokenResult.mockRejectedValue(new Error("auth/user-token-expired"));

  await expect(readOffsetMs()).rejects.toMatchObject({ name: "NetworkError" });
});
