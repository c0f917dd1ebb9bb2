import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId, useMemo } from "react";

import {
  createNoteDraftStore,
  type NoteDraft,
  type NoteDraftStore,
} from "../../services/memory/noteDraft";
import { useServices } from "../useServices";
import { useSession } from "../useSession";

/** `editedMemoryId` is null for a new note. */
export function useNoteDraftStore(editedMemoryId: string | null): NoteDraftStore {
  const { keyValueStore } = useServices();
  const { userId, library } = useSession();
  return useMemo(
    () =>
      createNoteDraftStore({ keyValueStore, memories: library.memories, userId, editedMemoryId }),
    [keyValueStore, library, userId, editedMemoryId],
  );
}

/** Reads the draft once for each mount. */
export function useStoredNoteDraft(
  editedMemoryId: string | null,
): UseQueryResult<NoteDraft | null> {
  const draftStore = useNoteDraftStore(editedMemoryId);
  const mountId = useId();
  return useQuery({
    queryKey: ["note-draft", editedMemoryId, mountId],
    queryFn: draftStore.readDraft,
    gcTime: 0,
  });
}
