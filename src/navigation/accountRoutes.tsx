import type { ReactNode } from "react";

export type AccountParamList = Record<never, never>;

export function renderAccountRoutes(): ReactNode {
  return null;
}
