import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { requestConfirmation } from "../stores/feedbackStore";

type DiscardOptions = {
  hasUnsavedWork: boolean;
  title: string;
  message: string;
  cancelLabel?: string;
  onDiscard?: () => Promise<void>;
};

/**
 * Asks before the screen is left with unsaved work, by button, gesture or Android's back button.
 * Call the returned function after a save, to leave without the question.
 */
export function useDiscardConfirmation(options: DiscardOptions): () => void {
  const { hasUnsavedWork, title, message, cancelLabel = "Keep editing", onDiscard } = options;
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (!isExitAllowed.current) {
      const request = { title, message, cancelLabel, confirmLabel: "Discard", isDestructive: true };
      if (!(await requestConfirmation(request))) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isExitAllowed.current = true;
  }, []);
}
