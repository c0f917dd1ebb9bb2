import type { ReactNode } from "react";

export type CaptureParamList = Record<never, never>;

export function renderCaptureRoutes(): ReactNode {
  return null;
}
