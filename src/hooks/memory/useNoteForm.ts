import { zodResolver } from "@hookform/resolvers/zod";
import { isEqual } from "es-toolkit";
import { useEffect } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { areaSchema } from "../../../domain/area";
import { memoryTitleSchema, noteBodySchema } from "../../../domain/memory";
import type { NoteDraft, NoteDraftStore, NoteValues } from "../../services/memory/noteDraft";
import { useEditorSubmit, type EditorControls } from "../useEditorSubmit";

const noteFormSchema = z.object({
  title: memoryTitleSchema,
  body: noteBodySchema,
  area: areaSchema,
});

const DRAFT_FAILURE_MESSAGE =
  "Your draft isn't being kept as you type. Check that this device has free space.";

type NoteFormOptions = {
  initialDraft: NoteDraft;
  draftStore: NoteDraftStore;
  /** Returns the id of the saved memory. */
  saveNote: (values: NoteValues) => Promise<string>;
  onSaved: (memoryId: string) => void;
};

type NoteForm = { form: UseFormReturn<NoteValues>; controls: EditorControls };

/** Validates the note, stores a draft on each change, and asks before unsaved text is discarded. */
export function useNoteForm({
  initialDraft,
  draftStore,
  saveNote,
  onSaved,
}: NoteFormOptions): NoteForm {
  const form = useForm<NoteValues>({
    defaultValues: initialDraft.values,
    resolver: zodResolver(noteFormSchema),
  });
  const [title, body, area] = useWatch({ control: form.control, name: ["title", "body", "area"] });
  const hasUnsavedWork = !isEqual({ title, body, area }, initialDraft.baseValues);

  useEffect(() => {
    const write = hasUnsavedWork
      ? draftStore.writeDraft({ ...initialDraft, values: { title, body, area } })
      : draftStore.deleteDraft();
    write.catch(() => form.setError("root", { message: DRAFT_FAILURE_MESSAGE }));
  }, [title, body, area, hasUnsavedWork, initialDraft, draftStore, form]);

  const controls = useEditorSubmit({
    form,
    hasUnsavedWork,
    async saveValues(values) {
      const memoryId = await saveNote(values);
      await draftStore.deleteDraft();
      return memoryId;
    },
    onSaved,
    onDiscard: draftStore.deleteDraft,
  });

  return { form, controls };
}
