import type { Character } from "./decodeCharacters";
import { isKnownWord } from "./lexicon";

/** Captures a word that starts with a letter, without the punctuation around it. */
const WORD_PATTERN = /^\W*([a-z][a-z\d]{2,})\W*$/i;
const NUMBER_WITH_LETTER_O = /\b\d[\d.,]*\d[Oo][\dOo]*\b/g;

/**
 * Joins a word's characters. A spelling that is not English gives way to one that is, but only if
 * the image also supports it. No digit of a number is replaced.
 */
export function spellWord(characters: Character[]): string {
  const texts = characters.map(({ text }) => text);
  const text = texts.join("");
  const alternativeSpellings = characters.flatMap((character, index) =>
    character.alternatives
      .filter((alternative) => /^[a-z]+$/i.test(character.text + alternative))
      .map((alternative) => texts.with(index, alternative).join("")),
  );
  return (
    [text, replaceLookalikeDigits(text), ...alternativeSpellings].find(isEnglishSpelling) ??
    text.replace(NUMBER_WITH_LETTER_O, (number) => number.replace(/o/gi, "0"))
  );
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
