import { median } from "es-toolkit";

import type { Character } from "./decodeCharacters";

/** A following lowercase letter suggests the start of a sentence, as in "2019. 25 people". */
const DECIMAL_AMOUNT_START = /^\d\.\d\d(?![a-z])/;
const DECIMAL_AMOUNT_WINDOW_LENGTH = 5;

/**
 * In monospaced print the recognizer splits an amount at its decimal point ("5. 45"), and can miss
 * the wide gap between a quantity and a price ("1   55.90"). Either would change the amount.
 * It also omits the space after a comma between words.
 */
export function correctSpacing(characters: Character[]): Character[] {
  const texts = characters.map(({ text }) => text);
  const pitches = characters.slice(1).map(({ step }, index) => step - characters[index]!.step);
  const maxPitchInNumber = 2 * median(pitches);

  function isDecimalPoint(index: number): boolean {
    const window = texts.slice(index - 1, index - 1 + DECIMAL_AMOUNT_WINDOW_LENGTH);
    return DECIMAL_AMOUNT_START.test(window.join(""));
  }

  function startsSeparateNumber(index: number): boolean {
    const pair = texts.slice(index - 1, index + 1).join("");
    return /^\d\d$/.test(pair) && pitches[index - 1]! > maxPitchInNumber;
  }

  return characters.map((character, index) => {
    if (isDecimalPoint(index) || isDecimalPoint(index - 1)) {
      return { ...character, spaceProbability: 0 };
    }
    const followsComma = /^[a-z],[a-z]$/i.test(texts.slice(index - 2, index + 1).join(""));
    const startsWord = followsComma || startsSeparateNumber(index);
    return startsWord ? { ...character, spaceProbability: 1 } : character;
  });
}
