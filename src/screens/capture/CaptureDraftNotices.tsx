import type { ReactNode } from "react";

export function CaptureDraftNotices(): ReactNode {
  return null;
}
