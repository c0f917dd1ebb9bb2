import { delay } from "es-toolkit";

import type { Memory } from "../../../domain/memory";
import { summarizeMemory, type MemorySummary } from "../../../domain/memorySummary";
import type { TextLocation } from "../../../domain/memoryText";
import type { MemoryContent } from "../../types/memoryIndex";
import { TITLE_FRAGMENT_INDEX } from "./rowIds";
import { listTerms } from "./indexTerms";
import { splitIntoFragments, type Fragment } from "./splitIntoFragments";
import { BOUNDARIES } from "./tokenBoundary";
import { tokenizeText, type Token } from "./tokenizeText";
import { joinPhraseKeys } from "./tokenKeys";

export type IndexedFragment = TextLocation & {
  fragmentIndex: number;
  text: string;
  normalizedText: string;
};

/** Everything that the index stores for one memory. */
export type IndexEntry = {
  summary: MemorySummary;
  fragments: IndexedFragment[];
  terms: Map<string, { firstFragmentIndex: number; matchCount: number }>;
};

/** Tokenising yields to the event loop at this interval, to keep the UI responsive. */
const FRAGMENTS_PER_TASK = 200;
/**
 * Encoded data, such as base64, has millions of distinct compounds, which would exhaust a phone's
 * memory. Past this many terms, the rest of the text is indexed by single tokens.
 */
const MAX_TERM_COUNT_WITH_COMPOUNDS = 250_000;

/** If `contents` has a memory more than once, its last version is used. */
export async function buildIndexEntries(contents: MemoryContent[]): Promise<IndexEntry[]> {
  const entries = new Map<string, IndexEntry>();
  let fragmentCount = 0;
  for (const { memory, memoryText } of contents) {
    const summary = summarizeMemory(memory, memoryText.text);
    const entry: IndexEntry = { summary, fragments: [], terms: new Map() };
    for (const fragment of splitIntoFragments(memoryText)) {
      addFragment(entry, fragment, entry.fragments.length);
      fragmentCount += 1;
      if (fragmentCount % FRAGMENTS_PER_TASK === 0) await delay(0);
    }
    addFragment(entry, buildTitleFragment(memory), TITLE_FRAGMENT_INDEX);
    entries.set(memory.id, entry);
  }
  return [...entries.values()];
}

function addFragment(entry: IndexEntry, fragment: Fragment, fragmentIndex: number): void {
  const { text, tokens, location } = fragment;
  const normalizedText = joinPhraseKeys(tokens);
  entry.fragments.push({ fragmentIndex, text, normalizedText, ...location });
  const includesCompounds =
    entry.terms.size < MAX_TERM_COUNT_WITH_COMPOUNDS || fragmentIndex === TITLE_FRAGMENT_INDEX;
  for (const term of listTerms(tokens, includesCompounds)) {
    const statistics = entry.terms.get(term);
    if (statistics) statistics.matchCount += 1;
    else entry.terms.set(term, { firstFragmentIndex: fragmentIndex, matchCount: 1 });
  }
}

function buildTitleFragment({ title, fileName }: Memory): Fragment {
  return {
    // A result always shows its title, so only a file name that a title hides needs a snippet.
    text: title && fileName ? fileName : "",
    tokens: [title, fileName].flatMap((field) => tokenizeField(field ?? "")),
    location: { pageIndex: null, startSec: null },
  };
}

function tokenizeField(text: string): Token[] {
  return [...tokenizeText(text)].map((token, tokenIndex) =>
    tokenIndex === 0 ? { ...token, boundary: BOUNDARIES.field } : token,
  );
}
