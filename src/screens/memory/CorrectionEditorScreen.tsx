import type { ReactNode } from "react";

export function CorrectionEditorScreen(): ReactNode {
  return null;
}
