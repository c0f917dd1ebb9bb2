import { useSyncExternalStore } from "react";

import type { SyncStatus } from "../types/library";
import { useLibrary } from "./useSession";

export function useSyncStatus(): SyncStatus {
  const { sync } = useLibrary();
  return useSyncExternalStore(sync.subscribe, sync.getStatus);
}
