import { expect, test } from "@playwright/test";

import {
  getButton,
  getMemoryStatus,
  getVisibleText,
  goBack,
  openMemory,
  openTab,
  saveNote,
  searchMemories,
  signUp,
  waitUntilReady,
} from "./support/app";

test.beforeEach(({ page }) => signUp(page));

test("acceptance check 3: a note saved offline is local, and ready after reconnecting", async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await saveNote(page, { body: "The bins go out on Tuesday" });
  await goBack(page);
  await expect(page.getByTestId("memory-row")).toContainText("Saved on this phone");
  await expect(getVisibleText(page, "1 item waiting to sync")).toBeVisible();
  await openMemory(page, "The bins");
  await expect(getMemoryStatus(page)).toBeVisible();

  await context.setOffline(false);

  await waitUntilReady(page);
});

test("acceptance check 10: the Health chip shows only health memories", async ({ page }) => {
  for (const note of [
    { body: "Blood test results", area: "Health" },
    { body: "Quarterly report", area: "Work" },
  ]) {
    await saveNote(page, note);
    await goBack(page);
  }
  await expect(page.getByTestId("memory-row")).toHaveCount(2);

  await getButton(page, "Health").click();

  await expect(page.getByTestId("memory-row")).toHaveText([/Blood test results/]);
});

test("acceptance check 11: deleting a memory keeps its task, without the link", async ({
  page,
}) => {
  await saveNote(page, { title: "Boiler", body: "Book the annual service" });
  await getButton(page, "Make a task: Book the annual service").click();
  await expect(page.getByRole("link", { name: /Boiler/ })).toBeVisible();
  await getButton(page, "Save").click();

  for (const label of ["More actions", "Delete this memory", "Delete"])
    await getButton(page, label).click();

  await expect(getVisibleText(page, "Nothing saved yet")).toBeVisible();
  await searchMemories(page, "boiler");
  await expect(page.getByRole("heading", { name: /^No/ })).toBeVisible();
  await goBack(page);
  await openTab(page, "Tasks");
  await getButton(page, "Book the annual service").click();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Book the annual service");
  await expect(page.getByRole("link")).toBeHidden();
});
