import { SaxesParser } from "saxes";

import { validateTextLength } from "./documentErrors";

// Tracked deletions and moves, tab stop definitions, and the second copy of each text box.
const SKIPPED_ELEMENTS = new Set(["del", "moveFrom", "tabs", "Fallback"]);

const TEXT_BY_EMPTY_ELEMENT = new Map([
  ["tab", "\t"],
  ["ptab", "\t"],
  ["br", "\n"],
  ["cr", "\n"],
  ["noBreakHyphen", "-"],
]);

const MAX_ELEMENT_DEPTH = 500;

type OpenElement = { name: string; isSkipped: boolean; text: string };

/**
 * Returns the text of one WordprocessingML part. A table row is one line with a tab between cells.
 * Text boxes come last, because their anchors can be in the middle of a sentence.
 */
export async function readWordXmlText(xmlChunks: AsyncIterable<string>): Promise<string> {
  const ancestors: OpenElement[] = [];
  let element: OpenElement = { name: "", isSkipped: false, text: "" };
  let textBoxText = "";
  let textLength = 0;

  const parser = new SaxesParser({ position: false });
  parser.on("opentag", (tag) => {
    const name = tag.name.slice(tag.name.indexOf(":") + 1);
    ancestors.push(element);
    element = { name, isSkipped: element.isSkipped || SKIPPED_ELEMENTS.has(name), text: "" };
  });
  parser.on("text", (text) => {
    if (element.name !== "t") return;
    element.text += text;
    textLength += text.length;
  });
  parser.on("closetag", () => {
    const text = formatElementText(element);
    textLength += text.length - element.text.length;
    const isTextBox = element.name === "txbxContent";
    element = ancestors.pop() ?? element;
    if (isTextBox) textBoxText += text;
    else element.text += text;
  });

  for await (const xmlChunk of xmlChunks) {
    parser.write(xmlChunk);
    validateTextLength(textLength);
    if (ancestors.length > MAX_ELEMENT_DEPTH) {
      throw new RangeError(`depth exceeds MAX_ELEMENT_DEPTH=${MAX_ELEMENT_DEPTH}`);
    }
  }
  parser.close();
  return (element.text + textBoxText).trim();
}

function formatElementText({ name, isSkipped, text }: OpenElement): string {
  if (isSkipped) return "";
  switch (name) {
    case "p":
      return text.trim() === "" ? "" : `${text.trim()}\n\n`;
    case "tc":
      return `${text.trim().replace(/\n+/g, " ")}\t`;
    case "tr":
      return `${text.trimEnd()}\n`;
    case "tbl":
      return `${text}\n`;
    default:
      return TEXT_BY_EMPTY_ELEMENT.get(name) ?? text;
  }
}
