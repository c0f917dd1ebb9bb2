import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { areaSchema } from "../../../domain/area";
import { memoryTitleSchema, type Memory } from "../../../domain/memory";
import { EditorLayout } from "../../components/base/EditorLayout";
import { FormAreaPicker } from "../../components/base/FormAreaPicker";
import { FormTextField } from "../../components/base/FormTextField";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { useEditorSubmit } from "../../hooks/useEditorSubmit";
import { useLibrary } from "../../hooks/useSession";
import { buildMemoryEdit, getNoteValues } from "../../services/memory/noteDraft";
import type { RootScreenProps } from "../../types/navigation";
import { MemorySnapshotLoader } from "./MemoryLoader";

const detailsFormSchema = z.object({ title: memoryTitleSchema, area: areaSchema });

export function MemoryEditorScreen({
  navigation,
  route,
}: RootScreenProps<"MemoryEditor">): ReactNode {
  return (
    <ScreenLayout>
      <MemorySnapshotLoader memoryId={route.params.memoryId} onBack={navigation.goBack}>
        {({ memory }) => <MemoryEditor memory={memory} />}
      </MemorySnapshotLoader>
    </ScreenLayout>
  );
}

function MemoryEditor({ memory }: { memory: Memory }): ReactNode {
  const { memories } = useLibrary();
  const baseValues = getNoteValues(memory);
  const form = useForm({
    defaultValues: { title: baseValues.title, area: baseValues.area },
    resolver: zodResolver(detailsFormSchema),
  });
  const controls = useEditorSubmit({
    form,
    saveValues: (values) =>
      memories.editMemory(memory.id, buildMemoryEdit(baseValues, { ...baseValues, ...values })),
  });
  return (
    <EditorLayout title="Title and area" {...controls}>
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Optional"
        hint={`Leave it empty to use ${memory.fileName ? "the file's name" : "the first line"}.`}
      />
      <FormAreaPicker control={form.control} name="area" />
    </EditorLayout>
  );
}
