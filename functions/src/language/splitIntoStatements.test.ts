import { expect, it } from "vitest";

import { splitIntoStatements } from "./splitIntoStatements";
import { loadTextAnalyzer } from "./textAnalyzer";
import { sliceRange } from "./textRanges";

const analyzeText = await loadTextAnalyzer();

function splitText(text: string, hasWrappedLines: boolean) {
  return splitIntoStatements(text, hasWrappedLines, analyzeText).map((range) =>
    sliceRange(text, range),
  );
}

it.each([
  ["an abbreviation", ["Ask Mr. Lowe about it.", "He knows."]],
  ["a time", ["We leave at 4.10pm and land at 8:30 am.", "Bring a coat."]],
  ["a list number", ["2. Pay the rent.", "It is due on Friday."]],
])("finds the sentence boundary after %s", (_, sentences) => {
  expect(splitText(sentences.join(" "), false)).toEqual(sentences);
});

it("joins the wrapped lines of a page and keeps its heading and rows apart", () => {
  const statements = [
    "SCHOOL LETTER",
    "Year 3 will visit the Roman fort on Friday 24\nApril and the children will travel there by\ncoach.",
    "Entry    £9.00",
    "Total    £16.50",
  ];

  expect(splitText(statements.join("\n"), true)).toEqual(statements);
});

it("keeps each line of a note apart", () => {
  const lines = [
    "the stopcock is behind the kickboard by the sink",
    "fuse box at the top of the steps",
  ];

  expect(splitText(lines.join("\n"), false)).toEqual(lines);
});
