import { joinWords, type Word } from "./word";

const SIGNED_AMOUNT = /(?<prefix>[£€] ?)?(?<amount>\d+(?:[.,]\d+)*)(?<suffix> ?€(?! ?\d))?/g;

/**
 * PP-OCR's alphabet has no "£" or "€": it omits the sign, or returns a similar letter. Each sign in
 * `tesseractWords` is copied to the amount in `paddleWords` that has the same digits.
 */
export function copyCurrencySigns(paddleWords: Word[], tesseractWords: Word[]): Word[] {
  let words = paddleWords;
  for (const match of joinWords(tesseractWords).matchAll(SIGNED_AMOUNT)) {
    const { prefix = "", amount = "", suffix = "" } = match.groups ?? {};
    if (prefix === "" && suffix === "") continue;
    const digits = amount.replace(/\D/g, "").split("").join("[.,]?");
    const before = prefix === "" ? "" : "(?:\\b[CEFLcef])?";
    const after = suffix === "" ? "" : "(?:[CEce]\\b)?";
    const pattern = new RegExp(`${before}(?<![$£€\\d]|\\d[.,])(${digits})(?![.,]?\\d)${after}`);
    words = words.map((word) => ({
      ...word,
      text: word.text.replace(pattern, `${prefix}$1${suffix}`),
    }));
  }
  return words;
}
