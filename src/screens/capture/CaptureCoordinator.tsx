import { useEffect, type ReactNode } from "react";

import { useCaptureContext } from "../../hooks/capture/useCaptureContext";
import { useIncomingShares } from "../../hooks/capture/useIncomingShares";
import { recoverDrafts } from "../../services/capture/draftLifecycle";

/** Recovers interrupted drafts and receives shares for as long as the user is signed in. */
export function CaptureCoordinator(): ReactNode {
  const context = useCaptureContext();
  useIncomingShares();
  useEffect(() => {
    recoverDrafts(context).catch((error) => context.errorReporter.reportError(error));
  }, [context]);
  return null;
}
