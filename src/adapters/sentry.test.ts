import * as Sentry from "@sentry/react-native";
import { beforeEach, expect, it, vi } from "vitest";

import { startSentry } from "./sentry";

vi.mock("@sentry/react-native", () => ({ init: vi.fn(), captureException: vi.fn() }));

const DSN = "https://key@sentry.test/1";

beforeEach(() => void vi.clearAllMocks());

it("does not start the SDK without a DSN", () => {
  startSentry(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it("sends a reported error to the SDK", () => {
  const error = new Error("failure");

  startSentry(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

it("removes every field that can hold user content from an event", () => {
  startSentry(DSN);
  const [{ beforeSend }] = vi.mocked(Sentry.init).mock.calls[0];
  const stacktrace = { frames: [{ function: "parse", lineno: 1 }] };
  const event = {
    release: "1.0.0",
    message: "content",
    user: { email: "content" },
    extra: { value: "content" },
    request: { url: "content" },
    breadcrumbs: [{ message: "content" }],
    contexts: { os: { name: "iOS" }, Error: { userMessage: "content" } },
    exception: { values: [{ type: "SyntaxError", value: "content", stacktrace }] },
  };

  expect(beforeSend(event, {})).toEqual({
    release: "1.0.0",
    contexts: { os: { name: "iOS" } },
    exception: { values: [{ type: "SyntaxError", stacktrace }] },
  });
});
