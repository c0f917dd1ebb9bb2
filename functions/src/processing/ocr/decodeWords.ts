import { correctSpacing } from "./correctSpacing";
import { decodeCharacters, type Character } from "./decodeCharacters";
import { spellWord } from "./spellWord";
import { splitIntoWords } from "./splitIntoWords";
import type { Word } from "./word";

/** Turns the recognizer's output for a crop that is `cropWidth` pixels wide into words. */
export function decodeWords(
  probabilities: Float32Array,
  alphabet: string[],
  cropWidth: number,
): Word[] {
  const stepWidth = cropWidth / (probabilities.length / alphabet.length);
  const lineCharacters = correctSpacing(decodeCharacters(probabilities, alphabet));
  return splitIntoWords(lineCharacters).map((characters) => ({
    text: spellWord(characters),
    confidence: computeWordConfidence(characters),
    left: characters[0]!.step * stepWidth,
    right: (characters.at(-1)!.step + 1) * stepWidth,
  }));
}

/** The least certain letter or digit decides. A doubtful comma does not make a word doubtful. */
function computeWordConfidence(characters: Character[]): number {
  const alphanumerics = characters.filter(({ text }) => /[\p{L}\d]/u.test(text));
  const ratedCharacters = alphanumerics.length > 0 ? alphanumerics : characters;
  return Math.min(...ratedCharacters.map(({ probability }) => probability));
}
