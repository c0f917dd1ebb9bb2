import { expect, test } from "@playwright/test";

import {
  askQuestion,
  getButton,
  getHighlights,
  getMemoryStatus,
  getVisibleText,
  goBack,
  signUp,
  startCapture,
  waitUntilReady,
} from "./support/app";
import { waitUntilRecorded } from "./support/recording";

// Chromium's fake microphone plays tests/fixtures/voice-note.wav.
test("acceptance check 2: a voice note is transcribed, and its source opens at the cited second", async ({
  page,
}) => {
  await signUp(page);
  await startCapture(page, "Voice note");
  await waitUntilRecorded(page, 20);

  await getButton(page, "Stop").click();

  await test.step(
    "processing, then ready with a transcript",
    async () => {
      await expect(getMemoryStatus(page)).toContainText(/Processing|Transcribing/);
      await waitUntilReady(page);
      await expect(getVisibleText(page, /call the plumber/).last()).toBeVisible();
    },
    { timeout: 60_000 },
  );

  await test.step("the source of an answer opens the player at its sentence", async () => {
    await goBack(page);
    const answer = await askQuestion(page, "Where is the spare key?");
    await expect(answer).toContainText("blue pot");
    await getButton(page, /^Source 1/).click();
    await expect(getHighlights(page).first()).toContainText("spare key");
    await expect(page.getByTestId("playback-position")).toHaveText(/^0:1[345]$/);
  });
});

test("a recording cut off by a reload is recovered and transcribed", async ({ page }) => {
  await signUp(page);
  await startCapture(page, "Meeting");
  await waitUntilRecorded(page, 5);

  await page.reload();

  await getButton(page, "Open").click();
  await waitUntilReady(page);
  await expect(getVisibleText(page, /things to remember/).last()).toBeVisible();
});
