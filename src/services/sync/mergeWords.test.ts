import fc from "fast-check";
import { expect, it } from "vitest";

import { mergeWords } from "./mergeWords";

it.each([
  ["changes to different words of a line", "a b c", "A b c", "a b C", "A b C"],
  ["changes to adjacent words", "a b", "A b", "a B", "A B"],
  ["two changes to one word", "a b c", "a x c", "a y c", "a y c"],
  ["two changes to one amount", "£12.50", "£13.50", "£12.80", "£12.80"],
  ["the same change beside an earlier one", "a b", "A B", "A b", "A B"],
  ["a split word and a deleted line", "ab c\nd\ne", "a b c\nd\ne", "ab c\ne", "a b c\ne"],
  ["the same insertion beside a change", "a c", "a b c", "A b c", "A b c"],
])("merges %s", (_description, base, earlier, later, expected) => {
  expect(mergeWords(base, earlier, later)).toBe(expected);
});

it("returns the changed text exactly when only one side changed it, or both alike", () => {
  const text = fc.string({ unit: fc.constantFrom("a", "b", " ", "\n"), maxLength: 30 });

  fc.assert(
    fc.property(text, text, (base, edited) => {
      expect(mergeWords(base, base, edited)).toBe(edited);
      expect(mergeWords(base, edited, base)).toBe(edited);
      expect(mergeWords(base, edited, edited)).toBe(edited);
    }),
    { seed: 1, numRuns: 300 },
  );
});
