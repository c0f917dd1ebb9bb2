import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { retrieveInMemory, type MemoryInput } from "../../../../tests/support/retrievedChunks";
import { loadLanguageModels } from "../../language/languageModels";
import { formatAnswer } from "../formatAnswer";
import { generateClaims } from "../generateClaims";

const models = await loadLanguageModels();

async function answer(question: string, ...memories: MemoryInput[]) {
  const chunks = await retrieveInMemory(question, memories);
  const { claims } = await generateClaims(models, { question, chunks }, null);
  const fields = formatAnswer(claims, "UTC");
  return {
    ...fields,
    retrievedCount: chunks.length,
    emphasized: fields.emphasisRanges.map(({ start, end }) => fields.answer?.slice(start, end)),
    memoryIds: fields.sources.map(({ memoryId }) => memoryId),
  };
}

describe("the emphasised value", () => {
  it.each([
    ["How much is the school trip?", "The school trip costs 40 on Friday", "40"],
    ["When is the school trip?", "The school trip costs 40 on Friday", "Friday"],
    [
      "What does the skip cost?",
      "Skip hire is two hundred and ten pounds",
      "two hundred and ten pounds",
    ],
    ["What time is the dentist?", "Dentist Tues 12 May 3.50pm, Mr Lowe", "3.50pm"],
    ["How long do I roast the leeks?", "Roast the leeks at 200 for 25 minutes", "25 minutes"],
    [
      "Where’s the spare key?",
      "The spare key is under the blue flowerpot",
      "under the blue flowerpot",
    ],
    ["Who approved claim LX-4471?", "Claim LX-4471 was approved by Nia Okoro", "Nia Okoro"],
    ["What's the plumber's phone number?", "Plumber is Joe, 07700 900123", "07700 900123"],
    ["What's the Wi-Fi password?", "wifi password: otter-kettle", "otter-kettle"],
    ["What is my locker combination?", "work locker 212, combination 09-31-17", "09-31-17"],
    ["ferry bookng reference", "Ferry booking reference GW-77315", "GW-77315"],
    ["How much did the bike cost?", "Bought the bicycle for £320", "£320"],
  ])("answers %j", async (question, note, expectedValue) => {
    expect((await answer(question, note)).emphasized).toEqual([expectedValue]);
  });

  it("is the total of an untitled receipt that the question names by its first line", async () => {
    const body = `Marlow Hardware\n${"Wood screws    £2.00\n".repeat(20)}TOTAL    £40.00`;

    const result = await answer("How much did I spend at Marlow Hardware?", {
      kind: "photo",
      body,
    });

    expect(result.emphasized).toEqual(["£40.00"]);
  });

  it("is the item, not the total, when the title names the item too", async () => {
    const body = "Steel kettle 1.7L    £34.99\nDescaler    £12.85\nTOTAL    £47.84";

    const result = await answer("How much was the kettle?", {
      kind: "photo",
      title: "Kettle receipt",
      body,
    });

    expect(result.emphasized).toEqual(["£34.99"]);
  });

  it("is the stated cost in a letter that words the subject differently", async () => {
    const body = [
      "Year 2 will visit the castle on 5 June.",
      "The visit costs £9.50 per child.",
      "Children may bring £2 for the gift shop.",
    ].join("\n");

    const result = await answer("How much is the school trip?", {
      kind: "scan",
      title: "School",
      body,
    });

    expect(result.emphasized).toEqual(["£9.50"]);
  });

  it("is the total of a bill", async () => {
    const body = "Fresh water    £96.10\nSewerage    £118.35\nTotal due    £214.45";

    const result = await answer("How much was the water bill?", {
      kind: "scan",
      title: "Water bill",
      body,
    });

    expect(result.emphasized).toEqual(["£214.45"]);
  });
});

