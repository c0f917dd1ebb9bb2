import { expect, type Page } from "@playwright/test";

/** Starts on the recorder. `durationSec` is under a minute. */
export async function waitUntilRecorded(page: Page, durationSec: number) {
  const readElapsedSec = async () => Number((await page.getByRole("timer").innerText()).slice(2));
  await expect
    .poll(readElapsedSec, { timeout: 60_000, intervals: [200] })
    .toBeGreaterThanOrEqual(durationSec);
}
