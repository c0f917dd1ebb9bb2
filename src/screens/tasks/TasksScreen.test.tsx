import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  createTestSession,
  pressButton,
  renderScreen,
  setWindowWidth,
} from "../../../tests/component/renderScreen";
import { planReminders } from "../../services/reminders/planReminders";
import { createTask } from "../../services/tasks/taskActions";
import { EMPTY_TASK_VALUES } from "../../services/tasks/taskForm";
import { useAppLockStore } from "../../stores/appLockStore";

const TITLE = "Call the plumber";

async function createSessionWithTask() {
  const session = await createTestSession();
  await createTask(session.library.tasks, "task-1", { ...EMPTY_TASK_VALUES, title: TITLE });
  return session;
}

function expectStoredTask({ library }, fields) {
  return waitFor(async () => expect(await library.tasks.getRecord("task-1")).toMatchObject(fields));
}

it("reopens a ticked task on Undo", async () => {
  const session = await createSessionWithTask();
  await renderScreen(session, "Main", { screen: "Tasks" });
  fireEvent.press(await screen.findByLabelText(TITLE));
  await screen.findByText("Done · 1");

  await pressButton("Undo");

  expect(await screen.findByText("No date · 1")).toBeOnTheScreen();
});

it("saves the task and shows a banner when notifications are denied", async () => {
  const session = await createSessionWithTask();
  session.services.pushGateway.setPermission("denied");
  await renderScreen(session, "Main", { screen: "Tasks" });
  await pressButton(TITLE);

  for (const label of ["Tomorrow", "At the time", "Save"]) await pressButton(label);

  await screen.findByText("Upcoming · 1");
  expect(screen.getByText(/Reminders are off on this device/)).toBeOnTheScreen();
});

it("asks for permission and schedules when the first reminder is saved", async () => {
  const session = await createSessionWithTask();
  await renderScreen(session, "TaskEditor", { taskId: "task-1" });

  for (const label of ["Tomorrow", "At the time", "Save"]) await pressButton(label);

  await waitFor(() =>
    expect(session.services.pushGateway.getScheduledReminders()).toMatchObject([{ title: TITLE }]),
  );
});

it("asks for a new time when the reminder would be in the past", async () => {
  await renderScreen(await createSessionWithTask(), "TaskEditor", { taskId: "task-1" });

  for (const label of ["Today", "1 day before", "Save"]) await pressButton(label);

  expect(await screen.findByText(/Choose a new time/)).toBeOnTheScreen();
});

it("keeps another device's change to a field that was not edited", async () => {
  const session = await createSessionWithTask();
  await renderScreen(session, "TaskEditor", { taskId: "task-1" });
  await pressButton("Health");
  await act(() => session.library.tasks.updateRecord("task-1", { title: "Call the roofer" }));

  await pressButton("Save");

  await expectStoredTask(session, { title: "Call the roofer", area: "health" });
});

it("opens the task of a notification that started the app", async () => {
  const session = await createSessionWithTask();
  session.services.pushGateway.sendResponse({ taskId: "task-1", action: "open" });

  await renderScreen(session, "Main");

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue(TITLE);
});

it("holds a notification's Done until the app is unlocked", async () => {
  const session = await createSessionWithTask();
  useAppLockStore.setState({ isLocked: true });
  session.services.pushGateway.sendResponse({ taskId: "task-1", action: "done" });
  await renderScreen(session, "Main", { screen: "Tasks" });
  await screen.findByText("No date · 1");
  await expectStoredTask(session, { done: false });

  await act(async () => useAppLockStore.setState({ isLocked: false }));

  expect(await screen.findByText("Done · 1")).toBeOnTheScreen();
});

it.each(["open", "done", "snooze"])("ignores %s for another user's task", async (action) => {
  const session = await createSessionWithTask();
  session.services.pushGateway.sendResponse({ taskId: "task-2", action });

  const { navigation } = await renderScreen(session, "Main");

  expect(await screen.findByText("That task isn't on your list.")).toBeOnTheScreen();
  expect(navigation.getCurrentRoute()?.name).toBe("Home");
});

it("schedules at launch a reminder that is already listed as pending", async () => {
  const session = await createSessionWithTask();
  const { pushGateway } = session.services;
  const { tasks } = session.library;
  pushGateway.setPermission("granted");
  await tasks.updateRecord("task-1", { dueAt: Date.now() + 3_600_000, remindOffsetMin: 0 });
  const [{ fireAt, content }] = planReminders(await tasks.listRecords(), 0).upcomingReminders;
  await pushGateway.schedule("task-1", fireAt, content);
  const scheduleSpy = jest.spyOn(pushGateway, "schedule");

  await renderScreen(session, "Main");

  await waitFor(() => expect(scheduleSpy).toHaveBeenCalledWith("task-1", fireAt, content));
});

it("asks on a tablet before another task replaces unsaved changes", async () => {
  setWindowWidth(1024);
  await renderScreen(await createSessionWithTask(), "Main", { screen: "Tasks" });
  await pressButton(TITLE);
  await pressButton("Health");

  await pressButton("New task");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("keeps unsaved changes when the window becomes too narrow for two panes", async () => {
  setWindowWidth(1024);
  const session = await createSessionWithTask();
  await renderScreen(session, "Main", { screen: "Tasks" });
  await pressButton(TITLE);
  await pressButton("Health");

  await act(async () => setWindowWidth(744));
  await pressButton("Save");

  await expectStoredTask(session, { area: "health" });
});

it("offers a restart after a change of time zone", async () => {
  const { navigation } = await renderScreen(await createSessionWithTask(), "Main");
  expect(screen.queryByText("Restart")).toBeNull();
  const optionsSpy = jest.spyOn(Intl.DateTimeFormat.prototype, "resolvedOptions");

  optionsSpy.mockReturnValue({ timeZone: "Pacific/Chatham" });
  await act(async () => navigation.navigate("Main", { screen: "Tasks" }));

  expect(await screen.findByRole("button", { name: "Restart" })).toBeOnTheScreen();
  optionsSpy.mockRestore();
});
