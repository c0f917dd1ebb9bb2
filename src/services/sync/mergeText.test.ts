import { range } from "es-toolkit";
import fc from "fast-check";
import { expect, it } from "vitest";

import { mergeText } from "./mergeText";

it.each([
  ["changes to different lines", "a\nb\nc", "A\nb\nc", "a\nb\nC", "A\nb\nC"],
  ["changes to adjacent lines", "a\nb", "A\nb", "a\nB", "A\nB"],
  ["two changes to one line", "a\nb\nc", "a\nx\nc", "a\ny\nc", "a\nx\ny\nc"],
  ["the same insertion on both sides", "a", "a\nx\ny", "a\nx", "a\nx\ny"],
  ["the same change beside a later one", "a\nb", "A\nb", "A\nB", "A\nB"],
  ["the same change between two others", "a\nb\nc", "a\nB\nc", "A\nB\nC", "A\nB\nC"],
  ["changes to adjacent lines in reverse", "a\nb", "a\nB", "A\nb", "A\nB"],
  ["a deletion and an insertion", "a\nb", "b", "a\nb\nc", "b\nc"],
  ["a deletion and a change of one line", "a\nb", "a", "a\nB", "a\nB"],
  ["an unchanged edit", "a\nb", "b\n\nc", "a\nb", "b\n\nc"],
])("merges %s", (_description, base, current, edited, expected) => {
  expect(mergeText(base, current, edited)).toBe(expected);
});

it("keeps both versions of a text that was rewritten past the diff limit", () => {
  const [base, current, edited] = ["a", "b", "c"].map((prefix) =>
    range(600)
      .map((index) => prefix + index)
      .join("\n"),
  );

  expect(mergeText(base, current, edited)).toBe(`${current}\n${edited}`);
});

it("keeps every line that either side added", () => {
  const lines = fc.array(fc.constantFrom(..."abcdefghijkl", ""), { minLength: 1 });

  fc.assert(
    fc.property(lines, lines, lines, (base, current, edited) => {
      const merged = mergeText(base.join("\n"), current.join("\n"), edited.join("\n"));
      const addedLines = [...current, ...edited].filter((line) => !base.includes(line));
      expect(merged.split("\n")).toEqual(expect.arrayContaining(addedLines));
    }),
    { seed: 1, numRuns: 500 },
  );
});
