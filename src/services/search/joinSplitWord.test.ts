import { expect, it } from "vitest";

import { buildNotes, searchContents } from "../../../tests/support/searchIndex";

it.each([
  ["new tooth brush", "new toothbrush"],
  ["020 7946 0958", "02079460958"],
  ["12 50", null],
  ['"tooth" "brush"', null],
  ["tooth brush kettle", null],
])("retries %s as %s", async (query, expectedQuery) => {
  const notes = buildNotes("New toothbrush, ring 02079460958, order 1250", "kettle");

  expect((await searchContents(notes, query)).correctedQuery).toBe(expectedQuery);
});
