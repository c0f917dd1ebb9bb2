import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { formatCount } from "../../../domain/format";
import { MAX_NOTE_BODY_LENGTH } from "../../../domain/limits";
import type { Memory } from "../../../domain/memory";
import { ActionButton } from "../../components/base/ActionButton";
import { EditorLayout } from "../../components/base/EditorLayout";
import { FormAreaPicker } from "../../components/base/FormAreaPicker";
import { FormTextField } from "../../components/base/FormTextField";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { useNoteDraftStore, useStoredNoteDraft } from "../../hooks/memory/useNoteDraft";
import { useNoteForm } from "../../hooks/memory/useNoteForm";
import { useLibrary } from "../../hooks/useSession";
import {
  buildMemoryEdit,
  EMPTY_NOTE_VALUES,
  getNoteValues,
  type NoteDraft,
  type NoteValues,
} from "../../services/memory/noteDraft";
import type { RootScreenProps } from "../../types/navigation";
import { PendingContent } from "../PendingContent";
import { MemorySnapshotLoader } from "./MemoryLoader";

type NoteEditorProps = RootScreenProps<"NoteEditor"> & {
  /** Null for a new note. */ memory: Memory | null;
};

const LENGTH_HINT_THRESHOLD = MAX_NOTE_BODY_LENGTH * 0.9;

export function NoteEditorScreen(props: RootScreenProps<"NoteEditor">): ReactNode {
  const memoryId = props.route.params?.memoryId;
  return (
    <ScreenLayout>
      {memoryId ? (
        <MemorySnapshotLoader key={memoryId} memoryId={memoryId} onBack={props.navigation.goBack}>
          {({ memory }) => <NoteDraftLoader {...props} memory={memory} />}
        </MemorySnapshotLoader>
      ) : (
        // Text shared while the editor is open remounts it, which appends the text to the draft.
        <NoteDraftLoader key={props.route.params?.sharedText} {...props} memory={null} />
      )}
    </ScreenLayout>
  );
}

function NoteDraftLoader(props: NoteEditorProps): ReactNode {
  const editedMemoryId = props.memory?.id ?? null;
  const draftQuery = useStoredNoteDraft(editedMemoryId);
  const draftStore = useNoteDraftStore(editedMemoryId);
  if (draftQuery.isSuccess) return <NoteEditor {...props} storedDraft={draftQuery.data} />;
  return (
    <>
      <PendingContent query={draftQuery} onBack={props.navigation.goBack} />
      {draftQuery.isError && (
        <ActionButton
          variant="text"
          label="Discard the unreadable draft"
          onPress={() => void draftStore.deleteDraft().finally(draftQuery.refetch)}
        />
      )}
    </>
  );
}

function NoteEditor({
  navigation,
  route,
  memory,
  storedDraft,
}: NoteEditorProps & { storedDraft: NoteDraft | null }): ReactNode {
  const { memories } = useLibrary();
  const draftStore = useNoteDraftStore(memory?.id ?? null);
  const [initialDraft] = useState(() =>
    buildInitialDraft(memory, storedDraft, route.params?.sharedText),
  );

  async function saveNote(values: NoteValues): Promise<string> {
    if (memory && (await memories.getMemoryContent(memory.id))) {
      await memories.editMemory(memory.id, buildMemoryEdit(initialDraft.baseValues, values));
      return memory.id;
    }
    // A note that another device deleted during the edit is saved as a new one.
    const id = memory ? randomUUID() : initialDraft.memoryId;
    await memories.createNote({ ...values, id, title: values.title || null });
    return id;
  }

  const { form, controls } = useNoteForm({
    initialDraft,
    draftStore,
    saveNote,
    onSaved: (memoryId) =>
      memoryId === memory?.id
        ? navigation.goBack()
        : navigation.replace("MemoryDetail", { memoryId }),
  });
  const bodyLength = useWatch({ control: form.control, name: "body" }).length;

  return (
    <EditorLayout title={memory ? "Edit note" : "New note"} {...controls}>
      {storedDraft && <NoticeBanner icon="time-outline" message="Here's the draft you left." />}
      <FormTextField control={form.control} name="title" label="Title" placeholder="Optional" />
      <FormTextField
        control={form.control}
        name="body"
        label="Note"
        placeholder="What would you like to remember?"
        hint={bodyLength > LENGTH_HINT_THRESHOLD ? formatCount(bodyLength, "character") : undefined}
        autoFocus={!memory}
        multiline
        scrollEnabled={false}
        style={styles.body}
      />
      <FormAreaPicker control={form.control} name="area" />
    </EditorLayout>
  );
}

function buildInitialDraft(
  memory: Memory | null,
  storedDraft: NoteDraft | null,
  sharedText?: string,
): NoteDraft {
  const baseValues =
    storedDraft?.baseValues ?? (memory ? getNoteValues(memory) : EMPTY_NOTE_VALUES);
  const values = storedDraft?.values ?? baseValues;
  const body = [values.body, sharedText].filter(Boolean).join("\n\n");
  return { memoryId: memory?.id ?? randomUUID(), baseValues, values: { ...values, body } };
}

const styles = StyleSheet.create({
  body: { minHeight: 220 },
});
