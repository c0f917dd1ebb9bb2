export type EditDistances = {
  wordDistance: number;
  /** The distance to the nearest prefix of the word. */
  prefixDistance: number;
};

/** Optimal string alignment: an insertion, deletion, substitution or transposition costs 1. */
export function computeEditDistances(input: string, word: string): EditDistances {
  let secondLastRow: number[] = [];
  let lastRow = Array.from({ length: word.length + 1 }, (_, column) => column);
  for (let inputIndex = 0; inputIndex < input.length; inputIndex++) {
    const row = [inputIndex + 1];
    for (let wordIndex = 0; wordIndex < word.length; wordIndex++) {
      const isTransposed =
        input[inputIndex] === word[wordIndex - 1] && input[inputIndex - 1] === word[wordIndex];
      row.push(
        Math.min(
          getCost(row, wordIndex) + 1,
          getCost(lastRow, wordIndex + 1) + 1,
          getCost(lastRow, wordIndex) + (input[inputIndex] === word[wordIndex] ? 0 : 1),
          isTransposed ? getCost(secondLastRow, wordIndex - 1) + 1 : Infinity,
        ),
      );
    }
    secondLastRow = lastRow;
    lastRow = row;
  }
  return { wordDistance: getCost(lastRow, word.length), prefixDistance: Math.min(...lastRow) };
}

function getCost(row: number[], column: number): number {
  return row[column] ?? Infinity;
}
