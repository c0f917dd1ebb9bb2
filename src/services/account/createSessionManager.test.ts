import { expect, it, onTestFinished, vi } from "vitest";

import {
  buildAuthUser,
  createFakeAccountServices,
} from "../../../dev/fakes/createFakeAccountServices";
import { createFakeLibraryServices } from "../../../dev/fakes/createFakeLibraryServices";
import { createFakePushGateway } from "../../../dev/fakes/fakePushGateway";
import { RELEASE_TIMEOUT_MS } from "../reminders/releaseReminders";
import { createTask } from "../tasks/taskActions";
import { EMPTY_TASK_VALUES } from "../tasks/taskForm";
import { buildUserPath } from "../userStorage";
import { createSessionManager } from "./createSessionManager";

const ADA = buildAuthUser("ada@tuckaway.test");
const BEN = buildAuthUser("ben@tuckaway.test");

type FakeServices = ReturnType<typeof createServices>;

function createServices() {
  return {
    ...createFakeLibraryServices(),
    ...createFakeAccountServices(),
    pushGateway: createFakePushGateway(),
    clearCacheDirectory: vi.fn(),
    functionsClient: { callFunction: async () => ({ isDeleted: false }) },
  };
}

function launchApp(services: FakeServices) {
  let state;
  const manager = createSessionManager(services, (newState) => (state = newState));
  const stop = manager.start();
  const closeApp = async () => {
    stop();
    await vi.waitUntil(() => state.status !== "signedIn", { interval: 1 });
  };
  onTestFinished(closeApp);
  async function waitForState(expected: object) {
    await expect.poll(() => state, { interval: 1, timeout: 20_000 }).toMatchObject(expected);
    return state;
  }
  return { ...manager, closeApp, waitForState };
}

/** Ada is signed in, offline, with one unsynced note and one draft file. */
async function launchWithNote() {
  const services = createServices();
  services.networkMonitor.setOnline(false);
  services.authGateway.setCurrentUser(ADA);
  const app = launchApp(services);
  const { session } = await app.waitForState({ status: "signedIn" });
  await session.library.memories.createNote({
    id: "note",
    title: null,
    area: "none",
    body: "Text",
  });
  await services.fileStore.writeText(buildUserPath(ADA.id, "draft"), "Text");
  return { services, app, session };
}

/** Ada is signed in and online, and the server has a task whose reminder this device scheduled. */
async function launchWithReminder() {
  const services = createServices();
  services.authGateway.setCurrentUser(ADA);
  const app = launchApp(services);
  const { tasks, sync } = (await app.waitForState({ status: "signedIn" })).session.library;
  await createTask(tasks, "task", { ...EMPTY_TASK_VALUES, title: "Call the plumber" });
  await services.pushGateway.schedule("task", 1, { reminderId: "task_1", title: "", body: "" });
  await tasks.updateRecord("task", { reminderId: "task_1" });
  await vi.waitUntil(() => sync.getStatus().pendingCount === 0, { interval: 1, timeout: 20_000 });
  return { services, app, sync };
}

async function listStoredPaths({ keyValueStore, fileStore }: FakeServices) {
  const userPath = buildUserPath(ADA.id);
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(userPath));
  return [...keys, ...(await fileStore.listDirectory(userPath))];
}

it("opens the library while the AuthGateway is still restoring its user", async () => {
  const { services, app } = await launchWithNote();
  await app.closeApp();
  services.authGateway.setCurrentUser(undefined);

  const { session } = await launchApp(services).waitForState({ status: "signedIn", user: ADA });

  expect(await session.library.memories.getMemoryContent("note")).not.toBeNull();
});

it("keeps the session when the user's details change", async () => {
  const { services, app, session } = await launchWithNote();

  services.authGateway.setCurrentUser({ ...ADA, isEmailVerified: true });

  expect((await app.waitForState({ user: { isEmailVerified: true } })).session).toBe(session);
});

