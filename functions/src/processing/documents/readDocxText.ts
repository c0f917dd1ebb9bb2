import { sumBy, uniq } from "es-toolkit";
import { fromBufferPromise, type Entry } from "yauzl";

import {
  createDamagedError,
  createMislabelledError,
  validateTextLength,
  validateUnzippedSize,
} from "./documentErrors";
import { readWordXmlText } from "./readWordXmlText";

const PART_TYPES_IN_READING_ORDER = [
  "header",
  "document",
  "footnotes",
  "endnotes",
  "comments",
  "footer",
];
const PART_NAME_PATTERN = /^word\/([a-z]+)\d*\.xml$/;

/** Returns the text of the headers, body, notes, comments and footers. */
export async function readDocxText(bytes: Buffer): Promise<string> {
  try {
    // Each section of a document has its own headers and footers, usually with the same text.
    return uniq(await readPartTexts(bytes))
      .filter(Boolean)
      .join("\n\n");
  } catch (error) {
    throw createDamagedError(error);
  }
}

async function readPartTexts(bytes: Buffer): Promise<string[]> {
  const archive = await fromBufferPromise(bytes);
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  // yauzl fails a stream that outgrows its declared size, so the declared sizes are a bound.
  validateUnzippedSize(sumBy(entries, (entry) => entry.uncompressedSize));
  if (!entries.some((entry) => getPartType(entry) === "document")) {
    throw createMislabelledError("a DOCX document");
  }

  const texts: string[] = [];
  let textLength = 0;
  for (const partType of PART_TYPES_IN_READING_ORDER) {
    for (const entry of entries.filter((entry) => getPartType(entry) === partType)) {
      const xmlStream = await archive.openReadStreamPromise(entry);
      const text = await readWordXmlText(xmlStream.setEncoding("utf8"));
      textLength += text.length;
      validateTextLength(textLength);
      texts.push(text);
    }
  }
  return texts;
}

function getPartType(entry: Entry): string | undefined {
  return PART_NAME_PATTERN.exec(entry.fileName)?.[1];
}
