import type { AnswerSource } from "../../../domain/question";
import { shiftRange, sliceRange } from "../language/textRanges";
import type { CitedClaim } from "./answerGenerator";
import { joinParagraphs, type EmphasizedText } from "./answerParagraphs";
import type { AnswerFields } from "./storedQuestion";

export function formatAnswer(claims: CitedClaim[], timeZone: string): AnswerFields {
  const { text, emphasisRanges } = joinParagraphs(
    claims.map((claim) => (claim.recency ? prefixSavedDate(claim, timeZone) : claim)),
  );
  return {
    status: claims.length > 0 ? "answered" : "no_sources",
    answer: claims.length > 0 ? text : null,
    emphasisRanges,
    sourceChunkIds: claims.map(({ chunkId }) => chunkId),
    sources: claims.map(buildSource),
  };
}

function prefixSavedDate(claim: CitedClaim, timeZone: string): EmphasizedText {
  const label = claim.recency === "latest" ? "Latest" : "Earlier";
  const prefix = `${label} (saved ${formatDate(claim.chunk.memoryCreatedAt, timeZone)}): `;
  return {
    text: prefix + claim.text,
    emphasisRanges: claim.emphasisRanges.map((range) => shiftRange(range, prefix.length)),
  };
}

function formatDate(timestamp: number, timeZone: string): string {
  const formatInZone = (zone: string): string =>
    new Date(timestamp).toLocaleDateString("en-GB", { dateStyle: "medium", timeZone: zone });
  try {
    return formatInZone(timeZone);
  } catch {
    // A phone can report a time zone that this runtime's database lacks.
    return formatInZone("UTC");
  }
}

function buildSource({ chunk, passage }: CitedClaim): AnswerSource {
  const statement = chunk.statements.findLast(({ start }) => start <= passage.start);
  return {
    memoryId: chunk.memoryId,
    start: chunk.startOffset + passage.start,
    quote: sliceRange(chunk.text, passage),
    pageIndex: chunk.pageIndex,
    startSec: statement?.startSec ?? chunk.startSec,
    isDeleted: false,
  };
}
