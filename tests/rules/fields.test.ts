import { randomUUID } from "node:crypto";

import { omit, range } from "es-toolkit";
import { setDoc, Timestamp, updateDoc } from "firebase/firestore";
import { describe, expect, it } from "vitest";

import { areaSchema } from "../../domain/area";
import {
  MAX_CORRECTION_LENGTH,
  MAX_FILE_NAME_LENGTH,
  MAX_NOTE_BODY_LENGTH,
  MAX_SCAN_PAGE_COUNT,
  MAX_TASK_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
} from "../../domain/limits";
import { JPEG_MIME, mediaMimeSchema } from "../../domain/media";
import { REMINDER_OFFSETS_MIN } from "../../domain/task";
import {
  buildCorrection,
  buildEdit,
  buildNote,
  buildProfile,
  buildRecord,
  buildScan,
  buildTask,
  buildTombstone,
} from "./support/documents";
import {
  getAccess,
  OTHER_USER_ID,
  OWNER_ID,
  setUpRulesEnvironment,
} from "./support/rulesEnvironment";

const { getReference, writeAsServer } = setUpRulesEnvironment();

const BUILDERS = {
  memories: buildNote,
  tasks: buildTask,
  questions: buildRecord,
  corrections: async (overrides) =>
    buildCorrection(await writeAsServer("memories", buildScan()), overrides),
};

function trySet(collectionName, document, actorId = OWNER_ID) {
  return getAccess(setDoc(getReference(actorId, collectionName, document.id), document));
}

async function tryUpdate(collectionName, document, fields, actorId = OWNER_ID) {
  await writeAsServer(collectionName, document);
  return getAccess(updateDoc(getReference(actorId, collectionName, document.id), fields));
}

describe.each(["memories", "tasks", "corrections"])("a record in %s", (name) => {
  it.each([
    { userId: OTHER_USER_ID },
    { role: "admin" },
    { plan: "premium" },
    { serverUpdatedAt: Timestamp.fromMillis(1) },
    { deletedAt: 2 },
    { fieldUpdatedAt: { role: 1 } },
    { recentChangeIds: range(21).map(String) },
  ])("cannot be created with or updated to %j", async (fields) => {
    expect(await trySet(name, await BUILDERS[name](fields))).toBe("denied");
    expect(await tryUpdate(name, await BUILDERS[name](), buildEdit(fields))).toBe("denied");
  });

  it.each([{ id: "another-id" }, { createdAt: 2 }])("cannot be updated to %j", async (fields) => {
    expect(await tryUpdate(name, await BUILDERS[name](), buildEdit(fields))).toBe("denied");
  });

  it("cannot be taken over by another user", async () => {
    const edit = buildEdit({ userId: OTHER_USER_ID });

    expect(await tryUpdate(name, await BUILDERS[name](), edit, OTHER_USER_ID)).toBe("denied");
  });

  it("cannot be created with a field missing", async () => {
    const document = await BUILDERS[name]();
    const fieldNames = Object.keys(omit(document, ["id"]));

    for (const fieldName of fieldNames) {
      expect(await trySet(name, omit(document, [fieldName])), fieldName).toBe("denied");
    }
  });
});

describe.each(["memories", "tasks", "questions"])("a tombstone in %s", (name) => {
  it("can be created for a record that never reached the server", async () => {
    expect(await trySet(name, buildTombstone(buildRecord()))).toBe("allowed");
  });

  it.each([{ title: "Secret" }, { purgeStatus: "done" }])("cannot hold %j", async (fields) => {
    const record = await writeAsServer(name, BUILDERS[name]());

    expect(await trySet(name, { ...buildTombstone(record), ...fields })).toBe("denied");
  });

  it("cannot be revived or rewritten", async () => {
    const record = BUILDERS[name]();
    await writeAsServer(name, buildTombstone(record));

    expect(await trySet(name, record)).toBe("denied");
    expect(await trySet(name, buildTombstone(record))).toBe("denied");
  });

  it("cannot replace another user's record", async () => {
    const { id } = await writeAsServer(name, BUILDERS[name]({ userId: OTHER_USER_ID }));

    expect(await trySet(name, buildTombstone({ id, userId: OWNER_ID }))).toBe("denied");
  });
});

it.each([
  ["memories", "title", MAX_TITLE_LENGTH],
  ["memories", "body", MAX_NOTE_BODY_LENGTH],
  ["memories", "fileName", MAX_FILE_NAME_LENGTH],
  ["tasks", "title", MAX_TITLE_LENGTH],
  ["tasks", "note", MAX_TASK_NOTE_LENGTH],
  ["corrections", "text", MAX_CORRECTION_LENGTH],
])("limits %s.%s to %i characters", async (name, fieldName, maxLength) => {
  const buildDocument = (length) => BUILDERS[name]({ [fieldName]: "é".repeat(length) });

  expect(await trySet(name, await buildDocument(maxLength))).toBe("allowed");
  expect(await trySet(name, await buildDocument(maxLength + 1))).toBe("denied");
});

