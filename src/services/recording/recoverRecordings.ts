import { Mutex } from "async-mutex";

import { listDraftIds, readDraft, saveDraft, type DraftContext } from "./recordingDrafts";

/** Drafts that a RecordingSession is still writing or saving, which recovery must not touch. */
export const activeDraftIds = new Set<string>();

const recoveryMutex = new Mutex();

type RecoveryResult = { memoryIds: string[]; errors: unknown[] };

/** Saves every recording that a crash or a failed save left behind. A failed draft is kept. */
export function recoverRecordings(context: DraftContext): Promise<RecoveryResult> {
  return recoveryMutex.runExclusive(async () => {
    const result: RecoveryResult = { memoryIds: [], errors: [] };
    const draftIds = (await listDraftIds(context)).filter((id) => !activeDraftIds.has(id));
    for (const draftId of draftIds) {
      try {
        const draft = await readDraft(context, draftId);
        if (draft && (await saveDraft(context, draft))) result.memoryIds.push(draft.id);
      } catch (error) {
        result.errors.push(error);
      }
    }
    return result;
  });
}
