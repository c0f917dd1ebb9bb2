import { useCallback } from "react";

import { useShowError } from "../useShowError";

/** Returns the handler for a change to a draft that is in memory but could not be written. */
export function useShowWriteError(): (error: unknown) => void {
  const showError = useShowError();
  return useCallback(
    (error) => showError(error, "Couldn't store that change. Check your free space."),
    [showError],
  );
}
