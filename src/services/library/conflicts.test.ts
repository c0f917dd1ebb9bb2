import { addWeeks, addYears } from "date-fns";
import { noop } from "es-toolkit";
import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { NetworkError } from "../../../domain/errors";
import { MAX_NOTE_BODY_LENGTH } from "../../../domain/limits";
import { ALL_MEMORIES, openDevicePair, waitUntil } from "../../../tests/support/libraryDevice";

const START_TIME = new Date(2027, 0, 1);
const BODY = "Milk\nEggs";

beforeEach(() => void vi.setSystemTime(START_TIME));
afterEach(() => void vi.useRealTimers());

/** Both devices have one note, and the tablet is offline. */
async function openPartitionedDevices() {
  const { phone, tablet } = await openDevicePair();
  const id = await phone.createNote(BODY);
  await tablet.waitForSummary(id);
  await tablet.waitUntilPushed();
  tablet.setOnline(false);

  async function reconnectTablet() {
    await phone.waitUntilPushed();
    tablet.setOnline(true);
    await tablet.waitUntilPushed();
  }
  return { phone, tablet, id, reconnectTablet };
}

it("keeps a title from the phone and an area from a tablet offline for three weeks", async () => {
  const { phone, tablet, id, reconnectTablet } = await openPartitionedDevices();
  await tablet.editMemory(id, { area: "home" });
  vi.setSystemTime(addWeeks(START_TIME, 3));
  await phone.editMemory(id, { title: "Shopping" });

  await reconnectTablet();

  await phone.waitForSummary(id, { title: "Shopping", area: "home" });
  await tablet.waitForSummary(id, { title: "Shopping", area: "home" });
});

it("keeps the later edit to a field when the earlier one arrives last", async () => {
  const { phone, tablet, id, reconnectTablet } = await openPartitionedDevices();
  await tablet.editMemory(id, { title: "Earlier" });
  vi.setSystemTime(addWeeks(START_TIME, 1));
  await phone.editMemory(id, { title: "Later" });

  await reconnectTablet();

  expect(await tablet.getMemory(id)).toMatchObject({ title: "Later", revision: 2 });
});

it("accepts an edit after one that was timestamped a year ahead", async () => {
  const { phone, tablet, id, reconnectTablet } = await openPartitionedDevices();
  vi.setSystemTime(addYears(START_TIME, 1));
  await tablet.editMemory(id, { title: "Wrong clock" });
  await reconnectTablet();
  await phone.waitForSummary(id, { title: "Wrong clock" });
  vi.setSystemTime(START_TIME);

  await phone.editMemory(id, { title: "Right clock" });

  await tablet.waitForSummary(id, { title: "Right clock" });
});

it("merges two edits to one body", async () => {
  const { phone, tablet, id, reconnectTablet } = await openPartitionedDevices();
  await phone.editMemory(id, { body: { base: BODY, edited: "Oat milk\nEggs" } });
  await tablet.editMemory(id, { body: { base: BODY, edited: "Milk\nEggs\nBread" } });

  await reconnectTablet();

  await phone.waitForText(id, "Oat milk\nEggs\nBread");
  await tablet.waitForText(id, "Oat milk\nEggs\nBread");
});

it("does not apply a change twice when its response was lost", async () => {
  const { phone, tablet, id, reconnectTablet } = await openPartitionedDevices();
  await tablet.editMemory(id, { body: { base: BODY, edited: "Milk\nEggs\nBred" } });
  const { runTransaction } = tablet.remoteDatabase;
  vi.spyOn(tablet.remoteDatabase, "subscribeToPage").mockReturnValue(() => {});
  vi.spyOn(tablet.remoteDatabase, "runTransaction").mockImplementationOnce(async (...request) => {
    await runTransaction(...request);
    tablet.setOnline(false);
    throw new NetworkError("response lost");
  });
  tablet.setOnline(true);
  await phone.waitForText(id, "Milk\nEggs\nBred");
  await phone.editMemory(id, { body: { base: "Milk\nEggs\nBred", edited: "Milk\nEggs\nBread" } });

  await reconnectTablet();

  expect(await tablet.getText(id)).toBe("Milk\nEggs\nBread");
});

