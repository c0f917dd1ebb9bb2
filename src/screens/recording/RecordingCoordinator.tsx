import type { ReactNode } from "react";

export function RecordingCoordinator(): ReactNode {
  return null;
}
