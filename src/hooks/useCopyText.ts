import { setStringAsync } from "expo-clipboard";

import { showToast } from "../stores/feedbackStore";
import { useShowError } from "./useShowError";

export function useCopyText(): (text: string) => void {
  const showError = useShowError();
  return (text) => {
    setStringAsync(text).then(
      () => showToast("Copied"),
      (error: unknown) =>
        showError(error, "That couldn't be copied. Try selecting a shorter part."),
    );
  };
}