describe("the quoted passage", () => {
  it("is the one sentence that answers, joined across a line break", async () => {
    const quote = "The coach leaves from the main school\ngate at 8:30 am.";
    const body = `Year 3 will visit the museum next term. ${quote} We expect to be back by 3:15 pm. Please send a coat.`;

    const result = await answer("What time does the coach leave?", { kind: "scan", body });

    expect(result.answer).toBe("The coach leaves from the main school gate at 8:30 am. [1]");
    expect(result.sources).toMatchObject([{ start: body.indexOf(quote), quote }]);
  });

  it("is the whole list under a heading that repeats the question", async () => {
    const result = await answer("What's on the shopping list?", "Shopping list\nmilk\neggs\nbread");

    expect(result.answer).toBe("Shopping list; milk; eggs; bread [1]");
  });

  it("is a marked part of a sentence that exceeds 300 characters", async () => {
    const aside = "and we talked about this and that for a while, ".repeat(4);

    const result = await answer(
      "How much is the deposit?",
      `So I rang them, ${aside}the deposit is £250, ${aside}and that was all.`,
    );

    expect(result.answer).toMatch(/^….*the deposit is £250.*… \[1\]$/);
  });

  it("includes the reply to a question in a transcript", async () => {
    const body =
      "Thanks for coming. What should she practise at home? Long division, mainly. See you in May.";

    const result = await answer("What should she practise at home?", { kind: "meeting", body });

    expect(result.answer).toContain("Long division");
  });

  it("is the file name of a memory without text", async () => {
    const result = await answer("boiler warranty", {
      kind: "document",
      fileName: "boiler_warranty.pdf",
    });

    expect(result).toMatchObject({ answer: "boiler warranty [1]", sources: [{ quote: "" }] });
  });

  it("has no saved footnote mark that reads as a citation", async () => {
    const result = await answer("How much is the excess?", "The excess [2] is £150");

    expect(result).toMatchObject({ answer: "The excess (2) is £150 [1]", emphasized: ["£150"] });
  });

  it("is an exact range of any saved text", async () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        "The rent is £1,175",
        "rent",
        "due 3 May",
        ". ",
        ", ",
        "\n",
        "\t",
        " ",
        "12",
        "-\n",
      ),
      fc.string({ unit: "grapheme", maxLength: 5 }),
    );
    const property = fc.asyncProperty(
      fc.array(fragment, { minLength: 5, maxLength: 30 }),
      async (fragments) => {
        const body = fragments.join("");

        const { sources } = await answer("How much is the rent?", { kind: "scan", body });

        for (const { start, quote } of sources)
          expect(body.slice(start, start + quote.length)).toBe(quote);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe("a retrieved chunk that lacks the fact", () => {
  it.each([
    ["What is my passport number?", "Passport renewal is due in June"],
    ["What's the dentist's phone number?", "Dentist on 12 May at 3pm"],
    ["How much were the flights?", "Flights to Lisbon leave on 29 July"],
    ["When is Carl's swimming lesson?", "Ana's swimming lesson is on Monday at 4pm"],
  ])("gives no_sources for %j", async (question, note) => {
    expect(await answer(question, note)).toMatchObject({
      retrievedCount: 1,
      status: "no_sources",
      answer: null,
      sources: [],
    });
  });
});

describe("several sources", () => {
  it("leads with the newest and dates both when they disagree", async () => {
    const result = await answer(
      "When is the boiler service?",
      "Boiler service booked for 28 April",
      "boiler now 14 May",
    );

    expect(result.answer).toBe(
      "Latest (saved 2 Jan 2026): boiler now 14 May [1]\n\nEarlier (saved 1 Jan 2026): Boiler service booked for 28 April [2]",
    );
    expect(result.memoryIds).toEqual(["memory-2", "memory-1"]);
  });

  it("cites two that are about equally likely", async () => {
    const result = await answer("What does Mum like?", "Mum likes tulips", "Mum likes jazz");

    expect(result.memoryIds.sort()).toEqual(["memory-1", "memory-2"]);
  });

  it("cites one when they agree", async () => {
    const result = await answer("How much is the rent?", "The rent is £950", "Paid the rent, £950");

    expect(result.sources).toHaveLength(1);
  });

  it("does not treat a change for someone else as a disagreement", async () => {
    const result = await answer(
      "When is Ana's dentist appointment?",
      "Ana dentist 3 May",
      "Ben's dentist moved to 9 May",
    );

    expect(result.memoryIds).toEqual(["memory-1"]);
  });

  it.each([
    ["How much is the water bill and when is the gas bill due?", ["£84.20", "2 April"]],
    ["How much are the water and gas bills?", ["£84.20", "£61"]],
  ])("cites one for each part of %j", async (question, expectedValues) => {
    const result = await answer(
      question,
      "Water bill is £84.20, due 14 March",
      "Gas bill is £61, due 2 April",
    );

    expect(result).toMatchObject({
      emphasized: expectedValues,
      memoryIds: ["memory-1", "memory-2"],
    });
  });

  it("quotes a passage once when it answers both parts", async () => {
    const result = await answer(
      "When is the school trip and how much is it?",
      "The school trip costs 40 on Friday",
    );

    expect(result).toMatchObject({ emphasized: ["40", "Friday"], memoryIds: ["memory-1"] });
  });
});
