import { UserFacingError } from "../../../domain/errors";

type UnreadableReason =
  "password-protected" | "damaged" | "mislabelled" | "unsupported-encoding" | "over-limit";

/** The file itself is the cause, so Retry cannot succeed. */
export class UnreadableFileError extends UserFacingError {
  constructor(
    readonly reason: UnreadableReason,
    message: string,
    userMessage: string,
  ) {
    super(`reason=${reason}: ${message}`, userMessage);
  }
}

/** The object store lacks one of the memory's files. Retry uploads them again. */
export class MissingFileError extends UserFacingError {
  constructor(fileIndex: number) {
    super(
      `no object for fileIndex=${fileIndex}`,
      "The upload didn't finish. Retry on the device that you saved this on.",
    );
  }
}
