import { expect, test, type Page } from "@playwright/test";

import { getButton, getVisibleText, signUp, startCapture } from "../e2e/support/app";
import {
  buildSeedFilePath,
  chooseFiles,
  chooseLibraryImages,
  dragCropHandle,
} from "../e2e/support/capture";
import { saveScreenshot, VIEWPORTS } from "../e2e/support/screenshots";

async function saveLoadedScreenshot(page: Page, name: string) {
  await expect(page.getByLabel("Preparing picture")).toHaveCount(0);
  await saveScreenshot(page, name);
}

test("scan", async ({ page }) => {
  await signUp(page);
  await startCapture(page, "Scan");
  await getButton(page, "Take picture").click();
  await chooseLibraryImages(page, ["school-letter-2.jpg", "receipt.jpg"]);
  await expect(getVisibleText(page, "3 of 30")).toBeVisible();
  await saveLoadedScreenshot(page, "scan-camera");

  await getButton(page, "Done").click();
  await getButton(page, "Crop").click();
  await dragCropHandle(page, "top-left", 48, 76);
  await dragCropHandle(page, "bottom-right", -44, -38);
  await saveLoadedScreenshot(page, "scan-crop");
  await getButton(page, "Done").click();

  await page.getByRole("textbox", { name: "Title" }).fill("Museum trip letter");
  await getButton(page, "School").click();
  await saveLoadedScreenshot(page, "scan-review");
  await page.emulateMedia({ colorScheme: "dark" });
  await page.setViewportSize(VIEWPORTS.tabletPortrait);
  await page.reload();
  await getButton(page, "Continue").click();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Museum trip letter");
  await saveLoadedScreenshot(page, "scan-review-tablet-dark");
});

test("document import", async ({ page }) => {
  await signUp(page);
  await chooseFiles(page, buildSeedFilePath("home-insurance.pdf"), () =>
    startCapture(page, "Document"),
  );
  await expect(getButton(page, "Save")).toBeVisible();
  await getButton(page, "Money").click();
  await saveScreenshot(page, "document-import");
});

test.describe("without the camera permission", () => {
  test.use({ permissions: [] });

  test("camera", async ({ page }) => {
    await signUp(page);
    await startCapture(page, "Photo");
    await expect(getButton(page, "Open settings")).toBeVisible();
    await saveScreenshot(page, "camera-denied");
  });
});
