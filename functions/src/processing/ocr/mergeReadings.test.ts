import { describe, expect, it } from "vitest";

import { mergeReadings } from "./mergeReadings";
import { joinWords } from "./word";

function buildWords(text: string, confidence: number) {
  return (text.match(/\S+/g) ?? []).map((word) => ({ text: word, confidence, left: 0, right: 0 }));
}

function mergeTexts(paddleText: string, tesseractText: string) {
  return joinWords(mergeReadings(buildWords(paddleText, 0.9), buildWords(tesseractText, 0.93)));
}

describe("mergeReadings", () => {
  it("prefers an English word from either engine", () => {
    expect(mergeTexts("Raunding butter", "Rounding eutter")).toBe("Rounding butter");
  });

  it("restores a letter that PP-OCR omitted from a name", () => {
    expect(mergeTexts("Dear Kowalsk", "Dear Kowalski")).toBe("Dear Kowalski");
  });

  it("keeps PP-OCR's digits when the engines disagree", () => {
    expect(mergeTexts("Total 10.00", "Total 19.00")).toBe("Total 10.00");
  });

  it("keeps a decimal point that Tesseract missed", () => {
    expect(mergeTexts("Dose 1.5ml", "Dose 15 ml")).toBe("Dose 1.5ml");
  });

  it("adds the spaces that only Tesseract saw", () => {
    expect(mergeTexts("Paid,with thanks", "Paid, with thanks")).toBe("Paid, with thanks");
  });

  it("keeps PP-OCR's reading when Tesseract has none", () => {
    expect(mergeTexts("Table 4", "")).toBe("Table 4");
  });

  it.each([
    ["Fee 40", "Fee £40", "Fee £40"],
    ["Fee f40", "Fee £40", "Fee £40"],
    ["-7.99", "-£7.99", "-£7.99"],
    ["18,50", "18,50 €", "18,50 €"],
    ["1,250.00", "€1.250.00", "€1,250.00"],
    ["5-5", "£5-£5", "£5-£5"],
    ["$4.97", "£4.97", "$4.97"],
    ["64.97", "£4.97", "64.97"],
  ])("merges the amounts %s and %s into %s", (paddleText, tesseractText, expected) => {
    expect(mergeTexts(paddleText, tesseractText)).toBe(expected);
  });
});
