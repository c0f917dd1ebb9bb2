import { takeWhile } from "es-toolkit";

import type { TextRange } from "../../../../domain/textSection";
import {
  findDates,
  findDurations,
  findEntities,
  findNames,
  findNumbers,
  findPhoneNumbers,
  findPrices,
  findTimes,
  isPersonWord,
  joinAdjacentRanges,
} from "../../language/findEntities";
import { getContentTokens, isNoun, type AnalyzedText } from "../../language/textAnalyzer";
import { excludeRanges, findMatchRanges, overlapsRange } from "../../language/textRanges";
import type { Thesaurus } from "../../language/thesaurus";
import type { ParsedQuestion, ValueType } from "./parseQuestion";

export type AskedValues = {
  ranges: TextRange[];
  /** False when the values only might be of the asked type, as a bare number might be a price. */
  isCertain: boolean;
  /** True when a price is asked for and the statement calls its amount a cost, fee or the like. */
  isStatedCost: boolean;
};

type Candidates = { certain: TextRange[]; possible?: TextRange[] };
type CandidateFinder = (analysis: AnalyzedText, thesaurus: Thesaurus) => Candidates;

const IDENTIFIER_PATTERN = /(?<![\w/-])(?=[\w/-]*\d)[\w/-]{3,}/g;
const PLACE_PREPOSITION_PATTERN =
  /\b(?:in|at|on|under|behind|beside|near|inside|above|below|by|next to|top of)(?: the| an?| my| our)?\b/gi;
const LABELLED_VALUE_PATTERN =
  /^(?<separator> ?[:=] ?| - | is(?: now)? | (?=\S*\d))(?<value>\S+?(?: \S+?){0,3}?)(?=[,;.!]?$|[,;] )/;
const RELATIVE_TIME_PATTERN = /\b(?:in|within|after|before|ago|every|each|since|until)\b/i;
const YEAR_LENGTH = 4;

const CANDIDATE_FINDERS: Record<ValueType, CandidateFinder> = {
  price: findPriceCandidates,
  quantity: (analysis) => ({ certain: [...findPrices(analysis), ...findMeasures(analysis)] }),
  count: (analysis) => ({ certain: excludeRanges(findMeasures(analysis), findPrices(analysis)) }),
  duration: (analysis) => ({ certain: findDurations(analysis) }),
  date: (analysis) => ({
    certain: [...findDates(analysis), ...findTimes(analysis)],
    possible: [
      ...findEntities(analysis, "ORDINAL"),
      ...(RELATIVE_TIME_PATTERN.test(analysis.text) ? findDurations(analysis) : []),
    ],
  }),
  time: (analysis) => ({
    certain: findTimes(analysis),
    possible: excludeRanges(findNumbers(analysis), findPrices(analysis)),
  }),
  identifier: (analysis) => ({
    certain: excludeRanges(findMatchRanges(analysis.text, IDENTIFIER_PATTERN), [
      ...findDates(analysis).filter(({ start, end }) => end - start > YEAR_LENGTH),
      ...findTimes(analysis),
      ...findPrices(analysis),
      ...findEntities(analysis, "ORDINAL"),
    ]),
    // Digits spoken one by one.
    possible: findNumbers(analysis).filter(({ start, end }) =>
      /\w+\W\w+\W\w/.test(analysis.text.slice(start, end)),
    ),
  }),
  phone: (analysis) => ({ certain: findPhoneNumbers(analysis) }),
  email: (analysis) => ({ certain: findEntities(analysis, "EMAIL") }),
  person: (analysis, thesaurus) => {
    const nameTokens = findNames(thesaurus, analysis);
    const names = joinAdjacentRanges(analysis.text, nameTokens);
    const personTokens = nameTokens.filter((token) => isPersonWord(thesaurus, token));
    return {
      certain: names.filter((name) => personTokens.some(({ end }) => end === name.end)),
      possible: [...names, ...findMembers(analysis, thesaurus, "person")],
    };
  },
  name: (analysis, thesaurus) => ({ certain: findNames(thesaurus, analysis) }),
  place: (analysis, thesaurus) => ({
    certain: excludeRanges(findPlacePhrases(analysis), [
      ...findDates(analysis),
      ...findTimes(analysis),
    ]),
    possible: findNames(thesaurus, analysis),
  }),
};

