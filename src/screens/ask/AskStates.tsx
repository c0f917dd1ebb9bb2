import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { formatCount } from "../../../domain/format";
import { ActionButton } from "../../components/base/ActionButton";
import { EmptyState } from "../../components/base/EmptyState";
import { LoadingState } from "../../components/base/LoadingState";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { ReadFailureState } from "../../components/base/ReadFailureState";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useStatusCounts } from "../../hooks/useMemoryQueries";
import { openCaptureSheet } from "../../stores/captureSheetStore";

const NOTHING_READY_MESSAGE = "Save something first";

export function AskEmptyState({ historyQuery }: { historyQuery: UseQueryResult }): ReactNode {
  const countsQuery = useStatusCounts();
  const failedQuery = [historyQuery, countsQuery].find(({ isError }) => isError);
  if (failedQuery)
    return <ReadFailureState error={failedQuery.error} onRetry={failedQuery.refetch} />;
  if (historyQuery.isPending || !countsQuery.data) return <LoadingState message="Opening" />;
  if (countsQuery.data.ready === 0) {
    return (
      <EmptyState
        title={NOTHING_READY_MESSAGE}
        message="Answers come only from your own memories, and none is ready yet."
      >
        <ActionButton icon="add" label="Capture" onPress={openCaptureSheet} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title="What would you like to know?"
      message="Ask for a date, an amount, a name or anything else you saved. Every answer shows where it came from."
    />
  );
}

/** Says why a question cannot be sent, or which memories an answer will not draw on. */
export function AskNotice({
  hasHistory,
  onSearch,
}: {
  hasHistory: boolean;
  onSearch: () => void;
}): ReactNode {
  const { data: counts } = useStatusCounts();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <NoticeBanner
        icon="cloud-offline-outline"
        message="Ask needs a connection; search works offline"
        action={{ label: "Search", onPress: onSearch }}
      />
    );
  }
  if (!counts) return null;
  const unreadyCount = counts.local + counts.uploading + counts.processing;
  return (
    <>
      {hasHistory && counts.ready === 0 && (
        <NoticeBanner
          message={NOTHING_READY_MESSAGE}
          action={{ label: "Capture", onPress: openCaptureSheet }}
        />
      )}
      {unreadyCount > 0 && (
        <NoticeBanner
          icon="hourglass-outline"
          message={`Answers leave out ${formatCount(unreadyCount, "item")} still processing.`}
        />
      )}
    </>
  );
}
