import { expect, test } from "@playwright/test";

import { pasteLink, requestSignInLink } from "../e2e/support/account";
import { getButton, getVisibleText, goBack, openTab, SERVER_TIMEOUT_MS } from "../e2e/support/app";
import { saveScreenshot } from "../e2e/support/screenshots";

test("sign-in, settings and app lock", async ({ page }) => {
  await page.goto("/");
  await expect(getButton(page, "Sign in")).toBeVisible();
  await saveScreenshot(page, "sign-in");

  const url = await requestSignInLink(page, "robin@tuckaway.test");
  await pasteLink(page, url);
  await expect(getVisibleText(page, "Nothing saved yet")).toBeVisible({
    timeout: SERVER_TIMEOUT_MS,
  });
  await saveScreenshot(page, "home-empty");

  await openTab(page, "Settings");
  await page.getByRole("switch", { name: "Reminder e-mails" }).check();
  await expect(page.getByRole("switch", { name: "Reminder e-mails" })).toBeEnabled();
  await saveScreenshot(page, "settings");

  for (const [buttonName, screenshotName] of [
    ["Export everything", "export"],
    ["Privacy", "privacy"],
    ["Delete account and all data", "delete-account"],
  ]) {
    await getButton(page, buttonName).click();
    await expect(getButton(page, "Back")).toBeVisible();
    await saveScreenshot(page, screenshotName);
    await goBack(page);
  }

  page.once("dialog", (dialog) => dialog.accept());
  await page.getByRole("switch", { name: "App lock" }).click();
  await expect(page.getByRole("switch", { name: "App lock" })).toBeChecked();
  await page.reload();
  await expect(getButton(page, "Unlock")).toBeVisible();
  await saveScreenshot(page, "app-lock");
});
