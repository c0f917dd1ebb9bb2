import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { saveMediaMemory, saveReadyNote } from "../../../tests/component/memories";
import {
  createTestSession,
  pressButton,
  renderScreen,
} from "../../../tests/component/renderScreen";
import { setAppLocked } from "../../stores/appLockStore";

const SCAN = { kind: "scan", mime: "image/jpeg" };
const DOCUMENT = { kind: "document", mime: "application/pdf", fileName: "Policy.pdf" };
const MEETING = { kind: "meeting", mime: "audio/mp4", durationSec: 900 };

async function renderProcessedMemory(fields, sections, target = {}) {
  const session = await createTestSession();
  await saveMediaMemory(session, fields, fields === SCAN ? sections.length : 1);
  await session.services.remoteDatabase.completeProcessing("memory-1", sections);
  await renderScreen(session, "MemoryDetail", { memoryId: "memory-1", ...target });
  return session;
}

async function selectText(start: number, end: number) {
  // fireEvent skips a read-only TextInput, which on iOS does report its selection.
  const { onSelectionChange } = (await screen.findByTestId("selectable-text")).props;
  act(() => onSelectionChange({ nativeEvent: { selection: { start, end } } }));
}

describe("a scan", () => {
  const PAGES = [
    { text: "Dear parents", pageIndex: 0 },
    { text: "Give 15 ml of syrup", pageIndex: 1 },
    { text: "Keep the syrup cold", pageIndex: 2 },
  ];

  it("opens at the page of the first search match", async () => {
    await renderProcessedMemory(SCAN, PAGES, { searchQuery: "syrup" });

    expect(await screen.findByText("Page 2 of 3")).toBeOnTheScreen();
  });

  it("turns to the page of the next match", async () => {
    await renderProcessedMemory(SCAN, PAGES, { searchQuery: "syrup" });

    await pressButton("Next match");

    expect(screen.getByText("Page 3 of 3")).toBeOnTheScreen();
  });

  it("drops the selection when its page is turned", async () => {
    await renderProcessedMemory(SCAN, PAGES);
    await selectText(0, 4);

    await pressButton("Next page");

    expect(screen.queryByText("Make task from selection")).toBeNull();
  });

  it("saves a correction to the page that is open", async () => {
    const { library } = await renderProcessedMemory(SCAN, PAGES, { searchQuery: "syrup" });

    await pressButton("Correct the text");
    fireEvent.changeText(await screen.findByLabelText("Text · Page 2"), "Give 1.5 ml of syrup");
    await pressButton("Save");

    await screen.findByText(/Corrected/);
    const { memoryText } = await library.memories.getMemoryContent("memory-1");
    expect(memoryText.text).toBe("Dear parents\n\nGive 1.5 ml of syrup\n\nKeep the syrup cold");
  });

  it("suggests retaking an unclear page", async () => {
    await renderProcessedMemory(SCAN, [{ text: "", pageIndex: 0, isUnclear: true }]);

    expect(await screen.findByText(/Retake it/)).toBeOnTheScreen();
  });

  it("says offline that its text will be read later", async () => {
    const session = await createTestSession();
    session.services.networkMonitor.setOnline(false);
    await saveMediaMemory(session, SCAN);

    await renderScreen(session, "MemoryDetail", { memoryId: "memory-1" });

    expect(await screen.findByText(/text will be read when you're back online/)).toBeOnTheScreen();
  });
});

describe("a recording", () => {
  const PARAGRAPHS = [
    { text: "Good morning.", startSec: 0 },
    { text: "We must call the plumber.", startSec: 760 },
  ];

  it("opens a cited passage with the player at its second", async () => {
    await renderProcessedMemory(MEETING, PARAGRAPHS, {
      passage: { start: 15, quote: "We must call" },
    });

    await waitFor(() => expect(screen.getByTestId("playback-position")).toHaveTextContent("12:40"));
  });

  it("plays from a paragraph when its time is pressed", async () => {
    await renderProcessedMemory(MEETING, PARAGRAPHS);
    await screen.findByRole("button", { name: "Play", disabled: false });

    await pressButton("Play from 12:40");

    expect(screen.getByTestId("playback-position")).toHaveTextContent("12:40");
    expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
  });

  it("pauses when the app locks", async () => {
    await renderProcessedMemory(MEETING, PARAGRAPHS);
    fireEvent.press(await screen.findByRole("button", { name: "Play", disabled: false }));

    await act(async () => setAppLocked(true));

    expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
  });

  it("seeks when a screen reader adjusts the scrubber", async () => {
    await renderProcessedMemory(MEETING, PARAGRAPHS);
    await screen.findByRole("button", { name: "Play", disabled: false });

    fireEvent(screen.getByLabelText("Playback position"), "valueChange", 90);

    expect(screen.getByTestId("playback-position")).toHaveTextContent("1:30");
  });

  it("makes a task from the system's text selection", async () => {
    await renderProcessedMemory(MEETING, PARAGRAPHS.slice(1));

    await selectText(8, 24);
    await pressButton("Make task from selection");

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("call the plumber");
  });

  it("says when it has no speech", async () => {
    await renderProcessedMemory(MEETING, []);

    expect(await screen.findByText("No speech found")).toBeOnTheScreen();
  });
});

describe("a failed document", () => {
  async function renderFailedDocument(failedStep) {
    const session = await createTestSession();
    await saveMediaMemory(session, DOCUMENT);
    await session.services.remoteDatabase.failProcessing(
      "memory-1",
      "It has a password.",
      failedStep,
    );
    await renderScreen(session, "MemoryDetail", { memoryId: "memory-1" });
    await screen.findByText(/It has a password/);
    return session;
  }

  it("offers no Retry that cannot succeed", async () => {
    await renderFailedDocument(null);

    expect(screen.queryByText("Retry")).toBeNull();
  });

  it("processes again on Retry", async () => {
    await renderFailedDocument("extract");

    await pressButton("Retry");

    expect(await screen.findByText("Processing")).toBeOnTheScreen();
  });

  it("still shares its original under its own name", async () => {
    const { services } = await renderFailedDocument(null);
    const shareFile = jest.spyOn(services.shareSheet, "shareFile");

    await pressButton("More actions");
    await pressButton("Share the original");

    await waitFor(() => expect(shareFile.mock.calls).toMatchObject([[{ name: "Policy.pdf" }]]));
  });
});

describe("a note", () => {
  async function renderNote(body, target = {}) {
    const session = await createTestSession();
    await saveReadyNote(session, "note-1", body);
    await renderScreen(session, "MemoryDetail", { memoryId: "note-1", ...target });
  }

  it("marks nothing when the cited words were edited", async () => {
    await renderNote("The trip costs 45", { passage: { start: 0, quote: "The trip costs 40" } });

    expect(await screen.findByText(/has changed since the answer/)).toBeOnTheScreen();
    expect(screen.queryByTestId("highlight")).toBeNull();
  });

  it("is hidden from screen readers while its menu is open", async () => {
    await renderNote("Buy stamps");

    await pressButton("More actions");

    await screen.findByRole("button", { name: "Copy the text" });
    expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
  });

  it("shows at most five suggestions", async () => {
    await renderNote(
      ["tea", "jam", "oats", "rice", "milk", "eggs"].map((item) => `Buy ${item}`).join("\n"),
    );

    expect(await screen.findAllByLabelText(/^Make a task: /)).toHaveLength(5);
  });

  it("removes a dismissed suggestion", async () => {
    await renderNote("Buy stamps");

    await pressButton("Dismiss: Buy stamps");

    await waitFor(() => expect(screen.queryByText("Suggested tasks")).toBeNull());
  });
});
