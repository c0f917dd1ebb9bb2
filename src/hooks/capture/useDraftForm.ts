import { zodResolver } from "@hookform/resolvers/zod";
import {
  StackActions,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { useEffect } from "react";
import { useForm, type Control } from "react-hook-form";
import { Keyboard } from "react-native";

import { getUserMessage, SAVE_FAILURE_MESSAGE } from "../../../domain/errors";
import { saveDraft } from "../../services/capture/draftLifecycle";
import { reportUnexpectedError } from "../../services/reportUnexpectedError";
import { dismissToast } from "../../stores/feedbackStore";
import { draftDetailsSchema, type CaptureDraft, type DraftDetails } from "../../types/captureDraft";
import type { EditorControls } from "../useEditorSubmit";
import { useCaptureContext } from "./useCaptureContext";
import { useDraftExit } from "./useDraftExit";
import { useShowWriteError } from "./useShowWriteError";

type DraftForm = EditorControls & { control: Control<DraftDetails> };

/** The title and area of a draft. Submitting saves it and replaces the screen with the memory. */
export function useDraftForm(draft: CaptureDraft): DraftForm {
  const context = useCaptureContext();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const showWriteError = useShowWriteError();
  const { control, handleSubmit, subscribe } = useForm<DraftDetails>({
    resolver: zodResolver(draftDetailsSchema),
    defaultValues: { title: draft.title, area: draft.area },
  });
  const mutationKey = ["saveDraft", draft.id];
  const {
    mutate,
    isPending,
    isSuccess,
    reset: clearSaveError,
    error: saveError,
  } = useMutation({
    mutationKey,
    mutationFn: (details: DraftDetails) => saveDraft(context, draft.id, details),
    onMutate() {
      // A page restored by the toast's Undo would not be in the saved memory.
      dismissToast();
      Keyboard.dismiss();
    },
    onError: (error) => reportUnexpectedError(context.errorReporter, error),
  });
  const isSaving = isPending || isSuccess;

  useDraftExit(draft, !isSaving);
  usePreventRemove(isPending, noop);

  // The error can name a page number, which is outdated once the pages change.
  const pageIds = draft.pages.map(({ id }) => id).join();
  useEffect(() => clearSaveError(), [clearSaveError, pageIds]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          void context.drafts.updateDraft(draft.id, () => values).catch(showWriteError),
      }),
    [subscribe, context, draft.id, showWriteError],
  );

  // `replace` acts on the top screen, which is another one if a share arrived during the save.
  useEffect(() => {
    if (!isSuccess || !isFocused) return;
    navigation.dispatch(StackActions.replace("MemoryDetail", { memoryId: draft.id }));
  }, [isSuccess, isFocused, navigation, draft.id]);

  const submitForm = handleSubmit((details) => {
    // A second press can arrive before `isSaving` has disabled the button.
    if (queryClient.isMutating({ mutationKey }) === 0) mutate(details);
  });

  return {
    control,
    isSaving,
    errorMessage: saveError ? getUserMessage(saveError, SAVE_FAILURE_MESSAGE) : undefined,
    onBack: navigation.goBack,
    onSave: () => void submitForm(),
  };
}
