import { mkdir } from "node:fs/promises";

import { expect, type Page } from "@playwright/test";
import sharp from "sharp";

const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 393, height: 852 },
  tabletPortrait: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
};

// A spinner or a waveform never settles.
const MAX_FRAME_COUNT = 8;

export async function setDisplay(
  page: Page,
  viewportName: keyof typeof VIEWPORTS,
  colorScheme: "light" | "dark" = "light",
) {
  await page.setViewportSize(VIEWPORTS[viewportName]);
  await page.emulateMedia({ colorScheme });
}

/** Writes screenshots/NAME.png once images have loaded and two consecutive frames are equal. */
export async function saveScreenshot(page: Page, name: string) {
  await expect(
    page.getByLabel("Preparing picture").or(page.getByText("Opening the page")),
  ).toHaveCount(0);
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  await mkdir("screenshots", { recursive: true });
  await sharp(frame).png({ palette: true, dither: 0, effort: 4 }).toFile(`screenshots/${name}.png`);
}
