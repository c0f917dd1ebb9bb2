import { compact, intersection, maxBy, sumBy, uniq } from "es-toolkit";

import type { TextRange } from "../../../../domain/textSection";
import type { RetrievedChunk } from "../../chunks/retrieveChunks";
import { containsRange } from "../../language/textRanges";
import { listValueKeys } from "./findDisagreement";
import type { ScoredStatement } from "./scoreStatements";
import { splitIntoSegments, type Segment } from "./splitIntoSegments";

/** `start` and `end` are offsets in the memory's text. */
export type SelectedPassage = TextRange & { chunk: RetrievedChunk; statements: ScoredStatement[] };

type Candidate = SelectedPassage & { utility: number };

// A passage's utility is the probability that it holds the answer, relative to the best
// statement's, less these costs. The best statement's own characters are free.
const CHARACTER_COST = 0.00005;
const CERTAIN_VALUE_CHARACTER_COST = 0.001;
const CUT_SENTENCE_COST = 0.02;
const SECOND_PASSAGE_COST = 0.1;
const COMPETING_VALUE_COST = 0.15;
const QUOTATION_OVERHEAD_LENGTH = 3;

/**
 * Returns the passage around `best` with the highest utility, and a second one if a statement
 * elsewhere is nearly as likely. `maxLength` bounds their total length.
 */
export function selectPassages(
  best: ScoredStatement,
  statements: ScoredStatement[],
  maxLength: number,
): SelectedPassage[] {
  const segments = statements
    .filter((statement) => !isTitle(statement))
    .flatMap((statement) => splitIntoSegments(statement, Math.exp(statement.score - best.score)));
  const candidates = uniq(statements.map(({ chunk }) => chunk))
    .flatMap((chunk) => listCandidates(chunk, segments, best, maxLength))
    .sort((first, second) => second.utility - first.utility);
  const secondCandidates = candidates.filter(({ utility }) => utility > SECOND_PASSAGE_COST);
  const selections = candidates
    .filter((candidate) => candidate.statements.includes(best))
    .map((first) =>
      compact([first, secondCandidates.find((second) => canCombine(first, second, maxLength))]),
    );
  const computeUtility = (selection: Candidate[]): number =>
    sumBy(selection, ({ utility }) => utility - SECOND_PASSAGE_COST);
  const { chunk } = best;
  const titlePassage = {
    start: chunk.startOffset,
    end: chunk.startOffset,
    chunk,
    statements: [best],
  };
  return maxBy(selections, computeUtility) ?? [titlePassage];
}

function isTitle({ start, end }: ScoredStatement): boolean {
  return start === end;
}

/** A found value needs no surroundings. A heading that repeats the question needs all that fit. */
function getCharacterCost(best: ScoredStatement): number {
  if (best.tokenMatches.every((matches) => matches.includes(1))) return 0;
  return best.values.isCertain ? CERTAIN_VALUE_CHARACTER_COST : CHARACTER_COST;
}

/** Lists every run of consecutive segments in `chunk` whose quotation is at most `maxLength` long. */
function listCandidates(
  chunk: RetrievedChunk,
  segments: Segment[],
  best: ScoredStatement,
  maxLength: number,
): Candidate[] {
  const chunkRange = { start: chunk.startOffset, end: chunk.startOffset + chunk.text.length };
  const chunkSegments = segments.filter(
    (segment) =>
      segment.statement.chunk.memoryId === chunk.memoryId && containsRange(chunkRange, segment),
  );
  return chunkSegments.flatMap(({ start }, firstIndex) => {
    const reachable = chunkSegments.slice(firstIndex).filter(({ end }) => end - start <= maxLength);
    return reachable.flatMap(({ end }, lastIndex) => {
      const run = reachable.slice(0, lastIndex + 1);
      const passage = {
        start,
        end,
        chunk,
        statements: uniq(run.map(({ statement }) => statement)),
      };
      return getQuotedLength(passage) <= maxLength
        ? { ...passage, utility: computeRunUtility(passage, run, best) }
        : [];
    });
  });
}

function computeRunUtility(
  passage: SelectedPassage,
  run: Segment[],
  best: ScoredStatement,
): number {
  const addedLength = sumBy(run, ({ start, end, statement }) =>
    statement === best ? 0 : end - start,
  );
  const cutCount = passage.statements.filter(
    (statement) => !containsRange(passage, statement),
  ).length;
  const competingValueCount = passage.statements.filter(
    (statement) => statement !== best && best.values.isCertain && statement.values.isCertain,
  ).length;
  const cost =
    getCharacterCost(best) * addedLength +
    CUT_SENTENCE_COST * cutCount +
    COMPETING_VALUE_COST * competingValueCount;
  return sumBy(run, ({ probability }) => probability) - cost;
}

/** An upper bound that includes separators and ellipses. */
function getQuotedLength({ start, end, statements }: SelectedPassage): number {
  return end - start + statements.length + QUOTATION_OVERHEAD_LENGTH;
}

function canCombine(first: Candidate, second: Candidate, maxLength: number): boolean {
  return (
    getQuotedLength(first) + getQuotedLength(second) <= maxLength &&
    !second.statements.some((statement) =>
      first.statements.some((other) => isRepetition(other, statement)),
    )
  );
}

function isRepetition(first: ScoredStatement, second: ScoredStatement): boolean {
  return (
    first.text === second.text ||
    intersection(listValueKeys(first), listValueKeys(second)).length > 0
  );
}
