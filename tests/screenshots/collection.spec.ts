import { expect, test, type Page } from "@playwright/test";

import { seedTestAccount } from "../../dev/seed/seedTestAccount";
import { TEST_LOGIN } from "../../dev/seed/testLogin";
import {
  askQuestion,
  getButton,
  getVisibleText,
  goBack,
  openMemory,
  openTab,
  signIn,
} from "../e2e/support/app";
import { saveScreenshot, VIEWPORTS } from "../e2e/support/screenshots";
import { functionServices } from "../integration/support/functionServices";

// The hook runs again in a new worker after a failure.
test.beforeAll(async () => {
  const { users } = await functionServices.auth.getUsers([{ email: TEST_LOGIN.email }]);
  if (users.length === 0) await seedTestAccount(functionServices.firestore);
});

test.beforeEach(async ({ page }) => {
  await signIn(page, TEST_LOGIN);
  await expect(page.getByTestId("memory-row").first().locator("img")).toBeVisible();
});

async function saveBothThemes(page: Page, name: string) {
  await saveScreenshot(page, name);
  await page.emulateMedia({ colorScheme: "dark" });
  await page.setViewportSize(VIEWPORTS.small);
  await saveScreenshot(page, `${name}-small-dark`);
  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize(VIEWPORTS.phone);
}

test("Home and Memory detail", async ({ page }) => {
  await saveBothThemes(page, "home");
  await getButton(page, "Capture").click();
  await saveBothThemes(page, "capture-sheet");
  await getButton(page, "Close").click();

  await openMemory(page, "Gran's 80th");
  await saveBothThemes(page, "note");
  await getButton(page, "Edit").click();
  await saveBothThemes(page, "note-editor");
  await goBack(page);
  await goBack(page);

  await openMemory(page, "Kitchen refit");
  await expect(getButton(page, "Play")).toBeEnabled();
  await saveBothThemes(page, "meeting");
  await goBack(page);

  await openMemory(page, "Home insurance policy");
  await expect(page.getByRole("img", { name: "Page 1" })).toBeVisible();
  await saveScreenshot(page, "document");
  await getButton(page, "More actions").click();
  await saveScreenshot(page, "memory-actions");
  await getButton(page, "Close").click();
  await getButton(page, "Edit").click();
  await saveScreenshot(page, "memory-editor");
  await goBack(page);
  await getButton(page, "Correct the text").click();
  await saveScreenshot(page, "correction-editor");
});

test("Ask", async ({ page, context }) => {
  await askQuestion(page, "When is the car's MOT due?");
  await askQuestion(page, "What time does the coach leave for the museum?");
  await saveBothThemes(page, "ask");
  await getButton(page, /^Source 1: Museum/).click();
  await expect(page.getByTestId("line-mark").first()).toBeVisible();
  await saveBothThemes(page, "scan-source");
  await getButton(page, "Zoom in").click();
  await saveScreenshot(page, "page-viewer");
  await goBack(page);
  await goBack(page);
  await context.setOffline(true);
  await saveScreenshot(page, "ask-offline");
});

test("Tasks", async ({ page }) => {
  await openTab(page, "Tasks");
  await saveBothThemes(page, "tasks");
  await page.getByTestId("task-row").filter({ hasText: "Call the plumber" }).click();
  await saveBothThemes(page, "task-editor");
});

test("tablet", async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await openTab(page, "Tasks");
  await getVisibleText(page, "Pay the builder's deposit").click();
  await saveScreenshot(page, "tasks-tablet");
  await openTab(page, "Ask");
  await getButton(page, /^Source 1: Museum/).click();
  await expect(page.getByTestId("line-mark").first()).toBeVisible();
  await saveScreenshot(page, "ask-tablet");

  await page.setViewportSize(VIEWPORTS.tabletPortrait);
  await page.emulateMedia({ colorScheme: "dark" });
  await openTab(page, "Home");
  await openMemory(page, "Kitchen refit");
  await expect(getButton(page, "Play")).toBeEnabled();
  await saveScreenshot(page, "home-tablet-portrait-dark");
});
