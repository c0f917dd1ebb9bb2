import { round, sumBy } from "es-toolkit";

import type { TextSection } from "../../../../domain/textSection";
import { convertFramesToSeconds, convertSecondsToFrames } from "./audioFormat";
import type { RecognizedRange } from "./transcribeUtterance";

const UNCLEAR_MARKER = "[unclear]";
const MAX_PARAGRAPH_LENGTH = 280;
const PARAGRAPH_PAUSE_FRAME_COUNT = convertSecondsToFrames(1.2);
// The detector reacts after a word has begun, so playback from a sentence starts slightly earlier.
const PRE_ROLL_FRAME_COUNT = convertSecondsToFrames(0.2);

/** Groups a segment's sentences into paragraphs, with one span for each sentence. */
export function buildParagraphs(
  sentences: RecognizedRange[],
  segmentStartFrame: number,
): TextSection[] {
  const groups: RecognizedRange[][] = [];
  for (const sentence of sentences) {
    const lastGroup = groups.at(-1);
    if (lastGroup && canAppendSentence(lastGroup, sentence)) lastGroup.push(sentence);
    else groups.push([sentence]);
  }
  return groups.map((group) => buildSection(group, segmentStartFrame));
}

function canAppendSentence(group: RecognizedRange[], sentence: RecognizedRange): boolean {
  const pauseFrameCount = sentence.start - Math.max(...group.map(({ end }) => end));
  const textLength = sumBy([...group, sentence], ({ text }) => (text || UNCLEAR_MARKER).length);
  return pauseFrameCount < PARAGRAPH_PAUSE_FRAME_COUNT && textLength <= MAX_PARAGRAPH_LENGTH;
}

function buildSection(sentences: RecognizedRange[], segmentStartFrame: number): TextSection {
  const section: TextSection = {
    text: "",
    pageIndex: null,
    startSec: null,
    isUnclear: false,
    spans: [],
  };
  for (const sentence of sentences) {
    const startFrame = Math.max(segmentStartFrame + sentence.start - PRE_ROLL_FRAME_COUNT, 0);
    const startSec = round(convertFramesToSeconds(startFrame), 2);
    if (section.text !== "") section.text += " ";
    const start = section.text.length;
    section.text += sentence.text || UNCLEAR_MARKER;
    section.spans.push({ start, end: section.text.length, startSec });
    section.startSec ??= startSec;
    section.isUnclear ||= sentence.text === "";
  }
  return section;
}
