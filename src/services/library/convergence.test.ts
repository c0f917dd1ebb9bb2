import { millisecondsInDay } from "date-fns/constants";
import { pick, sortBy } from "es-toolkit";
import fc from "fast-check";
import { expect, it } from "vitest";

import { TASK_FIELDS } from "../../../dev/fakes/buildTask";
import { createFakeBackend } from "../../../dev/fakes/createFakeLibraryServices";
import { LIFE_AREAS } from "../../../domain/area";
import { ALL_MEMORIES } from "../../../tests/support/libraryDevice";
import {
  installSimulatedClock,
  launchSimulatedDevice,
  waitUntilIdle,
} from "../../../tests/support/simulatedDevice";

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: Number(process.env.SYNC_RUN_COUNT ?? 30) };
const STEP_DURATION_MS = 1_000;
const YEAR_MS = 365 * millisecondsInDay;

async function findNote({ device, expected, choice }) {
  const id = [...expected.notes.keys()].at(choice % expected.notes.size);
  return (await device.runAction(({ memories }) => memories.getMemoryContent(id)))?.memory;
}

function findTask({ device, expected, choice }) {
  const id = [...expected.tasks.keys()].at(choice % expected.tasks.size);
  return device.runAction(({ tasks }) => tasks.getRecord(id));
}

async function editNote(step, buildFields) {
  const note = await findNote(step);
  if (!note) return;
  await step.device.runAction(({ memories }) => memories.editMemory(note.id, buildFields(note)));
  Object.assign(step.expected.notes.get(note.id), buildFields(note));
}

async function editTask(step, buildFields) {
  const task = await findTask(step);
  if (!task) return;
  await step.device.runAction(({ tasks }) => tasks.updateRecord(task.id, buildFields(task)));
  Object.assign(step.expected.tasks.get(task.id), buildFields(task));
}

/** Each command also updates `expected`: the result of every saved change, in true time order. */
const COMMANDS = {
  async createNote({ device, expected, label }) {
    const fields = { id: label, title: null, area: "none" };
    await device.runAction(({ memories }) => memories.createNote({ ...fields, body: label }));
    expected.notes.set(label, { ...fields, lines: [label] });
  },
  async createTask(step) {
    const fields = { ...TASK_FIELDS, memoryId: (await findNote(step))?.id ?? null };
    await step.device.runAction(({ tasks }) => tasks.createRecord(step.label, fields));
    step.expected.tasks.set(step.label, { id: step.label, ...fields });
  },
  editTitle: (step) => editNote(step, () => ({ title: step.label })),
  editArea: (step) =>
    editNote(step, ({ area }) => ({
      area: LIFE_AREAS.filter((other) => other !== area)[step.choice % 5],
    })),
  editTaskTitle: (step) => editTask(step, () => ({ title: step.label })),
  toggleTask: (step) => editTask(step, ({ done }) => ({ done: !done })),
  async insertLine(step) {
    const note = await findNote(step);
    if (!note) return;
    const lines = note.body.split("\n");
    const edited = lines.toSpliced(step.choice % (lines.length + 1), 0, step.label).join("\n");
    const edit = { body: { base: note.body, edited } };
    const save = step.device.runAction(({ memories }) => memories.editMemory(note.id, edit));
    await save.catch((error) => {
      // The other device's deletion can arrive between the read and the save.
      if (!step.expected.deletedIds.has(note.id)) throw error;
    });
    step.expected.notes.get(note.id).lines.push(step.label);
  },
  async deleteRecord(step) {
    const isNote = step.choice < 50;
    const record = await (isNote ? findNote(step) : findTask(step));
    if (!record) return;
    await step.device.runAction(({ memories, tasks }) =>
      isNote ? memories.deleteMemory(record.id) : tasks.deleteRecord(record.id),
    );
    step.expected.deletedIds.add(record.id);
  },
  toggleNetwork: ({ device }) => device.setOnline(!device.services.networkMonitor.isOnline()),
  async toggleResponseLoss({ device }) {
    device.losesResponses = !device.losesResponses;
    await device.runAction(({ sync }) => sync.retrySync());
  },
  relaunch: ({ device }) => device.relaunch(),
  scheduleKill: ({ device, choice }) => device.killAfterCalls(choice % 50),
  waitUntilIdle,
};

