import { attempt } from "es-toolkit";

import { UnreadableFileError } from "../mediaErrors";
import { validateTextLength } from "./documentErrors";

/** Accepts UTF-8, which Notepad and TextEdit save by default. Other encodings are never guessed. */
export function readTxtText(bytes: Buffer): string {
  const [, text] = attempt(() => new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  // UTF-16 without a byte order mark can be valid UTF-8 in which every other character is NUL.
  if (text === null || text.includes("\0")) {
    throw new UnreadableFileError(
      "unsupported-encoding",
      "bytes are not UTF-8 text",
      "This file isn't saved as UTF-8 text, so it can't be read. Save it again with the encoding set to UTF-8.",
    );
  }
  validateTextLength(text.length);
  return text;
}
