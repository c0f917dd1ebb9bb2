import * as Sentry from "@sentry/react-native";

import type { ErrorReporter } from "../types/backend";
import { redactErrorEvent } from "./account/redactErrorEvent";

/** Without a `dsn` the SDK is never started, and reports go only to the console. */
export function startSentry(dsn: string | undefined): ErrorReporter {
  if (!dsn) return { reportError: (error) => console.error(error) };
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold console output, URLs and the labels of pressed controls.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeSend: redactErrorEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
