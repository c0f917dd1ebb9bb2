import { once } from "es-toolkit";
import { stem } from "porter2";
import type { Document, PartOfSpeech, WinkMethods } from "wink-nlp";

import type { TextRange } from "../../../domain/textSection";
import { findMatchRanges } from "./textRanges";

export type Token = TextRange & {
  /** Lowercase form, without accents. */
  word: string;
  lemma: string;
  /** Stem of `lemma`. Two tokens match when their terms are equal. */
  term: string;
  partOfSpeech: PartOfSpeech;
  /** False for punctuation and function words. */
  isContent: boolean;
  isCapitalized: boolean;
};

/** `type` is one of wink-nlp's entity types, such as DATE, MONEY or CARDINAL. */
export type Entity = TextRange & { type: string };

export type AnalyzedText = {
  text: string;
  tokens: Token[];
  sentences: TextRange[];
  entities: Entity[];
};

export type TextAnalyzer = (text: string) => AnalyzedText;

// One word despite its hyphen: "Wi-Fi", "e-mail", and any word divided at the end of a line.
const HYPHENATED_WORD_PATTERN = /(?<![\p{L}\d-])(?:\p{L}{1,2}-\p{L}{2,}|\p{L}+-\n\p{Ll}+)/gu;
const FUNCTION_PARTS_OF_SPEECH = new Set(["ADP", "AUX", "CCONJ", "DET", "PART", "PRON", "SCONJ"]);
const LEXICAL_PARTS_OF_SPEECH = new Set(["NOUN", "PROPN", "NUM", "VERB", "ADJ"]);

export const loadTextAnalyzer = once(async (): Promise<TextAnalyzer> => {
  const { default: createNlp } = await import("wink-nlp");
  const { default: model } = await import("wink-eng-lite-web-model");
  const nlp = createNlp(model, ["sbd", "pos", "ner"]);
  return (text) => analyzeText(nlp, text);
});

export function isNoun(token: Token): boolean {
  return token.partOfSpeech === "NOUN" || token.partOfSpeech === "PROPN";
}

export function getContentTokens({ tokens }: AnalyzedText): Token[] {
  return tokens.filter(({ isContent }) => isContent);
}

function analyzeText(nlp: WinkMethods, text: string): AnalyzedText {
  const normalizedText = normalizePunctuation(text);
  const document = nlp.readDoc(normalizedText);
  const joinedWordEnds = new Map(
    findMatchRanges(text, HYPHENATED_WORD_PATTERN).map(({ start, end }) => [start, end]),
  );
  const tokens = readTokens(nlp, document, normalizedText).map((token) => ({
    ...token,
    end: Math.max(token.end, joinedWordEnds.get(token.start) ?? 0),
  }));
  const toRange = ([firstIndex = 0, lastIndex = 0]: number[]): TextRange => ({
    start: tokens[firstIndex]?.start ?? 0,
    end: tokens[lastIndex]?.end ?? 0,
  });
  const sentenceSpans = document.sentences().out(nlp.its.span) as number[][];
  const entitySpans = document.entities().out(nlp.its.span) as number[][];
  const entityTypes = document.entities().out(nlp.its.type);
  return {
    text,
    tokens,
    sentences: sentenceSpans.map(toRange).filter(({ start, end }) => end > start),
    entities: entitySpans.map((span, index) => ({
      ...toRange(span),
      type: entityTypes[index] ?? "",
    })),
  };
}

/**
 * Joins words hyphenated at a line end, and rewrites forms that wink-nlp misreads, such as "4.10pm"
 * as two sentences. Every token keeps its start offset.
 */
function normalizePunctuation(text: string): string {
  return text
    .replace(HYPHENATED_WORD_PATTERN, (word) => word.replace(/-\n?/, "").padEnd(word.length))
    .replace(/\s/g, " ")
    .replaceAll("’", "'")
    .replaceAll("–", "-")
    .replace(/\b(what|when|where|who)s\b/gi, "$1 ")
    .replace(/(?<=\d)\.(?=\d\d ?[ap]m\b)/gi, ":");
}

function readTokens({ its }: WinkMethods, document: Document, text: string): Token[] {
  const tokens = document.tokens();
  const lemmas = tokens.out(its.lemma as typeof its.normal);
  const partsOfSpeech = tokens.out(its.pos) as PartOfSpeech[];
  const stopWordFlags = tokens.out(its.stopWordFlag);
  let end = 0;
  return tokens.out().map((value, index) => {
    const start = Math.max(text.indexOf(value, end), end);
    end = Math.min(start + value.length, text.length);
    const lemma = normalizeWord(lemmas[index] ?? value);
    const partOfSpeech = partsOfSpeech[index] ?? "X";
    const isFunctionWord = stopWordFlags[index]
      ? !LEXICAL_PARTS_OF_SPEECH.has(partOfSpeech)
      : FUNCTION_PARTS_OF_SPEECH.has(partOfSpeech);
    const isContent = !isFunctionWord && /[\p{L}\p{N}]/u.test(value);
    return {
      start,
      end,
      word: normalizeWord(value),
      lemma,
      term: stem(lemma.replaceAll("-", "")),
      partOfSpeech,
      isContent,
      isCapitalized: /^\p{Lu}/u.test(value),
    };
  });
}

function normalizeWord(word: string): string {
  return word.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase();
}
