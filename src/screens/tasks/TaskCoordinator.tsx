import type { ReactNode } from "react";

export function TaskCoordinator(): ReactNode {
  return null;
}
