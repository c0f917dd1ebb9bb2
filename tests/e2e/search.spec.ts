import { expect, test } from "@playwright/test";

import {
  getButton,
  getHighlights,
  getVisibleText,
  goBack,
  saveNote,
  searchMemories,
  signUp,
} from "./support/app";

test("acceptance check 4: offline search lists a note with the term highlighted and opens it at the match", async ({
  page,
  context,
}) => {
  await signUp(page);
  await saveNote(page, {
    title: "Summer plans",
    body: `${"Another thing to pack.\n".repeat(60)}Book the passport renewal.`,
  });
  await goBack(page);
  await context.setOffline(true);

  await searchMemories(page, "passport");

  await expect(getVisibleText(page, "1 result")).toBeVisible();
  await expect(getHighlights(page)).toHaveText(["passport"]);

  await getHighlights(page).click();

  await expect(getButton(page, "More actions")).toBeVisible();
  await expect(getHighlights(page)).toBeInViewport();
});
