import { expect, test } from "@playwright/test";

import { getButton, getVisibleText, signUp, startCapture } from "../e2e/support/app";
import {
  buildSeedFilePath,
  chooseFiles,
  chooseLibraryImages,
  dragCropHandle,
} from "../e2e/support/capture";
import { waitUntilRecorded } from "../e2e/support/recording";
import { saveScreenshot } from "../e2e/support/screenshots";

test.beforeEach(({ page }) => signUp(page));

test("recorder", async ({ page }) => {
  await startCapture(page, "Voice note");
  await waitUntilRecorded(page, 5);
  await saveScreenshot(page, "recorder");
});

test("scan", async ({ page }) => {
  await startCapture(page, "Scan");
  await getButton(page, "Take picture").click();
  await chooseLibraryImages(page, ["school-letter-2.jpg"]);
  await expect(getVisibleText(page, "2 of 30")).toBeVisible();
  await saveScreenshot(page, "scan-camera");
  await getButton(page, "Done").click();

  await getButton(page, "Crop").click();
  await dragCropHandle(page, "top-left", 40, 68);
  await dragCropHandle(page, "bottom-right", -32, -30);
  await saveScreenshot(page, "scan-crop");
  await getButton(page, "Done").click();

  await getButton(page, "Reorder").click();
  await saveScreenshot(page, "scan-order");
  await getButton(page, "Done").click();

  await page.getByRole("textbox", { name: "Title" }).fill("Museum visit letter");
  await getButton(page, "School").click();
  await saveScreenshot(page, "scan-review");
});

test("document import", async ({ page }) => {
  await chooseFiles(page, buildSeedFilePath("home-insurance.pdf"), () =>
    startCapture(page, "Document"),
  );
  await expect(getButton(page, "Save")).toBeVisible();
  await getButton(page, "Money").click();
  await saveScreenshot(page, "document-import");
});
