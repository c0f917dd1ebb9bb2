import { expect, test } from "@playwright/test";

import {
  askQuestion,
  getButton,
  getHighlights,
  getVisibleText,
  goBack,
  saveNote,
  signUp,
  submitQuestion,
  waitUntilReady,
} from "./support/app";

test.beforeEach(({ page }) => signUp(page));

async function saveReadyNote(page, note) {
  await saveNote(page, note);
  await waitUntilReady(page);
  await goBack(page);
}

test("acceptance check 1: Ask in an empty account sends nothing and leads to Capture", async ({
  page,
}) => {
  const askRequests = [];
  page.on("request", (request) => request.url().endsWith("/ask") && askRequests.push(request));

  await submitQuestion(page, "When is the dentist?");
  await expect(getVisibleText(page, "Save something first")).toBeVisible();
  await getButton(page, "Capture").first().click();

  await expect(getButton(page, "Voice note")).toBeVisible();
  expect(askRequests).toEqual([]);
});

test("acceptance check 5: the answer has the amount, and its chip opens the note", async ({
  page,
}) => {
  await saveReadyNote(page, { body: "The school trip costs 40 on Friday" });

  const answer = await askQuestion(page, "How much is the school trip?");
  await expect(answer.getByTestId("highlight")).toHaveText("40");
  await getButton(page, /^Source 1/).click();

  await expect(getHighlights(page)).toHaveText("The school trip costs 40 on Friday");
});

test("acceptance check 6: a question that no memory answers is declined", async ({ page }) => {
  await saveReadyNote(page, { body: "Simmer the lentils with cumin for 25 minutes." });

  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith("/ask") && candidate.request().method() === "POST",
  );
  const answer = await askQuestion(page, "When is the tax return deadline?");

  await expect(answer).toContainText("I couldn't find this in your memories");
  expect((await (await response).json()).result.status).toBe("no_sources");
});

test("a chip scrolls a long note to the cited passage", async ({ page }) => {
  const filler = "We walked along the river and the weather stayed dry all afternoon.\n\n".repeat(
    25,
  );
  await saveReadyNote(page, {
    title: "Holiday",
    body: `${filler}The cottage gate code is 4471.\n\n${filler}`,
  });
  await askQuestion(page, "What is the cottage gate code?");

  await getButton(page, /^Source 1/).click();

  await expect(getHighlights(page).filter({ hasText: "gate code is 4471" })).toBeInViewport();
});
