import type { ReactNode } from "react";

export function MemoryEditorScreen(): ReactNode {
  return null;
}
