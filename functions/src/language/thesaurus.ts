import { once } from "es-toolkit";
import { stem } from "porter2";

import { createLruMemo } from "./createLruMemo";
import { loadWordNet, type Synset, type WordClass, type WordNet } from "./wordNet";

export type ThesaurusEntry = {
  /** False for most names, abbreviations and misspellings. */
  isKnown: boolean;
  /** True if the main sense is one particular person or place. */
  isProperName: boolean;
  /** Stems of related words, each with a strength between 0 and 1. */
  relatedTerms: Map<string, number>;
  /** Stems of words for a more general thing or for the whole: "dog" for "beagle". */
  broaderTerms: Set<string>;
  /** For each frequent noun sense, most frequent first: its words and those of all its hypernyms. */
  categories: Set<string>[];
};

export type Thesaurus = { lookUpWord(lemma: string): ThesaurusEntry };

const WORD_CLASSES: WordClass[] = ["n", "v", "a"];
const MAX_SENSE_COUNT = 3;
const MAIN_SENSE_DEPTH = 3;
const SENSE_DECAY = 0.85;
const SYNONYM_STRENGTH = 0.8;
const DERIVATION_STRENGTH = 0.7;
const DEFINITION_STRENGTH = 0.4;
const MAX_CACHED_ENTRY_COUNT = 5_000;

// Pointer symbols, as wninput(5WN) defines them.
const INSTANCE_POINTER = "@i";
const HYPERNYM_POINTERS = ["@", INSTANCE_POINTER];
const GENERALIZATION_POINTERS = [...HYPERNYM_POINTERS, "#p", "*"];
const DERIVATION_POINTERS = ["+", "=", "\\", "&"];

export const loadThesaurus = once(async (): Promise<Thesaurus> => {
  const wordNet = await loadWordNet();
  const memoizeEntry = createLruMemo<ThesaurusEntry>(MAX_CACHED_ENTRY_COUNT);
  return { lookUpWord: (lemma) => memoizeEntry(lemma, () => buildEntry(wordNet, lemma)) };
});

function buildEntry(wordNet: WordNet, lemma: string): ThesaurusEntry {
  const findSenses = (wordClass: WordClass): Synset[] =>
    wordNet.findSynsets(lemma, wordClass, MAX_SENSE_COUNT);
  const relatedTerms = new Map<string, number>();
  for (const [senseIndex, synset] of WORD_CLASSES.flatMap((name) => [
    ...findSenses(name).entries(),
  ])) {
    for (const [words, strength] of listRelations(wordNet, synset)) {
      const decayedStrength = strength * SENSE_DECAY ** senseIndex;
      for (const term of words.map(stem)) {
        relatedTerms.set(term, Math.max(decayedStrength, relatedTerms.get(term) ?? 0));
      }
    }
  }
  const categories = findSenses("n").map(
    (synset) =>
      new Set([...synset.words, ...listWords(wordNet, [synset], HYPERNYM_POINTERS, Infinity)]),
  );
  const mainSenses = findSenses("n").slice(0, 1);
  const broaderWords = [
    ...listWords(wordNet, WORD_CLASSES.flatMap(findSenses), GENERALIZATION_POINTERS, 1),
    ...listWords(wordNet, mainSenses, HYPERNYM_POINTERS, MAIN_SENSE_DEPTH),
  ];
  return {
    isKnown: relatedTerms.size > 0,
    isProperName: listWords(wordNet, mainSenses, [INSTANCE_POINTER], 1).length > 0,
    relatedTerms,
    broaderTerms: new Set(broaderWords.map(stem)),
    categories,
  };
}

function listRelations(wordNet: WordNet, synset: Synset): [words: string[], strength: number][] {
  return [
    [synset.words, SYNONYM_STRENGTH],
    [listWords(wordNet, [synset], DERIVATION_POINTERS, 1), DERIVATION_STRENGTH],
    [synset.definition.toLowerCase().match(/[a-z]{3,}/g) ?? [], DEFINITION_STRENGTH],
  ];
}

/** Lists the words that are one to `maxDepth` pointers away from `synsets`. */
function listWords(
  wordNet: WordNet,
  synsets: Synset[],
  symbols: string[],
  maxDepth: number,
): string[] {
  if (maxDepth === 0 || synsets.length === 0) return [];
  const targets = synsets.flatMap((synset) => wordNet.followPointers(synset, symbols));
  return [
    ...targets.flatMap(({ words }) => words),
    ...listWords(wordNet, targets, symbols, maxDepth - 1),
  ];
}
