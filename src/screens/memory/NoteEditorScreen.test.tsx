import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  createTestSession,
  pressButton,
  renderScreen,
} from "../../../tests/component/renderScreen";

async function typeBody(body: string) {
  fireEvent.changeText(await screen.findByLabelText("Note"), body);
}

it("refuses to save a note whose body is only whitespace", async () => {
  await renderScreen(await createTestSession(), "NoteEditor");

  await typeBody("  \n ");
  await pressButton("Save");

  expect(await screen.findByText("Write something before saving.")).toBeOnTheScreen();
});

it("restores an unsaved draft after the app is killed", async () => {
  const session = await createTestSession();
  await renderScreen(session, "NoteEditor");
  await typeBody("The gate code is 4471");
  await screen.unmountAsync();

  await renderScreen(session, "Main");
  await pressButton("Continue");

  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("The gate code is 4471");
});

it("keeps the text and shows an error when the save fails", async () => {
  const session = await createTestSession();
  jest.spyOn(session.library.memories, "createNote").mockRejectedValue(new Error("ENOSPC"));
  await renderScreen(session, "NoteEditor");

  await typeBody("The gate code is 4471");
  await pressButton("Save");

  expect(await screen.findByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("The gate code is 4471");
});

it("asks before leaving with unsaved text", async () => {
  const { navigation } = await renderScreen(await createTestSession(), "NoteEditor");
  await typeBody("The gate code is 4471");

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(navigation.getCurrentRoute()?.name).toBe("NoteEditor");
});

it("saves an edit as a new note when the original was deleted meanwhile", async () => {
  const session = await createTestSession();
  const { memories, memoryIndex } = session.library;
  await memories.createNote({ id: "note-1", title: "Gate", area: "home", body: "Code 4471" });
  await renderScreen(session, "NoteEditor", { memoryId: "note-1" });
  await typeBody("Code 9902");
  await act(() => memories.deleteMemory("note-1"));

  await pressButton("Save");

  await screen.findByRole("button", { name: "More actions" });
  expect(await memoryIndex.listMemories({ area: null, offset: 0, limit: 9 })).toMatchObject([
    { title: "Gate", preview: "Code 9902" },
  ]);
});

it("opens the editor once an unreadable draft is discarded", async () => {
  const session = await createTestSession();
  await session.services.keyValueStore.setItem(`users/${session.userId}/note-drafts/new`, "{");
  await renderScreen(session, "NoteEditor");

  await pressButton("Discard the unreadable draft");

  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("");
});
