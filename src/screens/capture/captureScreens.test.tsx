import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { SAVE_FAILURE_MESSAGE } from "../../../domain/errors";
import { MAX_SCAN_PAGE_COUNT } from "../../../domain/limits";
import {
  createTestSession,
  renderScreen,
  type TestSession,
} from "../../../tests/component/renderScreen";
import { useAppLockStore } from "../../stores/appLockStore";
import { openCaptureSheet } from "../../stores/captureSheetStore";

let session: TestSession;
let navigation: Awaited<ReturnType<typeof renderScreen>>["navigation"];

beforeEach(async () => {
  session = await createTestSession();
  const { networkMonitor, fileStore } = session.services;
  networkMonitor.setOnline(false);
  // `fetch` is a stub under jest-expo, so these URIs carry their content.
  fileStore.getUri = async (path) => `data:,${await fileStore.readText(path)}`;
  fileStore.importFile = (uri, path) => fileStore.writeText(path, uri.replace("data:,", ""));
});

async function renderApp() {
  ({ navigation } = await renderScreen(session, "Main"));
}

async function pressEnabledButton(name: string) {
  await fireEventAsync.press(await screen.findByRole("button", { name, disabled: false }));
}

async function startCapture(kindLabel: string) {
  await renderApp();
  await act(async () => openCaptureSheet());
  await pressEnabledButton(kindLabel);
}

async function waitForRoute(name: string) {
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe(name));
}

/** Opens the review of images that were shared before launch. */
async function renderReview(pageContents: string[]) {
  const files = pageContents.map((content) => ({
    uri: `data:,${content}`,
    name: "",
    mime: "image/png",
  }));
  session.services.shareInbox.deliverShare({ text: "", files });
  await renderApp();
  await waitForRoute("PageReview");
}

async function saveMemory() {
  await pressEnabledButton("Save");
  await waitForRoute("MemoryDetail");
  const { memoryId } = navigation.getCurrentRoute()?.params as { memoryId: string };
  return act(async () => {
    const { memory } = (await session.library.memories.getMemoryContent(memoryId))!;
    const paths = await session.library.mediaCache.getOriginalPaths(memory);
    const fileContents = await Promise.all(paths.map(session.services.fileStore.readText));
    return { ...memory, fileContents };
  });
}

describe("camera", () => {
  it("saves pages in capture order, with Home beneath the new memory", async () => {
    await startCapture("Scan");
    await pressEnabledButton("Take picture");
    await pressEnabledButton("Take picture");
    expect(await screen.findByText("2 of 30")).toBeOnTheScreen();
    await pressEnabledButton("Done");

    expect(await saveMemory()).toMatchObject({
      kind: "scan",
      fileContents: ["picture-1", "picture-2"],
    });
    expect(navigation.getRootState()?.routes.map(({ name }) => name)).toEqual([
      "Main",
      "MemoryDetail",
    ]);
  });

  it("refuses page 31 with a message", async () => {
    const images = range(MAX_SCAN_PAGE_COUNT).map((index) => ({ uri: `data:,${index}` }));
    jest.spyOn(session.services.filePicker, "pickImages").mockResolvedValue(images);
    await startCapture("Scan");
    await pressEnabledButton("Choose from library");
    await screen.findByText("30 of 30");

    await pressEnabledButton("Take picture");

    expect(await screen.findByText(/A scan can have up to 30 pages\./)).toBeOnTheScreen();
    expect(screen.getByText("30 of 30")).toBeOnTheScreen();
  });

  it("offers the system settings and the library when the permission is denied", async () => {
    const { camera, filePicker } = session.services;
    jest.spyOn(camera, "hasPermission").mockResolvedValue(false);
    jest.spyOn(camera, "requestPermission").mockResolvedValue(false);
    jest.spyOn(filePicker, "pickImages").mockResolvedValue([{ uri: "data:,library" }]);
    const openAppSettings = jest.spyOn(session.services, "openAppSettings");
    await startCapture("Photo");

    await pressEnabledButton("Open settings");
    await pressEnabledButton("Choose from library");

    expect(openAppSettings).toHaveBeenCalled();
    expect(await saveMemory()).toMatchObject({ kind: "photo", fileContents: ["library"] });
  });
});

