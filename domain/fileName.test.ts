import { expect, it } from "vitest";

import { buildFileBaseName } from "./fileName";

it.each([
  ["../../Bills: 2026/27?", "Bills 2026 27"],
  ["Crèche\nletter.", "Crèche letter"],
  ["???", "Memory"],
])("turns the title %j into %j", (title, expected) => {
  expect(buildFileBaseName(title)).toBe(expected);
});
