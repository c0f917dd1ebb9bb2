import { writeFile } from "node:fs/promises";

import { expect, test } from "@playwright/test";

import { BYTES_PER_MEGABYTE } from "../../domain/limits";
import {
  askQuestion,
  getButton,
  getHighlights,
  getVisibleText,
  goBack,
  searchMemories,
  signUp,
  startCapture,
  waitUntilReady,
} from "./support/app";
import { chooseFiles, chooseLibraryImages, dragCropHandle } from "./support/capture";

test.beforeEach(({ page }) => signUp(page));

test("acceptance check 12: a 40 MB PDF is refused with its size, and nothing is uploaded", async ({
  page,
}, testInfo) => {
  const pdfPath = testInfo.outputPath("manual.pdf");
  await writeFile(pdfPath, Buffer.alloc(40 * BYTES_PER_MEGABYTE, "%PDF-1.7\n"));
  const requestUrls: string[] = [];
  page.on("request", (request) => requestUrls.push(request.url()));

  await chooseFiles(page, pdfPath, () => startCapture(page, "Document"));

  await expect(getVisibleText(page, "This file is 40 MB. Files can be up to 25 MB.")).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, "Nothing saved yet")).toBeVisible();
  expect(requestUrls.filter((url) => url.includes("/media/"))).toEqual([]);
});

test("finds a library photo offline and cites it in an answer", async ({ page, context }) => {
  await startCapture(page, "Photo");
  await chooseLibraryImages(page, ["school-letter-1.jpg"]);
  await page.getByRole("textbox", { name: "Title" }).fill("Trip letter");
  await getButton(page, "Save").click();
  await waitUntilReady(page);
  await goBack(page);

  await context.setOffline(true);
  await searchMemories(page, "mosaic");
  await expect(getHighlights(page)).toHaveText(["mosaic"]);
  await goBack(page);
  await context.setOffline(false);

  const answer = await askQuestion(page, "When does the coach leave?");
  await expect(answer).toContainText("8:45");
  await answer
    .getByRole("button", { name: /Trip letter/ })
    .first()
    .click();
  await expect(page.getByRole("heading", { name: "Trip letter" })).toBeVisible();
  await expect(getHighlights(page).first()).toContainText("8:45");
});

test("offers an interrupted scan again with its pages in order", async ({ page }) => {
  await startCapture(page, "Scan");
  await getButton(page, "Take picture").click();
  await chooseLibraryImages(page, ["school-letter-2.jpg"]);
  await expect(getVisibleText(page, "2 of 30")).toBeVisible();
  await expect(getButton(page, "Done")).toBeEnabled();

  await page.reload();
  await expect(getVisibleText(page, "Your scan of 2 pages isn't saved yet.")).toBeVisible();
  await getButton(page, "Continue").click();
  await getButton(page, "Save").click();

  await waitUntilReady(page);
  await expect(getVisibleText(page, "Dear Parents")).toBeVisible();
  await getButton(page, "Next page").click();
  await expect(getVisibleText(page, "Comfortable shoes")).toBeVisible();
});

test("reads only the part of a rotated photo that the crop keeps", async ({ page }) => {
  await startCapture(page, "Photo");
  await chooseLibraryImages(page, ["receipt.jpg"]);

  await getButton(page, "Rotate").click();
  await getButton(page, "Crop").click();
  // After a clockwise rotation, the bottom of the receipt is on the left.
  await dragCropHandle(page, "left", 230, 0);
  await getButton(page, "Done").click();
  await getButton(page, "Save").click();

  await waitUntilReady(page);
  await expect(getVisibleText(page, "Market Street").first()).toBeVisible();
  await expect(getVisibleText(page, "guarantee")).toHaveCount(0);
});
