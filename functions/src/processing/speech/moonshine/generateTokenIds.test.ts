import { expect, it } from "vitest";

import { generateTokenIds } from "./generateTokenIds";
import { END_TOKEN_ID, START_TOKEN_ID } from "./modelProperties";

/** `transitions` gives the probability of each next token after a token. */
function createDecodeStep(transitions: Record<number, Record<number, number>>) {
  return async (continuations) =>
    continuations.map(({ tokenId }) =>
      Float32Array.from({ length: 10 }, (_, nextId) => Math.log(transitions[tokenId][nextId] ?? 0)),
    );
}

it("prefers the likeliest sequence to the likeliest first token", async () => {
  const decodeStep = createDecodeStep({
    [START_TOKEN_ID]: { 3: 0.6, 4: 0.4 },
    3: { 5: 0.5, 6: 0.5 },
    4: { 5: 1 },
    5: { [END_TOKEN_ID]: 1 },
    6: { [END_TOKEN_ID]: 1 },
  });

  expect(await generateTokenIds(decodeStep, 10)).toEqual([4, 5]);
});

it("returns no tokens when the model repeats itself", async () => {
  const decodeStep = createDecodeStep({ [START_TOKEN_ID]: { 3: 1 }, 3: { 3: 1 } });

  expect(await generateTokenIds(decodeStep, 10)).toEqual([]);
});
