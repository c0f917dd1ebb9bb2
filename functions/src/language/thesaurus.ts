import { once } from "es-toolkit";
import { stem } from "porter2";
import { lru } from "tiny-lru";

import { loadWordNet, type Synset, type WordClass, type WordNet } from "./wordNet";

export type ThesaurusEntry = {
  /** False for most names, abbreviations and misspellings. */
  isKnown: boolean;
  /** Stems of related words, each with a strength between 0 and 1. */
  relatedTerms: Map<string, number>;
  /** For each frequent noun sense, most frequent first: its words and those of all its hypernyms. */
  categories: Set<string>[];
};

export type Thesaurus = { lookUpWord(lemma: string): ThesaurusEntry };

const WORD_CLASSES: WordClass[] = ["n", "v", "a"];
const MAX_SENSE_COUNT = 3;
const SENSE_DECAY = 0.85;
const SYNONYM_STRENGTH = 0.8;
const DERIVATION_STRENGTH = 0.7;
const GENERALIZATION_STRENGTH = 0.6;
const DEFINITION_STRENGTH = 0.4;
const MAX_CACHED_ENTRY_COUNT = 5_000;

// Pointer symbols, as wninput(5WN) defines them.
const HYPERNYM_POINTERS = ["@", "@i"];
const GENERALIZATION_POINTERS = [...HYPERNYM_POINTERS, "#p", "*"];
const DERIVATION_POINTERS = ["+", "=", "\\", "&"];

export const loadThesaurus = once(async (): Promise<Thesaurus> => {
  const wordNet = await loadWordNet();
  const cache = lru<ThesaurusEntry>(MAX_CACHED_ENTRY_COUNT);
  return {
    lookUpWord(lemma) {
      const entry = cache.get(lemma) ?? buildEntry(wordNet, lemma);
      cache.set(lemma, entry);
      return entry;
    },
  };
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
  const categories = findSenses("n").map((synset) => new Set(listCategories(wordNet, synset)));
  return { isKnown: relatedTerms.size > 0, relatedTerms, categories };
}

function listRelations(wordNet: WordNet, synset: Synset): [words: string[], strength: number][] {
  const listWords = (symbols: string[]): string[] =>
    wordNet.followPointers(synset, symbols).flatMap(({ words }) => words);
  return [
    [synset.words, SYNONYM_STRENGTH],
    [listWords(DERIVATION_POINTERS), DERIVATION_STRENGTH],
    [listWords(GENERALIZATION_POINTERS), GENERALIZATION_STRENGTH],
    [synset.definition.toLowerCase().match(/[a-z]{3,}/g) ?? [], DEFINITION_STRENGTH],
  ];
}

function listCategories(wordNet: WordNet, synset: Synset): string[] {
  const hypernyms = wordNet.followPointers(synset, HYPERNYM_POINTERS);
  return [...synset.words, ...hypernyms.flatMap((hypernym) => listCategories(wordNet, hypernym))];
}
