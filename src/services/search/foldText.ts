const ASCII_TOKEN_PATTERN = /^[A-Za-z0-9+#]+$/;

// Accents, Hebrew and Arabic vowel points, the Arabic tatweel and variation selectors. Other marks,
// such as Indic vowel signs and Japanese voicing marks, distinguish words and are kept.
const OPTIONAL_MARK_PATTERN =
  /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F\u0670\uFE00-\uFE0F]|\u0640/g;
const NON_KEY_PATTERN = /[^\p{L}\p{M}\p{N}\p{So}\p{Extended_Pictographic}-]/gu;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Characters that have a plain equivalent but no Unicode decomposition. */
const REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ð: "d",
  đ: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  ø: "o",
  ŧ: "t",
  ς: "σ",
  // Apostrophes that Unicode classes as letters.
  "\u02BB": "'",
  "\u02BC": "'",
  // The fraction slash, which gives "½" the key of "1/2".
  "⁄": "-",
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g");

/** Returns `text` decomposed, without case, accents, ligatures or width. Offsets are not kept. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(OPTIONAL_MARK_PATTERN, "")
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns the key by which a token is compared. */
export function foldToken(token: string): string {
  if (ASCII_TOKEN_PATTERN.test(token)) return token.toLowerCase();
  return foldText(token).replace(NON_KEY_PATTERN, "").normalize("NFC");
}
