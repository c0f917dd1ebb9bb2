import { expect, it } from "vitest";

import { buildSpeechProbabilities } from "../../../../tests/support/buildSpeechProbabilities";
import { alignSentences } from "./alignSentences";
import { convertFramesToSeconds } from "./audioFormat";

function alignText(text: string, durationsSec: number[]) {
  const probabilities = buildSpeechProbabilities(...durationsSec);
  return alignSentences({ text, start: 0, end: probabilities.length }, probabilities).map(
    (sentence) => [sentence.text, Number(convertFramesToSeconds(sentence.start).toFixed(1))],
  );
}

it("starts a sentence at the end of the nearest pause", () => {
  expect(alignText("Buy some milk. Then ring the school.", [0.4, 1.6, 0.4, 1.6])).toEqual([
    ["Buy some milk.", 0.4],
    ["Then ring the school.", 2.4],
  ]);
});

it("estimates the start from the text when no pause is near", () => {
  expect(alignText("Buy some milk. Ring the school", [0, 8])[1]).toEqual(["Ring the school", 4]);
});

it("does not end a sentence at a title or an initial", () => {
  expect(alignText("Ask Dr. Rao and Mrs. J. Lee.", [0, 3])).toHaveLength(1);
});

it("starts a sentence after a long pause even without punctuation", () => {
  expect(alignText("Buy some milk then ring school", [0, 1.6, 0.8, 1.8])).toEqual([
    ["Buy some milk", 0],
    ["then ring school", 2.4],
  ]);
});

it("keeps unrecognised speech as one empty sentence", () => {
  expect(alignText("", [0.4, 1, 0.8, 1])).toEqual([["", 0.4]]);
});
