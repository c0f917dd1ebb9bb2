import { expect, it } from "vitest";

import { createBaseNameGenerator } from "./createBaseNameGenerator";

const CREATED_AT = new Date(2027, 0, 7).getTime();

it("keeps a title from leaving its directory", () => {
  expect(createBaseNameGenerator()("../../notes/a", CREATED_AT)).toBe("2027-01-07 notes a");
});

it("numbers titles that a file system would treat as equal", () => {
  const generateBaseName = createBaseNameGenerator();

  const names = ["Café", "CAFÉ?", "Cafe\u0301"].map((title) => generateBaseName(title, CREATED_AT));

  expect(names).toEqual(["2027-01-07 Café", "2027-01-07_2 CAFÉ", "2027-01-07_3 Cafe\u0301"]);
});
