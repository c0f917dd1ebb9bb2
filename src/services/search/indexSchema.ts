import { ID_BASE } from "./rowIds";

/** Increment after any change to the tables, the tokeniser or MemorySummary: the index rebuilds. */
export const SCHEMA_VERSION = 1;

// Text is normalised before it reaches FTS5, whose tokeniser only has to split at spaces.
const TOKENIZER = `"ascii tokenchars '.:-+#=*'"`;

export const SCHEMA_SQL = `
  CREATE TABLE memories (
    memory_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    area TEXT NOT NULL AS (summary ->> 'area') STORED,
    status TEXT NOT NULL AS (summary ->> 'status') STORED,
    created_at INTEGER NOT NULL AS (summary ->> 'createdAt') STORED,
    summary TEXT NOT NULL
  );
  CREATE INDEX memories_by_time ON memories (created_at, id);
  CREATE INDEX memories_by_area ON memories (area, created_at, id);
  CREATE INDEX memories_by_status ON memories (status);

  -- The original text in short slices, from which snippets are cut.
  CREATE TABLE fragments (
    id INTEGER PRIMARY KEY,
    normalized_offset INTEGER NOT NULL, -- in its block's phrases.normalized_text
    page_index INTEGER,
    start_sec REAL,
    text TEXT NOT NULL
  );

  -- Each distinct term of a memory, once, in the row whose id is its posting.
  CREATE VIRTUAL TABLE terms USING fts5(
    term_list, content='', contentless_delete=1, detail=none, tokenize=${TOKENIZER}
  );
  CREATE VIRTUAL TABLE term_postings USING fts5vocab(terms, instance);

  -- The normalised words of a block of fragments, under the first fragment's id. The text ends with
  -- overlap_text, the start of the next block, so that a phrase can cross from one to the next.
  CREATE VIRTUAL TABLE phrases USING fts5(
    normalized_text, overlap_text UNINDEXED, last_fragment_id UNINDEXED,
    columnsize=0, tokenize=${TOKENIZER}
  );

  -- Candidates for spelling correction.
  CREATE TABLE words (
    length INTEGER NOT NULL,
    word TEXT NOT NULL,
    reversed_word TEXT NOT NULL,
    letter_mask INTEGER NOT NULL,
    PRIMARY KEY (length, word)
  ) WITHOUT ROWID;
  CREATE INDEX words_by_suffix ON words (length, reversed_word, letter_mask);

  CREATE TRIGGER delete_memory_text AFTER DELETE ON memories BEGIN
    DELETE FROM fragments WHERE ${buildRowIdRangeSql(ID_BASE)};
    DELETE FROM phrases WHERE ${buildRowIdRangeSql(ID_BASE)};
    DELETE FROM terms WHERE ${buildRowIdRangeSql(ID_BASE ** 2)};
  END;
`;

function buildRowIdRangeSql(idsPerMemory: number): string {
  return `rowid >= old.memory_key * ${idsPerMemory} AND rowid < (old.memory_key + 1) * ${idsPerMemory}`;
}
