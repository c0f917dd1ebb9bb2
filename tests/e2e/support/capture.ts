import type { FileChooser, Page } from "@playwright/test";

import { getButton } from "./app";

export function buildSeedFilePath(fileName: string) {
  return `dev/seed/files/${fileName}`;
}

/** Answers the file picker that `openPicker` opens. */
export async function chooseFiles(
  page: Page,
  files: Parameters<FileChooser["setFiles"]>[0],
  openPicker: () => Promise<void>,
) {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), openPicker()]);
  await fileChooser.setFiles(files);
}

/** Starts on the camera. */
export async function chooseLibraryImages(page: Page, seedFileNames: string[]) {
  await chooseFiles(page, seedFileNames.map(buildSeedFilePath), () =>
    getButton(page, "Choose from library").click(),
  );
}

/** `handleName` is an edge, such as "top", or a corner, such as "top-left". */
export async function dragCropHandle(
  page: Page,
  handleName: string,
  deltaX: number,
  deltaY: number,
) {
  const handle = page.getByTestId(`crop-${handleName}`);
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 10 });
  await page.mouse.up();
}
