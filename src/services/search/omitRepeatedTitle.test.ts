import { expect, it } from "vitest";

import { buildNotes, searchContents } from "../../../tests/support/searchIndex";
import { omitRepeatedTitle } from "./omitRepeatedTitle";

const NOTES = buildNotes("Gas meter\nRead the meter");

it("removes the derived title from the snippet and moves the highlights", async () => {
  const { hits } = await searchContents(NOTES, "meter");

  expect(omitRepeatedTitle(hits[0])).toMatchObject({
    snippet: "Read the meter",
    snippetHighlights: [{ start: 9, end: 14 }],
  });
});

it("keeps the title when a match continues past it", async () => {
  const { hits } = await searchContents(NOTES, '"meter read"');

  expect(omitRepeatedTitle(hits[0]).snippet).toBe("Gas meter Read the meter");
});

it("drops a snippet that only repeats the end of the title", async () => {
  const notes = buildNotes("The window cleaner comes on the first Monday");
  const { hits } = await searchContents(notes, "monday");

  expect(omitRepeatedTitle(hits[0])).toMatchObject({ snippet: "", snippetHighlights: [] });
});
