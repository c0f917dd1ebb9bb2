import type { LanguageModels } from "../../language/languageModels";
import { resolveFollowUp } from "../resolveFollowUp";

const SECOND_QUESTION_PATTERN =
  /^(?<first>.*?\b(?:wh\w+|how)\b.*?)(?:,? and|\?(?: and)?) (?<second>(?:what|which|when|where|who|why|how)\b.*)$/is;
const TWO_SUBJECTS_PATTERN =
  /^(?<opening>(?:wh\w+|how)(?: \w+)?(?:['’]s| is| are| was| were| do| did)(?:[^,]*? (?:for|of)(?!.* and .* (?:for|of) )(?= .* and ))?) (?<first>[^,]+?) and (?<second>.+)$/is;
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
  // "The water and gas bills" and "Ana's and Ben's lessons" share their last words.
  const isModifier =
    !first.replace(DETERMINER_PATTERN, "").includes(" ") && !DETERMINER_PATTERN.test(second);
  const sharedWords = isModifier ? second.replace(/^\S+/, "") : "";
  return [`${opening} ${first}${sharedWords}`, `${opening} ${second}`];
}
