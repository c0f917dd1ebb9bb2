import { act, fireEvent, screen } from "@testing-library/react-native";

import { saveReadyNote } from "../../../tests/component/memories";
import {
  createTestSession,
  pressButton,
  renderScreen,
  TEST_USER_ID,
} from "../../../tests/component/renderScreen";

function buildSource(memoryId, quote) {
  return { memoryId, quote, start: 0, pageIndex: null, startSec: null, isDeleted: false };
}

async function answerRequest(_name, { questionId, text }) {
  return {
    id: questionId,
    userId: TEST_USER_ID,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    deletedAt: null,
    text,
    status: "answered",
    answer: "The trip costs 40 [1]\n\nThe coach leaves at 8 [2]",
    emphasisRanges: [],
    sourceChunkIds: ["chunk-1", "chunk-2"],
    sources: [
      buildSource("trip", "The trip costs 40"),
      buildSource("coach", "The coach leaves at 8"),
    ],
  };
}

async function renderAsk() {
  const session = await createTestSession();
  const callFunction = jest
    .spyOn(session.services.functionsClient, "callFunction")
    .mockImplementation(answerRequest);
  await saveReadyNote(session, "trip", "The trip costs 40");
  await saveReadyNote(session, "coach", "The coach leaves at 8");
  const { navigation } = await renderScreen(session, "Main", { screen: "Ask" });
  await screen.findByText("What would you like to know?");
  return { ...session, callFunction, navigation };
}

async function submitQuestion(text = "How much is the school trip?") {
  fireEvent.changeText(screen.getByLabelText("Your question"), text);
  await pressButton("Send question");
}

it("opens each chip at its own passage", async () => {
  const { navigation } = await renderAsk();
  await submitQuestion();

  await pressButton(/^Source 2/);

  expect(navigation.getCurrentRoute().params).toEqual({
    memoryId: "coach",
    passage: { start: 0, quote: "The coach leaves at 8" },
  });
});

it("sends the previous question's id with a follow-up", async () => {
  const { callFunction } = await renderAsk();
  await submitQuestion();
  await screen.findByTestId("answer");

  await submitQuestion("And when is it due?");

  const [[, firstRequest], [, secondRequest]] = callFunction.mock.calls;
  expect(secondRequest.previousQuestionId).toBe(firstRequest.questionId);
});

it("answers a failed question on Retry", async () => {
  const { callFunction } = await renderAsk();
  callFunction.mockRejectedValueOnce(new Error("internal"));
  await submitQuestion();

  await pressButton("Retry");

  expect(await screen.findByTestId("answer")).toHaveTextContent(/costs 40/);
});

it("searches the question's key words instead of sending it offline", async () => {
  const { services, callFunction, navigation } = await renderAsk();
  await act(async () => services.networkMonitor.setOnline(false));
  await submitQuestion();
  expect(screen.getByText("Ask needs a connection; search works offline")).toBeOnTheScreen();

  await pressButton("Search");

  expect(navigation.getCurrentRoute().params).toEqual({ query: "school trip" });
  expect(callFunction).not.toHaveBeenCalled();
});

it("refuses a question over 1,000 characters without a request", async () => {
  const { callFunction } = await renderAsk();

  await submitQuestion("a".repeat(1_001));

  expect(screen.getByText("A question can be up to 1,000 characters.")).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
});

it("says that an item still processing is left out", async () => {
  const { library } = await renderAsk();

  await act(() =>
    library.memories.createNote({ id: "new", title: null, area: "none", body: "Later" }),
  );

  expect(await screen.findByText("Answers leave out 1 item still processing.")).toBeOnTheScreen();
});

it("marks the chip of a deleted memory", async () => {
  const { library } = await renderAsk();
  await submitQuestion();

  await act(() => library.memories.deleteMemory("coach"));

  expect(await screen.findByText("This source was deleted")).toBeOnTheScreen();
});

it("clears the history", async () => {
  const { library } = await renderAsk();
  await submitQuestion();
  await screen.findByTestId("answer");

  await pressButton("Clear");
  await pressButton("Clear all");

  await screen.findByText("What would you like to know?");
  expect(await library.questions.listRecords()).toEqual([]);
});
