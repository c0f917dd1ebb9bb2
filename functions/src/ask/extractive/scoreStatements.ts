import { mean, sumBy } from "es-toolkit";

import type { MatchedStatement } from "./matchStatements";
import type { TermMatches } from "./matchTerms";
import type { ParsedQuestion, ValueType } from "./parseQuestion";

/** `score` is the log odds of "this statement answers the question" against "none does". */
export type ScoredStatement = MatchedStatement & { score: number };

type FeatureInput = MatchedStatement & { question: ParsedQuestion; previous?: MatchedStatement };
type Feature = { weight: number; measure(input: FeatureInput): number | boolean };

const BASE_SCORE = -6;
const SHORT_QUESTION_WEIGHT = 3;
const MIN_NAME_MATCH = 0.5;
const LEADING_PRONOUN_PATTERN = /^(?:\S+ ){0,3}(?:it|its|they|their|he|his|she|her|this|these)\b/i;
// Values of the other types have a recognisable form, so their absence is strong evidence.
const FREE_FORM_TYPES: (ValueType | null)[] = ["person", "name", "place", null];

// The weights are those of a conditional logistic regression, rounded.
const FEATURES: Record<string, Feature> = {
  similarity: { weight: 6, measure: ({ similarity }) => similarity },
  matchedWeight: {
    weight: 1.4,
    measure: ({ question, contextMatches }) => sumMatchedWeight(question, contextMatches),
  },
  ownCoverage: {
    weight: 2.5,
    measure: ({ question, ownMatches }) => computeCoverage(question, ownMatches),
  },
  phraseOverlap: { weight: 1.8, measure: measurePhraseOverlap },
  labelMatch: { weight: 0.6, measure: ({ labelMatches }) => Math.max(...labelMatches) },
  savedDateMatch: { weight: 1.7, measure: ({ savedDateMatches }) => savedDateMatches.includes(1) },
  heaviestMissingTerm: {
    weight: -1.2,
    measure: ({ question, memoryMatches }) =>
      Math.max(
        ...question.terms.map(({ weight }, index) => weight * (1 - (memoryMatches[index] ?? 0))),
      ),
  },
  missingAskedNoun: { weight: -1.9, measure: measureMissingAskedNoun },
  missingName: { weight: -2, measure: measureMissingName },
  hasCertainValue: { weight: 1, measure: ({ values }) => values.isCertain },
  lacksValue: {
    weight: -1.8,
    measure: ({ question, values }) => values.ranges.length === 0 && question.valueType !== null,
  },
  lacksFormattedValue: {
    weight: -2,
    measure: ({ question, values }) =>
      values.ranges.length === 0 && !FREE_FORM_TYPES.includes(question.valueType),
  },
  isTotal: {
    weight: 2.5,
    measure: ({ question, text }) =>
      question.valueType === "price" && /^(?:total|amount|balance)\b/i.test(text),
  },
  newInformation: { weight: 0.2, measure: (statement) => Math.log1p(countNewTokens(statement)) },
  isQuestion: { weight: -1.3, measure: ({ text }) => text.endsWith("?") },
  repliesToQuestion: {
    weight: 2.7,
    measure: ({ question, previous }) =>
      previous?.text.endsWith("?") ? computeCoverage(question, previous.textMatches) : 0,
  },
  refersToPrevious: {
    weight: 1.3,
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
    const input = { ...statement, question, previous };
    const evidence = sumBy(
      Object.values(FEATURES),
      ({ weight, measure }) => weight * Number(measure(input)),
    );
    return { ...statement, score: BASE_SCORE + evidence };
  });
}

/** Counts the content words that do not merely repeat the question. */
export function countNewTokens({ tokenMatches }: MatchedStatement): number {
  return tokenMatches.filter((matches) => !matches.includes(1)).length;
}

function sumMatchedWeight({ terms }: ParsedQuestion, matches: TermMatches): number {
  return sumBy(terms, ({ weight }, index) => weight * (matches[index] ?? 0));
}

function sumWeight({ terms }: ParsedQuestion): number {
  return sumBy(terms, ({ weight }) => weight);
}

function computeCoverage(question: ParsedQuestion, matches: TermMatches): number {
  return sumMatchedWeight(question, matches) / sumWeight(question);
}

/** The share of the question's adjacent term pairs that are also close together in the statement. */
function measurePhraseOverlap({ question, tokenMatches }: FeatureInput): number {
  const getMatch = (tokenIndex: number, termIndex: number): number =>
    tokenMatches[tokenIndex]?.[termIndex] ?? 0;
  const pairMatches = question.terms
    .slice(1)
    .map((_, termIndex) =>
      Math.max(
        0,
        ...[...tokenMatches.keys()].flatMap((tokenIndex) =>
          [-1, 1, 2].map(
            (step) => getMatch(tokenIndex, termIndex) * getMatch(tokenIndex + step, termIndex + 1),
          ),
        ),
      ),
    );
  return pairMatches.length > 0 ? mean(pairMatches) : 0;
}

function measureMissingAskedNoun({ question, contextMatches }: FeatureInput): number {
  const match = contextMatches[question.terms.findIndex(({ isAsked }) => isAsked)] ?? 1;
  return (1 - match ** 2) * computeBrevity(question);
}

function measureMissingName({ question, memoryMatches }: FeatureInput): number {
  const isNameMissing = question.terms.some(
    ({ isCapitalized, start }, index) =>
      isCapitalized && start > 0 && (memoryMatches[index] ?? 0) < MIN_NAME_MATCH,
  );
  return isNameMissing ? computeBrevity(question) : 0;
}

/** 1 for a short question. In a longer one, the other terms can identify the answer by themselves. */
function computeBrevity(question: ParsedQuestion): number {
  return 1 / (1 + Math.max(0, sumWeight(question) - SHORT_QUESTION_WEIGHT));
}
