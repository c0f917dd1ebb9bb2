import type { FunctionServices } from "../services";

export function createReminderFunctions(_services: FunctionServices): Record<string, unknown> {
  return {};
}
