import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { expect, test, type Page } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";

import { BACKEND_PORTS } from "../../dev/addresses";
import { pasteLink, requestMagicLink, requestSignInLink } from "./support/account";
import {
  getButton,
  getVisibleText,
  goBack,
  openTab,
  saveNote,
  SERVER_TIMEOUT_MS,
  signIn,
  signUp,
} from "./support/app";

const SERVER_WAIT = { timeout: SERVER_TIMEOUT_MS };

function listUserKeys(page: Page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith("users/")));
}

async function startDeletion(page: Page) {
  await openTab(page, "Settings");
  await getButton(page, "Delete account and all data").click();
  await page.getByRole("textbox", { name: "Type DELETE to confirm" }).fill("DELETE");
}

test("signs in, then confirms account deletion, with links received over SMTP", async ({
  page,
  context,
}) => {
  const email = `${randomUUID()}@tuckaway.test`;
  await page.goto("/");
  const signInUrl = await requestSignInLink(page, email);

  const landingPage = await context.newPage();
  await landingPage.goto(signInUrl);
  const appLink = await landingPage
    .getByRole("link", { name: "Open Tuckaway" })
    .getAttribute("href");
  await landingPage.close();
  await page.goto(`/#${appLink}`);
  await expect(getVisibleText(page, "Nothing saved yet")).toBeVisible(SERVER_WAIT);

  await startDeletion(page);
  const confirmationUrl = await requestMagicLink(page, email, "Confirm it's you by e-mail");
  await pasteLink(page, signInUrl);
  await expect(getVisibleText(page, /has already been used/)).toBeVisible();
  await pasteLink(page, confirmationUrl);
  await getButton(page, "Delete everything").click();
  await expect(getVisibleText(page, "Your account has been deleted.")).toBeVisible(SERVER_WAIT);
});

test("opens the library at launch while the Auth server does not respond", async ({ page }) => {
  await signUp(page);
  await saveNote(page, { body: "The spare key is with Mina" });
  await page.route(
    (url) => url.port === String(BACKEND_PORTS.auth),
    () => {},
  );

  await page.reload();

  await expect(getVisibleText(page, "The spare key is with Mina")).toBeVisible();
});

test("offline, exports an unsynced note, then warns before a sign-out clears it", async ({
  page,
  context,
}) => {
  const credentials = await signUp(page);
  await context.setOffline(true);
  await saveNote(page, { title: "Boiler", body: "The service is due in March" });
  await goBack(page);
  await openTab(page, "Settings");

  await getButton(page, "Export everything").click();
  const download = page.waitForEvent("download");
  await getButton(page, "Start export").click();
  const files = unzipSync(await readFile(await (await download).path()));
  const [, markdown] = Object.entries(files).find(([name]) => name.endsWith("Boiler.md"))!;
  expect(strFromU8(markdown)).toContain("The service is due in March");

  await goBack(page);
  await getButton(page, "Sign out").click();
  await expect(getVisibleText(page, "1 item not synced yet")).toBeVisible();
  await getButton(page, "Sign out anyway").click();
  await expect(getButton(page, "Sign in")).toBeVisible();
  expect(await listUserKeys(page)).toEqual([]);

  await page.getByRole("textbox", { name: "E-mail" }).fill(credentials.email);
  await getButton(page, "Forgot password?").click();
  await expect(getVisibleText(page, /can't be reached/)).toBeVisible();
});

test("deleting the account with a password clears this device and a second one", async ({
  page,
  browser,
}) => {
  const credentials = await signUp(page);
  await saveNote(page, { body: "The locker code is 4471" });
  await goBack(page);
  const secondPage = await browser.newPage();
  await signIn(secondPage, credentials);
  await expect(getVisibleText(secondPage, "The locker code is 4471")).toBeVisible(SERVER_WAIT);

  await startDeletion(page);
  await page.getByRole("textbox", { name: "Password" }).fill(credentials.password);
  await getButton(page, "Delete everything").click();

  await expect(getVisibleText(page, "Your account has been deleted.")).toBeVisible(SERVER_WAIT);
  // The purge runs after the response, so the second device returns to the foreground repeatedly.
  await expect(async () => {
    await secondPage.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await expect(getVisibleText(secondPage, "Your account has been deleted.")).toBeVisible({
      timeout: 1_000,
    });
  }).toPass(SERVER_WAIT);
  expect([await listUserKeys(page), await listUserKeys(secondPage)]).toEqual([[], []]);
  await secondPage.close();
});
