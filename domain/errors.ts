/**
 * An expected failure with a cause that the user can act on. `message` is technical and may be
 * logged, so it holds no user content; `userMessage` is shown on screen.
 */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "UserFacingError";
    this.userMessage = userMessage;
  }
}

/** The request did not reach the server or got no response. Sync waits and retries by itself. */
export class NetworkError extends UserFacingError {
  constructor(message: string, options?: ErrorOptions) {
    super(message, "Tuckaway can't be reached. Check your connection and try again.", options);
    this.name = "NetworkError";
  }
}

export function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof UserFacingError ? error.userMessage : defaultMessage;
}

/** For a write to the device that failed with no more specific cause. */
export const SAVE_FAILURE_MESSAGE =
  "That couldn't be saved. Check that this device has free space, then try again.";

export const SIGN_IN_REQUIRED_MESSAGE = "Sign in again to continue.";
