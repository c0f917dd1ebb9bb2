import { useCallback } from "react";

import { reportUnexpectedError } from "../../services/reportUnexpectedError";
import { useServices } from "../useServices";

export function useReportUnexpectedError(): (error: unknown) => void {
  const { errorReporter } = useServices();
  return useCallback((error) => reportUnexpectedError(errorReporter, error), [errorReporter]);
}
