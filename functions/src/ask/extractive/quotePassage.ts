import { maxBy } from "es-toolkit";

import type { TextRange } from "../../../../domain/textSection";
import { containsRange, shiftRange, sliceRange } from "../../language/textRanges";
import type { Claim } from "../answerGenerator";
import { measureProximity } from "./measureProximity";
import type { ScoredStatement } from "./scoreStatements";
import type { SelectedPassage } from "./selectPassages";

const ELLIPSIS = "…";

/** Sets the passage on one line, marks where it cuts a sentence, and emphasises the asked value. */
export function quotePassage(passage: SelectedPassage): Claim {
  const best = maxBy(passage.statements, ({ score }) => score);
  let text = "";
  const emphasisRanges: TextRange[] = [];
  for (const statement of passage.statements) {
    const quoted = getQuotedRange(passage, statement);
    if (text !== "") text += /[.!?:;,]["'”’)]?$/.test(text) ? " " : "; ";
    if (quoted.start > 0) text += ELLIPSIS;
    const quoteUpTo = (end: number): string =>
      text + sliceRange(statement.text, { start: quoted.start, end }).replace(/\s+/g, " ");
    const value = statement === best ? selectValue(statement, quoted) : undefined;
    if (value)
      emphasisRanges.push({
        start: quoteUpTo(value.start).length,
        end: quoteUpTo(value.end).length,
      });
    text = quoteUpTo(quoted.end);
    if (quoted.end < statement.text.length) text = text.replace(/[,;:]?$/, ELLIPSIS);
  }
  const { chunk, start, end } = passage;
  return {
    text,
    emphasisRanges,
    chunkId: chunk.id,
    passage: shiftRange({ start, end }, -chunk.startOffset),
    recency: null,
  };
}

/** Returns the range of `statement.text` that lies in the passage. A title is quoted whole. */
function getQuotedRange(passage: TextRange, { start, end, text }: ScoredStatement): TextRange {
  if (start === end) return { start: 0, end: text.length };
  return { start: Math.max(passage.start, start) - start, end: Math.min(passage.end, end) - start };
}

/** Of several values in one statement, takes the one nearest to the question's words. */
function selectValue(statement: ScoredStatement, quoted: TextRange): TextRange | undefined {
  return maxBy(
    statement.values.ranges.filter((range) => containsRange(quoted, range)),
    (range) => measureProximity(statement, range),
  );
}
