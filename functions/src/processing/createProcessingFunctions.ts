import type { FunctionServices } from "../services";

export function createProcessingFunctions(_services: FunctionServices): Record<string, unknown> {
  return {};
}
