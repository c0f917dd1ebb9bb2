import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { LoadingState } from "../components/base/LoadingState";
import { ReadFailureState } from "../components/base/ReadFailureState";
import { ScreenHeader } from "../components/base/ScreenHeader";

type PendingContentProps = {
  query: UseQueryResult;
  isSidePane?: boolean;
  onBack: () => void;
  /** Shown when the query succeeded but its record is gone. */
  children?: ReactNode;
};

/** The screen in place of content that is loading, failed to load, or was deleted. */
export function PendingContent({
  query,
  children,
  ...headerProps
}: PendingContentProps): ReactNode {
  return (
    <>
      <ScreenHeader {...headerProps} />
      {query.isPending && <LoadingState message="Opening" />}
      {query.isError && <ReadFailureState error={query.error} onRetry={query.refetch} />}
      {query.isSuccess && children}
    </>
  );
}
