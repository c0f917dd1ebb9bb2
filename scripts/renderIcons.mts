// Draws the app icon, adaptive icon, notification icon and splash image from the logo.
import sharp from "sharp";

import { LOGO_SHAPES } from "../src/theme/logo";

type IconOptions = { fileName: string; sizePixels: number; logoScale: number; content: string };

const IVORY = "#F6F1E9";
// Android tints these icons, so only their alpha counts: outlines and stitches become holes.
const SILHOUETTE = `
  <mask id="logo">${LOGO_SHAPES.replace(/fill="#\w+"/g, 'fill="#fff"').replace(/stroke="#\w+"/g, 'stroke="#000"')}</mask>
  <rect width="120" height="120" fill="#fff" mask="url(#logo)"/>`;

async function renderIcon(
  { fileName, sizePixels, logoScale, content }: IconOptions,
  background?: string,
): Promise<void> {
  const viewSize = 120 / logoScale;
  const origin = (120 - viewSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
    viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${content}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(`assets/${fileName}`);
}

await renderIcon(
  { fileName: "icon.png", sizePixels: 1024, logoScale: 0.86, content: LOGO_SHAPES },
  IVORY,
);
await renderIcon({
  fileName: "adaptive-icon.png",
  sizePixels: 1024,
  logoScale: 0.58,
  content: LOGO_SHAPES,
});
await renderIcon({
  fileName: "adaptive-icon-monochrome.png",
  sizePixels: 1024,
  logoScale: 0.58,
  content: SILHOUETTE,
});
await renderIcon({
  fileName: "notification-icon.png",
  sizePixels: 96,
  logoScale: 1.1,
  content: SILHOUETTE,
});
await renderIcon({
  fileName: "splash-icon.png",
  sizePixels: 1024,
  logoScale: 0.9,
  content: LOGO_SHAPES,
});
