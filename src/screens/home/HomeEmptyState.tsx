import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import type { LifeArea } from "../../../domain/area";
import { ActionButton } from "../../components/base/ActionButton";
import { EmptyState } from "../../components/base/EmptyState";
import { LoadingState } from "../../components/base/LoadingState";
import { ReadFailureState } from "../../components/base/ReadFailureState";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { openCaptureSheet } from "../../stores/captureSheetStore";
import { AREA_APPEARANCE } from "../../theme/appearance";

type HomeEmptyStateProps = {
  query: UseQueryResult;
  area: LifeArea | null;
  onClearArea: () => void;
};

export function HomeEmptyState({ query, area, onClearArea }: HomeEmptyStateProps): ReactNode {
  const { hasCompletedFirstPull } = useSyncStatus();
  const isOnline = useIsOnline();

  if (query.isError) return <ReadFailureState error={query.error} onRetry={query.refetch} />;
  if (query.isPending || (isOnline && !hasCompletedFirstPull)) {
    return <LoadingState message="Fetching your memories" />;
  }
  if (!hasCompletedFirstPull) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Waiting for a connection"
        message="Anything you saved on another device will appear once you're online."
      />
    );
  }
  if (area) {
    const { icon, label } = AREA_APPEARANCE[area];
    return (
      <EmptyState
        icon={icon}
        title={`Nothing in ${label} yet`}
        message={`Choose ${label} when you save something and it will appear here.`}
      >
        <ActionButton variant="secondary" label="Show everything" onPress={onClearArea} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title="Nothing saved yet"
      message="Tuck away a letter, a receipt or a passing thought, then ask for it when you need it."
    >
      <ActionButton icon="add" label="Capture" onPress={openCaptureSheet} />
    </EmptyState>
  );
}
