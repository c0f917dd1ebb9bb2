import type { ReactNode } from "react";

export function AccountBoundary(): ReactNode {
  return null;
}
