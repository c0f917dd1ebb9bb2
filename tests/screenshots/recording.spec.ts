import { expect, test } from "@playwright/test";

import { getButton, getVisibleText, signUp, startCapture } from "../e2e/support/app";
import { waitUntilRecorded } from "../e2e/support/recording";
import { saveScreenshot, VIEWPORTS } from "../e2e/support/screenshots";

test("recorder", async ({ page, context }) => {
  await signUp(page);
  await startCapture(page, "Voice note");
  await waitUntilRecorded(page, 6);
  await saveScreenshot(page, "recorder");

  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await saveScreenshot(page, "recorder-tablet");

  await getButton(page, "Pause").click();
  await page.setViewportSize(VIEWPORTS.small);
  await page.emulateMedia({ colorScheme: "dark" });
  await saveScreenshot(page, "recorder-paused-small-dark");

  await page.setViewportSize(VIEWPORTS.phone);
  await page.emulateMedia({ colorScheme: "light" });
  await getButton(page, "Resume").click();
  await page.evaluate((offsetMs) => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + offsetMs;
  }, 29 * 60_000);
  await expect(getVisibleText(page, /Less than a minute left/)).toBeVisible();
  await saveScreenshot(page, "recorder-last-minute");

  await getButton(page, "Discard").click();
  await expect(getVisibleText(page, "Discard this recording?")).toBeVisible();
  await getButton(page, "Discard").last().click();

  await context.clearPermissions();
  await context.grantPermissions([]);
  await startCapture(page, "Meeting");
  await expect(getButton(page, "Open settings")).toBeVisible();
  await saveScreenshot(page, "recorder-denied");
});
