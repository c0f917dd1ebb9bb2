import { compact, uniq } from "es-toolkit";

import { COLLECTIONS } from "../../../domain/collections";
import { memorySchema, type Memory } from "../../../domain/memory";
import { questionSchema, type Question } from "../../../domain/question";
import { taskSchema, type Task } from "../../../domain/task";
import { correctionSchema, type Correction } from "../../../domain/textSection";
import type { RecordTransition } from "../sync/collectionDefinition";
import { createEntryStore, type EntryStore } from "../sync/entryStore";
import type { SyncContext } from "../sync/syncContext";
import { createMediaUploader } from "./mediaUploader";
import type { MemoryJournal } from "./memoryJournal";
import { resolveMemoryChange } from "./resolveMemoryChange";
import { resolveCorrectionChange } from "./sectionCorrections";
import { buildVisibleMemory } from "./visibleMemory";

export type LibraryStores = {
  context: SyncContext;
  memories: EntryStore<Memory>;
  corrections: EntryStore<Correction>;
  tasks: EntryStore<Task>;
  questions: EntryStore<Question>;
};

export function createLibraryStores(context: SyncContext, journal: MemoryJournal): LibraryStores {
  const uploadMedia = createMediaUploader(context);

  const memories: EntryStore<Memory> = createEntryStore(context, {
    name: COLLECTIONS.memories,
    recordSchema: memorySchema,
    buildVisibleRecord: buildVisibleMemory,
    showsPushFailure: true,
    uploadFiles: (entry) => uploadMedia(memories, entry),
    resolveChange: (resolution) => resolveMemoryChange(memories, resolution),
    prepareWrite: (transitions) =>
      journal.beginChange(
        transitions.map((transition) => ({
          id: transition.id,
          isTextChanged: isTextChanged(transition),
        })),
      ),
  });

  const corrections = createEntryStore(context, {
    name: COLLECTIONS.corrections,
    recordSchema: correctionSchema,
    resolveChange: resolveCorrectionChange,
    prepareWrite: (transitions) =>
      journal.beginChange(listMemoryIds(transitions).map((id) => ({ id, isTextChanged: true }))),
  });

  const tasks = createEntryStore(context, {
    name: COLLECTIONS.tasks,
    recordSchema: taskSchema,
    // A task can arrive after its memory's tombstone. Reconciling that memory again unlinks it.
    async prepareWrite(transitions) {
      const deletedIds = await memories.findDeletedIds(listMemoryIds(transitions));
      return journal.beginChange([...deletedIds].map((id) => ({ id, isTextChanged: false })));
    },
  });

  const questions = createEntryStore(context, {
    name: COLLECTIONS.questions,
    recordSchema: questionSchema,
  });

  return { context, memories, corrections, tasks, questions };
}

/** Extracted text is not compared, because it is indexed when its text parts arrive. */
function isTextChanged({ previousRecord, record }: RecordTransition<Memory>): boolean {
  return previousRecord?.title !== record?.title || previousRecord?.body !== record?.body;
}

function listMemoryIds(transitions: RecordTransition<{ memoryId: string | null }>[]): string[] {
  return uniq(compact(transitions.map(({ record }) => record?.memoryId)));
}
