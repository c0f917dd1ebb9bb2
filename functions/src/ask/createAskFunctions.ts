import type { FunctionServices } from "../services";

export function createAskFunctions(_services: FunctionServices): Record<string, unknown> {
  return {};
}
