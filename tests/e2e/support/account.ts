import { expect, type Page } from "@playwright/test";

import { extractLinkUrl, listReceivedMail } from "../../integration/support/receivedMail";
import { getButton, getVisibleText, SERVER_TIMEOUT_MS } from "./app";

/** Presses the button that sends a magic link, and returns the URL received over SMTP. */
export async function requestMagicLink(page: Page, email: string, buttonName: string) {
  const previousCount = (await listReceivedMail(email)).length;
  await getButton(page, buttonName).click();
  await expect(getVisibleText(page, "Check your e-mail")).toBeVisible({
    timeout: SERVER_TIMEOUT_MS,
  });
  await expect.poll(() => listReceivedMail(email)).toHaveLength(previousCount + 1);
  return extractLinkUrl((await listReceivedMail(email))[previousCount]);
}

/** Starts on the sign-in screen. */
export async function requestSignInLink(page: Page, email: string) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  return requestMagicLink(page, email, "Send me a link instead");
}

export async function pasteLink(page: Page, url: string) {
  await page.getByRole("textbox", { name: "Or paste the link here" }).fill(url);
}
