import { orderBy } from "es-toolkit";

import type { Character } from "./decodeCharacters";
import { isKnownWord } from "./lexicon";

/** Captures a word that starts with a letter, without the punctuation around it. */
const WORD_PATTERN = /^\W*([a-z][a-z\d]{2,})\W*$/i;
const NUMBER_WITH_LETTER_O = /\b\d[\d.,]*\d[Oo][\dOo]*\b/g;
/** Odds are a spelling's probability relative to the most probable spelling's. */
const MIN_SHORT_WORD_ODDS = 0.05;
const MIN_LONG_WORD_ODDS = 0.002;
const MIN_LONG_WORD_LENGTH = 6;
const BEAM_WIDTH = 100;

/**
 * Joins a word's characters. A spelling that is not English gives way to one that is, but only if
 * the image also supports it. No digit of a number is replaced.
 */
export function spellWord(characters: Character[]): string {
  const text = characters.map((character) => character.text).join("");
  return (
    [text, replaceLookalikeDigits(text)].find(isEnglishSpelling) ??
    listAlternativeSpellings(characters).find(isEnglishSpelling) ??
    text.replace(NUMBER_WITH_LETTER_O, (number) => number.replace(/o/gi, "0"))
  );
}

/** Beam search over the alternatives of each letter. Returns the most probable spelling first. */
function listAlternativeSpellings(characters: Character[]): string[] {
  // A long word is unlikely to be near another by chance, so weaker evidence is enough.
  const minOdds =
    characters.length >= MIN_LONG_WORD_LENGTH ? MIN_LONG_WORD_ODDS : MIN_SHORT_WORD_ODDS;
  let spellings = [{ text: "", odds: 1 }];
  for (const character of characters) {
    const alternatives = character.alternatives.filter(({ text }) =>
      /^[a-z]+$/i.test(character.text + text),
    );
    const extendedSpellings = spellings.flatMap((spelling) =>
      [character, ...alternatives].map(({ text, probability }) => ({
        text: spelling.text + text,
        odds: (spelling.odds * probability) / character.probability,
      })),
    );
    spellings = orderBy(extendedSpellings, ["odds"], ["desc"])
      .filter(({ odds }) => odds >= minOdds)
      .slice(0, BEAM_WIDTH);
  }
  return spellings.map(({ text }) => text);
}

function isEnglishSpelling(text: string): boolean {
  const letters = WORD_PATTERN.exec(text)?.[1];
  return letters !== undefined && isKnownWord(letters);
}

/** Only digits between letters are replaced, so that "B10" and "100k" stay as they are. */
function replaceLookalikeDigits(text: string): string {
  const [zero, one] = text === text.toUpperCase() ? ["O", "I"] : ["o", "l"];
  return text.replace(/(?<=[a-z])[01]+(?=[a-z])/gi, (digits) =>
    digits.replaceAll("0", zero).replaceAll("1", one),
  );
}
