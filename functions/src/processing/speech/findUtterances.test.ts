import fc from "fast-check";
import { expect, it } from "vitest";

import { buildSpeechProbabilities } from "../../../../tests/support/buildSpeechProbabilities";
import { convertSecondsToFrames, countFrames } from "./audioFormat";
import { findUtterances } from "./findUtterances";

it("puts every frame of speech in exactly one utterance of at most 20 s", () => {
  const durationSec = fc.constantFrom(0.25, 0.5, 2, 2.1, 3, 19, 50);
  fc.assert(
    fc.property(fc.array(durationSec, { maxLength: 12 }), (durationsSec) => {
      const probabilities = buildSpeechProbabilities(...durationsSec);

      const utterances = findUtterances(probabilities);

      const coverageCounts = probabilities.flatMap((probability, index) =>
        probability
          ? utterances.filter(({ start, end }) => start <= index && index < end).length
          : [],
      );
      expect(coverageCounts.filter((count) => count !== 1)).toEqual([]);
      expect(Math.max(...utterances.map(countFrames))).toBeLessThanOrEqual(
        convertSecondsToFrames(20),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});

it("splits long speech in its longest pause", () => {
  const [first] = findUtterances(buildSpeechProbabilities(0, 10, 0.6, 5, 0.2, 10));

  expect(first.end).toBeGreaterThan(convertSecondsToFrames(10));
  expect(first.end).toBeLessThan(convertSecondsToFrames(10.6));
});

it("ignores a click that is too short to be a word", () => {
  expect(findUtterances(buildSpeechProbabilities(5, 0.06, 5))).toEqual([]);
});
