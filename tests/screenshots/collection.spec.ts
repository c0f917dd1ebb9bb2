import { expect, test, type Page } from "@playwright/test";

import { generateCredentials } from "../../dev/backend/emulatorClient";
import { seedTestAccount } from "../../dev/seed/seedTestAccount";
import {
  askQuestion,
  getButton,
  getHighlights,
  getVisibleText,
  goBack,
  openMemory,
  openTab,
  searchMemories,
  signIn,
} from "../e2e/support/app";
import { saveScreenshot, setDisplay } from "../e2e/support/screenshots";
import { functionServices } from "../integration/support/functionServices";

const credentials = generateCredentials();

test.beforeAll(() => seedTestAccount(functionServices.firestore, credentials));

test.beforeEach(async ({ page }) => {
  await signIn(page, credentials);
  await expect(page.getByTestId("memory-row").first().locator("img")).toBeVisible();
});

async function openScanSource(page: Page) {
  await getButton(page, /^Source 1: Museum/).click();
  await expect(page.getByTestId("line-mark").first()).toBeVisible();
}

async function openMeeting(page: Page) {
  await openMemory(page, "Kitchen refit");
  await expect(getButton(page, "Play")).toBeEnabled();
}

test("Home and a meeting", async ({ page }) => {
  await saveScreenshot(page, "home");
  await getButton(page, "Capture").click();
  await getButton(page, "Document").hover();
  await saveScreenshot(page, "capture-sheet");
  await getButton(page, "Close").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await setDisplay(page, "small", "dark");
  await saveScreenshot(page, "home-small-dark");

  await setDisplay(page, "tabletPortrait", "dark");
  await openMeeting(page);
  await saveScreenshot(page, "home-tablet-dark");
  await getButton(page, "Close").click();

  await setDisplay(page, "phone");
  await openMeeting(page);
  await saveScreenshot(page, "meeting");
});

test("a note, a document and their editors", async ({ page }) => {
  await openMemory(page, "Gran's 80th");
  await saveScreenshot(page, "note");
  await getButton(page, "Edit").click();
  await saveScreenshot(page, "note-editor");
  await goBack(page);
  await goBack(page);

  await openMemory(page, "Home insurance policy");
  await expect(page.getByRole("img", { name: "Page 1" })).toBeVisible();
  await saveScreenshot(page, "document");
  await getButton(page, "Edit").click();
  await saveScreenshot(page, "memory-editor");
  await goBack(page);
  await getButton(page, "Correct the text").click();
  await saveScreenshot(page, "correction-editor");
});

test("Search", async ({ page }) => {
  await searchMemories(page, "pay");
  await expect(getVisibleText(page, /\d results/)).toBeVisible();
  await saveScreenshot(page, "search");

  await setDisplay(page, "tabletLandscape");
  await getHighlights(page).first().click();
  await expect(getButton(page, "More actions")).toBeVisible();
  await saveScreenshot(page, "search-tablet");
});

test("Ask and its sources", async ({ page }) => {
  await askQuestion(page, "When does the kitchen work start?");
  await askQuestion(page, "What time does the coach leave for the museum?");
  await saveScreenshot(page, "ask");

  await openScanSource(page);
  await saveScreenshot(page, "scan-source");
  await getButton(page, "Zoom in").click();
  await saveScreenshot(page, "page-viewer");
  await goBack(page);
  await goBack(page);

  await setDisplay(page, "tabletLandscape");
  await openScanSource(page);
  await saveScreenshot(page, "ask-tablet");
});

test("Tasks", async ({ page }) => {
  await openTab(page, "Tasks");
  await saveScreenshot(page, "tasks");
  await page.getByTestId("task-row").filter({ hasText: "Call the plumber" }).click();
  await saveScreenshot(page, "task-editor");
  await goBack(page);

  await setDisplay(page, "small", "dark");
  await saveScreenshot(page, "tasks-small-dark");
});
