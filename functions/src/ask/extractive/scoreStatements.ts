import { intersection, windowed } from "es-toolkit";

import { isNoun, type Token } from "../../language/textAnalyzer";
import {
  computeCoverage,
  lacksExactValue,
  measureVerbMatch,
  sumFeatures,
  sumMatchedWeight,
  type Feature,
  type FeatureInput,
} from "./features";
import type { MatchedStatement } from "./matchStatements";
import { measureProximity } from "./measureProximity";
import type { ParsedQuestion } from "./parseQuestion";

/** A difference of two scores is the log odds that one statement, not the other, is the answer. */
export type ScoredStatement = MatchedStatement & { score: number };

export type RankingInput = FeatureInput & {
  previous?: MatchedStatement;
  statements: MatchedStatement[];
};

const ITEM_QUESTION_TOTAL_SCALE = 0.25;
const TOTAL_ROW_PATTERN = /^(?:total|amount|balance)\b/i;

/** `npm run fit:ask` prints these weights. */
export const RANKING_FEATURES: Record<string, Feature<RankingInput>> = {
  // How well the statement and its surroundings match the question.
  similarity: { weight: 6.6, measure: ({ similarity }) => similarity },
  contextWeight: {
    weight: 5.4,
    measure: ({ question, contextMatches }) => sumMatchedWeight(question, contextMatches),
  },
  ownCoverage: {
    weight: 1.7,
    measure: ({ question, ownMatches }) => computeCoverage(question, ownMatches),
  },
  sharedWordPairs: { weight: 0.3, measure: measureSharedWordPairs },
  headNounMatch: { weight: 1, measure: measureHeadNounMatch },
  verbMatch: { weight: 0.9, measure: measureVerbMatch },
  labelMatch: { weight: 2, measure: ({ labelMatches }) => Math.max(...labelMatches) },

  // What the statement adds to the question.
  newWords: { weight: 0.3, measure: measureNewWords },
  hasCertainValue: { weight: 2.8, measure: ({ values }) => values.isCertain },
  lacksExactValue: { weight: -1.5, measure: lacksExactValue },
  valueProximity: {
    weight: 1.6,
    measure: (input) =>
      Math.max(0, ...input.values.ranges.map((range) => measureProximity(input, range))),
  },
  statedCost: { weight: 1.8, measure: ({ values }) => values.isStatedCost },
  totalRow: { weight: 5.5, measure: measureTotal },

  // How the statement continues the one before it.
  isQuestion: { weight: -3.1, measure: ({ text }) => text.endsWith("?") },
  repliesToQuestion: {
    weight: 3.8,
    measure: ({ question, previous }) =>
      previous?.text.endsWith("?") ? computeCoverage(question, previous.textMatches) : 0,
  },
};

export function scoreStatements(
  question: ParsedQuestion,
  statements: MatchedStatement[],
): ScoredStatement[] {
  return buildRankingInputs(question, statements).map((input) => ({
    ...input,
    score: sumFeatures(RANKING_FEATURES, input),
  }));
}

export function buildRankingInputs(
  question: ParsedQuestion,
  statements: MatchedStatement[],
): RankingInput[] {
  return statements.map((statement, index) => {
    const preceding = statements[index - 1];
    const previous = preceding?.chunk.memoryId === statement.chunk.memoryId ? preceding : undefined;
    return { ...statement, question, previous, statements };
  });
}

/** In "the deposit for the kitchen", "deposit" picks the statement and "kitchen" only the memory. */
function measureHeadNounMatch({ question, ownMatches }: RankingInput): number {
  const [head] =
    windowed(question.tokens, 2).find(
      ([token, next]) => token && isNoun(token) && next?.partOfSpeech === "ADP",
    ) ?? [];
  return ownMatches[question.terms.findIndex(({ term }) => term === head?.term)] ?? 0;
}

/** Grows with the number of content words that do not merely repeat the question. */
function measureNewWords({ tokenMatches }: RankingInput): number {
  return Math.log1p(tokenMatches.filter((matches) => !matches.includes(1)).length);
}

function measureSharedWordPairs({ question, analysis }: RankingInput): number {
  return Math.sqrt(
    intersection(listWordPairs(question.tokens), listWordPairs(analysis.tokens)).length,
  );
}

/** Lists adjacent tokens of which at least one is a content word. */
function listWordPairs(tokens: Token[]): string[] {
  return windowed(tokens, 2)
    .filter((pair) => pair.some(({ isContent }) => isContent))
    .map((pair) => pair.map(({ term }) => term).join(" "));
}

/** A bill's total answers a question that names only its title, unless one item has that name. */
function measureTotal({ question, text, chunk, contextMatches, statements }: RankingInput): number {
  if (question.valueType !== "price" || !TOTAL_ROW_PATTERN.test(text)) return 0;
  const matchesAllTerms = (matches: number[]): boolean =>
    question.terms.every((term, index) => term.isImpliedByValue || matches[index] === 1);
  const hasAskedItem = statements.some(
    (row) =>
      row.chunk.memoryId === chunk.memoryId &&
      row.text !== text &&
      row.values.isCertain &&
      matchesAllTerms(row.textMatches),
  );
  if (hasAskedItem) return 0;
  return matchesAllTerms(contextMatches) ? 1 : ITEM_QUESTION_TOTAL_SCALE;
}
