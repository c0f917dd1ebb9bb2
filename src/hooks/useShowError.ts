import { useCallback } from "react";

import { getUserMessage } from "../../domain/errors";
import { reportUnexpectedError } from "../services/reportUnexpectedError";
import { showToast } from "../stores/feedbackStore";
import { useServices } from "./useServices";

/** Returns a function that shows a failure as a toast, and reports it if it was unexpected. */
export function useShowError(): (error: unknown, defaultMessage: string) => void {
  const { errorReporter } = useServices();
  return useCallback(
    (error, defaultMessage) => {
      reportUnexpectedError(errorReporter, error);
      showToast(getUserMessage(error, defaultMessage));
    },
    [errorReporter],
  );
}
