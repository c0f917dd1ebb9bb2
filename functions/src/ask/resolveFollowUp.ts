import type { LanguageModels } from "../language/languageModels";
import { isNoun, type Token } from "../language/textAnalyzer";
import { sliceRange } from "../language/textRanges";
import { parseQuestion, type ParsedQuestion, type QuestionTerm } from "./extractive/parseQuestion";

const CONJUNCTION_PATTERN = /^(?:and|so|also|but),? /i;
const NEW_SUBJECT_PATTERN = /^(?:(?:and )?(?:what|how) about|and(?: for)?) (?<subject>.+?)\??$/is;
const PRONOUN_PATTERN = /\b(?:it|they|them|he|him|she|her|that|those|there)\b/i;
const POSSESSIVE_PATTERN = /\b(?:its|their|his|her)(?= \w)/i;

/** Rewrites a follow-up so that it stands alone. Returns any other question unchanged. */
export function resolveFollowUp(
  models: LanguageModels,
  text: string,
  previousText: string,
): string {
  const previousSubject = listSubjectNouns(parseQuestion(models, previousText));
  if (previousSubject.length === 0 || !/\p{L}/u.test(text)) return text;

  const newSubject = NEW_SUBJECT_PATTERN.exec(text)?.groups?.subject;
  if (newSubject && isNounPhrase(models, newSubject)) {
    return replaceSubject(previousText, previousSubject, newSubject);
  }

  const subjectText = previousSubject.map((noun) => sliceRange(previousText, noun)).join(" ");
  const clause = text.replace(CONJUNCTION_PATTERN, "");
  const question = parseQuestion(models, clause);
  const [firstNoun] = listSubjectNouns(question);
  // A possessive after a noun refers to that noun.
  const possessive = POSSESSIVE_PATTERN.exec(clause);
  if (possessive && possessive.index < (firstNoun?.start ?? Infinity)) {
    return clause.replace(POSSESSIVE_PATTERN, () => `the ${subjectText}`);
  }
  if (firstNoun) return text;
  if (PRONOUN_PATTERN.test(clause))
    return clause.replace(PRONOUN_PATTERN, () => `the ${subjectText}`);
  const isElliptical = clause !== text || question.terms.length === 0;
  return isElliptical ? `${clause.replace(/\?$/, "")} for the ${subjectText}?` : text;
}

/** The nouns that say what the question is about, as opposed to what it asks for. */
function listSubjectNouns({ terms, askedNoun, valueType }: ParsedQuestion): Token[] {
  const namesValue = ({ term, isImpliedByValue }: QuestionTerm): boolean =>
    valueType === "identifier" ? term === askedNoun?.term : valueType !== null && isImpliedByValue;
  return terms.filter((term) => isNoun(term) && !namesValue(term));
}

function isNounPhrase(models: LanguageModels, text: string): boolean {
  const { tokens } = models.analyzeText(text);
  const hasClause = tokens.some(
    ({ partOfSpeech, word }) =>
      partOfSpeech === "AUX" || /^(?:wh(?:at|ich|en|ere|o|y)|how)$/.test(word),
  );
  return !hasClause && listSubjectNouns(parseQuestion(models, text)).length > 0;
}

/** A name replaces the previous name, as in "What about Ben?". Anything else replaces the subject. */
function replaceSubject(
  previousText: string,
  previousSubject: Token[],
  newSubject: string,
): string {
  const previousName = previousSubject.find(({ isCapitalized }) => isCapitalized);
  const replaced =
    previousName && /^\p{Lu}\S*$/u.test(newSubject) ? [previousName] : previousSubject;
  const before = previousText.slice(0, replaced[0]?.start);
  return (
    before +
    newSubject.replace(/^(?:the|my|our) |['’]s$/gi, "") +
    previousText.slice(replaced.at(-1)?.end)
  );
}
