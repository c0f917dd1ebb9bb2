import type { TextRange } from "../../../domain/textSection";
import { foldToken } from "./foldText";
import { BOUNDARIES, classifyBoundary, type TokenBoundary, type TokenKind } from "./tokenBoundary";

/**
 * A run of letters, a run of digits, an emoji, or one character of a script without spaces. The
 * range is in the original text.
 */
export type Token = TextRange & { kind: TokenKind; key: string; boundary: TokenBoundary };

// Korean has spaces, but attaches particles to its words.
const UNSPACED_SCRIPTS = [
  "Han",
  "Hiragana",
  "Katakana",
  "Hangul",
  "Thai",
  "Lao",
  "Khmer",
  "Myanmar",
];
const UNSPACED_CLASS = `${UNSPACED_SCRIPTS.map((script) => `\\p{Script=${script}}`).join("")}ーｰ`;
// Half-width voicing marks and decomposed Hangul vowels and finals belong to the previous character.
const UNSPACED = `[${UNSPACED_CLASS}][\\p{M}\\uFF9E\\uFF9F\\u1160-\\u11FF]{0,8}`;

const LETTER = `[A-Za-z]|(?![\\0-\\x7F${UNSPACED_CLASS}ʼʻ])\\p{L}`;
const INVISIBLE_INSIDE_WORD = "[\\u00AD\\u200C\\u200D\\u2060\\uFEFF](?=\\p{L})";
// As in "C++" and "F#".
const NAME_SUFFIX = "(?:\\+\\+|(?<!\\w\\w)#)(?!\\w)";
// The upper bounds split very long runs, which limits key length and regex stack depth.
const LETTERS = `(?:${LETTER})(?:${LETTER}|\\p{M}|${INVISIBLE_INSIDE_WORD}){0,63}(?:${NAME_SUFFIX})?`;
const DIGITS = "(?<!\\d,)\\d{1,3}(?:,\\d{3}){1,4}(?!,?\\d)|\\p{Nd}{1,64}";

const EMOJI = "(?![©®™])\\p{Extended_Pictographic}[\\uFE0F\\p{Emoji_Modifier}]?";
const SYMBOL = `${EMOJI}(?:\\u200D${EMOJI}){0,8}|\\p{Regional_Indicator}{2}|[¼-¾⅐-⅞]`;
// Superscripts, subscripts and Roman numerals attach like letters, so that "m²" equals "m2".
const TOKEN_PATTERN = new RegExp(
  `(?!\\s)(?:(${SYMBOL})|(${DIGITS})|(${UNSPACED})|${LETTERS}|\\p{N})`,
  "gu",
);

const DECIMAL_COMMA_PATTERN = /(?<!\d,\d{1,64}),\d\d(?![,.]?\d)/y;
const PADDED_HOUR_PATTERN = /(?<!\d:)0\d:\d/y;

/** The one tokeniser for indexed text, queries and highlights. */
export function* tokenizeText(text: string): Generator<Token> {
  let previous: Token | null = null;
  for (let token = readToken(text, 0); token; token = readToken(text, token.end)) {
    if (token.key === "") continue;
    if (previous)
      token.boundary = classifyBoundary(previous, readGap(text, previous, token), token);
    yield token;
    previous = token;
  }
}

/** Returns the first token at or after `offset`. */
function readToken(text: string, offset: number): Token | null {
  TOKEN_PATTERN.lastIndex = offset;
  const match = TOKEN_PATTERN.exec(text);
  if (!match) return null;
  const kind = getTokenKind(match);
  const start = match.index;
  const isPaddedHour = kind === "digits" && matchesAt(PADDED_HOUR_PATTERN, text, start);
  const key = foldToken(isPaddedHour ? match[0].slice(1) : match[0]);
  return { kind, key, start, end: start + match[0].length, boundary: BOUNDARIES.word };
}

function getTokenKind(match: RegExpExecArray): TokenKind {
  if (match[1]) return "symbol";
  if (match[2]) return "digits";
  return match[3] ? "unspaced" : "letters";
}

/** Reads the comma of "12,50" as a decimal point, but not the commas of "12,15,18". */
function readGap(text: string, previous: Token, next: Token): string {
  const isDecimalComma =
    previous.kind === "digits" && matchesAt(DECIMAL_COMMA_PATTERN, text, previous.end);
  return isDecimalComma ? "." : text.slice(previous.end, next.start);
}

function matchesAt(stickyPattern: RegExp, text: string, offset: number): boolean {
  stickyPattern.lastIndex = offset;
  return stickyPattern.test(text);
}
