import { useNavigation } from "@react-navigation/native";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { getUserMessage, SAVE_FAILURE_MESSAGE } from "../../domain/errors";
import { reportUnexpectedError } from "../services/reportUnexpectedError";
import { useDiscardConfirmation } from "./useDiscardConfirmation";
import { useServices } from "./useServices";

type EditorSubmitOptions<Values extends FieldValues, Result> = {
  form: UseFormReturn<Values>;
  saveValues: (values: Values) => Promise<Result>;
  /** Defaults to going back. */
  onSaved?: (result: Result) => void;
  /** Defaults to the form's dirty state. */
  hasUnsavedWork?: boolean;
  onDiscard?: () => Promise<void>;
};

export type EditorControls = {
  isSaving: boolean;
  errorMessage?: string;
  onBack: () => void;
  onSave: () => void;
};

export const DISCARD_CHANGES_PROMPT = {
  title: "Discard your changes?",
  message: "What you've entered here hasn't been saved.",
};

/** Returns EditorLayout's controls. A failed save keeps the form, and leaving unsaved asks first. */
export function useEditorSubmit<Values extends FieldValues, Result>(
  options: EditorSubmitOptions<Values, Result>,
): EditorControls & { allowExit: () => void } {
  const navigation = useNavigation();
  const { errorReporter } = useServices();
  const goBack = (): void => navigation.goBack();
  const {
    form,
    saveValues,
    onSaved = goBack,
    hasUnsavedWork = form.formState.isDirty,
    onDiscard,
  } = options;
  const allowExit = useDiscardConfirmation({
    ...DISCARD_CHANGES_PROMPT,
    hasUnsavedWork,
    onDiscard,
  });

  const submitForm = form.handleSubmit(async (values) => {
    try {
      const result = await saveValues(values);
      allowExit();
      onSaved(result);
    } catch (error) {
      reportUnexpectedError(errorReporter, error);
      form.setError("root", { message: getUserMessage(error, SAVE_FAILURE_MESSAGE) });
    }
  });

  return {
    isSaving: form.formState.isSubmitting,
    errorMessage: form.formState.errors.root?.message,
    allowExit,
    onBack: goBack,
    onSave: () => void submitForm(),
  };
}
