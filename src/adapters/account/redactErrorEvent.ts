import type { ErrorEvent } from "@sentry/react-native";
import { omit, pick } from "es-toolkit";

/**
 * Keeps each exception's type and stack trace, and the app and device versions. Messages are
 * removed because a parser, SQLite or the file system can quote user content in them.
 */
export function redactErrorEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...omit(event, ["breadcrumbs", "extra", "logentry", "message", "request", "user"]),
    contexts: pick(event.contexts ?? {}, ["app", "device", "os", "react_native_context"]),
    exception: { values: event.exception?.values?.map((exception) => omit(exception, ["value"])) },
  };
}
