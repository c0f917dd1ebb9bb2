import { GB as dateParser } from "chrono-node/en";

import type { TextRange } from "../../../domain/textSection";
import type { AnalyzedText, Token } from "./textAnalyzer";
import { excludeRanges, findMatchRanges, mergeRanges, sliceRange } from "./textRanges";
import type { Thesaurus } from "./thesaurus";

// wink-nlp and chrono find values written in prose. The patterns add the forms of notes and forms.
const CLOCK_TIME_PATTERN = /\b\d{1,2}(?:[.:]\d\d)? ?[ap]m\b|\b\d{1,2}:\d\d\b/gi;
const SPOKEN_TIME_PATTERN =
  /\b(?:half|quarter|five|ten|twenty)(?:[ -]five)? past \w+|\bquarter to \w+|\b\w+ o['’]clock|\bhalf (?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)\b/gi;
const WEEKDAYS_PATTERN = /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|wed)s\b/gi;
const YEAR_PATTERN = /(?<![\d-] ?)\b(?:1\d|20)\d\ds?\b(?! ?\d)/g;
const PRICE_PATTERN = /\p{Sc} ?\d+(?:[.,]\d+)*/gu;
const FREQUENCY_PATTERN =
  /\b(?:every|each|since|until) (?:other )?\w+|\b(?:once|twice|(?:dai|week|month|year)ly)\b/gi;
const ABBREVIATED_LENGTH_PATTERN = /\b\d+ ?(?:sec|min|hr|wk|yr|[kcm]?m|mile)s?\b/gi;
const PHONE_NUMBER_PATTERN = /\+?\(?\d(?:[ ()-]{0,2}\d){8,14}/g;

// Most finders exclude dates, and parsing them is the slowest step.
const dateCache = new WeakMap<AnalyzedText, TextRange[]>();

export function findEntities({ entities }: AnalyzedText, ...types: string[]): TextRange[] {
  return entities.filter(({ type }) => types.includes(type));
}

export function findTimes(analysis: AnalyzedText): TextRange[] {
  const namedTimes = findEntities(analysis, "TIME").filter((range) =>
    /\W|noon|midnight/.test(sliceRange(analysis.text, range)),
  );
  return [
    ...namedTimes,
    ...findMatchRanges(analysis.text, SPOKEN_TIME_PATTERN),
    ...findMatchRanges(analysis.text, CLOCK_TIME_PATTERN),
  ];
}

export function findDates(analysis: AnalyzedText): TextRange[] {
  const dates = dateCache.get(analysis) ?? parseDates(analysis);
  dateCache.set(analysis, dates);
  return dates;
}

function parseDates(analysis: AnalyzedText): TextRange[] {
  const { text } = analysis;
  const calendarDates = dateParser
    .parse(text)
    .filter(({ start }) => start.isCertain("month") || start.isCertain("weekday"))
    .filter((result) => ![...result.tags()].some((tag) => /relativeDate|\/now$/.test(tag)))
    .map((result) => ({
      start: result.index + (/^on /i.test(result.text) ? "on ".length : 0),
      end: result.index + result.text.length,
    }));
  return [
    ...findEntities(analysis, "DATE").filter((range) => /\D/.test(sliceRange(text, range))),
    ...findMatchRanges(text, WEEKDAYS_PATTERN),
    ...findMatchRanges(text, YEAR_PATTERN),
    ...calendarDates,
  ];
}

export function findDurations(analysis: AnalyzedText): TextRange[] {
  const { text } = analysis;
  return [
    ...findEntities(analysis, "DURATION").filter((range) =>
      /[\s\d-]/.test(sliceRange(text, range)),
    ),
    ...findMatchRanges(text, FREQUENCY_PATTERN),
    ...findMatchRanges(text, ABBREVIATED_LENGTH_PATTERN),
  ];
}

export function findPrices(analysis: AnalyzedText): TextRange[] {
  return [...findEntities(analysis, "MONEY"), ...findMatchRanges(analysis.text, PRICE_PATTERN)];
}

export function findPhoneNumbers({ text }: AnalyzedText): TextRange[] {
  return findMatchRanges(text, PHONE_NUMBER_PATTERN);
}

/** Returns numbers, in digits or words, other than dates, times, phone numbers and item numbers. */
export function findNumbers(analysis: AnalyzedText): TextRange[] {
  const { text, tokens } = analysis;
  const numerals = tokens.filter(
    ({ partOfSpeech, word }) => partOfSpeech === "NUM" || /^\d/.test(word),
  );
  const numbers = excludeRanges(
    [...numerals, ...findEntities(analysis, "CARDINAL", "PERCENT")],
    [
      ...findDates(analysis),
      ...findTimes(analysis),
      ...findPhoneNumbers(analysis),
      ...findEntities(analysis, "ORDINAL"),
      ...findMatchRanges(text, /^\d+[.)] |^\w+ \d:/g),
    ],
  );
  // On its own, "one" is nearly always a pronoun.
  return joinAdjacentRanges(text, numbers).filter(
    (range) => !/^one$/i.test(sliceRange(text, range)),
  );
}

export function findNames(thesaurus: Thesaurus, analysis: AnalyzedText): Token[] {
  const { text, tokens } = analysis;
  const names = tokens.filter((token) => {
    const isLabel = text[token.end] === ":";
    if (
      token.partOfSpeech !== "PROPN" ||
      !token.isCapitalized ||
      isLabel ||
      /^i\b/.test(token.word)
    )
      return false;
    const isPossessive = /^['’]s\b/.test(text.slice(token.end));
    // A capital at the start of a statement or in upper-case text is no evidence.
    const isTitleCase = token.start > 0 && /\p{Ll}/u.test(sliceRange(text, token));
    return (
      isTitleCase ||
      isPossessive ||
      thesaurus.lookUpWord(token.lemma).isProperName ||
      isPersonWord(thesaurus, token)
    );
  });
  return excludeRanges(names, findDates(analysis));
}

/** True for a word that denotes a person, or that no dictionary has and so is probably a name. */
export function isPersonWord(thesaurus: Thesaurus, { lemma }: Token): boolean {
  const { isKnown, categories } = thesaurus.lookUpWord(lemma);
  return !isKnown || categories.some((names) => names.has("person"));
}

/** Joins the parts of one value, as in "twenty-third of March" or "a hundred and ten". */
export function joinAdjacentRanges(text: string, ranges: TextRange[]): TextRange[] {
  return mergeRanges(
    ranges.toSorted((first, second) => first.start - second.start),
    (range, next) => /^[\s-]?(?:of |and |point )?$/.test(text.slice(range.end, next.start)),
  );
}
