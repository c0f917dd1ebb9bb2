// A suggestion needs a verb of this kind, because "I need to think" or "we will see" is no task.
const ERRAND_VERBS = [
  "apply",
  "arrange",
  "ask",
  "book",
  "bring",
  "buy",
  "call",
  "cancel",
  "chase",
  "check",
  "choose",
  "clear",
  "collect",
  "complete",
  "confirm",
  "contact",
  "drop off",
  "e-?mail",
  "fill in",
  "fill out",
  "finish",
  "fix",
  "hand in",
  "order",
  "pack",
  "pay",
  "phone",
  "pick up",
  "post",
  "prepare",
  "print",
  "register",
  "renew",
  "reply",
  "return",
  "review",
  "ring",
  "schedule",
  "send",
  "sign",
  "submit",
  "text",
  "transfer",
  "update",
  "write",
].join("|");

const COMMITMENTS = [
  "please",
  "(?:remember|remind me|(?:don't|do not) forget|make sure|be sure) to",
  "(?:need|have|'ve got) to",
  "(?:I|we|you) (?:must|should)",
  "(?:I|we)(?:'ll| will)",
].join("|");

// The verb opens the sentence or follows a commitment, and has an object.
const ACTION_PATTERN = new RegExp(
  `(?:^|\\b(${COMMITMENTS})(?: also| just| still)? )((?:${ERRAND_VERBS}) \\S.*)`,
  "i",
);
const DOUBT_PATTERN = /\b(?:if|unless|should you|whether|maybe|might)\b|\?$/i;
const NEGATION_PATTERN = /\b(?:no|not|never)\b|n't\b/i;
// "Book club is on Tuesday" and "Order number 4471" open with a noun that is spelt like a verb.
const NOUN_PHRASE_PATTERN =
  /\b(?:is|are|was|were|has|have)\b|^\S+ (?:number|no\b|ref|code|date|total|of\b|with\b|from\b|#)|^\S+ \S+:/i;
const TRAILING_CLAUSE_PATTERN =
  /,? (?:because|so that|so|but|otherwise) .*|, and (?:I|we|you|he|she|they)\b.*|[\s.!;,]+$/i;

/** Returns what a sentence asks someone to do, starting at its verb; null unless it clearly asks. */
export function findActionPhrase(rawSentence: string): string | null {
  const sentence = rawSentence.replaceAll("’", "'").replace(/^[^\p{L}]+/u, "");
  const match = ACTION_PATTERN.exec(sentence);
  if (!match) return null;
  const [, commitment, clause = ""] = match;
  const phrase = clause.replace(TRAILING_CLAUSE_PATTERN, "");
  const isNegated = NEGATION_PATTERN.test(sentence.slice(0, match.index));
  const isNounPhrase = !commitment && NOUN_PHRASE_PATTERN.test(phrase);
  return isNegated || isNounPhrase || DOUBT_PATTERN.test(sentence) ? null : phrase;
}
