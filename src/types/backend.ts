export type Unsubscribe = () => void;

export interface NetworkMonitor {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface FunctionsClient {
  /**
   * Calls a callable Cloud Function. Rejects with NetworkError when it cannot be reached, and with
   * UserFacingError when it refuses the request.
   */
  callFunction(name: string, request: unknown): Promise<unknown>;
}

export interface ErrorReporter {
  reportError(error: unknown): void;
}
