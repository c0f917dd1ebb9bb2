import { sumBy } from "es-toolkit";

import type { MatchedStatement } from "./matchStatements";
import type { TermMatches } from "./matchTerms";
import type { ParsedQuestion, ValueType } from "./parseQuestion";

/** One term of a logistic regression. A boolean measures 0 or 1. */
export type Feature<Input> = { weight: number; measure(input: Input): number | boolean };

export type FeatureInput = MatchedStatement & { question: ParsedQuestion };

// Nothing but the value itself answers a question of these types.
const EXACT_TYPES: (ValueType | null)[] = ["identifier", "phone", "email"];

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

/** True if only a value can answer the question and the statement has none. */
export function lacksExactValue({ question, values }: FeatureInput): boolean {
  // A price inferred from the asked noun is uncertain: "benefit" and "fund" have other senses.
  const asksHowMuch = question.valueType === "price" && question.askedNoun === null;
  return (asksHowMuch || EXACT_TYPES.includes(question.valueType)) && values.ranges.length === 0;
}
