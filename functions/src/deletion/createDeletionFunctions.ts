import type { FunctionServices } from "../services";

export function createDeletionFunctions(_services: FunctionServices): Record<string, unknown> {
  return {};
}
