import { useCallback } from "react";

import { getUserMessage, UserFacingError } from "../../domain/errors";
import { showToast } from "../stores/feedbackStore";
import { useServices } from "./useServices";

/** Returns a function that shows a failure as a toast, and reports it if it was unexpected. */
export function useShowError(): (error: unknown, defaultMessage: string) => void {
  const { errorReporter } = useServices();
  return useCallback(
    (error, defaultMessage) => {
      if (!(error instanceof UserFacingError)) errorReporter.reportError(error);
      showToast(getUserMessage(error, defaultMessage));
    },
    [errorReporter],
  );
}
