import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { LifeArea } from "../../../domain/area";
import { LoadingState } from "../../components/base/LoadingState";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { ReadFailureState } from "../../components/base/ReadFailureState";
import { NoSearchResults } from "../../components/search/NoSearchResults";
import { useMemorySearch } from "../../hooks/search/useMemorySearch";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { spacing } from "../../theme/tokens";
import { SearchResultList, type SearchResultListProps } from "./SearchResultList";

type SearchResultsViewProps = Pick<SearchResultListProps, "selectedMemoryId" | "onOpenResult"> & {
  query: string;
  area: LifeArea | null;
  onClearArea: () => void;
  onAsk: () => void;
};

export function SearchResultsView({
  query,
  area,
  onClearArea,
  onAsk,
  ...listProps
}: SearchResultsViewProps): ReactNode {
  const { data: search, error, refetch, hasNextPage, fetchNextPage } = useMemorySearch(query, area);
  const { hasCompletedFirstPull } = useSyncStatus();

  function loadNextPage(): void {
    // By default this would cancel a refresh in progress and keep the outdated pages.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  if (error) return <ReadFailureState error={error} onRetry={refetch} />;
  if (!search) return <LoadingState message="Searching" />;
  return (
    <>
      {!hasCompletedFirstPull && (
        <NoticeBanner
          icon="cloud-download-outline"
          message="This device hasn't finished fetching your memories, so some results may be missing."
          style={styles.notice}
        />
      )}
      {search.totalCount === 0 ? (
        <NoSearchResults
          query={search.text}
          area={search.area}
          onClearArea={onClearArea}
          onAsk={onAsk}
        />
      ) : (
        <SearchResultList {...listProps} search={search} onEndReached={loadNextPage} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg },
});
