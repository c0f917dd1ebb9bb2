import { Mutex } from "async-mutex";
import { sortBy } from "es-toolkit";

import type { Unsubscribe } from "../../types/backend";
import { captureDraftSchema, type CaptureDraft, type CaptureKind } from "../../types/captureDraft";
import type { FileStore } from "../../types/storage";
import { createEmitter } from "../createEmitter";
import { buildUserPath } from "../userStorage";

const MANIFEST_FILE_NAME = "draft.json";

/** One directory per draft, holding its files and a manifest that lists the pages in order. */
export interface DraftRepository {
  /** Oldest first. Returns the same array until a draft changes. */
  getDrafts(): CaptureDraft[];
  getDraft(draftId: string): CaptureDraft | undefined;
  subscribe(listener: () => void): Unsubscribe;
  buildFilePath(draftId: string, fileName: string): string;
  /** Returns the new id. Nothing is written until the first update. */
  createDraft(kind: CaptureKind): string;
  /**
   * Applies the change at once and resolves when it is on disk. After a failed write the change is
   * still in memory, so the draft can be saved. Does nothing if the draft was deleted.
   */
  updateDraft(
    draftId: string,
    buildChanges: (draft: CaptureDraft) => Partial<CaptureDraft>,
  ): Promise<void>;
  deleteDraft(draftId: string): Promise<void>;
  /** Returns the ids of the drafts that are on disk but not in memory. */
  listUnloadedDraftIds(): Promise<string[]>;
  /** Returns null if the draft has no manifest. */
  readManifest(draftId: string): Promise<CaptureDraft | null>;
  addDraft(draft: CaptureDraft): void;
}

export function hasDraftContent(draft: CaptureDraft): boolean {
  return draft.pages.length > 0 || draft.document !== null;
}

export function createDraftRepository(
  fileStore: FileStore,
  userId: string,
  createId: () => string,
): DraftRepository {
  const emitter = createEmitter();
  const writeMutex = new Mutex();
  let drafts: CaptureDraft[] = [];

  function buildPath(...segments: string[]): string {
    return buildUserPath(userId, "captureDrafts", ...segments);
  }

  function getDraft(draftId: string): CaptureDraft | undefined {
    return drafts.find(({ id }) => id === draftId);
  }

  function setDrafts(newDrafts: CaptureDraft[]): void {
    drafts = sortBy(newDrafts, ["createdAt"]);
    emitter.emit();
  }

  return {
    getDrafts: () => drafts,
    getDraft,
    subscribe: emitter.subscribe,
    buildFilePath: buildPath,
    addDraft: (draft) => setDrafts([...drafts.filter(({ id }) => id !== draft.id), draft]),

    createDraft(kind) {
      const id = createId();
      setDrafts([
        ...drafts,
        { id, kind, createdAt: Date.now(), title: "", area: "none", pages: [], document: null },
      ]);
      return id;
    },

    async updateDraft(draftId, buildChanges) {
      const draft = getDraft(draftId);
      if (!draft) return;
      const updatedDraft = { ...draft, ...buildChanges(draft) };
      setDrafts(drafts.map((other) => (other === draft ? updatedDraft : other)));
      await writeMutex.runExclusive(() =>
        fileStore.writeText(buildPath(draftId, MANIFEST_FILE_NAME), JSON.stringify(updatedDraft)),
      );
    },

    async deleteDraft(draftId) {
      setDrafts(drafts.filter(({ id }) => id !== draftId));
      await writeMutex.runExclusive(async () => {
        // The manifest goes first, so that an interruption leaves no draft with missing files.
        await fileStore.deletePath(buildPath(draftId, MANIFEST_FILE_NAME));
        await fileStore.deletePath(buildPath(draftId));
      });
    },

    async listUnloadedDraftIds() {
      const draftIds = await fileStore.listDirectory(buildPath());
      return draftIds.filter((draftId) => !getDraft(draftId));
    },

    async readManifest(draftId) {
      const path = buildPath(draftId, MANIFEST_FILE_NAME);
      if ((await fileStore.getSizeBytes(path)) === null) return null;
      return captureDraftSchema.parse(JSON.parse(await fileStore.readText(path)));
    },
  };
}
