import { maxBy, orderBy } from "es-toolkit";

import { findNames } from "../../language/findEntities";
import { sliceRange } from "../../language/textRanges";
import type { Thesaurus } from "../../language/thesaurus";
import { isAnswer } from "./isAnswer";
import type { TermMatches } from "./matchTerms";
import type { ParsedQuestion, QuestionTerm } from "./parseQuestion";
import type { ScoredStatement } from "./scoreStatements";

const MAX_SCORE_GAP = 2;
const MIN_MATCH_STRENGTH = 0.65;
const CHANGE_PATTERN =
  /\b(?:now|instead|chang(?:e[ds]|ing)|mov(?:e[ds]|ing)|re(?:book|schedul|arrang)ed|postponed|(?:in|de)creas(?:e[ds]?|ing)|ris(?:es?|ing)|(?:go\w*|went|put\w*) (?:\w+ ){0,3}up|(?:down|back|forward) to)\b/i;

/** Returns the newest statement of another memory that gives a different value from `best`. */
export function findDisagreement(
  thesaurus: Thesaurus,
  question: ParsedQuestion,
  best: ScoredStatement,
  statements: ScoredStatement[],
): ScoredStatement | null {
  const rivals = statements.filter(
    (other) =>
      other.chunk.memoryCreatedAt !== best.chunk.memoryCreatedAt &&
      hasDifferentValue(best, other) &&
      (answersEqually(question, best, other) || announcesChange(thesaurus, question, best, other)),
  );
  const [newest] = orderBy(
    rivals,
    [({ chunk }) => chunk.memoryCreatedAt, "score"],
    ["desc", "desc"],
  );
  return newest ?? null;
}

function hasDifferentValue(best: ScoredStatement, other: ScoredStatement): boolean {
  const listValues = ({ text, values }: ScoredStatement): string[] =>
    values.ranges.map((range) =>
      sliceRange(text, range)
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]/gu, ""),
    );
  const bestValues = listValues(best);
  return (
    bestValues.length > 0 &&
    (other.values.isCertain || !best.values.isCertain) &&
    listValues(other).some((value) => !bestValues.includes(value))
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
 * A later note such as "swimming moves to Thursdays" repeats little of the question. It must repeat
 * the most specific common word, and must not be about someone else.
 */
function announcesChange(
  thesaurus: Thesaurus,
  question: ParsedQuestion,
  best: ScoredStatement,
  other: ScoredStatement,
): boolean {
  if (other.chunk.memoryCreatedAt < best.chunk.memoryCreatedAt || !CHANGE_PATTERN.test(other.text))
    return false;
  const bestTerms = listMatchedTerms(question, best.contextMatches);
  const otherTerms = listMatchedTerms(question, other.contextMatches);
  if (bestTerms.length > 0 && bestTerms.every((term) => otherTerms.includes(term))) return true;
  const keyTerm = maxBy(
    bestTerms.filter(({ isCapitalized, isImpliedByValue }) => !isCapitalized && !isImpliedByValue),
    ({ weight }) => weight,
  );
  const bestText = `${best.chunk.memoryTitle} ${best.chunk.text}`.toLowerCase();
  return (
    keyTerm !== undefined &&
    listMatchedTerms(question, other.textMatches).includes(keyTerm) &&
    findNames(thesaurus, other.analysis).every(({ word }) => bestText.includes(word))
  );
}

function listMatchedTerms({ terms }: ParsedQuestion, matches: TermMatches): QuestionTerm[] {
  return terms.filter((_, index) => (matches[index] ?? 0) >= MIN_MATCH_STRENGTH);
}
