import { sumBy } from "es-toolkit";

import type { TextRange } from "../../../../domain/textSection";
import { splitLongRange } from "../../language/splitIntoStatements";
import { getContentTokens } from "../../language/textAnalyzer";
import { findMatchRanges, overlapsRange, shiftRange } from "../../language/textRanges";
import { measureProximity } from "./measureProximity";
import type { ScoredStatement } from "./scoreStatements";

/** A statement, or a clause of a long one, with the probability that it holds the answer. */
export type Segment = TextRange & { statement: ScoredStatement; probability: number };

const MAX_UNDIVIDED_LENGTH = 60;
const CLAUSE_PATTERN = /\S.*?(?:[,;:](?=\s)|$)/gs;
const BASE_WORD_WEIGHT = 0.1;
const VALUE_WORD_SCALE = 5;

/** Divides `probability` among the segments of `statement`. Offsets are in the memory's text. */
export function splitIntoSegments(statement: ScoredStatement, probability: number): Segment[] {
  const { start, end, text } = statement;
  if (text.length <= MAX_UNDIVIDED_LENGTH) return [{ start, end, statement, probability }];
  const clauses = findMatchRanges(text, CLAUSE_PATTERN)
    .flatMap((clause) => splitLongRange(text, clause, MAX_UNDIVIDED_LENGTH))
    .map((range) => ({ range, weight: weighClause(statement, range) }));
  const totalWeight = sumBy(clauses, ({ weight }) => weight);
  return clauses.map(({ range, weight }) => ({
    ...shiftRange(range, start),
    statement,
    probability: (probability * weight) / totalWeight,
  }));
}

/** The answer is most likely a value of the asked type near the question's words. */
function weighClause(statement: ScoredStatement, clause: TextRange): number {
  const words = getContentTokens(statement.analysis).filter((token) =>
    overlapsRange(clause, token),
  );
  const wordWeight = sumBy(words, (word) => {
    const isValue = statement.values.ranges.some((range) => overlapsRange(range, word));
    return (
      (BASE_WORD_WEIGHT + measureProximity(statement, word)) * (isValue ? VALUE_WORD_SCALE : 1)
    );
  });
  return BASE_WORD_WEIGHT + wordWeight;
}
