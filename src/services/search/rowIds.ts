/** A term's matches in one memory. `fragmentIndex` is that of the first match. */
type Posting = { memoryKey: number; fragmentIndex: number; matchCount: number };

/**
 * A row id packs several values as digits in this base, with the memory key first. FTS5's list of
 * row ids for a term is then all that ranking needs, and a memory's rows are one range of ids.
 * Ids stay below 2^53 for keys up to 2^21; each save of a title or text takes a new key.
 */
export const ID_BASE = 2 ** 16;
export const MAX_MATCH_COUNT = ID_BASE - 1;
/** The fragment that stands for the title and file name. It sorts after the text's fragments. */
export const TITLE_FRAGMENT_INDEX = ID_BASE - 1;

export function buildFragmentId(memoryKey: number, fragmentIndex: number): number {
  return memoryKey * ID_BASE + fragmentIndex;
}

export function encodePosting({ memoryKey, fragmentIndex, matchCount }: Posting): number {
  return (
    buildFragmentId(memoryKey, fragmentIndex) * ID_BASE + Math.min(matchCount, MAX_MATCH_COUNT)
  );
}

export function decodePosting(posting: number): Posting {
  const fragmentId = Math.floor(posting / ID_BASE);
  const memoryKey = Math.floor(fragmentId / ID_BASE);
  return {
    memoryKey,
    fragmentIndex: fragmentId - memoryKey * ID_BASE,
    matchCount: posting - fragmentId * ID_BASE,
  };
}
