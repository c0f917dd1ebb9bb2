import { describe, expect, it } from "vitest";

import { arrangeLines } from "./arrangeLines";
import { rotatePoint, type Point } from "./geometry";
import type { RecognizedLine } from "./lineBox";

const LINE_HEIGHT = 20;

function buildLines(texts: string[], { left = 0, firstRow = 0, width = 300 } = {}) {
  return texts.map((text, index): RecognizedLine => {
    const y = (firstRow + index) * LINE_HEIGHT;
    const centerline = [left, left + width].map((x) => ({ x, y }));
    return { text, confidence: 1, region: { centerline, height: LINE_HEIGHT } };
  });
}

function buildProse(name: string, lineCount = 4) {
  return Array.from({ length: lineCount }, (_, index) => `Line ${index} of the ${name} column.`);
}

function transformLines(lines: RecognizedLine[], transformPoint: (point: Point) => Point) {
  return lines.map(({ region, ...line }) => ({
    ...line,
    region: { ...region, centerline: region.centerline.map(transformPoint) },
  }));
}

function arrangeTexts(lines: RecognizedLine[]) {
  return arrangeLines(lines.toReversed()).map((paragraph) =>
    paragraph.map((row) => row.map(({ text }) => text).join(" ")),
  );
}

describe("arrangeLines", () => {
  const [first, second, third] = [buildProse("first"), buildProse("second"), buildProse("third")];

  it("starts a paragraph after a wider gap", () => {
    const lines = [...buildLines(first), ...buildLines(second, { firstRow: 5 })];

    expect(arrangeTexts(lines)).toEqual([first, second]);
  });

  it("joins the lines of a wrapped sentence", () => {
    const lines = buildLines(["The coach leaves the gate on", "27 March.", "Bring a coat."]);

    expect(arrangeTexts(lines)).toEqual([
      ["The coach leaves the gate on 27 March.", "Bring a coat."],
    ]);
  });

  it("reads three columns between a heading and a footer", () => {
    const lines = [
      ...buildLines(["Heading"], { firstRow: -1, width: 980 }),
      ...buildLines(first),
      ...buildLines(second, { left: 340, firstRow: 0.5 }),
      ...buildLines(third, { left: 680 }),
      ...buildLines(["Footer"], { firstRow: 5, width: 980 }),
    ];

    expect(arrangeTexts(lines)).toEqual([["Heading"], first, second, third, ["Footer"]]);
  });

  it("follows a gutter that leans with perspective", () => {
    const [left, right] = [buildProse("left", 40), buildProse("right", 40)];
    const lines = [...buildLines(left), ...buildLines(right, { left: 330 })];

    const leaningLines = transformLines(lines, ({ x, y }) => ({ x: x + 0.08 * y, y }));

    expect(arrangeTexts(leaningLines)).toEqual([left, right]);
  });

  it.each([0, 0.3, Math.PI / 2, Math.PI])("reads a receipt by rows at angle %d", (angle) => {
    const lines = [
      ...buildLines(["Semi skimmed milk", "Free range eggs", "Wholemeal sliced loaf"]),
      ...buildLines(["1.20", "2.85", "1.45"], { left: 500, width: 50 }),
    ];

    expect(arrangeTexts(transformLines(lines, (point) => rotatePoint(point, angle)))).toEqual([
      ["Semi skimmed milk 1.20", "Free range eggs 2.85", "Wholemeal sliced loaf 1.45"],
    ]);
  });

  it("keeps a form's labels beside their values", () => {
    const lines = [
      ...buildLines(["Name of child:", "Reason for absence:", "Date of return:"]),
      ...buildLines(["Ada May Okafor", "Visit to the dentist", "Third of May"], { left: 340 }),
    ];

    expect(arrangeTexts(lines).flat()).toContain("Reason for absence: Visit to the dentist");
  });

  it("puts a sideways margin note after the main text", () => {
    const note = transformLines(buildLines(["Copy"], { width: 60 }), ({ x, y }) => ({
      x: y - 40,
      y: x,
    }));

    expect(arrangeTexts([...note, ...buildLines(first)])).toEqual([first, ["Copy"]]);
  });
});
