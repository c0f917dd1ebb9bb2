import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { delay } from "es-toolkit";

import { buildMemory } from "../../../dev/fakes/buildMemory";
import { buildNoteText } from "../../../domain/memoryText";
import {
  createTestSession,
  pressButton,
  renderScreen,
  setWindowWidth,
} from "../../../tests/component/renderScreen";

async function renderSearch(query?: string) {
  const session = await createTestSession();
  session.services.networkMonitor.setOnline(false);
  const { memories } = session.library;
  await memories.createNote({
    id: "m1",
    title: "Travel",
    area: "family",
    body: "Passport renewal",
  });
  await memories.createNote({ id: "m2", title: "Chemist", area: "health", body: "Amoxicillin" });
  const { navigation } = await renderScreen(session, "Search", query ? { query } : undefined);
  return { ...session, navigation };
}

function typeQuery(query: string) {
  return fireEventAsync.changeText(screen.getByRole("searchbox"), query);
}

it("lists highlighted results with their count while the user types", async () => {
  await renderSearch();

  await typeQuery("pass");

  expect(await screen.findByText("1 result")).toBeOnTheScreen();
  expect(screen.getByTestId("highlight")).toHaveTextContent("Passport");
});

it("loads the next page at the end of the list", async () => {
  const { memoryIndex } = (await renderSearch("receipt")).library;
  const receipts = Array.from({ length: 21 }, (_, index) => ({
    memory: buildMemory({ id: `r${index}`, title: `Shop ${index}`, createdAt: index }),
    memoryText: buildNoteText("receipt"),
  }));
  await act(() => memoryIndex.upsertMemories(receipts));
  await screen.findByText("21 results");

  await fireEventAsync.scroll(screen.getByTestId("search-results"), {
    nativeEvent: {
      contentOffset: { x: 0, y: 1_900 },
      contentSize: { width: 400, height: 2_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  expect(await screen.findByText("Shop 0")).toBeOnTheScreen();
});

it("names a corrected query and opens the result with it", async () => {
  const { navigation } = await renderSearch("amoxicilin");
  await screen.findByText("Showing results for amoxicillin");

  await pressButton(/Chemist/);

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.params).toEqual({
      memoryId: "m2",
      searchQuery: "amoxicillin",
    }),
  );
});

it("opens a result beside the list on a tablet", async () => {
  setWindowWidth(1024);
  await renderSearch("passport");

  await pressButton(/Travel/);

  expect(await screen.findByRole("button", { name: "More actions" })).toBeOnTheScreen();
  expect(screen.getByText("1 result")).toBeOnTheScreen();
});

it("offers to clear an area filter that leaves no results", async () => {
  await renderSearch("passport");
  await pressButton("Work");

  await pressButton("Search all areas");

  expect(await screen.findByText("1 result")).toBeOnTheScreen();
});

it("passes a query with no results to Ask", async () => {
  await renderSearch("when is the dentist");

  await pressButton("Ask instead");

  expect(await screen.findByLabelText("Your question")).toHaveDisplayValue("when is the dentist");
});

it("does not replace newer results with those of a slower, earlier query", async () => {
  const { memoryIndex } = (await renderSearch()).library;
  let resolveEarlierQuery;
  jest
    .spyOn(memoryIndex, "searchMemories")
    .mockReturnValueOnce(new Promise((resolve) => (resolveEarlierQuery = resolve)));
  await typeQuery("x");
  await typeQuery("passport");
  await screen.findByText("1 result");

  await act(async () => {
    resolveEarlierQuery({ hits: [], totalCount: 0, correctedQuery: null });
    // TanStack Query notifies its observers in the next task.
    await delay(0);
    await delay(0);
  });

  expect(screen.getByText("1 result")).toBeOnTheScreen();
});

it("removes a result when its memory is deleted", async () => {
  const { library } = await renderSearch("passport");
  await screen.findByText("1 result");

  await act(() => library.memories.deleteMemory("m1"));

  expect(await screen.findByText("No results")).toBeOnTheScreen();
});

it("repeats a submitted search from the recent searches", async () => {
  await renderSearch("passport");
  await fireEventAsync(screen.getByRole("searchbox"), "submitEditing");
  await pressButton("Clear search");

  await pressButton("passport");

  expect(await screen.findByText("1 result")).toBeOnTheScreen();
});

it("removes a recent search", async () => {
  await renderSearch("passport");
  await fireEventAsync(screen.getByRole("searchbox"), "submitEditing");
  await pressButton("Clear search");

  await pressButton("Remove passport from recent searches");

  expect(await screen.findByText("Find anything you've saved")).toBeOnTheScreen();
});

it("retries a search that failed", async () => {
  const { memoryIndex } = (await renderSearch()).library;
  jest.spyOn(memoryIndex, "searchMemories").mockRejectedValueOnce(new Error("disk I/O error"));
  await typeQuery("passport");

  await pressButton("Try again");

  expect(await screen.findByText("1 result")).toBeOnTheScreen();
});