describe("a memory", () => {
  it.each([
    { status: "ready" },
    { status: "failed" },
    { revision: 5 },
    { transcript: "text" },
    { extractedText: "text" },
    { pageCount: 1 },
    { progress: { unit: "page", completedCount: 1, totalCount: 2 } },
    { errorMessage: "text" },
    { failedStep: "embed" },
  ])("cannot be given the server-only value %j", async (fields) => {
    const restart = buildEdit({ status: "processing", revision: 2, ...fields });

    expect(await trySet("memories", buildScan(fields))).toBe("denied");
    expect(await tryUpdate("memories", buildScan(), buildEdit(fields))).toBe("denied");
    expect(await tryUpdate("memories", buildScan(), restart)).toBe("denied");
  });

  it.each([
    ["ready", { area: "work", fieldUpdatedAt: { area: 1_800_000_000_000 } }, "allowed"],
    ["ready", { area: "work", fieldUpdatedAt: { area: "never" } }, "denied"],
    ["ready", { title: "New" }, "denied"],
    ["ready", { body: "New", status: "processing" }, "denied"],
    ["ready", { title: "New", body: "New", status: "processing", revision: 2 }, "allowed"],
    ["ready", { kind: "photo" }, "denied"],
    ["ready", { mediaIds: ["first"] }, "denied"],
    ["failed", { title: "New" }, "allowed"],
    ["failed", { status: "processing", revision: 2 }, "allowed"],
  ])("with status %s updated to %j is %s", async (status, fields, expected) => {
    expect(await tryUpdate("memories", buildNote({ status }), buildEdit(fields))).toBe(expected);
  });

  it.each([
    { kind: "video" },
    { area: "travel" },
    { title: 7 },
    { body: "Only a note has a body" },
    { mediaMime: "application/pdf" },
    { mediaIds: [] },
    { mediaIds: ["../other"] },
    { mediaIds: ["first,second"] },
    { mediaIds: [7] },
    { mediaIds: range(MAX_SCAN_PAGE_COUNT + 1).map(String) },
    { durationSec: -1 },
  ])("cannot be a scan with %j", async (fields) => {
    expect(await trySet("memories", buildScan(fields))).toBe("denied");
  });

  it("cannot be a note with an empty body", async () => {
    expect(await trySet("memories", buildNote({ body: "" }))).toBe("denied");
  });

  it.each(mediaMimeSchema.options)("can have MAX_SCAN_PAGE_COUNT %s files", async (mediaMime) => {
    const otherKind = mediaMime.startsWith("audio/") ? "meeting" : "document";
    const kind = mediaMime === JPEG_MIME ? "scan" : otherKind;
    const mediaIds = range(MAX_SCAN_PAGE_COUNT).map(() => randomUUID());

    expect(await trySet("memories", buildScan({ kind, mediaMime, mediaIds }))).toBe("allowed");
  });
});

describe("a task", () => {
  it.each([
    ...areaSchema.options.map((area) => ({ area })),
    ...REMINDER_OFFSETS_MIN.map((remindOffsetMin) => ({ remindOffsetMin })),
    { memoryId: "unsynced-id", dueAt: 5, reminderId: "id", snoozedUntil: 6, done: true, doneAt: 7 },
  ])("can be updated to %j", async (fields) => {
    expect(await tryUpdate("tasks", buildTask(), buildEdit(fields))).toBe("allowed");
  });

  it.each([
    { title: "" },
    { memoryId: "a/b" },
    { dueAt: "tomorrow" },
    { remindOffsetMin: 5 },
    { done: "yes" },
  ])("cannot be updated to %j", async (fields) => {
    expect(await tryUpdate("tasks", buildTask(), buildEdit(fields))).toBe("denied");
  });
});

describe("a correction", () => {
  it.each([
    ["another user's", buildScan({ userId: OTHER_USER_ID })],
    ["a deleted", buildTombstone(buildScan())],
  ])("cannot refer to %s memory", async (_description, memory) => {
    const { id } = await writeAsServer("memories", memory);

    expect(await trySet("corrections", buildCorrection({ id, userId: OWNER_ID }))).toBe("denied");
  });

  it("cannot have the id of another section", async () => {
    const correction = await BUILDERS.corrections({ sectionIndex: 1 });

    expect(await trySet("corrections", correction)).toBe("denied");
  });
});

it.each([{ answer: "42" }, { status: "answered" }, { sourceChunkIds: [] }, { sources: [] }])(
  "does not let a question be given the server-only value %j",
  async (fields) => {
    expect(await tryUpdate("questions", buildRecord(), buildEdit(fields))).toBe("denied");
  },
);

describe("a profile", () => {
  it.each([
    { role: "admin" },
    { plan: "premium" },
    { userId: OTHER_USER_ID },
    { email: "someone-else@tuckaway.test" },
    { reminderEmailsEnabled: "yes" },
  ])("cannot be created with or updated to %j", async (fields) => {
    const newUserId = "new-user-id";

    expect(await trySet("users", buildProfile(newUserId, fields), newUserId)).toBe("denied");
    expect(await tryUpdate("users", buildProfile(OWNER_ID), fields)).toBe("denied");
  });

  it("lets its owner change the settings", async () => {
    const settings = { pushToken: "token", reminderEmailsEnabled: true, timeZone: "Asia/Tokyo" };

    expect(await tryUpdate("users", buildProfile(OWNER_ID), settings)).toBe("allowed");
  });
});
