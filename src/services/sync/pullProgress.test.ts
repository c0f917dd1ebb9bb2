import { range } from "es-toolkit";
import { expect, it } from "vitest";

import { advancePullProgress, MAX_OVERLAP_COUNT, parsePullProgress } from "./pullProgress";

const INITIAL_PROGRESS = parsePullProgress(null);
const POSITION = { version: 1_800_000_000_000_000, id: "latest" };

it("leaves the cursor before a write that may still commit with an earlier version", () => {
  const { cursor } = advancePullProgress(INITIAL_PROGRESS, [POSITION]);

  expect(cursor).toEqual({ version: POSITION.version - 10_000_000, id: null });
});

it("trails by MAX_OVERLAP_COUNT documents when many share a version", () => {
  const positions = range(20).map((index) => ({ ...POSITION, id: `id-${10 + index}` }));

  const { cursor } = advancePullProgress(INITIAL_PROGRESS, positions);

  expect(cursor).toEqual(positions[19 - MAX_OVERLAP_COUNT]);
});

it("moves past the overlap once it was read again with nothing new", () => {
  const progress = advancePullProgress(INITIAL_PROGRESS, [POSITION]);

  expect(advancePullProgress(progress, [POSITION]).cursor).toEqual(POSITION);
});

it("restarts the pull when the stored progress is unreadable", () => {
  expect(parsePullProgress('{"cursor":')).toEqual(INITIAL_PROGRESS);
});
