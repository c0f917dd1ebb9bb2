import { expect, it, vi } from "vitest";

import { buildIndexOptions, buildNotes, searchIds } from "../../../tests/support/searchIndex";
import { buildIndexDatabaseName } from "../userStorage";
import { openMemoryIndex } from "./openMemoryIndex";

async function createFixture() {
  const options = buildIndexOptions(buildNotes("red kettle"));
  const index = await openMemoryIndex(options);
  const databaseName = buildIndexDatabaseName(options.userId);
  const database = await options.sqlDatabaseProvider.openDatabase(databaseName);
  options.readAllMemories.mockClear();
  return { options, index, database };
}

it("reopens without reading the offline copy", async () => {
  const { options, index } = await createFixture();
  await index.close();

  expect(await searchIds(await openMemoryIndex(options), "kettle")).toEqual(["m0"]);
  expect(options.readAllMemories).not.toHaveBeenCalled();
});

it("keeps each account's index separate", async () => {
  const { sqlDatabaseProvider } = (await createFixture()).options;

  const index = await openMemoryIndex({
    ...buildIndexOptions(),
    sqlDatabaseProvider,
    userId: "user-2",
  });

  expect(await searchIds(index, "kettle")).toEqual([]);
});

it("rebuilds an index of another schema version", async () => {
  const { options, index, database } = await createFixture();
  await index.close();
  await database.executeScript("DELETE FROM memories; PRAGMA user_version = 999");

  expect(await searchIds(await openMemoryIndex(options), "kettle")).toEqual(["m0"]);
});

it("restarts an interrupted rebuild", async () => {
  const notes = buildNotes("kettle", "kettle");
  const options = buildIndexOptions(notes);
  options.readAllMemories.mockImplementationOnce(async function* () {
    yield notes.slice(0, 1);
    throw new Error("interrupted");
  });
  await expect(openMemoryIndex(options)).rejects.toThrow("interrupted");

  expect(await searchIds(await openMemoryIndex(options), "kettle")).toEqual(["m1", "m0"]);
});

it("rebuilds a file that is not a database", async () => {
  const { options, index, database } = await createFixture();
  await index.close();
  vi.spyOn(options.sqlDatabaseProvider, "openDatabase").mockResolvedValueOnce({
    ...database,
    executeQuery: () => Promise.reject(new Error("Error code 26: file is not a database")),
  });

  expect(await searchIds(await openMemoryIndex(options), "kettle")).toEqual(["m0"]);
});

it.each([
  ["a missing table", "DROP TABLE fragments"],
  ["a missing FTS5 table", "DROP TABLE terms"],
  ["missing FTS5 pages", "DELETE FROM terms_data WHERE id > 10"],
])("rebuilds and reports when a query finds %s", async (_, damageSql) => {
  const { options, index, database } = await createFixture();
  await database.executeScript(damageSql);

  expect(await searchIds(index, "kettle")).toEqual(["m0"]);
  expect(options.errorReporter.reportError).toHaveBeenCalledOnce();
});

it("completes a write that finds damage", async () => {
  const { index, database } = await createFixture();
  await database.executeScript("DROP TABLE words");

  await index.upsertMemories(buildNotes("toaster"));

  expect(await searchIds(index, "toaster")).toEqual(["m0"]);
});

it("keeps the previous content and does not rebuild when the disk is full", async () => {
  const { options, index, database } = await createFixture();
  await database.executeScript("PRAGMA max_page_count = 1");

  await expect(index.upsertMemories(buildNotes("toaster ".repeat(5_000)))).rejects.toThrow("full");

  expect(await searchIds(index, "kettle")).toEqual(["m0"]);
  expect(options.readAllMemories).not.toHaveBeenCalled();
});

it("rejects calls after close, which would recreate a deleted database", async () => {
  const { index } = await createFixture();

  await index.close();

  await expect(index.countByStatus()).rejects.toThrow("closed");
});
