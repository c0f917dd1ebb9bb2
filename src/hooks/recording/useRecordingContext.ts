import { useMemo } from "react";

import type { RecordingContext } from "../../services/recording/RecordingSession";
import { useServices } from "../useServices";
import { useSession } from "../useSession";

export function useRecordingContext(): RecordingContext {
  const services = useServices();
  const { userId, library } = useSession();
  return useMemo(
    () => ({ ...services, userId, memories: library.memories }),
    [services, userId, library],
  );
}
