import { uniqBy, upperFirst } from "es-toolkit";

import { isRecordingKind, type Memory } from "../../../domain/memory";
import { findActionPhrase } from "./findActionPhrase";
import { mentionsDay } from "./findDueDate";
import { buildTaskValues, type TaskSource, type TaskValues } from "./taskForm";

export const MAX_SUGGESTION_COUNT = 5;

// These two bounds keep the work constant for a document of any length; the first covers a
// three-hour transcript.
const MAX_SCANNED_TEXT_LENGTH = 250_000;
const MAX_CANDIDATE_COUNT = 40;
const MAX_PHRASE_LENGTH = 140;

// In print, a line this long was wrapped by the margin; a shorter one ends its paragraph.
const MIN_WRAPPED_LINE_LENGTH = 35;
const SENTENCE_END_PATTERN = /(?<!\b(?:Mr|Mrs|Ms|Dr|St|No|[ap]\.m))([.!?]) /g;

/**
 * Finds what a memory asks its owner to do, in reading order. Printed text is full of instructions
 * that are nobody's task ("Call us on…"), so there a suggestion also needs a date.
 */
export function suggestTasks(
  memory: TaskSource & Pick<Memory, "kind">,
  text: string,
  now: number,
): TaskValues[] {
  const isPrinted = memory.kind !== "note" && !isRecordingKind(memory.kind);
  const scannedText = text.slice(0, MAX_SCANNED_TEXT_LENGTH);
  const phrases = splitSentences(isPrinted ? joinWrappedLines(scannedText) : scannedText)
    .flatMap((sentence) => findActionPhrase(sentence) ?? [])
    .filter((phrase) => phrase.length <= MAX_PHRASE_LENGTH);
  return uniqBy(phrases, (phrase) => phrase.toLowerCase())
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter((phrase) => !isPrinted || mentionsDay(phrase))
    .map((phrase) => buildTaskValues(upperFirst(phrase), memory))
    .filter(({ dueAt }) => (dueAt === null ? !isPrinted : dueAt > now));
}

function joinWrappedLines(text: string): string {
  const lines = text.split("\n");
  return lines.map((line) => line + (line.length >= MIN_WRAPPED_LINE_LENGTH ? " " : "\n")).join("");
}

function splitSentences(text: string): string[] {
  return text
    .replace(SENTENCE_END_PATTERN, "$1\n")
    .split("\n")
    .map((sentence) => sentence.trim());
}
