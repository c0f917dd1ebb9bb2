import { expect, it } from "vitest";

import { buildMemory } from "../../../dev/fakes/buildMemory";
import { buildTextSection } from "../../../dev/fakes/buildTextSection";
import { buildMemoryText } from "../../../domain/memoryText";
import type { TextSection } from "../../../domain/textSection";
import { buildNote, searchContents, sliceRanges } from "../../../tests/support/searchIndex";
import type { MemoryContent } from "../../types/memoryIndex";

const FILLER = "some other words go here ";

function buildSectionedMemory(sections: Partial<TextSection>[]) {
  const memoryText = buildMemoryText(sections.map(buildTextSection));
  return { memory: buildMemory(), memoryText };
}

async function readHit(content: MemoryContent, query: string) {
  const [hit] = (await searchContents([content], query)).hits;
  return { ...hit, highlights: sliceRanges(hit.snippet, hit.snippetHighlights) };
}

it("cuts a long text at word boundaries around the match", async () => {
  const hit = await readHit(buildNote(`${FILLER.repeat(30)}boiler ${FILLER.repeat(30)}`), "boiler");

  expect(hit.snippet).toBe(`…${FILLER}boiler ${FILLER.repeat(3)}some other words…`);
});

it("keeps highlights in place when it collapses whitespace", async () => {
  const hit = await readHit(buildNote("🎈 Zoë:\n\n   party\tbags "), "zoe bags");

  expect(hit).toMatchObject({ snippet: "🎈 Zoë: party bags", highlights: ["Zoë", "bags"] });
});

it("never cuts a surrogate pair", async () => {
  const hit = await readHit(buildNote(`${"🎈".repeat(40)}.gifts${"🎈".repeat(90)}`), "gifts");

  expect(hit.snippet.isWellFormed()).toBe(true);
});

it("shows the rarest word with the other words near it", async () => {
  const hit = await readHit(buildNote(`${FILLER.repeat(40)}boiler`), "here boiler");

  expect(hit.highlights.slice(-2)).toEqual(["here", "boiler"]);
});

it("highlights a phrase at any position in a long text", async () => {
  const notes = Array.from({ length: 12 }, (_, index) =>
    buildNote(`${"word ".repeat(58 + index)}annual boiler service`, { id: `m${index}` }),
  );

  const { hits } = await searchContents(notes, '"annual boiler service"');

  expect(hits.flatMap((hit) => sliceRanges(hit.snippet, hit.snippetHighlights))).toEqual(
    Array(12).fill("annual boiler service"),
  );
});

it("highlights a phrase that is longer than a snippet", async () => {
  const phrase = `boiler ${FILLER.repeat(16)}service`;

  const hit = await readHit(buildNote(`${FILLER.repeat(12)}${phrase}`), `"${phrase}"`);

  expect(hit.highlights).toEqual([phrase]);
});

it("shows the start of the text when only the title matches", async () => {
  const hit = await readHit(buildNote("Due in May", { title: "Car tax" }), "tax");

  expect(hit).toMatchObject({ snippet: "Due in May", titleHighlights: [{ start: 4, end: 7 }] });
});

it("shows a matching file name that the title hides", async () => {
  const note = buildNote("Terms", { title: "Flat", fileName: "tenancy_2027.pdf" });

  expect(await readHit(note, "tenancy")).toMatchObject({
    snippet: "tenancy_2027.pdf",
    highlights: ["tenancy"],
  });
});

it.each(["excess", '"voluntary excess"'])(
  "names the page of %s in a long document",
  async (query) => {
    const pages = Array.from({ length: 60 }, (_, pageIndex) => ({
      pageIndex,
      text: pageIndex === 57 ? "Voluntary excess" : `𠮷 ${FILLER.repeat(60)}`,
    }));

    expect((await readHit(buildSectionedMemory(pages), query)).location.pageIndex).toBe(57);
  },
);

it("names the time of the sentence that matches", async () => {
  const spans = [
    { start: 0, end: 6, startSec: 750 },
    { start: 7, end: 22, startSec: 760 },
  ];
  const meeting = buildSectionedMemory([
    { text: "Welcome.", startSec: 0 },
    { text: "Right. Now the budget.", startSec: 750, spans },
  ]);

  expect((await readHit(meeting, "budget")).location).toEqual({ pageIndex: null, startSec: 760 });
});
