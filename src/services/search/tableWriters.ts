import { chunk } from "es-toolkit";

import { sliceText } from "../../../domain/truncateText";
import type { SqlValue } from "../../types/storage";
import type { IndexedFragment, IndexEntry } from "./buildIndexEntries";
import { MAX_SEARCH_QUERY_LENGTH } from "./parseQuery";
import { buildFragmentId, encodePosting } from "./rowIds";

type TableWriter = {
  table: string;
  columns: string[];
  buildRows: (entry: IndexEntry, memoryKey: number) => SqlValue[][];
};

/** Counting a phrase reads each block that has it, instead of the whole of a long document. */
export const FRAGMENTS_PER_BLOCK = 48;
/** A query's character can be a word of its own, followed by two spaces. */
const BLOCK_OVERLAP_LENGTH = 3 * MAX_SEARCH_QUERY_LENGTH;
const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export const TABLE_WRITERS: TableWriter[] = [
  {
    table: "memories",
    columns: ["memory_key", "id", "summary"],
    buildRows: ({ summary }, memoryKey) => [[memoryKey, summary.id, JSON.stringify(summary)]],
  },
  {
    table: "fragments",
    columns: ["id", "normalized_offset", "page_index", "start_sec", "text"],
    buildRows: ({ fragments }, memoryKey) =>
      chunk(fragments, FRAGMENTS_PER_BLOCK).flatMap((block) => buildFragmentRows(block, memoryKey)),
  },
  { table: "terms", columns: ["rowid", "term_list"], buildRows: buildTermRows },
  {
    table: "phrases",
    columns: ["rowid", "last_fragment_id", "normalized_text", "overlap_text"],
    buildRows: buildPhraseRows,
  },
];

function buildFragmentRows(block: IndexedFragment[], memoryKey: number): SqlValue[][] {
  let nextOffset = 0;
  return block.map(({ fragmentIndex, normalizedText, pageIndex, startSec, text }) => {
    const offset = nextOffset;
    // SQLite's instr() counts code points.
    nextOffset += normalizedText.replace(SURROGATE_PAIR_PATTERN, " ").length;
    // SQLite's text functions stop at a NUL character.
    const storedText = text.replaceAll("\0", " ");
    return [buildFragmentId(memoryKey, fragmentIndex), offset, pageIndex, startSec, storedText];
  });
}

function buildTermRows({ terms }: IndexEntry, memoryKey: number): SqlValue[][] {
  const termLists = new Map<number, string>();
  terms.forEach(({ firstFragmentIndex, matchCount }, term) => {
    const posting = encodePosting({ memoryKey, fragmentIndex: firstFragmentIndex, matchCount });
    termLists.set(posting, `${termLists.get(posting) ?? ""} ${term}`);
  });
  // FTS5 writes a new segment whenever a row id is lower than the previous one.
  return [...termLists].sort(([first], [second]) => first - second);
}

function buildPhraseRows({ fragments }: IndexEntry, memoryKey: number): SqlValue[][] {
  const blocks = chunk(fragments, FRAGMENTS_PER_BLOCK);
  return blocks.map((block, blockIndex) => {
    const fragmentIds = block.map(({ fragmentIndex }) => buildFragmentId(memoryKey, fragmentIndex));
    // The space ends the last word.
    const nextText = `${joinNormalizedTexts(blocks[blockIndex + 1] ?? [])} `;
    const overlapText = sliceText(nextText, BLOCK_OVERLAP_LENGTH);
    const text = joinNormalizedTexts(block) + overlapText;
    return [Math.min(...fragmentIds), Math.max(...fragmentIds), text, overlapText];
  });
}

function joinNormalizedTexts(block: IndexedFragment[]): string {
  return block.map((fragment) => fragment.normalizedText).join("");
}
