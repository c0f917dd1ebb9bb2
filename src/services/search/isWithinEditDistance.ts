/** An edit replaces `inputLength` letters of the input with `wordLength` letters of the word. */
const SINGLE_LETTER_EDITS = [
  { inputLength: 1, wordLength: 1 },
  { inputLength: 1, wordLength: 0 },
  { inputLength: 0, wordLength: 1 },
];
const ALL_EDITS = [...SINGLE_LETTER_EDITS, { inputLength: 2, wordLength: 2 }];

/**
 * An insertion, a deletion, a substitution and a transposition are one edit each. With `isPrefix`,
 * `input` is compared with the nearest prefix of `word`. Takes up to 4^maxDistance steps.
 */
export function isWithinEditDistance(
  input: string,
  word: string,
  maxDistance: number,
  isPrefix = false,
): boolean {
  if (isPrefix ? word.startsWith(input) : word === input) return true;
  if (maxDistance === 0) return false;
  let index = 0;
  while (input[index] === word[index]) index++;

  const isTransposed = input[index] === word[index + 1] && input[index + 1] === word[index];
  return (isTransposed ? ALL_EDITS : SINGLE_LETTER_EDITS).some(({ inputLength, wordLength }) =>
    isWithinEditDistance(
      input.slice(index + inputLength),
      word.slice(index + wordLength),
      maxDistance - 1,
      isPrefix,
    ),
  );
}
