import { diffChars } from "diff";

import { joinWords, type Word } from "./word";

/** Cuts two readings of one line at the spaces that both have, and pairs the pieces. */
export function alignReadings(first: Word[], second: Word[]): [Word[], Word[]][] {
  const pairs: [Word[], Word[]][] = [];
  let [firstStart, firstEnd, secondStart, secondEnd] = [0, 0, 0, 0];
  const changes = diffChars(joinWords(first), joinWords(second), { ignoreCase: true });
  for (const { value, added, removed } of changes) {
    for (const character of value) {
      if (character !== " ") continue;
      if (!added) firstEnd++;
      if (!removed) secondEnd++;
      if (added || removed) continue;
      pairs.push([first.slice(firstStart, firstEnd), second.slice(secondStart, secondEnd)]);
      [firstStart, secondStart] = [firstEnd, secondEnd];
    }
  }
  return [...pairs, [first.slice(firstStart), second.slice(secondStart)]];
}
