import type { FunctionServices } from "../services";

export function createAuthFunctions(_services: FunctionServices): Record<string, unknown> {
  return {};
}
