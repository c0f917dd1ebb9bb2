import { describe, expect, it } from "vitest";

import { decodeWords } from "./decodeWords";
import { joinWords } from "./word";

type Step = Record<string, number>;

const ALPHABET = ["", ..."abcdefghijklmnopqrstuvwxyzBDFOS0123456789.,口", " "];
const BLANK_STEP = { "": 1 };

/** A string stands for certain characters, each followed by a blank step. */
function decodeText(...parts: (string | Step)[]) {
  const steps = parts.flatMap((part): Step[] =>
    typeof part === "string" ? [...part].flatMap((text) => [{ [text]: 1 }, BLANK_STEP]) : [part],
  );
  const probabilities = steps.flatMap((step) => ALPHABET.map((text) => step[text] ?? 0));
  return joinWords(decodeWords(Float32Array.from(probabilities), ALPHABET, 100));
}

function buildSpaceStep(probability: number) {
  return { " ": probability, "": 1 - probability };
}

describe("decodeWords", () => {
  it("collapses a repeated step but keeps a doubled letter", () => {
    expect(decodeText({ b: 1 }, "book")).toBe("book");
  });

  it("ignores characters of other scripts", () => {
    expect(decodeText("口paid")).toBe("paid");
  });

  it("accepts a faint space between two English words", () => {
    expect(decodeText("direct", buildSpaceStep(0.04), "account")).toBe("direct account");
  });

  it("rejects a doubtful space inside an English word", () => {
    expect(decodeText("tha", buildSpaceStep(0.6), "nk")).toBe("thank");
  });

  it("takes the second most probable letter when it makes an English word", () => {
    expect(decodeText("am", { a: 0.7, o: 0.3 }, "unt")).toBe("amount");
  });

  it("keeps an unknown word that was read clearly", () => {
    expect(decodeText("amaunt")).toBe("amaunt");
  });

  it.each([
    ["F00DS", "FOODS"],
    ["475OO", "47500"],
    ["100k", "100k"],
    ["B10", "B10"],
    ["12oz", "12oz"],
  ])("resolves the lookalikes in %s as %s", (text, expected) => {
    expect(decodeText(text)).toBe(expected);
  });

  it("restores the space after a comma between words only", () => {
    expect(decodeText("coach,entry 1,250")).toBe("coach, entry 1,250");
  });

  it("keeps an amount whole across its decimal point", () => {
    expect(decodeText("5.", buildSpaceStep(0.9), "45")).toBe("5.45");
  });

  it("keeps the space between a sentence's last number and the next one's first", () => {
    expect(decodeText("in 2019. 25 people")).toBe("in 2019. 25 people");
  });

  it("separates a quantity from a price at a wide gap", () => {
    expect(decodeText("1", BLANK_STEP, BLANK_STEP, BLANK_STEP, "55.90")).toBe("1 55.90");
  });
});
