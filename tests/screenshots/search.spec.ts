import { expect, test, type Page } from "@playwright/test";

import { seedTestAccount } from "../../dev/seed/seedTestAccount";
import { TEST_LOGIN } from "../../dev/seed/testLogin";
import { getButton, getHighlights, getVisibleText, signIn } from "../e2e/support/app";
import { saveScreenshot, VIEWPORTS } from "../e2e/support/screenshots";
import { functionServices } from "../integration/support/functionServices";

test.beforeAll(async () => {
  const { users } = await functionServices.auth.getUsers([{ email: TEST_LOGIN.email }]);
  if (users.length === 0) await seedTestAccount(functionServices.firestore);
});

async function submitSearch(page: Page, query: string, expectedText: string | RegExp) {
  await page.getByRole("searchbox").fill(query);
  await page.keyboard.press("Enter");
  await page.mouse.move(0, 0);
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
}

test("Search", async ({ page }) => {
  await signIn(page, TEST_LOGIN);
  await expect(page.getByTestId("memory-row").first().locator("img")).toBeVisible();
  await getButton(page, "Search your memories").click();

  await submitSearch(page, "amoxicilin", "Showing results for amoxicillin");
  await saveScreenshot(page, "search-corrected");

  await getButton(page, "School").click();
  await submitSearch(page, "lemon cake", "No results in School");
  await saveScreenshot(page, "search-no-results");
  await getButton(page, "Search all areas").click();

  await submitSearch(page, "pay", /\d results/);
  await saveScreenshot(page, "search");

  await page.setViewportSize(VIEWPORTS.small);
  await page.emulateMedia({ colorScheme: "dark" });
  await saveScreenshot(page, "search-small-dark");
  await page.emulateMedia({ colorScheme: "light" });

  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await getHighlights(page).first().click();
  await expect(getButton(page, "More actions")).toBeVisible();
  await saveScreenshot(page, "search-tablet");
  await getButton(page, "Close").click();

  await page.setViewportSize(VIEWPORTS.phone);
  await getButton(page, "Clear search").click();
  await saveScreenshot(page, "search-recent");
});
