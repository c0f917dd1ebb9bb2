import { expect, it } from "vitest";

import { buildMemory } from "../dev/fakes/buildMemory";
import { summarizeMemory } from "./memorySummary";

it.each([
  ["the first line that has a word", "---\n12\nParking permit\nZone C", "Parking permit", "Zone C"],
  [
    "the first sentence",
    "Ring Mrs. Patel today. She has the key.",
    "Ring Mrs. Patel today.",
    "She has the key.",
  ],
  [
    "a sentence that ends in a time",
    "Dentist at 3:40 pm. Park nearby.",
    "Dentist at 3:40 pm.",
    "Park nearby.",
  ],
  [
    "the start of a long sentence, which the preview continues",
    "The man at the garden centre said that the apple tree should only be pruned in winter",
    "The man at the garden centre said that the apple tree should only be…",
    "…pruned in winter",
  ],
  ["the kind when there is no text", "", "Scan", ""],
])("titles an untitled memory with %s", (_, text, displayTitle, preview) => {
  expect(summarizeMemory(buildMemory({ kind: "scan" }), text)).toMatchObject({
    displayTitle,
    preview,
  });
});

it("does not cut a derived title inside an emoji", () => {
  const { displayTitle } = summarizeMemory(buildMemory(), `ab${"🎂".repeat(60)}`);

  expect(displayTitle.isWellFormed()).toBe(true);
});
