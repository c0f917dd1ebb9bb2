import { isNoun } from "../../language/textAnalyzer";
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
import type { ParsedQuestion, QuestionTerm } from "./parseQuestion";

/** `npm run fit:ask` prints these weights. */
export const ANSWER_FEATURES: Record<string, Feature<FeatureInput>> = {
  intercept: { weight: 0, measure: () => 1 },
  contextWeight: {
    weight: 1,
    measure: ({ question, contextMatches }) => sumMatchedWeight(question, contextMatches),
  },
  verbMatch: { weight: 2.8, measure: measureVerbMatch },
  ownCoverage: {
    weight: 1.2,
    measure: ({ question, ownMatches }) => computeCoverage(question, ownMatches),
  },
  missingNoun: { weight: -2.1, measure: (input) => measureMissingTerm(input, isNoun) },
  missingAskedNoun: {
    weight: -0.6,
    measure: (input) => measureMissingTerm(input, ({ isAsked }) => isAsked),
  },
  absentName: {
    weight: -4.8,
    measure: (input) =>
      measureMissingTerm(input, ({ isCapitalized, start }) => isCapitalized && start > 0) === 1,
  },
  lacksCertainValue: {
    weight: -1.5,
    measure: ({ question, values }) => question.valueType !== null && !values.isCertain,
  },
};

/** Decides whether the best statement answers the question or only shares its topic. */
export function isAnswer(question: ParsedQuestion, statement: MatchedStatement): boolean {
  const input = { ...statement, question };
  return !lacksExactValue(input) && sumFeatures(ANSWER_FEATURES, input) > 0;
}

/** How far the worst-matched of the selected terms is from a match, from 0 to 1. */
function measureMissingTerm(
  { question, contextMatches }: FeatureInput,
  isSelected: (term: QuestionTerm) => boolean,
): number {
  const shortfalls = question.terms.map((term, index) =>
    isSelected(term) ? 1 - (contextMatches[index] ?? 0) : 0,
  );
  return Math.max(...shortfalls);
}
