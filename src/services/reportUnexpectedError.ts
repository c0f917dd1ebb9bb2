import { UserFacingError } from "../../domain/errors";
import type { ErrorReporter } from "../types/backend";

export function reportUnexpectedError(errorReporter: ErrorReporter, error: unknown): void {
  if (!(error instanceof UserFacingError)) errorReporter.reportError(error);
}