/** Finds the values in a statement that could answer the question and that it does not contain. */
export function findAskedValues(
  thesaurus: Thesaurus,
  question: ParsedQuestion,
  analysis: AnalyzedText,
): AskedValues {
  const newTokens = getContentTokens(analysis).filter(
    (token) => !question.terms.some(({ term }) => term === token.term),
  );
  const selectNew = (ranges: TextRange[]): TextRange[] =>
    joinAdjacentRanges(analysis.text, ranges).filter((range) =>
      newTokens.some((token) => overlapsRange(range, token)),
    );
  const { certain, possible = [] } = findCandidates(thesaurus, question, analysis);
  const certainRanges = selectNew(
    certain.length > 0 ? certain : findLabelledValues(question, analysis),
  );
  const isCertain = certainRanges.length > 0;
  return {
    ranges: isCertain ? certainRanges : selectNew(possible),
    isCertain,
    isStatedCost: isCertain && question.valueType === "price" && mentionsCost(analysis, thesaurus),
  };
}

function findCandidates(
  thesaurus: Thesaurus,
  { valueType, askedNoun }: ParsedQuestion,
  analysis: AnalyzedText,
): Candidates {
  if (valueType) return CANDIDATE_FINDERS[valueType](analysis, thesaurus);
  return {
    certain: [],
    possible: askedNoun ? findMembers(analysis, thesaurus, askedNoun.lemma) : [],
  };
}

function findPriceCandidates(analysis: AnalyzedText, thesaurus: Thesaurus): Candidates {
  const currencyWords = findMembers(analysis, thesaurus, "monetary_unit");
  const prices = [
    ...findPrices(analysis),
    ...findMeasures(analysis).filter(({ end }) => currencyWords.some((word) => word.end === end)),
  ];
  if (prices.length > 0) return { certain: prices };
  const bareNumbers = findNumbers(analysis).filter((number) => !findUnit(analysis, number));
  return { certain: mentionsCost(analysis, thesaurus) ? bareNumbers : [], possible: bareNumbers };
}

/** True if the text has a word such as "costs", "fee" or "fare". */
function mentionsCost(analysis: AnalyzedText, thesaurus: Thesaurus): boolean {
  return getContentTokens(analysis).some(({ lemma }) =>
    thesaurus.lookUpWord(lemma).categories[0]?.has("cost"),
  );
}

/** Finds what follows the asked noun in "Blood group: O negative" or "the password is otter". */
function findLabelledValues(
  { askedNoun }: ParsedQuestion,
  { text, tokens }: AnalyzedText,
): TextRange[] {
  return tokens
    .filter(({ term }) => term === askedNoun?.term)
    .flatMap((label) => {
      const { separator, value } = LABELLED_VALUE_PATTERN.exec(text.slice(label.end))?.groups ?? {};
      if (!separator || !value) return [];
      const start = label.end + separator.length;
      return { start, end: start + value.length };
    });
}

/** Finds words such as "grey" for the category "colour". */
function findMembers(analysis: AnalyzedText, thesaurus: Thesaurus, category: string): TextRange[] {
  return getContentTokens(analysis).filter(
    ({ lemma, partOfSpeech }) =>
      partOfSpeech !== "VERB" && thesaurus.lookUpWord(lemma).categories[0]?.has(category),
  );
}

function findPlacePhrases({ text, tokens }: AnalyzedText): TextRange[] {
  return findMatchRanges(text, PLACE_PREPOSITION_PATTERN).map(({ start, end }) => {
    const followingTokens = tokens.filter((token) => token.start >= end);
    const phrase = takeWhile(followingTokens, ({ isContent, word }) => isContent || word === "'s");
    return { start, end: phrase.findLast(isNoun)?.end ?? end };
  });
}

/** Finds numbers, each with its unit if it has one. */
function findMeasures(analysis: AnalyzedText): TextRange[] {
  return findNumbers(analysis).map((number) => ({
    start: number.start,
    end: (findUnit(analysis, number) ?? number).end,
  }));
}

function findUnit({ tokens }: AnalyzedText, number: TextRange): TextRange | null {
  const next = tokens.find(({ start }) => start >= number.end);
  return next?.isContent && (next.start === number.end || next.partOfSpeech === "NOUN")
    ? next
    : null;
}
