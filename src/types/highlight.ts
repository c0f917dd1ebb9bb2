import type { Quad, TextRange } from "../../domain/textSection";

/** `isActive` marks the one that the reader is at. */
export type Highlight = TextRange & { isActive: boolean };

/** A highlighted line on a page image. */
export type LineMark = { quad: Quad; isActive: boolean };
