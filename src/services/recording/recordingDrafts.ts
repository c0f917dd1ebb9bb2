import { z } from "zod";

import { mediaMimeSchema } from "../../../domain/media";
import { memoryKindSchema } from "../../../domain/memory";
import { idSchema } from "../../../domain/record";
import type { MemoryService } from "../../types/library";
import type { FileStore, KeyValueStore } from "../../types/storage";
import { buildUserPath } from "../userStorage";
import { remuxToM4a } from "./remuxToM4a";

const DRAFTS_SEGMENT = "recordingDrafts";
// About a tenth of a second, which cannot hold a word.
const MIN_AUDIO_SIZE_BYTES = 512;

const recordingDraftSchema = z.object({
  /** Becomes the memory's id. */
  id: idSchema,
  kind: memoryKindSchema.extract(["voice", "meeting"]),
  mime: mediaMimeSchema,
  recorderPath: z.string(),
});

/** Stored before recording starts and deleted after the save, so a crash in between loses nothing. */
export type RecordingDraft = z.infer<typeof recordingDraftSchema>;

export type DraftContext = {
  userId: string;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  memories: Pick<MemoryService, "createMediaMemory">;
};

export function storeDraft(context: DraftContext, draft: RecordingDraft): Promise<void> {
  return context.keyValueStore.setItem(buildDraftPath(context, draft), JSON.stringify(draft));
}

export async function listDraftIds({ keyValueStore, userId }: DraftContext): Promise<string[]> {
  const prefix = `${buildUserPath(userId, DRAFTS_SEGMENT)}/`;
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
  return keys.map((key) => key.slice(prefix.length));
}

export async function readDraft(context: DraftContext, id: string): Promise<RecordingDraft | null> {
  const json = await context.keyValueStore.getItem(buildDraftPath(context, { id }));
  return json === null ? null : recordingDraftSchema.parse(JSON.parse(json));
}

/** Turns a draft into a memory and deletes it. Returns false if it held no audio. Can be repeated. */
export async function saveDraft(
  context: DraftContext,
  draft: RecordingDraft,
  elapsedSec?: number,
): Promise<boolean> {
  const audioPath = await moveAudioToUserDirectory(context, draft);
  const sizeBytes = (await context.fileStore.getSizeBytes(audioPath)) ?? 0;
  const hasAudio = sizeBytes >= MIN_AUDIO_SIZE_BYTES;
  if (hasAudio) {
    const m4aPath = `${audioPath}.m4a`;
    const m4a = await remuxToM4a(context.fileStore, audioPath, m4aPath);
    const durationSec = m4a?.durationSec ?? elapsedSec;
    await context.memories.createMediaMemory({
      id: draft.id,
      kind: draft.kind,
      title: null,
      area: "none",
      mime: m4a ? "audio/mp4" : draft.mime,
      sourcePaths: [m4a ? m4aPath : audioPath],
      durationSec: durationSec && Math.max(Math.round(durationSec), 1),
    });
  }
  await deleteDraft(context, draft);
  return hasAudio;
}

/** Leaves a stopped recording for recovery, unless sign-out has cleared the user's data meanwhile. */
export async function retainDraft(context: DraftContext, draft: RecordingDraft): Promise<void> {
  await moveAudioToUserDirectory(context, draft);
  const storedDraft = await context.keyValueStore.getItem(buildDraftPath(context, draft));
  if (storedDraft === null) await deleteDraft(context, draft);
}

export async function deleteDraft(context: DraftContext, draft: RecordingDraft): Promise<void> {
  await context.fileStore.deletePath(draft.recorderPath);
  await context.fileStore.deletePath(buildDraftPath(context, draft));
  await context.keyValueStore.removeItem(buildDraftPath(context, draft));
}

async function moveAudioToUserDirectory(
  context: DraftContext,
  draft: RecordingDraft,
): Promise<string> {
  const audioPath = `${buildDraftPath(context, draft)}/audio`;
  if ((await context.fileStore.getSizeBytes(draft.recorderPath)) !== null) {
    await context.fileStore.moveFile(draft.recorderPath, audioPath);
  }
  return audioPath;
}

/** Both the draft's key and the directory of its files. */
function buildDraftPath({ userId }: DraftContext, { id }: Pick<RecordingDraft, "id">): string {
  return buildUserPath(userId, DRAFTS_SEGMENT, id);
}
