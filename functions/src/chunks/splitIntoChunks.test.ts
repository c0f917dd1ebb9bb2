import fc from "fast-check";
import { expect, it } from "vitest";

import { MAX_CHUNK_LENGTH } from "../../../domain/limits";
import { buildNoteText } from "../../../domain/memoryText";
import { loadTextAnalyzer } from "../language/textAnalyzer";
import { sliceRange } from "../language/textRanges";
import { splitIntoChunks } from "./splitIntoChunks";

const analyzeText = await loadTextAnalyzer();

const textArbitrary = fc
  .array(
    fc.oneof(
      fc.lorem({ mode: "sentences", maxCount: 6 }),
      fc.string({ unit: "binary" }),
      fc.constantFrom(
        " ",
        "\n",
        "\r\n",
        "\n\n",
        "x".repeat(1_200),
        "😀".repeat(300),
        " ".repeat(1_200),
        "constructor",
      ),
    ),
    { maxLength: 12 },
  )
  .map((parts) => parts.join(""));

function checkChunks(
  assertChunks: (text: string, chunks: ReturnType<typeof splitIntoChunks>) => void,
) {
  const property = fc.property(textArbitrary, fc.boolean(), (text, hasWrappedLines) =>
    assertChunks(text, splitIntoChunks(buildNoteText(text), hasWrappedLines, analyzeText)),
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
}

it("returns well-formed ranges of the text within MAX_CHUNK_LENGTH", () => {
  checkChunks((text, chunks) => {
    for (const chunk of chunks) {
      expect(text.startsWith(chunk.text, chunk.startOffset)).toBe(true);
      expect(chunk.text.length).toBeLessThanOrEqual(MAX_CHUNK_LENGTH);
      expect(chunk.text.isWellFormed()).toBe(true);
    }
  });
});

it("puts each letter and digit in exactly one focus", () => {
  const selectAlphanumeric = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, "");
  checkChunks((text, chunks) => {
    const focusText = chunks.map((chunk) => sliceRange(chunk.text, chunk.focus)).join("");
    expect(selectAlphanumeric(focusText)).toBe(selectAlphanumeric(text));
  });
});
