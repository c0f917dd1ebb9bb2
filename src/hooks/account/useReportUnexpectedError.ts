import { useCallback } from "react";

import { UserFacingError } from "../../../domain/errors";
import { useServices } from "../useServices";

export function useReportUnexpectedError(): (error: unknown) => void {
  const { errorReporter } = useServices();
  return useCallback(
    (error) => {
      if (!(error instanceof UserFacingError)) errorReporter.reportError(error);
    },
    [errorReporter],
  );
}
