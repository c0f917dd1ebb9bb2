import { maxBy, sumBy, uniq } from "es-toolkit";

import type { TextRange } from "../../../../domain/textSection";
import type { RetrievedChunk } from "../../chunks/retrieveChunks";
import { containsRange } from "../../language/textRanges";
import type { ScoredStatement } from "./scoreStatements";
import { splitIntoSegments, type Segment } from "./splitIntoSegments";

/** `start` and `end` are offsets in the memory's text. */
export type SelectedPassage = TextRange & { chunk: RetrievedChunk; statements: ScoredStatement[] };

type Candidate = SelectedPassage & { utility: number };

// A passage's utility is the probability that it holds the answer, relative to the best
// statement's, less these costs.
const CHARACTER_COST = 0.0002;
const CERTAIN_VALUE_CHARACTER_COST = 0.003;
const CUT_SENTENCE_COST = 0.02;
// Above 1 because an answer often continues into the statements beside the best one.
const SCORE_TEMPERATURE = 1.3;

/** Returns the run of segments in one chunk that has the highest utility and quotes from `best`. */
export function selectPassage(
  best: ScoredStatement,
  statements: ScoredStatement[],
  maxLength: number,
): SelectedPassage {
  const segments = statements
    .filter((statement) => !isTitle(statement))
    .flatMap((statement) =>
      splitIntoSegments(statement, Math.exp((statement.score - best.score) / SCORE_TEMPERATURE)),
    );
  const candidates = uniq(statements.map(({ chunk }) => chunk))
    .flatMap((chunk) => listCandidates(chunk, segments, maxLength, getCharacterCost(best)))
    .filter((candidate) => candidate.statements.includes(best));
  const { chunk } = best;
  const titlePassage = {
    start: chunk.startOffset,
    end: chunk.startOffset,
    chunk,
    statements: [best],
  };
  return maxBy(candidates, ({ utility }) => utility) ?? titlePassage;
}

function isTitle({ start, end }: ScoredStatement): boolean {
  return start === end;
}

/** A found value needs no surroundings. A heading that repeats the question needs all that fit. */
function getCharacterCost(best: ScoredStatement): number {
  if (best.tokenMatches.every((matches) => matches.includes(1))) return 0;
  return best.values.isCertain ? CERTAIN_VALUE_CHARACTER_COST : CHARACTER_COST;
}

/** Lists every run of consecutive segments in `chunk` that is at most `maxLength` long. */
function listCandidates(
  chunk: RetrievedChunk,
  segments: Segment[],
  maxLength: number,
  characterCost: number,
): Candidate[] {
  const chunkRange = { start: chunk.startOffset, end: chunk.startOffset + chunk.text.length };
  const chunkSegments = segments.filter(
    (segment) =>
      segment.statement.chunk.memoryId === chunk.memoryId && containsRange(chunkRange, segment),
  );
  return chunkSegments.flatMap(({ start }, firstIndex) => {
    const reachable = chunkSegments
      .slice(firstIndex)
      .filter(({ end }, separatorCount) => end - start + separatorCount <= maxLength);
    return reachable.map(({ end }, lastIndex) => {
      const run = reachable.slice(0, lastIndex + 1);
      const statements = uniq(run.map(({ statement }) => statement));
      const cutCount = statements.filter(
        (statement) => !containsRange({ start, end }, statement),
      ).length;
      const cost = characterCost * (end - start) + CUT_SENTENCE_COST * cutCount;
      return {
        start,
        end,
        chunk,
        statements,
        utility: sumBy(run, ({ probability }) => probability) - cost,
      };
    });
  });
}