it("keeps a change that arrived while the editor was open", async () => {
  const { phone, tablet, id, reconnectTablet } = await openPartitionedDevices();
  await tablet.editMemory(id, { body: { base: BODY, edited: "Milk\nEggs\nBread" } });
  await reconnectTablet();
  await phone.waitForText(id, "Milk\nEggs\nBread");

  await phone.editMemory(id, { body: { base: BODY, edited: "Oat milk\nEggs" } });

  expect(await phone.getText(id)).toBe("Oat milk\nEggs\nBread");
});

it("keeps both texts when each device deleted what the other kept", async () => {
  const { phone, tablet, id, reconnectTablet } = await openPartitionedDevices();
  await phone.editMemory(id, { body: { base: BODY, edited: "Milk" } });
  await tablet.editMemory(id, { body: { base: BODY, edited: "Eggs" } });

  await reconnectTablet();

  expect(await tablet.getText(id)).toBe(BODY);
});

it.each(["tablet", "phone"])(
  "keeps the %s's text as a second note when the merge exceeds MAX_NOTE_BODY_LENGTH",
  async (secondEditor) => {
    const devices = await openPartitionedDevices();
    const { phone, id } = devices;
    const bodies = ["a", "b"].map((letter) => letter.repeat(MAX_NOTE_BODY_LENGTH));
    await phone.editMemory(id, { title: "List", body: { base: BODY, edited: bodies[0] } });
    await devices[secondEditor].editMemory(id, { body: { base: BODY, edited: bodies[1] } });

    await devices.reconnectTablet();

    const listSummaries = () => phone.library.memoryIndex.listMemories(ALL_MEMORIES);
    await waitUntil(async () => expect(await listSummaries()).toHaveLength(2));
    const copy = (await listSummaries()).find(({ title }) => title === "List (other version)");
    expect([await phone.getText(id), await phone.getText(copy.id)]).toEqual(bodies);
  },
);

it("does not revive a deleted memory with a later edit", async () => {
  const { phone, tablet, id, reconnectTablet } = await openPartitionedDevices();
  await phone.library.memories.deleteMemory(id);
  vi.setSystemTime(addWeeks(START_TIME, 1));
  await tablet.editMemory(id, { title: "Later" });

  await reconnectTablet();

  await tablet.waitUntilDeleted(id);
  const { fields } = phone.remoteDatabase.getDocument("memories", id);
  expect(Object.keys(fields)).toEqual(["id", "userId", "deletedAt"]);
});

it("does not revive a deleted memory when the edit is pushed before the deletion is pulled", async () => {
  const { phone, tablet, id, reconnectTablet } = await openPartitionedDevices();
  await phone.library.memories.deleteMemory(id);
  await tablet.editMemory(id, { title: "Later" });
  vi.spyOn(tablet.remoteDatabase, "subscribeToPage").mockReturnValue(noop);

  await reconnectTablet();

  expect(phone.remoteDatabase.getDocument("memories", id).fields.deletedAt).not.toBeNull();
  expect(await tablet.getMemory(id)).toBeNull();
});

it("unlinks a task that was created offline for a memory deleted elsewhere", async () => {
  const { phone, tablet, id, reconnectTablet } = await openPartitionedDevices();
  await phone.library.memories.deleteMemory(id);
  const taskId = await tablet.createTask({ memoryId: id, title: "Buy milk" });

  await reconnectTablet();

  await phone.waitForTask(taskId, { memoryId: null, title: "Buy milk" });
  await tablet.waitForTask(taskId, { memoryId: null, title: "Buy milk" });
});
