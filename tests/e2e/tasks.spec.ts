import { randomUUID } from "node:crypto";

import { expect, test } from "@playwright/test";

import { generateCredentials } from "../../dev/backend/emulatorClient";
import { SAMPLE_MEMORIES } from "../../dev/seed/sampleCollection";
import { createAccountWithSamples } from "../../dev/seed/seedTestAccount";
import { getButton, getVisibleText, openMemory, openTab, signIn, signUp } from "./support/app";

const TITLE = "Take the cake out";

/** Signs up at noon by the browser's clock, and saves a task with a reminder at 12:03. */
async function createTaskDueInThreeMinutes(page) {
  await page.clock.setFixedTime("2031-02-03T12:00:00Z");
  await signUp(page);
  await openTab(page, "Tasks");
  await saveTask(page, TITLE, "2031-02-03T12:03");
}

async function saveTask(page, title, localDueTime) {
  await getButton(page, "New task").click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await getButton(page, "Today").click();
  await page.getByLabel("Due date and time").fill(localDueTime);
  await getButton(page, "At the time").click();
  await getButton(page, "Save").click();
  await expect(page.getByRole("checkbox", { name: title })).toBeVisible();
}

function getNotifications(page) {
  return page.getByRole("alert", { name: "Reminder" });
}

async function selectText(page, text) {
  await page
    .getByTestId("selectable-text")
    .filter({ hasText: text })
    .evaluate((element, selectedText) => {
      const textNode = document.createTreeWalker(element, NodeFilter.SHOW_TEXT).nextNode();
      const start = textNode.textContent.indexOf(selectedText);
      document
        .getSelection()
        .setBaseAndExtent(textNode, start, textNode, start + selectedText.length);
    }, text);
}

test("acceptance check 7: a selection in a transcript prefills a linked task", async ({ page }) => {
  const credentials = generateCredentials();
  const voiceNote = SAMPLE_MEMORIES.find(({ kind }) => kind === "voice");
  await createAccountWithSamples(credentials, [{ ...voiceNote, id: randomUUID(), tasks: [] }]);
  await signIn(page, credentials);
  await openMemory(page, voiceNote.title);

  await selectText(page, "call the plumber");
  await getButton(page, "Make task from selection").click();

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("call the plumber");
  await expect(page.getByRole("link", { name: voiceNote.title })).toBeVisible();
});

test("acceptance check 8: a reminder arrives at the due time and opens its task", async ({
  page,
}) => {
  await createTaskDueInThreeMinutes(page);
  await expect(getNotifications(page)).toBeHidden();

  await page.clock.setFixedTime("2031-02-03T12:03:00Z");
  await getNotifications(page).getByText(TITLE).click();

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue(TITLE);
});

test("acceptance check 9: a task marked done sends no reminder", async ({ page }) => {
  await createTaskDueInThreeMinutes(page);
  await page.getByRole("checkbox", { name: TITLE }).click();
  await expect(getVisibleText(page, "Done · 1")).toBeVisible();
  // The later reminder shows that the first one's time has been and gone.
  await saveTask(page, "Ice the cake", "2031-02-03T12:04");

  await page.clock.setFixedTime("2031-02-03T12:04:00Z");

  await expect(getNotifications(page)).toHaveText([/Ice the cake/]);
});
