import { memoize } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import type { LanguageModels } from "../../language/languageModels";
import type { Token } from "../../language/textAnalyzer";
import type { QuestionTerm } from "./parseQuestion";

/** For each term of the question, in order, how well a text matches it, from 0 to 1. */
export type TermMatches = number[];

const MISSPELLING_STRENGTH = 0.9;
const PREFIX_STRENGTH = 0.7;
const MIN_MISSPELLING_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 8;
const MIN_ABBREVIATION_LENGTH = 3;
const MIN_KNOWN_PREFIX_LENGTH = 5;
// A word more frequent than this has so many senses that its relations count for less.
const SPECIFIC_WORD_RARITY = 0.5;

export function createTokenMatcher(
  models: LanguageModels,
  terms: QuestionTerm[],
): (token: Token) => TermMatches {
  return memoize((token: Token) => terms.map((term) => matchTerm(models, term, token)), {
    getCacheKey: ({ word, lemma }) => `${word} ${lemma}`,
  });
}

/** Takes the best match of each term. */
export function combineMatches(terms: QuestionTerm[], matchLists: TermMatches[]): TermMatches {
  return terms.map((_, index) => Math.max(0, ...matchLists.map((matches) => matches[index] ?? 0)));
}

function matchTerm(models: LanguageModels, term: QuestionTerm, token: Token): number {
  if (term.term === token.term || term.word === token.word) return 1;
  if (/\d/.test(term.word)) return 0;
  if (isMisspelling(models, term, token)) return MISSPELLING_STRENGTH;
  if (isPrefix(models, term, token) || isPrefix(models, token, term)) return PREFIX_STRENGTH;
  const strength = Math.max(
    ...term.thesaurusKeys.map((key) => models.lookUpWord(key).relatedTerms.get(token.term) ?? 0),
    models.lookUpWord(token.lemma).relatedTerms.get(term.term) ?? 0,
  );
  if (strength === 0) return 0;
  return strength * Math.min(1, models.getWordRarity(token.lemma) / SPECIFIC_WORD_RARITY);
}

function isMisspelling(models: LanguageModels, first: Token, second: Token): boolean {
  const length = Math.min(first.word.length, second.word.length);
  return (
    length >= MIN_MISSPELLING_LENGTH &&
    first.word[0] === second.word[0] &&
    distance(first.word, second.word) <= (length >= MIN_TWO_EDIT_LENGTH ? 2 : 1) &&
    [first, second].some(({ lemma }) => !models.lookUpWord(lemma).isKnown)
  );
}

/** True for an abbreviation, as "exp" is of "expires", and for the first part of a compound. */
function isPrefix(models: LanguageModels, prefix: Token, token: Token): boolean {
  if (!token.word.startsWith(prefix.term)) return false;
  const { isKnown } = models.lookUpWord(prefix.lemma);
  return prefix.term.length >= (isKnown ? MIN_KNOWN_PREFIX_LENGTH : MIN_ABBREVIATION_LENGTH);
}
