import { dropWhile, takeRightWhile, takeWhile, uniqBy } from "es-toolkit";

import type { LanguageModels } from "../../language/languageModels";
import { isNoun, type Token } from "../../language/textAnalyzer";
import { excludeRanges, findMatchRanges } from "../../language/textRanges";

export type ValueType =
  | "price"
  | "quantity"
  | "count"
  | "duration"
  | "date"
  | "time"
  | "identifier"
  | "phone"
  | "email"
  | "person"
  | "name"
  | "place";

export type QuestionTerm = Token & {
  /** How much a match says about a passage, from 0 to 1. */
  weight: number;
  /** The lemma, and the two-word compounds that it is part of, such as "washing_machine". */
  thesaurusKeys: string[];
  /** True for the asked noun, or for "cabin" in "cabin number". */
  isAsked: boolean;
  /** True for a word, such as "cost" or "colour", that a value of the asked type stands in for. */
  isImpliedByValue: boolean;
};

export type ParsedQuestion = {
  tokens: Token[];
  terms: QuestionTerm[];
  /** Null when the wording does not say what form the answer takes. */
  valueType: ValueType | null;
  /** The noun that names what is asked: "number" in "What is my policy number?". */
  askedNoun: Token | null;
};

/** The first phrase that matches decides. Its words are not terms. */
const QUESTION_PHRASES: [ValueType, RegExp][] = [
  ["phone", /\b(?:phone|telephone|mobile|contact) number\b/gi],
  ["email", /\be-?mail address\b/gi],
  [
    "price",
    /\bhow much(?= (?:is|are|was|were)\b|['’]s|.*\b(?:cost|charg|pay|paid|owe|spen[dt]))/gi,
  ],
  ["price", /\bwhat(?= (?:do|does|did|will|would)\b.*\b(?:cost|charge|pay)\b(?! for\W*$))/gi],
  ["duration", /\bhow (?:long|often|soon)\b/gi],
  ["quantity", /\bhow much\b|\bhow (?=(?:far|old|big|tall|high|wide|deep|heavy|fast)\b)/gi],
  ["count", /\bhow many\b/gi],
  ["time", /\bwhat time\b/gi],
  [
    "date",
    /(?:^|, )(?:\w+ )?whens?\b(?!.*, wh)|\bwhen\W*$|\b(?:what|which) (?:day|date|month|year)\b/gi,
  ],
  ["person", /(?:^|, )(?:\w+ )?who(?:m|se?)?\b|\bwhom?\W*$/gi],
  ["place", /(?:^|, )(?:\w+ )?wheres?\b|\bwhere\W*$/gi],
];

/** Nouns that name a type of value and nothing else. */
const TYPE_NOUNS = new Map<string, ValueType>([
  ["number", "identifier"],
  ["code", "identifier"],
  ["name", "name"],
  ["date", "date"],
  ["cost", "price"],
  ["price", "price"],
  ["amount", "quantity"],
  ["percentage", "quantity"],
  ["email", "email"],
]);
const PRICE_VERBS = new Set(["pay", "spend", "charge"]);
const IDENTIFIER_NOUNS = new Set(["password", "pin", "reference", "ref"]);
/** WordNet categories, by which "rent" asks for a price and "temperature" for a quantity. */
const NOUN_CATEGORIES: [ValueType, string[]][] = [
  ["price", ["cost", "fund", "charge", "income"]],
  ["quantity", ["magnitude", "magnitude_relation", "physical_property", "dose"]],
];
const REQUEST_PATTERN =
  /^(?:(?:can|could) you )?(?:please )?(?:(?:tell|remind|show) me|do you (?:know|remember)),? /i;
const FRAMING_LEMMAS = new Set([
  "be",
  "do",
  "have",
  "need",
  "say",
  "mention",
  "kind",
  "type",
  "sort",
]);

export function parseQuestion(models: LanguageModels, question: string): ParsedQuestion {
  // A request becomes a clause boundary of the same length, so that offsets stay valid.
  const text = question.replace(REQUEST_PATTERN, (request) => ", ".padStart(request.length));
  const [phrase] = QUESTION_PHRASES.flatMap(([type, pattern]) =>
    findMatchRanges(text, pattern).map((range) => ({ ...range, type })),
  );
  const { tokens } = models.analyzeText(text);
  const askedNoun = !phrase || phrase.type === "person" ? findAskedNoun(tokens) : null;
  const valueType = phrase?.type ?? (askedNoun && getNounValueType(models, askedNoun));
  const termTokens = excludeRanges(tokens, phrase ? [phrase] : []).filter(isTerm);
  const askedTokens = askedNoun ? findAskedTokens(tokens, askedNoun) : [];
  const terms = termTokens.map((token, index): QuestionTerm => ({
    ...token,
    isAsked: askedTokens.includes(token),
    weight: models.getWordRarity(token.lemma),
    thesaurusKeys: [
      token.lemma,
      `${termTokens[index - 1]?.word ?? ""}_${token.lemma}`,
      `${token.word}_${termTokens[index + 1]?.lemma ?? ""}`,
    ],
    isImpliedByValue:
      TYPE_NOUNS.get(token.lemma) === valueType ||
      (valueType === "price" && isPriceVerb(token, tokens)) ||
      (token === askedNoun && (valueType === null || valueType === "quantity")),
  }));
  return { tokens, terms: uniqBy(terms, ({ term }) => term), valueType, askedNoun };
}

/** The tagger reads "charge" in "What does the gardener charge?" as a noun. */
function isPriceVerb({ lemma, partOfSpeech }: Token, tokens: Token[]): boolean {
  const isVerb = partOfSpeech === "VERB" || tokens.some((token) => token.lemma === "do");
  return isVerb && PRICE_VERBS.has(lemma);
}

function isTerm(token: Token): boolean {
  return token.isContent && !FRAMING_LEMMAS.has(token.lemma);
}

/** Returns the head of the noun phrase after "what", "which" or "who is", or of bare key words. */
function findAskedNoun(tokens: Token[]): Token | null {
  const pronounIndex = tokens.findIndex(({ word }) => ["what", "which", "who"].includes(word));
  if (pronounIndex === -1 && !tokens[0]?.isContent) return null;
  const remainder = dropWhile(
    tokens.slice(pronounIndex + 1),
    (token) =>
      !isTerm(token) && (!["AUX", "VERB"].includes(token.partOfSpeech) || token.lemma === "be"),
  );
  const lastWord = takeWhile(remainder, isTerm).at(-1);
  if (lastWord && isNoun(lastWord) && TYPE_NOUNS.has(lastWord.lemma)) return lastWord;
  const phrase = takeWhile(
    remainder,
    ({ isContent, partOfSpeech, word }, index) =>
      ["'s", "-"].includes(word) ||
      // The tagger reads a noun such as "make" or "reading" as a verb where no verb can stand.
      (isContent && (partOfSpeech !== "VERB" || isClauseEnd(remainder[index + 1]))),
  );
  if (
    remainder[0] !== tokens[pronounIndex + 1] &&
    remainder[phrase.length]?.partOfSpeech === "VERB"
  ) {
    // Between an auxiliary and a verb, as in "What is Ana reading?", the phrase is the subject.
    return null;
  }
  // "What colour paint" asks for the colour.
  const head = phrase.find(({ lemma }) => /^(?:colou?r|size)$/.test(lemma)) ?? phrase.at(-1);
  return head && (isNoun(head) || head.partOfSpeech === "VERB") ? head : null;
}

function findAskedTokens(tokens: Token[], askedNoun: Token): Token[] {
  const qualifiers = takeRightWhile(tokens.slice(0, tokens.indexOf(askedNoun)), isTerm);
  return TYPE_NOUNS.has(askedNoun.lemma) && qualifiers.length > 0 ? qualifiers : [askedNoun];
}

function isClauseEnd(token: Token | undefined): boolean {
  return !token || token.partOfSpeech === "PUNCT" || token.partOfSpeech === "AUX";
}

function getNounValueType(models: LanguageModels, { lemma }: Token): ValueType | null {
  if (IDENTIFIER_NOUNS.has(lemma)) return "identifier";
  const [mainCategories] = models.lookUpWord(lemma).categories;
  const [categoryType] =
    NOUN_CATEGORIES.find(([, names]) => names.some((name) => mainCategories?.has(name))) ?? [];
  return TYPE_NOUNS.get(lemma) ?? categoryType ?? null;
}
