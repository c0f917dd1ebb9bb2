/** Returns at most `maxLength` UTF-16 units from the start of `text`, never half a surrogate pair. */
export function sliceText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, "");
}

/** Shortens `text` to at most `maxLength`, at a word boundary if it has one, ending with "…". */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const lastSpaceIndex = text.lastIndexOf(" ", maxLength - 1);
  const length = lastSpaceIndex > 0 ? lastSpaceIndex : maxLength - 1;
  return `${sliceText(text, length).trimEnd()}…`;
}
