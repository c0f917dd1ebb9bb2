import { meanBy, memoize, range } from "es-toolkit";

import type { GrayImage } from "./grayImage";
import { loadPaddleModels } from "./paddleModels";
import type { Word } from "./word";

type Character = { text: string; probability: number; step: number; spaceProbability: number };

/** The recognizer was trained mostly on Chinese, and underrates spaces. */
const MIN_SPACE_PROBABILITY = 0.1;
const SUPPORTED_CHARACTER = /^[\p{Script=Latin}!-~‘’“”—°§®™×±•·…¢£¥]*$/u;

const listSupportedClasses = memoize((alphabet: string[]): number[] =>
  range(alphabet.length).filter((index) =>
    SUPPORTED_CHARACTER.test(alphabet[index]!.normalize("NFKC")),
  ),
);

export async function readWithPaddle(crop: GrayImage): Promise<Word[]> {
  const { runRecognizer, alphabet } = await loadPaddleModels();
  const probabilities = await runRecognizer(crop);
  const stepWidth = crop.width / (probabilities.length / alphabet.length);
  const groups: Character[][] = [];
  for (const character of decodeCharacters(probabilities, alphabet)) {
    if (groups.length === 0 || character.spaceProbability > MIN_SPACE_PROBABILITY) groups.push([]);
    groups.at(-1)!.push(character);
  }
  return groups.map((characters) => ({
    text: characters.map(({ text }) => text).join(""),
    confidence: meanBy(characters, ({ probability }) => probability),
    left: characters[0]!.step * stepWidth,
    right: (characters.at(-1)!.step + 1) * stepWidth,
  }));
}

/** Greedy CTC decoding. `spaceProbability` is the highest since the preceding character. */
export function decodeCharacters(probabilities: Float32Array, alphabet: string[]): Character[] {
  const characters: Character[] = [];
  let previousClass = 0;
  let spaceProbability = 0;
  for (let step = 0; step * alphabet.length < probabilities.length; step++) {
    const row = probabilities.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    const bestClass = listSupportedClasses(alphabet).reduce((best, index) =>
      row[index]! > row[best]! ? index : best,
    );
    spaceProbability = Math.max(spaceProbability, row.at(-1)!);
    const isCharacter = bestClass !== 0 && row[bestClass]! > row.at(-1)!;
    if (isCharacter && bestClass !== previousClass) {
      const text = alphabet[bestClass]!.normalize("NFKC");
      characters.push({ text, probability: row[bestClass]!, step, spaceProbability });
      spaceProbability = 0;
    }
    previousClass = isCharacter ? bestClass : 0;
  }
  return characters;
}
