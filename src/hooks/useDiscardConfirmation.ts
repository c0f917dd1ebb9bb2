import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { requestConfirmation } from "../stores/feedbackStore";

type DiscardPrompt = { title: string; message: string; cancelLabel?: string };
type DiscardOptions = DiscardPrompt & { hasUnsavedWork: boolean; onDiscard?: () => Promise<void> };

export function confirmDiscard({
  cancelLabel = "Keep editing",
  ...prompt
}: DiscardPrompt): Promise<boolean> {
  return requestConfirmation({
    ...prompt,
    cancelLabel,
    confirmLabel: "Discard",
    isDestructive: true,
  });
}

/**
 * Asks before the screen is left with unsaved work, by button, gesture or Android's back button.
 * Call the returned function after a save, to leave without the question.
 */
export function useDiscardConfirmation(options: DiscardOptions): () => void {
  const { hasUnsavedWork, onDiscard, ...prompt } = options;
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (!isExitAllowed.current) {
      if (!(await confirmDiscard(prompt))) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isExitAllowed.current = true;
  }, []);
}
