import { memoize, range } from "es-toolkit";

export type Character = {
  text: string;
  probability: number;
  /** Other plausible readings, most probable first. */
  alternatives: string[];
  /** Index of the recognizer's time step. */
  step: number;
  /** Probability that a space precedes this character. */
  spaceProbability: number;
};

const MIN_ALTERNATIVE_PROBABILITY = 0.03;
/** Most of the alphabet is Chinese, which logos and smudges would otherwise be read as. */
const SUPPORTED_TEXT = /^[\p{Script=Latin} -~‘’“”—°§®×±•£¥]*$/u;

const listSupportedClasses = memoize((alphabet: string[]): number[] =>
  range(alphabet.length).filter((index) => SUPPORTED_TEXT.test(alphabet[index]!)),
);

/** Greedy CTC decoding. `probabilities` has a row of `alphabet.length` values for each time step. */
export function decodeCharacters(probabilities: Float32Array, alphabet: string[]): Character[] {
  const characters: Character[] = [];
  let previousText = "";
  let spaceProbability = 0;
  for (let step = 0; step * alphabet.length < probabilities.length; step++) {
    const row = probabilities.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    const [bestClass = 0, ...otherClasses] = rankClasses(row, listSupportedClasses(alphabet));
    const text = alphabet[bestClass]!.trim();
    spaceProbability = Math.max(spaceProbability, row.at(-1)!);
    if (text !== "" && text !== previousText) {
      const alternatives = otherClasses.map((index) => alphabet[index]!.trim());
      characters.push({ text, probability: row[bestClass]!, alternatives, step, spaceProbability });
      spaceProbability = 0;
    } else if (text !== "") {
      const repeated = characters.at(-1)!;
      repeated.probability = Math.max(repeated.probability, row[bestClass]!);
    }
    previousText = text;
  }
  return characters;
}

function rankClasses(row: Float32Array, classes: number[]): number[] {
  return classes
    .filter((index) => row[index]! >= MIN_ALTERNATIVE_PROBABILITY)
    .sort((first, second) => row[second]! - row[first]!);
}
