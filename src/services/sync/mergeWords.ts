import { orderBy } from "es-toolkit";

import { listTokenEdits } from "./listTokenEdits";

/** Replaces the base words from `start` up to `end`. */
type WordEdit = { start: number; end: number; words: string[] };

/** Three-way merge by word. Where both sides changed the same words, `later` wins. */
export function mergeWords(base: string, earlier: string, later: string): string {
  const words = splitIntoWords(base);
  const laterEdits = listWordEdits(words, splitIntoWords(later));
  const earlierEdits = listWordEdits(words, splitIntoWords(earlier)).filter(
    (edit) => !laterEdits.some((laterEdit) => isConflict(edit, laterEdit)),
  );
  for (const edit of orderBy([...earlierEdits, ...laterEdits], ["start"], ["desc"])) {
    words.splice(edit.start, edit.end - edit.start, ...edit.words);
  }
  return words.join("");
}

/** A word includes its punctuation, so that two changes to one amount are never combined. */
function splitIntoWords(text: string): string[] {
  return text.match(/\S+\s*|\s+/g) ?? [];
}

function listWordEdits(baseWords: string[], newWords: string[]): WordEdit[] {
  return listTokenEdits(baseWords, newWords).flatMap(({ oldRange, newRange }) => {
    const edit = { ...oldRange, words: newWords.slice(newRange.start, newRange.end) };
    if (!keepsWordCount(edit)) return edit;
    return edit.words.flatMap((word, offset) => {
      const start = edit.start + offset;
      return word === baseWords[start] ? [] : { start, end: start + 1, words: [word] };
    });
  });
}

/** Adjacent edits conflict if one adds or removes words, because the other may have done the same. */
function isConflict(first: WordEdit, second: WordEdit): boolean {
  if (keepsWordCount(first) && keepsWordCount(second)) return first.start === second.start;
  return first.start <= second.end && second.start <= first.end;
}

function keepsWordCount({ start, end, words }: WordEdit): boolean {
  return words.length === end - start;
}
