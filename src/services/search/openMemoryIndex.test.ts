import { describe, expect, it, vi } from "vitest";

import { buildMemory } from "../../../dev/fakes/buildMemory";
import {
  buildNote,
  buildNotes,
  FIRST_PAGE,
  openTestIndex,
  searchIds,
} from "../../../tests/support/searchIndex";

describe("reads", () => {
  it("lists a page of summaries, newest first", async () => {
    const index = await openTestIndex(buildNotes("first", "second", "third", "fourth").reverse());

    const summaries = await index.listMemories({ area: null, offset: 1, limit: 2 });

    expect(summaries.map((summary) => summary.displayTitle)).toEqual(["third", "second"]);
  });

  it("lists one area", async () => {
    const index = await openTestIndex([
      buildNote("a", { id: "m0", area: "health" }),
      buildNote("b", { id: "m1", area: "work" }),
    ]);

    expect(await index.listMemories({ ...FIRST_PAGE, area: "health" })).toMatchObject([
      { id: "m0" },
    ]);
  });

  it("counts every status", async () => {
    const index = await openTestIndex([
      ...buildNotes("a", "b"),
      buildNote("c", { status: "local" }),
    ]);

    expect(await index.countByStatus()).toEqual({
      local: 1,
      uploading: 0,
      processing: 0,
      ready: 2,
      failed: 0,
    });
  });
});

describe("writes", () => {
  it("finds a memory that was added after a search", async () => {
    const index = await openTestIndex();
    await searchIds(index, "kettle");

    await index.upsertMemories(buildNotes("kettle"));

    expect(await searchIds(index, "kettle")).toEqual(["m0"]);
  });

  it("replaces the text of an edited memory", async () => {
    const index = await openTestIndex(buildNotes("red kettle"));

    await index.upsertMemories(buildNotes("blue toaster"));

    expect(await searchIds(index, "kettle")).toEqual([]);
    expect(await searchIds(index, '"blue toaster"')).toEqual(["m0"]);
  });

  it("keeps the last version of a memory that a batch repeats", async () => {
    const index = await openTestIndex();

    await index.upsertMemories([buildNote("old"), buildNote("new")]);

    expect(await index.listMemories(FIRST_PAGE)).toMatchObject([{ displayTitle: "new" }]);
  });

  it("updates metadata and keeps the text", async () => {
    const index = await openTestIndex(buildNotes("Kettle\nDescale it"));

    await index.updateMetadata([buildMemory({ id: "m0", area: "home", status: "failed" })]);

    expect(await searchIds(index, "descale", { area: "home" })).toEqual(["m0"]);
    expect(await index.getSummary("m0")).toMatchObject({
      status: "failed",
      displayTitle: "Kettle",
      preview: "Descale it",
    });
  });

  it("removes a memory from the list and from search", async () => {
    const index = await openTestIndex(buildNotes("kettle", "kettle"));

    await index.removeMemories(["m1"]);

    expect(await index.getSummary("m1")).toBeNull();
    expect(await searchIds(index, "kettle")).toEqual(["m0"]);
  });

  it("applies a removal after an earlier, slower upsert", async () => {
    const index = await openTestIndex();

    await Promise.all([
      index.upsertMemories(buildNotes("kettle ".repeat(20_000))),
      index.removeMemories(["m0"]),
    ]);

    expect(await searchIds(index, "kettle")).toEqual([]);
  });

  it("reports the ids of each write", async () => {
    const index = await openTestIndex();
    const listener = vi.fn();
    index.subscribe(listener);

    await index.upsertMemories(buildNotes("a", "b"));
    await index.updateMetadata([buildMemory({ id: "m0" })]);
    await index.removeMemories(["m1"]);

    expect(listener.mock.calls).toEqual([[["m0", "m1"]], [["m0"]], [["m1"]]]);
  });
});
