import { range } from "es-toolkit";
import { expect, it } from "vitest";

import {
  buildNote,
  buildNotes,
  openTestIndex,
  runSearch,
  searchContents,
} from "../../../tests/support/searchIndex";

it.each([
  ["a missing letter", "paracetmol", "paracetamol"],
  ["an extra letter", "denntist", "dentist"],
  ["a wrong first letter", "tentist", "dentist"],
  ["a wrong last letter", "dentisy", "dentist"],
  ["transposed letters", "imlk", "milk"],
  ["two edits in a long word", "parasetemol", "paracetamol"],
  ["an unfinished word", "parcace", "paracetamol"],
  ["only the word with no match", "Buy mlik!", "Buy milk!"],
  ["two words", "dentsit mlik", "dentist milk"],
  ["a missing space", "buymilk", "buy milk"],
  ["a Cyrillic word", "аптеко", "аптека"],
])("corrects %s", async (_, query, expectedQuery) => {
  const notes = buildNotes("Buy milk and paracetamol after the dentist. Аптека");

  expect(await searchContents(notes, query)).toMatchObject({
    correctedQuery: expectedQuery,
    totalCount: 1,
  });
});

it.each([
  ["a number", "730216"],
  ["a code", "QX730215"],
  ["a three-letter word", "cat"],
  ["two edits in a short word", "ardar"],
])("does not correct %s", async (_, query) => {
  const results = await searchContents(buildNotes("car order QZ730215"), query);

  expect(results).toMatchObject({ correctedQuery: null, totalCount: 0 });
});

it.each(["milk", "dentist", "vaccinations"])("corrects one edit anywhere in %s", async (word) => {
  const index = await openTestIndex(buildNotes(word));
  const queries = range(word.length - 1).flatMap((offset) => {
    const [head, tail] = [word.slice(0, offset), word.slice(offset)];
    return [`x${tail}`, `x${tail.slice(1)}`, tail[1] + tail[0] + tail.slice(2)].map(
      (text) => head + text,
    );
  });

  const results = await Promise.all(queries.map((query) => runSearch(index, query)));

  expect(queries.filter((_, queryIndex) => results[queryIndex].totalCount === 0)).toEqual([]);
});

it("prefers the spelling in most memories", async () => {
  const results = await searchContents(buildNotes("batter", "letter", "letter"), "latter");

  expect(results.correctedQuery).toBe("letter");
});

it("selects a spelling that occurs with the other words", async () => {
  const notes = buildNotes("pancake batter", "letter", "letter");

  expect((await searchContents(notes, "pancake latter")).correctedQuery).toBe("pancake batter");
});

it("does not correct a word that exists outside the area filter", async () => {
  const index = await openTestIndex([
    buildNote("batter", { id: "m0", area: "home" }),
    buildNote("butter", { id: "m1", area: "money" }),
  ]);

  expect((await runSearch(index, "batter", { area: "money" })).totalCount).toBe(0);
});

it("does not suggest a word of a deleted memory", async () => {
  const index = await openTestIndex(buildNotes("surprise party"));
  await index.removeMemories(["m0"]);

  expect((await runSearch(index, "suprise")).correctedQuery).toBeNull();
});
