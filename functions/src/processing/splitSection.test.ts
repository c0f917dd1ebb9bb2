import { array, assert, constantFrom, integer, property, tuple } from "fast-check";
import { expect, it } from "vitest";

import { MAX_SECTION_LENGTH } from "../../../domain/limits";
import { splitSection } from "./splitSection";

function buildSection(text: string) {
  const spans = [...text.matchAll(/.+/g)].map(({ index, 0: line }) => ({
    start: index,
    end: index + line.length,
  }));
  return { text, pageIndex: 3, startSec: null, isUnclear: false, spans };
}

it("keeps an empty page as one section", () => {
  expect(splitSection(buildSection(""))).toEqual([buildSection("")]);
});

it("splits at a paragraph break rather than at a later line break", () => {
  const paragraphs = ["a".repeat(5_000), `${"b".repeat(2_000)}\n${"c".repeat(2_000)}`];

  const sections = splitSection(buildSection(paragraphs.join("\n\n")));

  expect(sections).toEqual(paragraphs.map(buildSection));
});

it("keeps every character inside a span, in well-formed sections within the limit", () => {
  const words = tuple(
    constantFrom("a", "😀"),
    integer({ min: 1, max: 9_000 }),
    constantFrom("", " ", "\n", "\n\n"),
  ).map(([character, count, separator]) => character.repeat(count) + separator);

  assert(
    property(array(words, { maxLength: 8 }), (wordList) => {
      const text = wordList.join("");

      const sections = splitSection(buildSection(text));

      const spanTexts = sections.flatMap((section) =>
        section.spans.map(({ start, end }) => section.text.slice(start, end)),
      );
      expect(spanTexts.join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
      for (const section of sections) {
        expect(section.text.length).toBeLessThanOrEqual(MAX_SECTION_LENGTH);
        expect(section.text.isWellFormed()).toBe(true);
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
