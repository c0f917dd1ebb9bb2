import type { Memory, MemoryKind } from "./memory";
import { truncateText } from "./truncateText";

const MAX_DERIVED_TITLE_LENGTH = 70;
const MAX_PREVIEW_LENGTH = 160;
const INSPECTED_TEXT_LENGTH = 1_000;
// A line is useful as a title if it has a word; this skips rules, page numbers and stray marks.
const USEFUL_LINE_PATTERN = /^.*\p{L}{2}.*$/mu;
// The four-character minimum keeps "Mrs." inside the sentence; a time such as "3 pm." ends one.
const FIRST_SENTENCE_PATTERN = /^.*?(?:\S{4}|\d ?[ap]m)[.?!](?=\s)/u;

export const MEMORY_KIND_LABELS: Record<MemoryKind, string> = {
  voice: "Voice note",
  meeting: "Meeting",
  note: "Note",
  photo: "Photo",
  scan: "Scan",
  document: "Document",
};

/** What a list row needs: a memory without its text. */
export type MemorySummary = Omit<Memory, "body" | "transcript" | "extractedText"> & {
  displayTitle: string;
  preview: string;
};

export function summarizeMemory(memory: Memory, text: string): MemorySummary {
  const { body, transcript, extractedText, ...fields } = memory;
  const opening = text.trimStart().slice(0, INSPECTED_TEXT_LENGTH);
  const givenTitle = memory.title ?? memory.fileName;
  if (givenTitle) return { ...fields, displayTitle: givenTitle, preview: buildPreview(opening) };

  const firstLine = USEFUL_LINE_PATTERN.exec(opening)?.[0].trim();
  if (!firstLine) {
    return {
      ...fields,
      displayTitle: MEMORY_KIND_LABELS[memory.kind],
      preview: buildPreview(opening),
    };
  }
  const heading = FIRST_SENTENCE_PATTERN.exec(firstLine)?.[0] ?? firstLine;
  const displayTitle = truncateText(heading, MAX_DERIVED_TITLE_LENGTH);
  const ellipsis = displayTitle === heading ? "" : "…";
  const previewStart = opening.indexOf(heading) + displayTitle.length - ellipsis.length;
  return {
    ...fields,
    displayTitle,
    preview: buildPreview(ellipsis + opening.slice(previewStart).trimStart()),
  };
}

function buildPreview(text: string): string {
  return truncateText(text.replace(/\s+/g, " ").trim(), MAX_PREVIEW_LENGTH);
}
