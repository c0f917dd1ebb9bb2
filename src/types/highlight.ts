import type { Quad, TextRange } from "../../domain/textSection";

/** `isActive` marks the one that the reader is at. */
export type Highlight = TextRange & { isActive: boolean };

/** A highlighted line on a page image. */
export type LineMark = { quad: Quad; isActive: boolean };

/** The edges of a rectangle, as fractions of a page image's width and height. */
export type PageRegion = { left: number; right: number; top: number; bottom: number };
