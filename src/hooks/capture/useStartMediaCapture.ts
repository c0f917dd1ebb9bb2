import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import { runWithoutAppLock } from "../../stores/appLockStore";
import type { CaptureKind } from "../../types/captureDraft";
import { useServices } from "../useServices";
import { useShowError } from "../useShowError";
import { useCaptureContext } from "./useCaptureContext";
import { FILE_ERROR_MESSAGE, useOpenFiles } from "./useOpenFiles";

/** Returns a function that opens the camera, or the system's file picker for a document. */
export function useStartMediaCapture(): (kind: CaptureKind) => void {
  const { drafts } = useCaptureContext();
  const { filePicker } = useServices();
  const navigation = useNavigation();
  const openFiles = useOpenFiles();
  const showError = useShowError();
  const documentImport = useMutation({
    async mutationFn() {
      const file = await runWithoutAppLock(() => filePicker.pickDocument());
      if (file) await openFiles([file]);
    },
    onError: (error) => showError(error, FILE_ERROR_MESSAGE),
  });

  return (kind) => {
    if (kind !== "document") navigation.navigate("Camera", { draftId: drafts.createDraft(kind) });
    else if (!documentImport.isPending) documentImport.mutate();
  };
}
