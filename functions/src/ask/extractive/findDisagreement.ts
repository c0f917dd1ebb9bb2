import { intersection, orderBy, sumBy } from "es-toolkit";
import { stem } from "porter2";

import { findNames } from "../../language/findEntities";
import { excludeRanges, sliceRange } from "../../language/textRanges";
import type { Thesaurus } from "../../language/thesaurus";
import { isAnswer } from "./isAnswer";
import type { TermMatches } from "./matchTerms";
import type { ParsedQuestion, QuestionTerm } from "./parseQuestion";
import type { ScoredStatement } from "./scoreStatements";

const MAX_SCORE_GAP = 1;
const MIN_REPEATED_SHARE = 0.55;
const MIN_MATCH_STRENGTH = 0.5;
const CHANGE_TERMS = new Set(
  "now new instead change move rebook reschedule rearrange postpone increase decrease rise"
    .split(" ")
    .map(stem),
);
const CHANGE_PHRASE_PATTERN =
  /\b(?:(?:go\w*|went|put\w*) (?:\w+ ){0,3}up|(?:down|back|forward) to)\b/i;

/** Returns the newest statement of another memory that gives a different value from `best`. */
export function findDisagreement(
  thesaurus: Thesaurus,
  question: ParsedQuestion,
  best: ScoredStatement,
  statements: ScoredStatement[],
): ScoredStatement | null {
  const conflicts = statements.filter(
    (other) =>
      other.chunk.memoryCreatedAt !== best.chunk.memoryCreatedAt &&
      hasDifferentValue(best, other) &&
      (answersEqually(question, best, other) || announcesChange(thesaurus, question, best, other)),
  );
  const [newest] = orderBy(
    conflicts,
    [({ chunk }) => chunk.memoryCreatedAt, "score"],
    ["desc", "desc"],
  );
  return newest ?? null;
}

/** The statement's values, in a form in which equal values compare equal. */
export function listValueKeys({ text, values }: ScoredStatement): string[] {
  return values.ranges.map((range) =>
    sliceRange(text, range)
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]/gu, ""),
  );
}

function hasDifferentValue(best: ScoredStatement, other: ScoredStatement): boolean {
  const bestValues = listValueKeys(best);
  return (
    bestValues.length > 0 &&
    (other.values.isCertain || !best.values.isCertain) &&
    listValueKeys(other).some((value) => !bestValues.includes(value))
  );
}

function answersEqually(
  question: ParsedQuestion,
  best: ScoredStatement,
  other: ScoredStatement,
): boolean {
  const otherTerms = listMatchedTerms(question, other.contextMatches);
  return (
    best.score - other.score <= MAX_SCORE_GAP &&
    isAnswer(question, other) &&
    listMatchedTerms(question, best.contextMatches).every((term) => otherTerms.includes(term))
  );
}

/**
 * A later note such as "swimming moves to Thursdays" repeats only part of the question. It may omit
 * the person's name, but must then name nobody else.
 */
function announcesChange(
  thesaurus: Thesaurus,
  question: ParsedQuestion,
  best: ScoredStatement,
  other: ScoredStatement,
): boolean {
  const isNewer = other.chunk.memoryCreatedAt > best.chunk.memoryCreatedAt;
  if (!isNewer || !mentionsChange(other)) return false;
  const bestTerms = listMatchedTerms(question, best.contextMatches).filter(
    ({ isImpliedByValue }) => !isImpliedByValue,
  );
  if (hasOtherName(thesaurus, best, other)) {
    return computeSharedWeight(bestTerms, listMatchedTerms(question, other.textMatches)) === 1;
  }
  const otherTerms = listMatchedTerms(question, other.contextMatches);
  const topicTerms = bestTerms.filter(({ isCapitalized }) => !isCapitalized);
  return (
    computeSharedWeight(topicTerms.length > 0 ? topicTerms : bestTerms, otherTerms) >=
    MIN_REPEATED_SHARE
  );
}

function mentionsChange({ text, analysis }: ScoredStatement): boolean {
  return (
    analysis.tokens.some(({ term }) => CHANGE_TERMS.has(term)) || CHANGE_PHRASE_PATTERN.test(text)
  );
}

function hasOtherName(
  thesaurus: Thesaurus,
  best: ScoredStatement,
  other: ScoredStatement,
): boolean {
  const bestText = `${best.chunk.memoryTitle} ${best.chunk.text}`.toLowerCase();
  const names = excludeRanges(findNames(thesaurus, other.analysis), other.values.ranges);
  return names.some(({ word }) => !bestText.includes(word));
}

/** The share of the weight of `terms` that is also in `otherTerms`; 0 if `terms` is empty. */
function computeSharedWeight(terms: QuestionTerm[], otherTerms: QuestionTerm[]): number {
  const sumWeights = (list: QuestionTerm[]): number => sumBy(list, ({ weight }) => weight);
  return sumWeights(intersection(terms, otherTerms)) / (sumWeights(terms) || 1);
}

function listMatchedTerms({ terms }: ParsedQuestion, matches: TermMatches): QuestionTerm[] {
  return terms.filter((_, index) => (matches[index] ?? 0) >= MIN_MATCH_STRENGTH);
}
