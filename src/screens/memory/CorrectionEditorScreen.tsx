import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { formatCount, formatLocation } from "../../../domain/format";
import { MAX_CORRECTION_LENGTH } from "../../../domain/limits";
import { EditorLayout } from "../../components/base/EditorLayout";
import { FormTextField } from "../../components/base/FormTextField";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { ThemedText } from "../../components/base/ThemedText";
import { useEditorSubmit } from "../../hooks/useEditorSubmit";
import { useLibrary } from "../../hooks/useSession";
import type { MemoryContent } from "../../types/memoryIndex";
import type { RootScreenProps } from "../../types/navigation";
import { MemorySnapshotLoader } from "./MemoryLoader";

const correctionFormSchema = z.object({
  text: z
    .string()
    .trim()
    .max(
      MAX_CORRECTION_LENGTH,
      `This text can be up to ${formatCount(MAX_CORRECTION_LENGTH, "character")}.`,
    ),
});

export function CorrectionEditorScreen({
  navigation,
  route,
}: RootScreenProps<"CorrectionEditor">): ReactNode {
  return (
    <ScreenLayout>
      <MemorySnapshotLoader memoryId={route.params.memoryId} onBack={navigation.goBack}>
        {(content) => <CorrectionEditor {...content} sectionIndex={route.params.sectionIndex} />}
      </MemorySnapshotLoader>
    </ScreenLayout>
  );
}

function CorrectionEditor({
  memory,
  memoryText,
  sectionIndex,
}: MemoryContent & { sectionIndex: number }): ReactNode {
  const { memories } = useLibrary();
  const section = memoryText.sections[sectionIndex];
  const location = section && formatLocation(section);
  const form = useForm({
    defaultValues: { text: section?.text ?? "" },
    resolver: zodResolver(correctionFormSchema),
  });
  const controls = useEditorSubmit({
    form,
    saveValues: ({ text }) => memories.correctSection(memory.id, sectionIndex, text, section?.text),
  });
  return (
    <EditorLayout title="Correct the text" {...controls}>
      <ThemedText color="mutedText">
        Search and Ask will use your version. The original stays as it is.
      </ThemedText>
      <FormTextField
        control={form.control}
        name="text"
        label={location ? `Text · ${location}` : "Text"}
        multiline
        scrollEnabled={false}
        autoCorrect={false}
        style={styles.text}
      />
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 220 },
});