const RARE_COMMANDS = ["createNote", "createTask", "deleteRecord", "relaunch"];

const stepArbitrary = fc.record({
  command: fc.oneof(
    ...Object.keys(COMMANDS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: RARE_COMMANDS.includes(name) ? 1 : 4,
    })),
  ),
  deviceIndex: fc.nat(1),
  choice: fc.nat(99),
});
const skewArbitrary = fc.constantFrom(0, 90_000, YEAR_MS, -YEAR_MS);
const scenarioArbitrary = fc.record({
  clockSkews: fc.tuple(skewArbitrary, skewArbitrary),
  steps: fc.array(fc.noBias(stepArbitrary), { maxLength: 80, size: "max" }),
});
const INITIAL_STEPS = ["createNote", "createTask", "waitUntilIdle"].map((command) => ({
  command,
  deviceIndex: 0,
  choice: 0,
}));

function buildExpectedState({ notes, tasks, deletedIds }) {
  const listLiveRecords = (records) =>
    sortBy([...records.values()], ["id"]).filter(({ id }) => !deletedIds.has(id));
  return {
    notes: listLiveRecords(notes).map((note) => ({ ...note, lines: note.lines.toSorted() })),
    tasks: listLiveRecords(tasks).map((task) =>
      deletedIds.has(task.memoryId) ? { ...task, memoryId: null } : task,
    ),
    status: { pendingCount: 0, errorMessage: null },
  };
}

async function readState({ memories, memoryIndex, sync, tasks }) {
  const notes = [];
  for (const summary of await memoryIndex.listMemories(ALL_MEMORIES)) {
    const { memory } = await memories.getMemoryContent(summary.id);
    const { hits } = await memoryIndex.searchMemories({ ...ALL_MEMORIES, text: memory.body });
    expect(hits.map((hit) => hit.summary.id)).toContain(memory.id);
    expect(summary).toMatchObject(pick(memory, ["title", "area", "status"]));
    notes.push({ ...memory, lines: memory.body.split("\n").toSorted() });
  }
  return {
    notes: sortBy(notes, ["id"]),
    tasks: sortBy(await tasks.listRecords(), ["id"]),
    status: sync.getStatus(),
  };
}

async function runScenario(clock, { clockSkews, steps }) {
  const backend = createFakeBackend();
  const devices = [await launchSimulatedDevice(backend), await launchSimulatedDevice(backend)];
  devices.forEach((device, index) => (device.clockSkewMs = clockSkews[index]));
  const expected = { notes: new Map(), tasks: new Map(), deletedIds: new Set() };

  for (const [index, { command, deviceIndex, choice }] of [...INITIAL_STEPS, ...steps].entries()) {
    clock.trueTime += STEP_DURATION_MS;
    const label = `step${100 + index}`;
    await COMMANDS[command]({ device: devices[deviceIndex], expected, choice, label });
  }
  for (const device of devices) await device.removeFaults();
  await waitUntilIdle();

  const states = await Promise.all(devices.map((device) => readState(device.library)));
  for (const device of devices) await device.library.close();
  expect(states[0]).toMatchObject(buildExpectedState(expected));
  expect(states[1]).toEqual(states[0]);
  expect(devices.flatMap(({ services }) => services.errorReporter.getReportedErrors())).toEqual([]);
}

it("converges on every saved change through outages, kills and clock skew", async () => {
  const clock = installSimulatedClock();

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, (scenario) => runScenario(clock, scenario)),
    PROPERTY_OPTIONS,
  );
});
