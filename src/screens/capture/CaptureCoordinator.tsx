import type { ReactNode } from "react";

export function CaptureCoordinator(): ReactNode {
  return null;
}
