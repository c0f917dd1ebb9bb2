import type { ReactNode } from "react";

import { ActionButton } from "../base/ActionButton";
import { EmptyState } from "../base/EmptyState";
import { ScreenLayout } from "../base/ScreenLayout";

type FailureViewProps = {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
};

/** Replaces the whole app when it cannot continue. */
export function FailureView({
  title,
  message,
  actionLabel,
  onAction,
}: FailureViewProps): ReactNode {
  return (
    <ScreenLayout>
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        <ActionButton icon="refresh" label={actionLabel} onPress={() => onAction()} />
      </EmptyState>
    </ScreenLayout>
  );
}
