import { sumBy } from "es-toolkit";

import type { MatchedStatement } from "./matchStatements";
import type { TermMatches } from "./matchTerms";
import type { ParsedQuestion } from "./parseQuestion";

/** One term of a logistic regression. A boolean measures 0 or 1. */
export type Feature<Input> = { weight: number; measure(input: Input): number | boolean };

export type FeatureInput = MatchedStatement & { question: ParsedQuestion };

export function sumFeatures<Input>(features: Record<string, Feature<Input>>, input: Input): number {
  return sumBy(Object.values(features), ({ weight, measure }) => weight * Number(measure(input)));
}

export function sumMatchedWeight({ terms }: ParsedQuestion, matches: TermMatches): number {
  return sumBy(terms, ({ weight }, index) => weight * (matches[index] ?? 0));
}

export function computeCoverage(question: ParsedQuestion, matches: TermMatches): number {
  return sumMatchedWeight(question, matches) / sumBy(question.terms, ({ weight }) => weight);
}

/** The verb tells apart statements on one topic, so it counts as far as the topic matches. */
export function measureVerbMatch({ question, ownMatches, contextMatches }: FeatureInput): number {
  const verbMatches = question.terms.map(({ partOfSpeech, weight }, index) =>
    partOfSpeech === "VERB" ? weight * (ownMatches[index] ?? 0) : 0,
  );
  return Math.max(...verbMatches) * computeCoverage(question, contextMatches);
}

/** Grows with the number of content words that do not merely repeat the question. */
export function measureNewWords({ tokenMatches }: FeatureInput): number {
  return Math.log1p(tokenMatches.filter((matches) => !matches.includes(1)).length);
}
