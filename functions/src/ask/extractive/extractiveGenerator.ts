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
import { scoreStatements, type ScoredStatement } from "./scoreStatements";
import { selectPassage } from "./selectPassage";
import { splitIntoQuestions, splitIntoSubjects } from "./splitQuestion";

// With ellipses, separators and dates, the answer to one question stays within 300 characters.
const MAX_PASSAGE_LENGTH = 297;
const MAX_NEWER_PASSAGE_LENGTH = 150;
const MAX_OLDER_PASSAGE_LENGTH = 100;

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
  if (!otherSource) return [quotePassage(selectPassage(best, statements, MAX_PASSAGE_LENGTH))];
  const newestFirst = orderBy(
    [best, otherSource],
    [({ chunk }) => chunk.memoryCreatedAt],
    ["desc"],
  );
  return newestFirst.map((statement, index) => {
    const maxLength = index === 0 ? MAX_NEWER_PASSAGE_LENGTH : MAX_OLDER_PASSAGE_LENGTH;
    return { ...quotePassage(selectPassage(statement, [statement], maxLength)), isDated: true };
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
