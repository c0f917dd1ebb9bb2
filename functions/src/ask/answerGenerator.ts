import type { TextRange } from "../../../domain/textSection";
import type { RetrievedChunk } from "../chunks/retrieveChunks";

export type AnswerRequest = {
  /** The question, completed with the previous question's subject if it is a follow-up. */
  question: string;
  chunks: RetrievedChunk[];
};

/** One statement of an answer and the passage that supports it. */
export type Claim = {
  text: string;
  /** Ranges of `text` that hold the asked value. */
  emphasisRanges: TextRange[];
  chunkId: string;
  /** Range of the chunk's text. */
  passage: TextRange;
  /** Set when sources disagree, so that the answer says when each was saved. */
  recency: "latest" | "earlier" | null;
};

export type CitedClaim = Claim & { chunk: RetrievedChunk };

export interface AnswerGenerator {
  /** Returns no claims when no chunk answers the question. */
  generateAnswer(request: AnswerRequest): Promise<Claim[]>;
}
