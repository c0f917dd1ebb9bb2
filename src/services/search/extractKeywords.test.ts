import { expect, it } from "vitest";

import { extractKeywords } from "./extractKeywords";

it.each([
  ["How much is the school trip?", "school trip"],
  ["When does my car insurance expire?", "car insurance"],
  ["What’s the plumber's number?", "plumber"],
  ["What did the vet say about the flea treatment?", "flea treatment"],
  ["Why didn't Priya come?", "Priya come"],
  ["Who sent ZK-9204-17?", "sent ZK-9204-17"],
  ["What is it?", ""],
])("reduces %s to '%s'", (question, expectedQuery) => {
  expect(extractKeywords(question)).toBe(expectedQuery);
});
