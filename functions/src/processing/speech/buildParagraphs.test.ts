import { expect, it } from "vitest";

import { convertSecondsToFrames } from "./audioFormat";
import { buildParagraphs } from "./buildParagraphs";

function buildSentence(text: string, startSec: number) {
  return {
    text,
    start: convertSecondsToFrames(startSec),
    end: convertSecondsToFrames(startSec + 2),
  };
}

it("gives each sentence a span that is timed from the start of the recording", () => {
  const sentences = [buildSentence("One.", 2), buildSentence("Two.", 4)];

  const [section] = buildParagraphs(sentences, convertSecondsToFrames(600));

  expect(section.spans).toEqual([
    { start: 0, end: 4, startSec: expect.closeTo(601.8, 1) },
    { start: 5, end: 9, startSec: expect.closeTo(603.8, 1) },
  ]);
});

it("starts a paragraph after a long pause", () => {
  const sections = buildParagraphs([buildSentence("One.", 0), buildSentence("Two.", 5)], 0);

  expect(sections).toMatchObject([{ text: "One.", startSec: 0 }, { text: "Two." }]);
});

it("breaks continuous speech into paragraphs of a few sentences", () => {
  const sentences = [0, 2, 4, 6, 8].map((startSec) => buildSentence("a".repeat(90), startSec));

  expect(buildParagraphs(sentences, 0).map(({ spans }) => spans.length)).toEqual([3, 2]);
});

it("marks unrecognised speech in the text and on the section", () => {
  const sections = buildParagraphs([buildSentence("One.", 0), buildSentence("", 2)], 0);

  expect(sections).toMatchObject([{ text: "One. [unclear]", isUnclear: true }]);
});
