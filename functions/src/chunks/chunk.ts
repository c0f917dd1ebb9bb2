import { z } from "zod";

import { textRangeSchema } from "../../../domain/textSection";

/** A sentence, list item or table row, as a range of its chunk's `text`. */
const statementSchema = textRangeSchema.extend({ startSec: z.number().nullable() });

/** A document of the `chunks` collection, without its `embedding` vector. */
export const chunkSchema = z.object({
  id: z.string(),
  userId: z.string(),
  memoryId: z.string(),
  text: z.string(),
  /** Offset of `text` in the memory's text. */
  startOffset: z.number().int(),
  startSec: z.number().nullable(),
  pageIndex: z.number().int().nullable(),
  /** The range of `text` that the embedding describes. The rest overlaps adjacent chunks. */
  focus: textRangeSchema,
  statements: z.array(statementSchema),
  /** Stands in for the title of an untitled scan or photo; otherwise empty. */
  heading: z.string(),
  embeddingVersion: z.number().int(),
  /** Digest of everything that the embedding depends on. */
  contentHash: z.string(),
});

export type Chunk = z.infer<typeof chunkSchema>;

export type ChunkContent = Pick<
  Chunk,
  "text" | "startOffset" | "startSec" | "pageIndex" | "focus" | "statements"
>;
