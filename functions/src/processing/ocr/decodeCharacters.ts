import { groupBy, memoize, range, sumBy } from "es-toolkit";

type Candidate = { text: string; probability: number };

export type Character = Candidate & {
  /** Other plausible readings, most probable first. */
  alternatives: Candidate[];
  /** Index of the recognizer's time step. */
  step: number;
  /** Probability that a space precedes this character. */
  spaceProbability: number;
};

const BLANK: Candidate = { text: "", probability: 0 };
const MIN_ALTERNATIVE_PROBABILITY = 0.001;
/** Most of the alphabet is Chinese, which logos and smudges would otherwise be read as. */
const SUPPORTED_TEXT = /^[\p{Script=Latin} -~‘’“”—°§®×±•£¥]*$/u;

/** A character and its full-width form are two classes with the same text. */
const groupSupportedClasses = memoize((alphabet: string[]): [string, number[]][] =>
  Object.entries(groupBy(range(alphabet.length), (index) => alphabet[index]!)).filter(([text]) =>
    SUPPORTED_TEXT.test(text),
  ),
);

/** Greedy CTC decoding. `probabilities` has a row of `alphabet.length` values for each time step. */
export function decodeCharacters(probabilities: Float32Array, alphabet: string[]): Character[] {
  const characters: Character[] = [];
  let previousText = "";
  let spaceProbability = 0;
  for (let step = 0; step * alphabet.length < probabilities.length; step++) {
    const row = probabilities.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    const [{ text, probability } = BLANK, ...alternatives] = rankCandidates(row, alphabet);
    spaceProbability = Math.max(spaceProbability, row.at(-1)!);
    if (text !== "" && text !== previousText) {
      characters.push({ text, probability, alternatives, step, spaceProbability });
      spaceProbability = 0;
    } else if (text !== "") {
      const repeated = characters.at(-1)!;
      repeated.probability = Math.max(repeated.probability, probability);
    }
    previousText = text;
  }
  return characters;
}

/** A space is returned as a blank, because spaces are decided later from `spaceProbability`. */
function rankCandidates(row: Float32Array, alphabet: string[]): Candidate[] {
  const candidates: Candidate[] = [];
  for (const [text, classes] of groupSupportedClasses(alphabet)) {
    const probability = sumBy(classes, (index) => row[index]!);
    if (probability < MIN_ALTERNATIVE_PROBABILITY) continue;
    candidates.push({ text: text.trim(), probability });
  }
  return candidates.sort((first, second) => second.probability - first.probability);
}
