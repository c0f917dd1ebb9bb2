import { MAX_CHUNK_LENGTH } from "../../../domain/limits";
import { locateOffset, type MemoryText, type PositionedSection } from "../../../domain/memoryText";
import type { TextRange } from "../../../domain/textSection";
import { splitIntoStatements } from "../language/splitIntoStatements";
import type { TextAnalyzer } from "../language/textAnalyzer";
import { containsRange, mergeRanges, shiftRange } from "../language/textRanges";
import type { ChunkContent } from "./chunk";

// A short focus retrieves best. A long text gets a longer one, which bounds its chunk count.
const LONG_TEXT_LENGTH = 100_000;
const FOCUS_LENGTH = 120;
const LONG_TEXT_FOCUS_LENGTH = 600;
const MAX_OVERLAP_LENGTH = 300;
// Answering is quadratic in the number of statements, and a column of digits has hundreds.
const MAX_STATEMENT_COUNT = 60;

/** No chunk crosses a section, so a correction to one section leaves the others' chunks equal. */
export function splitIntoChunks(
  memoryText: MemoryText,
  hasWrappedLines: boolean,
  analyzeText: TextAnalyzer,
): ChunkContent[] {
  const isLongText = memoryText.text.length > LONG_TEXT_LENGTH;
  const focusLength = isLongText ? LONG_TEXT_FOCUS_LENGTH : FOCUS_LENGTH;
  return memoryText.sections.flatMap((section) => {
    const statements = splitIntoStatements(section.text, hasWrappedLines, analyzeText);
    const focuses = mergeRanges(statements, (focus, next) => next.end - focus.start <= focusLength);
    return focuses.map((focus) => buildChunkContent(section, statements, focus));
  });
}

function buildChunkContent(
  section: PositionedSection,
  sectionStatements: TextRange[],
  focus: TextRange,
): ChunkContent {
  const spareLength = MAX_CHUNK_LENGTH - (focus.end - focus.start);
  const overlapLength = Math.min(MAX_OVERLAP_LENGTH, spareLength / 2);
  const bounds = { start: focus.start - overlapLength, end: focus.end + overlapLength };
  const statements = sectionStatements.filter((statement) => containsRange(bounds, statement));
  const start = statements[0]?.start ?? focus.start;
  const end = statements.at(-1)?.end ?? focus.end;
  const getStartSec = (offset: number): number | null =>
    locateOffset({ text: section.text, sections: [section] }, section.start + offset).startSec;
  return {
    text: section.text.slice(start, end),
    startOffset: section.start + start,
    startSec: getStartSec(start),
    pageIndex: section.pageIndex,
    focus: shiftRange(focus, -start),
    statements: limitStatementCount(statements).map((statement) => ({
      ...shiftRange(statement, -start),
      startSec: getStartSec(statement.start),
    })),
  };
}

function limitStatementCount(statements: TextRange[]): TextRange[] {
  if (statements.length <= MAX_STATEMENT_COUNT) return statements;
  return mergeRanges(
    statements,
    ({ start, end }) => end - start < MAX_CHUNK_LENGTH / MAX_STATEMENT_COUNT,
  );
}
