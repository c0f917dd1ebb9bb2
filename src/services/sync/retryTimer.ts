const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

type RetryTimer = {
  /** Schedules a retry unless one is scheduled. Each retry doubles the next delay. */
  schedule(minDelayMs?: number): void;
  resetDelay(): void;
  cancel(): void;
};

export function createRetryTimer(retry: () => void): RetryTimer {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let delayMs = INITIAL_RETRY_DELAY_MS;
  return {
    schedule(minDelayMs = 0) {
      timeoutId ??= setTimeout(
        () => {
          timeoutId = undefined;
          delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
          retry();
        },
        Math.max(delayMs, minDelayMs),
      );
    },
    resetDelay() {
      delayMs = INITIAL_RETRY_DELAY_MS;
    },
    cancel() {
      clearTimeout(timeoutId);
      timeoutId = undefined;
    },
  };
}
