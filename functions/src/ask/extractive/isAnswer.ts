import { isNoun } from "../../language/textAnalyzer";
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
import type { ParsedQuestion, QuestionTerm, ValueType } from "./parseQuestion";

const BASE_LOG_ODDS = -2.6;
// Nothing but the value itself answers a question of these types.
const EXACT_TYPES: (ValueType | null)[] = ["identifier", "phone", "email"];
// Values of the other types have a recognisable form, so their absence is strong evidence.
const FREE_FORM_TYPES: (ValueType | null)[] = ["person", "name", "place", null];

const FEATURES: Record<string, Feature<FeatureInput>> = {
  similarity: { weight: 2.4, measure: ({ similarity }) => similarity },
  contextWeight: {
    weight: 1.6,
    measure: ({ question, contextMatches }) => sumMatchedWeight(question, contextMatches),
  },
  verbMatch: { weight: 2.1, measure: measureVerbMatch },
  ownCoverage: {
    weight: 1.5,
    measure: ({ question, ownMatches }) => computeCoverage(question, ownMatches),
  },
  newWords: { weight: 0.7, measure: measureNewWords },
  missingNoun: { weight: -2.3, measure: (input) => measureMissingTerm(input, isNoun) },
  missingAskedNoun: {
    weight: -1.1,
    measure: (input) => measureMissingTerm(input, ({ isAsked }) => isAsked),
  },
  missingName: {
    weight: -1.4,
    measure: (input) =>
      measureMissingTerm(input, ({ isCapitalized, start }) => isCapitalized && start > 0),
  },
  lacksCertainValue: {
    weight: -2.4,
    measure: ({ question, values }) => question.valueType !== null && !values.isCertain,
  },
  lacksFormattedValue: {
    weight: -2.7,
    measure: ({ question, values }) =>
      values.ranges.length === 0 && !FREE_FORM_TYPES.includes(question.valueType),
  },
};

/** Decides whether the best statement answers the question or only shares its topic. */
export function isAnswer(question: ParsedQuestion, statement: MatchedStatement): boolean {
  if (EXACT_TYPES.includes(question.valueType) && statement.values.ranges.length === 0)
    return false;
  return BASE_LOG_ODDS + sumFeatures(FEATURES, { ...statement, question }) > 0;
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
