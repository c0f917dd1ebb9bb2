import type { ReactNode } from "react";

import { getUserMessage } from "../../../domain/errors";
import { ActionButton } from "./ActionButton";
import { EmptyState } from "./EmptyState";

type ReadFailureStateProps = { error: unknown; onRetry: () => void };

/** Shown in place of content that could not be read from the device. */
export function ReadFailureState({ error, onRetry }: ReadFailureStateProps): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This couldn't be opened"
      message={getUserMessage(
        error,
        "This device's storage couldn't be read. Nothing has been changed.",
      )}
    >
      <ActionButton
        variant="secondary"
        icon="refresh"
        label="Try again"
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
