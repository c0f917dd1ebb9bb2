import type { LanguageModels } from "../../language/languageModels";
import { resolveFollowUp } from "../resolveFollowUp";

const SECOND_QUESTION_PATTERN =
  /^(?<first>.*?\b(?:wh\w+|how)\b.*?)(?:,? and|\?(?: and)?) (?<second>(?:what|which|when|where|who|why|how)\b.*)$/is;
const TWO_SUBJECTS_PATTERN =
  /^(?<opening>(?:wh\w+|how)(?: \w+)?(?:['’]s| is| are| was| were| do| did)) (?<first>[^,]+?) and (?<second>.+)$/is;
const SHARED_HEAD_PATTERN = /^.*? (?:for|of) /i;
const DETERMINER_PATTERN = /^(?:the|an?|my|our|his|her|their) /i;

/** Splits "When is the trip and how much is it?". Returns null for a single question. */
export function splitIntoQuestions(models: LanguageModels, question: string): string[] | null {
  const { first, second } = SECOND_QUESTION_PATTERN.exec(question)?.groups ?? {};
  if (!first || !second) return null;
  // In "When and where is the party?" the first question takes its subject from the second.
  return [resolveFollowUp(models, first, second), resolveFollowUp(models, second, first)];
}

/** Splits "How much were the water bill and the gas bill?". Returns null for other forms. */
export function splitIntoSubjects(question: string): string[] | null {
  const { opening, first, second } = TWO_SUBJECTS_PATTERN.exec(question)?.groups ?? {};
  if (!first || !second) return null;
  // "The fees for tennis and golf" share their first words.
  const head = SHARED_HEAD_PATTERN.test(second) ? "" : (SHARED_HEAD_PATTERN.exec(first)?.[0] ?? "");
  // "The water and gas bills" and "Ana's and Ben's lessons" share their last words.
  const isOneWord = !first.slice(head.length).replace(DETERMINER_PATTERN, "").includes(" ");
  const tail = isOneWord && !DETERMINER_PATTERN.test(second) ? second.replace(/^\S+/, "") : "";
  return [`${opening} ${first}${tail}`, `${opening} ${head}${second}`];
}
