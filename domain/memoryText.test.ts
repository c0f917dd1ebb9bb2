import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildMemoryText, locateOffset, resolvePassage } from "./memoryText";

/** A page with one span for each line. */
function buildPage(text, pageIndex = 0) {
  const spans = [...text.matchAll(/.+/g)].map((line) => ({
    start: line.index,
    end: line.index + line[0].length,
  }));
  return { text, pageIndex, startSec: null, isUnclear: false, spans };
}

function getSpanTexts({ text, spans }) {
  return spans.map(({ start, end }) => text.slice(start, end));
}

describe("buildMemoryText", () => {
  it("keeps each span on its line after a correction", () => {
    const page = buildPage("Amoxicillin\nTake 15 ml\nthree times a day");
    const correction = { sectionIndex: 0, text: "Amoxicillin\nTake 1.5 ml\nthree times a day" };

    const { sections } = buildMemoryText([page], [correction]);

    expect(getSpanTexts(sections[0])).toEqual(["Amoxicillin", "Take 1.5 ml", "three times a day"]);
  });

  it("keeps a span whose whole text was replaced", () => {
    const { sections } = buildMemoryText(
      [buildPage("Total\n1850\nThanks")],
      [{ sectionIndex: 0, text: "Total\n£18.50\nThanks" }],
    );

    expect(getSpanTexts(sections[0])).toEqual(["Total", "£18.50", "Thanks"]);
  });

  it("keeps spans inside the text after any correction", () => {
    const text = fc.string({ unit: fc.constantFrom("a", "b", " ", "\n") });
    const property = fc.property(text, text, (original, corrected) => {
      const [section] = buildMemoryText(
        [buildPage(original)],
        [{ sectionIndex: 0, text: corrected }],
      ).sections;
      return section.spans.every(
        ({ start, end }) => start >= 0 && start < end && end <= corrected.length,
      );
    });

    fc.assert(property, { seed: 1 });
  });
});

describe("locateOffset", () => {
  it("finds the page of an offset after an earlier page was lengthened", () => {
    const pages = [buildPage("One", 0), buildPage("Two", 1)];
    const memoryText = buildMemoryText(pages, [{ sectionIndex: 0, text: "One and much more" }]);

    const pageIndexes = ["more", "Two"].map(
      (word) => locateOffset(memoryText, memoryText.text.indexOf(word)).pageIndex,
    );

    expect(pageIndexes).toEqual([0, 1]);
  });

  it("returns the time of the sentence, not of its paragraph", () => {
    const spans = [
      { start: 0, end: 6, startSec: 60 },
      { start: 7, end: 15, startSec: 64 },
    ];
    const memoryText = buildMemoryText([
      { text: "Hello. Goodbye.", pageIndex: null, startSec: 60, isUnclear: false, spans },
    ]);

    expect(locateOffset(memoryText, 9).startSec).toBe(64);
  });
});

describe("resolvePassage", () => {
  it("follows a quote that an edit moved", () => {
    expect(resolvePassage("Update: costs 40", { start: 0, quote: "costs 40" })).toEqual({
      start: 8,
      end: 16,
    });
  });

  it("chooses the occurrence nearest to the cited offset", () => {
    expect(resolvePassage("paid, then paid", { start: 10, quote: "paid" })).toEqual({
      start: 11,
      end: 15,
    });
  });

  it("returns null when the quoted words were edited", () => {
    expect(resolvePassage("costs 45", { start: 0, quote: "costs 40" })).toBeNull();
  });

  it("returns null when the quote is now only the start of a longer number", () => {
    expect(resolvePassage("costs 400", { start: 0, quote: "costs 40" })).toBeNull();
  });
});
