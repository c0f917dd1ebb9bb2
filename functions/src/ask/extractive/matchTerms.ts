import { memoize } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import type { LanguageModels } from "../../language/languageModels";
import type { Token } from "../../language/textAnalyzer";
import type { QuestionTerm } from "./parseQuestion";

/** For each term of the question, in order, how well a text matches it, from 0 to 1. */
export type TermMatches = number[];

const MISSPELLING_STRENGTH = 0.9;
const PREFIX_STRENGTH = 0.9;
const NARROWER_WORD_STRENGTH = 0.8;
const MIN_MISSPELLING_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 8;
const MIN_ABBREVIATION_LENGTH = 3;
const MIN_KNOWN_PREFIX_LENGTH = 5;
// A word more frequent than this has so many senses that its relations count for less.
const SPECIFIC_WORD_RARITY = 0.5;
// Where the saved text uses the question's own word, a merely related word means something else.
const REDUNDANT_RELATION_SCALE = 0.5;

/** `retrievedTerms` holds the term of every token in the retrieved chunks. */
export function createTokenMatcher(
  models: LanguageModels,
  terms: QuestionTerm[],
  retrievedTerms: Set<string>,
): (token: Token) => TermMatches {
  const matchToken = (token: Token): TermMatches => {
    const matches = terms.map(
      (term) =>
        matchSpelling(models, term, token) ||
        matchMeaning(models, term, token) *
          (retrievedTerms.has(term.term) ? REDUNDANT_RELATION_SCALE : 1),
    );
    // A token stands for one word of the question.
    const bestMatch = Math.max(...matches);
    return matches.map((match) => (match === bestMatch ? match : 0));
  };
  return memoize(matchToken, { getCacheKey: ({ word, lemma }) => `${word} ${lemma}` });
}

/** Takes the best match of each term. */
export function combineMatches(terms: QuestionTerm[], matchLists: TermMatches[]): TermMatches {
  return terms.map((_, index) => Math.max(0, ...matchLists.map((matches) => matches[index] ?? 0)));
}

function matchSpelling(models: LanguageModels, term: QuestionTerm, token: Token): number {
  if (term.term === token.term || term.word === token.word) return 1;
  if (/\d/.test(term.word)) return 0;
  if (isMisspelling(models, term, token)) return MISSPELLING_STRENGTH;
  return isPrefix(models, term, token) || isPrefix(models, token, term) ? PREFIX_STRENGTH : 0;
}

function matchMeaning(models: LanguageModels, term: QuestionTerm, token: Token): number {
  const { relatedTerms, broaderTerms } = models.lookUpWord(token.lemma);
  const strength = Math.max(
    ...term.thesaurusKeys.map((key) => models.lookUpWord(key).relatedTerms.get(token.term) ?? 0),
    relatedTerms.get(term.term) ?? 0,
    broaderTerms.has(term.term) ? NARROWER_WORD_STRENGTH : 0,
  );
  if (strength === 0) return 0;
  return strength * Math.min(1, models.getWordRarity(token.lemma) / SPECIFIC_WORD_RARITY);
}

function isMisspelling(models: LanguageModels, first: Token, second: Token): boolean {
  const length = Math.min(first.word.length, second.word.length);
  return (
    length >= MIN_MISSPELLING_LENGTH &&
    first.word[0] === second.word[0] &&
    distance(first.word, second.word) <=
      (length >= MIN_TWO_EDIT_LENGTH || isAnagram(first.word, second.word) ? 2 : 1) &&
    [first, second].some(({ lemma }) => !models.lookUpWord(lemma).isKnown)
  );
}

function isAnagram(first: string, second: string): boolean {
  return [...first].sort().join("") === [...second].sort().join("");
}

/** True for an abbreviation, as "exp" is of "expires", and for the first part of a compound. */
function isPrefix(models: LanguageModels, prefix: Token, token: Token): boolean {
  if (!token.word.startsWith(prefix.term)) return false;
  const { isKnown } = models.lookUpWord(prefix.lemma);
  return prefix.term.length >= (isKnown ? MIN_KNOWN_PREFIX_LENGTH : MIN_ABBREVIATION_LENGTH);
}
