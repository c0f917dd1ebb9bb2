import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";

import { useRecordingContext } from "../../hooks/recording/useRecordingContext";
import { useShowError } from "../../hooks/useShowError";
import { recoverRecordings } from "../../services/recording/recoverRecordings";
import { showToast } from "../../stores/feedbackStore";

const RECOVERY_FAILURE_MESSAGE =
  "An unfinished recording couldn't be saved yet. Free up some storage, then reopen Tuckaway.";

/** Saves, when a session starts, the recordings that a crash cut off. */
export function RecordingCoordinator(): ReactNode {
  const context = useRecordingContext();
  const navigation = useNavigation();
  const showError = useShowError();

  useEffect(() => {
    async function runRecovery(): Promise<void> {
      const { memoryIds, errors } = await recoverRecordings(context);
      for (const memoryId of memoryIds) {
        showToast("Your unfinished recording has been saved.", {
          label: "Open",
          onPress: () => navigation.navigate("MemoryDetail", { memoryId }),
        });
      }
      for (const error of errors) showError(error, RECOVERY_FAILURE_MESSAGE);
    }
    runRecovery().catch((error) => showError(error, RECOVERY_FAILURE_MESSAGE));
  }, [context, navigation, showError]);

  return null;
}
