import { expect, it } from "vitest";

import { buildSpeechProbabilities } from "../../../../tests/support/buildSpeechProbabilities";
import { FRAME_SAMPLE_COUNT } from "./audioFormat";
import { transcribeUtterance } from "./transcribeUtterance";

const FIRST_SENTENCE = "The boiler was serviced on Monday morning.";
const SECOND_SENTENCE = "The next service is due in twelve months.";

/** `results` are the recogniser's outputs in call order; after them it returns "". */
async function transcribeTexts(durationsSec: number[], results: string[]) {
  const probabilities = buildSpeechProbabilities(...durationsSec);
  const ranges = await transcribeUtterance(
    { recognizeSpeech: async () => results.shift() ?? "" },
    { probabilities, samples: new Int16Array(probabilities.length * FRAME_SAMPLE_COUNT) },
    { start: 0, end: probabilities.length },
  );
  return ranges.map(({ text }) => text);
}

it("retries short speech that comes back empty", async () => {
  expect(await transcribeTexts([0.4, 1], ["", "Yes."])).toEqual(["Yes."]);
});

it("retries in two parts when the text is too short for the speech", async () => {
  const texts = await transcribeTexts(
    [0, 3, 0.5, 3],
    ["The boiler.", FIRST_SENTENCE, SECOND_SENTENCE],
  );

  expect(texts).toEqual([FIRST_SENTENCE, SECOND_SENTENCE]);
});

it("keeps the range of a part that stays empty", async () => {
  expect(await transcribeTexts([0, 3, 0.5, 3], ["", FIRST_SENTENCE])).toEqual([FIRST_SENTENCE, ""]);
});

it("returns one empty range when no retry finds text", async () => {
  expect(await transcribeTexts([0, 3, 0.5, 3], [])).toEqual([""]);
});

it("keeps slow speech when the retry finds no more", async () => {
  expect(await transcribeTexts([0, 3, 0.5, 3], ["4, 7, 1, 9."])).toEqual(["4, 7, 1, 9."]);
});
