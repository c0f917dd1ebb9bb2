import { createCanvas, GlobalFonts } from "@napi-rs/canvas";

type PrintedLine = { text: string; x: number; y: number };

const FONT_FAMILY = "Fixture Sans";
const LINE_PITCH = 44;

// The font comes from a package, because the test machine may have none installed.
GlobalFonts.registerFromPath(
  require.resolve("pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf"),
  FONT_FAMILY,
);

/** Stacks `texts` downward from the left middle of the first line. An empty text leaves a gap. */
export function stackLines(texts: string[], { x = 60, y = 80 } = {}): PrintedLine[] {
  return texts.map((text, index) => ({ text, x, y: y + index * LINE_PITCH }));
}

/** Returns a PNG of dark print on off-white paper. */
export function renderPage(lines: PrintedLine[], { width = 600, height = 300 } = {}): Buffer {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext("2d");
  context.fillStyle = "#f2efe8";
  context.fillRect(0, 0, width, height);
  context.fillStyle = "#222";
  context.font = `28px "${FONT_FAMILY}"`;
  context.textBaseline = "middle";
  for (const { text, x, y } of lines) context.fillText(text, x, y);
  return canvas.toBuffer("image/png");
}
