import { intersection, windowed } from "es-toolkit";

import { isNoun, type Token } from "../../language/textAnalyzer";
import {
  computeCoverage,
  measureNewWords,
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

type Input = FeatureInput & { previous?: MatchedStatement; statements: MatchedStatement[] };

const ITEM_QUESTION_TOTAL_SCALE = 0.25;
const TOTAL_ROW_PATTERN = /^(?:total|amount|balance)\b/i;
const LEADING_PRONOUN_PATTERN = /^(?:\S+ ){0,3}(?:it|its|they|their|he|his|she|her|this|these)\b/i;

const FEATURES: Record<string, Feature<Input>> = {
  // How well the statement and its surroundings match the question.
  similarity: { weight: 6.1, measure: ({ similarity }) => similarity },
  contextWeight: {
    weight: 2.7,
    measure: ({ question, contextMatches }) => sumMatchedWeight(question, contextMatches),
  },
  ownCoverage: {
    weight: 1.6,
    measure: ({ question, ownMatches }) => computeCoverage(question, ownMatches),
  },
  sharedWordPairs: { weight: 0.4, measure: measureSharedWordPairs },
  headNounMatch: { weight: 1, measure: measureHeadNounMatch },
  verbMatch: { weight: 1.2, measure: measureVerbMatch },
  labelMatch: { weight: 1.1, measure: ({ labelMatches }) => Math.max(...labelMatches) },

  // What the statement adds to the question.
  newWords: { weight: 0.4, measure: measureNewWords },
  hasCertainValue: { weight: 2.1, measure: ({ values }) => values.isCertain },
  valueProximity: {
    weight: 3.3,
    measure: (input) =>
      Math.max(0, ...input.values.ranges.map((range) => measureProximity(input, range))),
  },
  totalRow: { weight: 5, measure: measureTotal },

  // How the statement continues the one before it.
  isQuestion: { weight: -1.7, measure: ({ text }) => text.endsWith("?") },
  repliesToQuestion: {
    weight: 1.8,
    measure: ({ question, previous }) =>
      previous?.text.endsWith("?") ? computeCoverage(question, previous.textMatches) : 0,
  },
  refersToPrevious: {
    weight: 0.6,
    measure: ({ question, previous, text }) =>
      previous && LEADING_PRONOUN_PATTERN.test(text)
        ? computeCoverage(question, previous.textMatches)
        : 0,
  },
};

export function scoreStatements(
  question: ParsedQuestion,
  statements: MatchedStatement[],
): ScoredStatement[] {
  return statements.map((statement, index) => {
    const preceding = statements[index - 1];
    const previous = preceding?.chunk.memoryId === statement.chunk.memoryId ? preceding : undefined;
    return {
      ...statement,
      score: sumFeatures(FEATURES, { ...statement, question, previous, statements }),
    };
  });
}

/** In "the deposit for the kitchen", "deposit" picks the statement and "kitchen" only the memory. */
function measureHeadNounMatch({ question, ownMatches }: Input): number {
  const [head] =
    windowed(question.tokens, 2).find(
      ([token, next]) => token && isNoun(token) && next?.partOfSpeech === "ADP",
    ) ?? [];
  return ownMatches[question.terms.findIndex(({ term }) => term === head?.term)] ?? 0;
}

function measureSharedWordPairs({ question, analysis }: Input): number {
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
function measureTotal({ question, text, chunk, contextMatches, statements }: Input): number {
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
