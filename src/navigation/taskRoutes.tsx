import type { ReactNode } from "react";

export type TaskParamList = Record<never, never>;

export function renderTaskRoutes(): ReactNode {
  return null;
}