describe("review", () => {
  it("retakes the selected page", async () => {
    await renderReview(["a", "b", "c"]);

    await pressEnabledButton("Page 2");
    await pressEnabledButton("Retake");
    await pressEnabledButton("Take picture");

    expect((await saveMemory()).fileContents).toEqual(["a", "picture-1", "c"]);
  });

  it("adds a page at the end", async () => {
    await renderReview(["a", "b"]);

    await pressEnabledButton("Add pages");
    await pressEnabledButton("Take picture");
    await pressEnabledButton("Done");

    expect((await saveMemory()).fileContents).toEqual(["a", "b", "picture-1"]);
  });

  it("reorders pages without a gesture", async () => {
    await renderReview(["a", "b", "c"]);

    await pressEnabledButton("Reorder");
    await pressEnabledButton("Move page 3 up");
    await pressEnabledButton("Done");

    expect((await saveMemory()).fileContents).toEqual(["a", "c", "b"]);
  });

  it("restores only the last removed page on Undo", async () => {
    await renderReview(["a", "b", "c"]);

    await pressEnabledButton("Remove");
    await pressEnabledButton("Remove");
    await pressEnabledButton("Undo");

    expect((await saveMemory()).fileContents).toEqual(["b", "c"]);
  });

  it("crops the displayed top edge of a rotated page without a gesture", async () => {
    const transformImage = jest.spyOn(session.services.imageEditor, "transformImage");
    await renderReview(["a"]);

    for (const name of ["Rotate", "Crop", "Adjust with buttons", "Move top edge in", "Done"]) {
      await pressEnabledButton(name);
    }
    await saveMemory();

    const expectedRect = { originX: 36, originY: 0, width: 1764, height: 2400 };
    expect(transformImage).toHaveBeenCalledWith(expect.any(String), expectedRect, 90);
  });

  it("discards the scan only after confirmation", async () => {
    await renderReview(["a", "b"]);

    await pressEnabledButton("Back");
    await pressEnabledButton("Keep it");
    await pressEnabledButton("Back");
    await pressEnabledButton("Discard");

    await waitForRoute("Home");
    expect(screen.queryByText(/isn't saved yet/)).not.toBeOnTheScreen();
  });

  it("shows a failed save and saves on the next attempt", async () => {
    jest
      .spyOn(session.library.memories, "createMediaMemory")
      .mockRejectedValueOnce(new Error("ENOSPC"));
    await renderReview(["a", "b"]);

    await pressEnabledButton("Save");

    expect(await screen.findByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect((await saveMemory()).fileContents).toEqual(["a", "b"]);
  });
});

describe("document import", () => {
  it("saves the file with its name, title and area", async () => {
    const file = { uri: "data:,text", name: "Boiler.txt", mime: "" };
    jest.spyOn(session.services.filePicker, "pickDocument").mockResolvedValue(file);
    await startCapture("Document");

    await fireEventAsync.changeText(await screen.findByLabelText("Title"), " Boiler manual ");
    await pressEnabledButton("Money");

    expect(await saveMemory()).toMatchObject({
      kind: "document",
      fileName: "Boiler.txt",
      title: "Boiler manual",
      area: "money",
      fileContents: ["text"],
    });
  });

  it("names an unsupported type", async () => {
    const file = { uri: "data:,cells", name: "Budget.xlsx", mime: "" };
    jest.spyOn(session.services.filePicker, "pickDocument").mockResolvedValue(file);

    await startCapture("Document");

    expect(await screen.findByText(/can't read XLSX files/)).toBeOnTheScreen();
  });
});

describe("incoming share", () => {
  it("opens shared text in the note editor once the app is unlocked", async () => {
    await renderApp();
    await act(async () => useAppLockStore.setState({ isLocked: true }));
    await act(async () =>
      session.services.shareInbox.deliverShare({ text: "Gate code 4471", files: [] }),
    );
    const lockedRouteName = navigation.getCurrentRoute()?.name;

    await act(async () => useAppLockStore.setState({ isLocked: false }));

    expect(lockedRouteName).toBe("Home");
    expect(await screen.findByDisplayValue("Gate code 4471")).toBeOnTheScreen();
    expect(await session.services.shareInbox.readShare()).toBeNull();
  });
});
