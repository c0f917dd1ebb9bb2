export type TokenKind = "letters" | "digits" | "unspaced" | "symbol";

/**
 * How a token attaches to the previous one. Attached tokens form a compound, such as "Wi-Fi",
 * "12.50" or an e-mail address.
 */
export type TokenBoundary = {
  /** Precedes the token in a compound's key; null if the token starts a new compound. */
  compoundSeparator: string | null;
  /** Precedes the token in a phrase's key. */
  phraseSeparator: string;
  /** False for a token that means nothing alone: the "t" of "don't", the "50" of "12.50". */
  canStartMatch: boolean;
};

type TokenContent = { kind: TokenKind; key: string };

/** Two spaces, so that consecutive occurrences of a phrase each have a space on both sides. */
const WORD_SEPARATOR = "  ";

export const BOUNDARIES = {
  word: { compoundSeparator: null, phraseSeparator: WORD_SEPARATOR, canStartMatch: true },
  /** Punctuation in a script without spaces, where nothing else shows that a word has ended. */
  punctuation: { compoundSeparator: null, phraseSeparator: " . ", canStartMatch: true },
  /** The start of a title or file name. No query has its separator, so no phrase crosses it. */
  field: { compoundSeparator: null, phraseSeparator: " = ", canStartMatch: true },
  connector: { compoundSeparator: "", phraseSeparator: WORD_SEPARATOR, canStartMatch: true },
  numberRange: { compoundSeparator: "-", phraseSeparator: WORD_SEPARATOR, canStartMatch: true },
  insideWord: { compoundSeparator: "", phraseSeparator: "", canStartMatch: true },
  contraction: { compoundSeparator: "", phraseSeparator: "", canStartMatch: false },
  decimal: { compoundSeparator: ".", phraseSeparator: ".", canStartMatch: false },
  dottedNumber: { compoundSeparator: ".", phraseSeparator: ".", canStartMatch: true },
  time: { compoundSeparator: ":", phraseSeparator: ":", canStartMatch: false },
} satisfies Record<string, TokenBoundary>;

const LINE_BREAK_HYPHEN_PATTERN = /^[-\u2010\u2011\u00AD][ \t]*[\r\n]\s*$/;
const APOSTROPHE_PATTERN = /^['’‘ʼʻ`´′]$/;
const CONNECTOR_PATTERN = /^[-\u2010-\u2013\u2212\u200B_./@&+]?$/;
/** From this length, a token after an apostrophe or in a group of digits is meaningful alone. */
const MIN_STANDALONE_LENGTH = 3;

/** `gap` is the text between the two tokens. */
export function classifyBoundary(
  previous: TokenContent,
  gap: string,
  next: TokenContent,
): TokenBoundary {
  const sharedKind = previous.kind === next.kind ? next.kind : null;
  if (sharedKind === "digits") return classifyDigitBoundary(previous.key, gap, next.key);
  if (gap === " ") return BOUNDARIES.word;
  if (sharedKind === "unspaced")
    return gap.trim() === "" ? BOUNDARIES.word : BOUNDARIES.punctuation;
  if (!isAlphanumeric(previous) || !isAlphanumeric(next)) return BOUNDARIES.word;
  if (sharedKind === "letters" && LINE_BREAK_HYPHEN_PATTERN.test(gap)) return BOUNDARIES.insideWord;
  if (APOSTROPHE_PATTERN.test(gap)) {
    return isStandalone(next.key) ? BOUNDARIES.insideWord : BOUNDARIES.contraction;
  }
  return isConnector(gap) ? BOUNDARIES.connector : BOUNDARIES.word;
}

/** Long groups join, so "555-0142" equals "5550142"; short ones do not, so "1/2" is not "12". */
function classifyDigitBoundary(previousKey: string, gap: string, nextKey: string): TokenBoundary {
  const separator = gap.normalize("NFKC");
  if (separator === ".")
    return isStandalone(nextKey) ? BOUNDARIES.dottedNumber : BOUNDARIES.decimal;
  if (separator === ":") return isStandalone(nextKey) ? BOUNDARIES.word : BOUNDARIES.time;
  if (separator === " " && isStandalone(previousKey) && isStandalone(nextKey)) {
    return BOUNDARIES.connector;
  }
  if (!isConnector(separator)) return BOUNDARIES.word;
  return isStandalone(previousKey) ? BOUNDARIES.connector : BOUNDARIES.numberRange;
}

function isAlphanumeric({ kind }: TokenContent): boolean {
  return kind === "letters" || kind === "digits";
}

function isConnector(gap: string): boolean {
  return CONNECTOR_PATTERN.test(gap) || LINE_BREAK_HYPHEN_PATTERN.test(gap);
}

function isStandalone(key: string): boolean {
  return key.length >= MIN_STANDALONE_LENGTH;
}
