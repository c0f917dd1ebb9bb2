import type { ReactNode } from "react";

import { EditorLayout } from "../../components/base/EditorLayout";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { DocumentCard } from "../../components/capture/DocumentCard";
import { DraftDetailsFields } from "../../components/capture/DraftDetailsFields";
import { useCaptureDraft } from "../../hooks/capture/useCaptureDrafts";
import { useDraftForm } from "../../hooks/capture/useDraftForm";
import type { RootScreenProps } from "../../types/navigation";

export function DocumentImportScreen({ route }: RootScreenProps<"DocumentImport">): ReactNode {
  const draft = useCaptureDraft(route.params.draftId);
  const { control, ...editorProps } = useDraftForm(draft);
  return (
    <ScreenLayout>
      <EditorLayout title="Add document" {...editorProps}>
        {draft.document && <DocumentCard {...draft.document} />}
        <DraftDetailsFields control={control} />
      </EditorLayout>
    </ScreenLayout>
  );
}
