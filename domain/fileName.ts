import { sliceText } from "./truncateText";

// File systems limit a name to 255 bytes, and a UTF-16 unit takes at most three.
const MAX_BASE_NAME_LENGTH = 70;

/** Turns a title into a file name, without an extension, that every common file system accepts. */
export function buildFileBaseName(title: string): string {
  const safeTitle = title.replace(/[\p{Cc}<>:"/\\|?*\s]+/gu, " ");
  return sliceText(safeTitle, MAX_BASE_NAME_LENGTH).replace(/^[. ]+|[. ]+$/g, "") || "Memory";
}
