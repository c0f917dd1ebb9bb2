import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  buildNote,
  buildNotes,
  openTestIndex,
  runSearch,
  searchContents,
  searchIds,
} from "../../../tests/support/searchIndex";
import { createMatcher } from "./createMatcher";
import { findClauseMatches } from "./findClauseMatches";
import { findMatchRanges } from "./findMatchRanges";
import { parseQuery } from "./parseQuery";
import { FRAGMENTS_PER_BLOCK } from "./tableWriters";

describe("matching", () => {
  it("requires every word, in the title or the text", async () => {
    const index = await openTestIndex([
      buildNote("on Monday", { id: "both", title: "Vet" }),
      buildNote("on Monday", { id: "one" }),
    ]);

    expect(await searchIds(index, "monday vet")).toEqual(["both"]);
  });

  it("treats only the last word as unfinished", async () => {
    const index = await openTestIndex(buildNotes("carpet insurance", "car insurance"));

    expect(await searchIds(index, "car ins")).toEqual(["m1"]);
  });

  it("does not match a phrase across the text and the title", async () => {
    const index = await openTestIndex([buildNote("after school", { title: "Trip" })]);

    expect(await searchIds(index, '"school trip"')).toEqual([]);
  });

  it("filters by area", async () => {
    const index = await openTestIndex([
      buildNote("form", { id: "school", area: "school" }),
      buildNote("form", { id: "work", area: "work" }),
    ]);

    expect(await searchIds(index, "form", { area: "work" })).toEqual(["work"]);
  });

  it("refuses a query over the length limit and names the limit", async () => {
    await expect(searchContents([], "a".repeat(501))).rejects.toMatchObject({
      userMessage: expect.stringContaining("500 characters"),
    });
  });
});

describe("ranking", () => {
  it("orders by match count, then newest first", async () => {
    const index = await openTestIndex(
      buildNotes("tax", "tax tax", "tax", "tax tax tax", "tax tax"),
    );

    expect(await searchIds(index, "tax")).toEqual(["m3", "m4", "m1", "m2", "m0"]);
  });

  it.each([
    ["every word, including the title", "gas bill", "gas bill, gas meter", 4],
    ["each completion of a prefix", "pay", "pay payment payslip pay-as-you-go", 4],
    ["each word with an initial", "p", "pay the pet-sitter promptly", 3],
    ["a phrase, not its words", '"day trip"', "day trip day trip, a day, a trip", 2],
    ["a repeated query word once", "pay pay", "pay", 1],
    ["matches far apart", "pay", `pay ${"filler ".repeat(500)} pay`, 2],
  ])("counts %s", async (_, query, text, expectedCount) => {
    const { hits } = await searchContents([buildNote(text, { title: "Gas" })], query);

    expect(hits[0].matchCount).toBe(expectedCount);
  });

  it("counts a phrase once where it crosses from one block to the next", async () => {
    const repeatCount = FRAGMENTS_PER_BLOCK * 40;
    const notes = buildNotes("day. Trip ".repeat(repeatCount));

    const { hits } = await searchContents(notes, '"day trip"');

    expect(hits[0].matchCount).toBe(repeatCount);
  });

  it("returns one page and the total count", async () => {
    const index = await openTestIndex(buildNotes(...Array(5).fill("tax")));

    const { hits, totalCount } = await runSearch(index, "tax", { offset: 2, limit: 2 });

    expect(hits.map((hit) => hit.summary.id)).toEqual(["m2", "m1"]);
    expect(totalCount).toBe(5);
  });
});

describe("properties", () => {
  const piece = fc.constantFrom(
    ...["a", "ab", "abc", "B", "é", "ß", "ﬁ", "1", "05", "250", "½", "医", "院", "𠮷", "ก", "🎂"],
    ...[" ", " ", " ", "\n", "-", "-\n", ".", ". ", ",", ":", "'", "@", "、", "++", "#", "\0"],
  );
  const joinPieces = (pieces: string[]) => pieces.join("");
  const text = fc.array(piece, { maxLength: 400, size: "max" }).map(joinPieces);
  const words = fc.array(piece, { minLength: 1, maxLength: 5 }).map(joinPieces);
  const query = fc.oneof(
    words,
    words.map((phrase) => `"${phrase}"`),
  );

  function hasEveryClause(body: string, queryText: string) {
    const clauses = parseQuery(queryText);
    return clauses.length > 0 && clauses.every((clause) => findClauseMatches(body, [clause])[0]);
  }

  it("finds and highlights exactly what a scan of the current texts finds", async () => {
    const write = fc.tuple(fc.constantFrom("m0", "m1", "m2", "m3"), fc.option(text));
    const property = fc.asyncProperty(
      fc.array(write, { minLength: 6 }),
      fc.array(query, { minLength: 25 }),
      async (writes, queries) => {
        const index = await openTestIndex();
        for (const [id, body] of writes) {
          if (body === null) await index.removeMemories([id]);
          else await index.upsertMemories([buildNote(body, { id })]);
        }
        for (const queryText of queries) {
          const { hits, correctedQuery } = await runSearch(index, queryText);
          const expectedIds = [...new Map(writes)]
            .filter(([, body]) => hasEveryClause(body ?? "", correctedQuery ?? queryText))
            .map(([id]) => id);

          expect(hits.map((hit) => hit.summary.id).sort(), queryText).toEqual(expectedIds.sort());
          expect(
            hits.filter((hit) => hit.snippetHighlights.length === 0),
            queryText,
          ).toEqual([]);
        }
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
  });

  it("finds the same matches with and without the prefilter", () => {
    const asciiText = text.map((body) => body.replace(/[^\n -~]/g, "z "));
    const property = fc.property(fc.oneof(text, asciiText), query, (body, queryText) => {
      const clauses = parseQuery(queryText);

      expect(createMatcher(clauses)(body)).toEqual(findClauseMatches(body, clauses));
    });

    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });

  it("finds any text that has a token by that same text", async () => {
    const index = await openTestIndex();
    const anyText = fc.oneof(
      fc.string(),
      fc.string({ unit: "grapheme" }),
      fc.string({ unit: "binary" }),
    );
    const property = fc.asyncProperty(anyText, async (body) => {
      await index.upsertMemories([buildNote(body)]);

      const { totalCount } = await runSearch(index, body);

      const hasToken = parseQuery(body).length > 0;
      expect(totalCount > 0).toBe(hasToken);
      expect(findMatchRanges(body, body).length > 0).toBe(hasToken);
    });

    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
