import { mean } from "es-toolkit";

import type { TextRange } from "../../../../domain/textSection";
import { getContentTokens } from "../../language/textAnalyzer";
import type { MatchedStatement } from "./matchStatements";

// Distance, in characters, at which a matched word's contribution falls to 1/e.
const PROXIMITY_DECAY_LENGTH = 50;

/** How near a range of the statement's text is to the question's terms, from 0 to 1. */
export function measureProximity(
  { analysis, tokenMatches, textMatches }: MatchedStatement,
  range: TextRange,
): number {
  const closeness = getContentTokens(analysis).map(({ start, end }) => {
    const distance = Math.max(range.start - end, start - range.end, 0);
    return Math.exp(-distance / PROXIMITY_DECAY_LENGTH);
  });
  const termProximities = textMatches.map((_, termIndex) =>
    Math.max(
      0,
      ...closeness.map((scale, tokenIndex) => scale * (tokenMatches[tokenIndex]?.[termIndex] ?? 0)),
    ),
  );
  return mean(termProximities);
}
