import { groupBy, orderBy, sortBy } from "es-toolkit";

import type { TextRange } from "../../../../domain/textSection";
import type { RetrievedChunk } from "../../chunks/retrieveChunks";
import type { LanguageModels } from "../../language/languageModels";
import { getContentTokens, type AnalyzedText, type Token } from "../../language/textAnalyzer";
import { containsRange, overlapsRange, shiftRange, sliceRange } from "../../language/textRanges";
import { findAskedValues, type AskedValues } from "./findValues";
import { combineMatches, createTokenMatcher, type TermMatches } from "./matchTerms";
import type { ParsedQuestion } from "./parseQuestion";

/** `start` and `end` are offsets in the memory's text. A title is a statement with an empty range. */
type Statement = TextRange & {
  chunk: RetrievedChunk;
  text: string;
  /** The speaker or field name that starts the statement's line. */
  label: string;
  similarity: number;
};

type AnalyzedStatement = Statement & {
  analysis: AnalyzedText;
  values: AskedValues;
  /** One element for each content token. */
  tokenMatches: TermMatches[];
  textMatches: TermMatches;
  labelMatches: TermMatches;
  /** Matches of the text, the label and the terms that `values` imply. */
  ownMatches: TermMatches;
};

export type MatchedStatement = AnalyzedStatement & {
  /** Own matches, the title's, the saved date's, and nearby statements' reduced by distance. */
  contextMatches: TermMatches;
};

type Matcher = {
  models: LanguageModels;
  question: ParsedQuestion;
  matchToken(token: Token): TermMatches;
};

const OVERLAP_SIMILARITY_SCALE = 0.85;
const IMPLIED_TERM_STRENGTH = 0.6;
// Distances, in characters, at which a match counts for 1/e. A subject usually precedes its details.
const PRECEDING_DECAY_LENGTH = 600;
const FOLLOWING_DECAY_LENGTH = 75;
const LABEL_PATTERN = /^[^:\n]{1,30}(?=: )/;

/** Returns the distinct statements of `chunks`, each memory's in the order of its text. */
export function matchStatements(
  models: LanguageModels,
  question: ParsedQuestion,
  chunks: RetrievedChunk[],
): MatchedStatement[] {
  const retrievedTerms = new Set(
    chunks.flatMap(({ text }) => models.analyzeText(text).tokens.map(({ term }) => term)),
  );
  const matchToken = createTokenMatcher(models, question.terms, retrievedTerms);
  const matcher = { models, question, matchToken };
  return Object.values(groupBy(chunks, ({ memoryId }) => memoryId)).flatMap((memoryChunks) =>
    matchMemory(matcher, memoryChunks),
  );
}

function matchMemory(matcher: Matcher, chunks: RetrievedChunk[]): MatchedStatement[] {
  const [chunk] = chunks;
  if (!chunk) return [];
  const { terms } = matcher.question;
  const statements = listStatements(chunks).map((statement) =>
    analyzeStatement(matcher, statement),
  );
  const { memoryTitle: text, similarity } = chunk;
  const title = analyzeStatement(matcher, { start: 0, end: 0, chunk, text, label: "", similarity });
  const savedDateMatches = matchSavedDate(matcher.question, chunk.memoryCreatedAt);
  const sharedMatches = [title.textMatches, savedDateMatches];
  const isOnlyValueInTitle =
    title.values.isCertain && !statements.some(({ values }) => values.isCertain);
  const candidates =
    statements.length === 0 || isOnlyValueInTitle ? [title, ...statements] : statements;
  return candidates.map((statement) => ({
    ...statement,
    contextMatches: combineMatches(terms, [
      ...sharedMatches,
      statement.ownMatches,
      ...statements.map((other) => decayMatches(other, statement)),
    ]),
  }));
}

/** A statement in several chunks takes the one that gives it the highest similarity. */
function listStatements(chunks: RetrievedChunk[]): Statement[] {
  const statements = chunks.flatMap((chunk) =>
    chunk.statements.map((range): Statement => {
      const line = chunk.text.slice(chunk.text.lastIndexOf("\n", range.start) + 1);
      const scale = containsRange(chunk.focus, range) ? 1 : OVERLAP_SIMILARITY_SCALE;
      return {
        ...shiftRange(range, chunk.startOffset),
        chunk,
        text: sliceRange(chunk.text, range),
        label: LABEL_PATTERN.exec(line)?.[0] ?? "",
        similarity: chunk.similarity * scale,
      };
    }),
  );
  const distinctStatements: Statement[] = [];
  for (const statement of orderBy(statements, ["similarity"], ["desc"])) {
    const isRepeated = distinctStatements.some((other) => overlapsRange(other, statement));
    if (!isRepeated) distinctStatements.push(statement);
  }
  return sortBy(distinctStatements, ["start"]);
}

function analyzeStatement(
  { models, question, matchToken }: Matcher,
  statement: Statement,
): AnalyzedStatement {
  const { terms } = question;
  const analysis = models.analyzeText(statement.text);
  const values = findAskedValues(models, question, analysis);
  const tokenMatches = getContentTokens(analysis).map(matchToken);
  const textMatches = combineMatches(terms, tokenMatches);
  const labelTokens = getContentTokens(models.analyzeText(statement.label));
  const labelMatches = combineMatches(terms, labelTokens.map(matchToken));
  const impliedMatches = terms.map(({ isImpliedByValue }) =>
    isImpliedByValue && values.ranges.length > 0 ? IMPLIED_TERM_STRENGTH : 0,
  );
  const ownMatches = combineMatches(terms, [textMatches, labelMatches, impliedMatches]);
  return { ...statement, analysis, values, tokenMatches, textMatches, labelMatches, ownMatches };
}

function decayMatches(source: AnalyzedStatement, target: TextRange): TermMatches {
  const middle = (source.start + source.end) / 2;
  const decayExponent = Math.max(
    (target.start - middle) / PRECEDING_DECAY_LENGTH,
    (middle - target.end) / FOLLOWING_DECAY_LENGTH,
    0,
  );
  return source.textMatches.map((match) => match * Math.exp(-decayExponent));
}

/** Matches "in March" or "on 3 March 2026", but not "the March bill", which is saved later. */
function matchSavedDate({ tokens, terms }: ParsedQuestion, createdAt: number): TermMatches {
  const dateWords = new Date(createdAt)
    .toLocaleDateString("en-GB", { dateStyle: "long", timeZone: "UTC" })
    .toLowerCase()
    .split(" ");
  const [, month] = dateWords;
  const isMonthAsked = tokens.some(
    ({ word }, index) => word === month && /^(?:in|on|\d)/.test(tokens[index - 1]?.word ?? ""),
  );
  return terms.map(({ word }) => Number(isMonthAsked && dateWords.includes(word)));
}
