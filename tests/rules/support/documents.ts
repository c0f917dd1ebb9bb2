import { randomUUID } from "node:crypto";

import { serverTimestamp } from "firebase/firestore";

import { buildMemory } from "../../../dev/fakes/buildMemory";
import { TASK_FIELDS } from "../../../dev/fakes/buildTask";
import { buildCorrectionId } from "../../../domain/textSection";
import { buildEmail, OWNER_ID } from "./rulesEnvironment";

export function buildRecord(overrides = {}) {
  return {
    id: randomUUID(),
    userId: OWNER_ID,
    createdAt: 1,
    updatedAt: 1,
    deletedAt: null,
    serverUpdatedAt: serverTimestamp(),
    ...overrides,
  };
}

export function buildTombstone({ id, userId }) {
  return { id, userId, deletedAt: 2, serverUpdatedAt: serverTimestamp() };
}

export function buildEdit(fields) {
  return { updatedAt: 2, serverUpdatedAt: serverTimestamp(), ...fields };
}

export function buildNote(overrides = {}) {
  return buildMemory({
    body: "Buy stamps",
    status: "processing",
    revision: 1,
    ...buildRecord(overrides),
  });
}

export function buildScan(overrides = {}) {
  const media = { mediaIds: ["first", "second"], mediaMime: "image/jpeg" };
  return buildNote({ kind: "scan", body: null, ...media, ...overrides });
}

export function buildTask(overrides = {}) {
  return buildRecord({ ...TASK_FIELDS, ...overrides });
}

export function buildCorrection({ id: memoryId, userId }, overrides = {}) {
  const id = buildCorrectionId(memoryId, 0);
  return buildRecord({ id, userId, memoryId, sectionIndex: 0, text: "Total £40", ...overrides });
}

export function buildProfile(userId, overrides = {}) {
  return {
    id: userId,
    userId,
    email: buildEmail(userId),
    createdAt: 1,
    pushToken: null,
    reminderEmailsEnabled: false,
    timeZone: "Europe/London",
    ...overrides,
  };
}
