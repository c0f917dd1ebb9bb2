import type { TextSection } from "../../domain/textSection";

/** Returns a section without a page, a time or spans, with `fields` in place of the defaults. */
export function buildTextSection(fields: Partial<TextSection>): TextSection {
  return { text: "", pageIndex: null, startSec: null, isUnclear: false, spans: [], ...fields };
}
