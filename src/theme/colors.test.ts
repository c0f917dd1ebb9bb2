import { expect, it, vi } from "vitest";

import { darkColors, lightColors } from "./colors";

vi.mock("react-native", () => ({}));

const TEXT_TOKENS = ["text", "mutedText", "gold", "link", "danger"];
const BACKGROUND_TOKENS = ["page", "card", "tile", "selected", "dangerFill", "moneyTint"];
const COLOR_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => BACKGROUND_TOKENS.map((background) => [text, background])),
  ["text", "highlight"],
  ["onPrimary", "primary"],
  ["onPrimary", "activeHighlight"],
];

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ["light", lightColors],
  ["dark", darkColors],
])("gives text a contrast of 4.5 in the %s theme", (_, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    (pair) => computeContrast(pair.map((token) => colors[token])) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
