import type { FunctionServices } from "../services";

export function createMediaFunctions(_services: FunctionServices): Record<string, unknown> {
  return {};
}
