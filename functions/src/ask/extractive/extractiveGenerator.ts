import { maxBy, orderBy, sortBy, uniqBy } from "es-toolkit";

import type { RetrievedChunk } from "../../chunks/retrieveChunks";
import type { LanguageModels } from "../../language/languageModels";
import { mergeRanges, overlapsRange, sliceRange } from "../../language/textRanges";
import type { AnswerGenerator, AnswerRequest, Claim } from "../answerGenerator";
import { findDisagreement } from "./findDisagreement";
import { isAnswer } from "./isAnswer";
import { matchStatements } from "./matchStatements";
import { parseQuestion } from "./parseQuestion";
import { quotePassage } from "./quotePassage";
import { scoreStatements } from "./scoreStatements";
import { selectPassages } from "./selectPassages";
import { splitIntoQuestions, splitIntoSubjects } from "./splitQuestion";

const MAX_ANSWER_LENGTH = 300;
// With their dates, two passages that disagree also stay within MAX_ANSWER_LENGTH.
const MAX_DATED_LENGTHS = { latest: 148, earlier: 92 };

/** Answers by quoting the shortest passage that probably holds the answer. */
export function createExtractiveGenerator(models: LanguageModels): AnswerGenerator {
  return { generateAnswer: async (request) => answerAllParts(models, request) };
}

function answerAllParts(models: LanguageModels, { question, chunks }: AnswerRequest): Claim[] {
  const answer = (part: string): Claim[] => answerPart(models, part, chunks);
  const questions = splitIntoQuestions(models, question);
  if (questions) return mergeRepeatedClaims(questions.flatMap(answer));

  // "And" can also join the words of one subject. It joins two if each has its own value.
  const subjectAnswers = splitIntoSubjects(question)?.map(answer) ?? [];
  const values = subjectAnswers.flatMap(
    ([claim]) => claim?.emphasisRanges.map((range) => sliceRange(claim.text, range)) ?? [],
  );
  return new Set(values).size > 1 ? mergeRepeatedClaims(subjectAnswers.flat()) : answer(question);
}

function answerPart(models: LanguageModels, text: string, chunks: RetrievedChunk[]): Claim[] {
  const question = parseQuestion(models, text);
  if (question.terms.length === 0) return [];
  const statements = scoreStatements(question, matchStatements(models, question, chunks));
  const best = maxBy(statements, ({ score }) => score);
  if (!best || !isAnswer(question, best)) return [];

  const otherSource = findDisagreement(models, question, best, statements);
  if (!otherSource) {
    const claims = selectPassages(best, statements, MAX_ANSWER_LENGTH).map(quotePassage);
    return claims.map((claim, index) => (index === 0 ? claim : { ...claim, emphasisRanges: [] }));
  }
  const newestFirst = orderBy(
    [best, otherSource],
    [({ chunk }) => chunk.memoryCreatedAt],
    ["desc"],
  );
  return newestFirst.flatMap((statement, index) => {
    const recency = index === 0 ? "latest" : "earlier";
    return selectPassages(statement, [statement], MAX_DATED_LENGTHS[recency]).map((passage) => ({
      ...quotePassage(passage),
      recency,
    }));
  });
}

/** One passage that answers both parts is quoted once, with both values emphasised. */
function mergeRepeatedClaims(claims: Claim[]): Claim[] {
  return uniqBy(claims, ({ text }) => text).map((claim) => {
    const ranges = claims.flatMap(({ text, emphasisRanges }) =>
      text === claim.text ? emphasisRanges : [],
    );
    return { ...claim, emphasisRanges: mergeRanges(sortBy(ranges, ["start"]), overlapsRange) };
  });
}