it("keeps unsynced items from an expired sign-in until the same user returns", async () => {
  const { services, app } = await launchWithNote();
  services.authGateway.setCurrentUser(null);
  await app.waitForState({ status: "signedOut", expiredEmail: ADA.email });

  services.authGateway.setCurrentUser(ADA);

  const { session } = await app.waitForState({ status: "signedIn" });
  expect(session.library.sync.getStatus().pendingCount).toBe(1);
});

it("neither shows nor clears an expired user's data when another user signs in and out", async () => {
  const { services, app } = await launchWithNote();

  services.authGateway.setCurrentUser(BEN);
  const { session } = await app.waitForState({ user: BEN });
  const visibleNote = await session.library.memories.getMemoryContent("note");
  await app.signOut({ wasAccountDeleted: false });

  expect(visibleNote).toBeNull();
  expect(await listStoredPaths(services)).not.toEqual([]);
});

it("clears the user's data, cached files and reminders on sign-out", async () => {
  const { services, app } = await launchWithNote();
  const cancelSpy = vi.spyOn(services.pushGateway, "cancelAll");

  await app.signOut({ wasAccountDeleted: false });

  await app.waitForState({ status: "signedOut", expiredEmail: null });
  expect(await listStoredPaths(services)).toEqual([]);
  expect(services.clearCacheDirectory).toHaveBeenCalled();
  expect(cancelSpy).toHaveBeenCalled();
  expect(services.authGateway.getCurrentUser()).toBeNull();
});

it("clears the reminderId of this device's reminders on the server on sign-out", async () => {
  const { services, app } = await launchWithReminder();

  await app.signOut({ wasAccountDeleted: false });

  services.authGateway.setCurrentUser(ADA);
  const { tasks } = (await app.waitForState({ status: "signedIn" })).session.library;
  await expect
    .poll(() => tasks.getRecord("task"), { interval: 1, timeout: 20_000 })
    .toMatchObject({ reminderId: null });
});

it("signs out after RELEASE_TIMEOUT_MS when the server does not respond", async () => {
  const { services, app, sync } = await launchWithReminder();
  vi.spyOn(services.remoteDatabase, "runTransaction").mockReturnValue(new Promise(() => {}));
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());

  const signOut = app.signOut({ wasAccountDeleted: false });
  await vi.waitUntil(() => sync.getStatus().pendingCount > 0, { interval: 1, timeout: 20_000 });
  await vi.advanceTimersByTimeAsync(RELEASE_TIMEOUT_MS);
  await signOut;

  expect(services.authGateway.getCurrentUser()).toBeNull();
});

it("finishes an interrupted sign-out at the next launch, even if the network hangs", async () => {
  const { services, app } = await launchWithNote();
  vi.spyOn(services.sqlDatabaseProvider, "deleteDatabase").mockRejectedValueOnce(
    new Error("interrupted"),
  );
  await app.signOut({ wasAccountDeleted: false });
  await app.waitForState({ status: "failed" });
  await app.closeApp();
  vi.spyOn(services.authGateway, "signOut").mockReturnValue(new Promise(() => {}));

  await launchApp(services).waitForState({ status: "signedOut" });

  expect(await listStoredPaths(services)).toEqual([]);
});

it("clears the data of an account that was deleted on another device", async () => {
  const { services, app } = await launchWithNote();
  services.authGateway.setCurrentUser(null);
  await app.waitForState({ status: "signedOut" });
  vi.spyOn(services.functionsClient, "callFunction").mockResolvedValue({ isDeleted: true });

  services.networkMonitor.setOnline(true);

  await app.waitForState({ status: "signedOut", expiredEmail: null, wasAccountDeleted: true });
  expect(await listStoredPaths(services)).toEqual([]);
});

it("signs in when the stored record is malformed", async () => {
  const services = createServices();
  await services.keyValueStore.setItem("device/accounts", "{");
  services.authGateway.setCurrentUser(ADA);

  const state = await launchApp(services).waitForState({ status: "signedIn" });

  expect(state.user).toEqual(ADA);
});
