import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { SearchResultCount } from "../../components/search/SearchResultCount";
import type { CompletedSearch } from "../../hooks/search/useMemorySearch";
import { omitRepeatedTitle } from "../../services/search/omitRepeatedTitle";
import { spacing } from "../../theme/tokens";
import type { SearchHit } from "../../types/memoryIndex";
import { MemoryListItem } from "../home/MemoryListItem";

export type SearchResultListProps = {
  search: CompletedSearch;
  selectedMemoryId: string | null;
  onOpenResult: (memoryId: string, searchQuery: string) => void;
  onEndReached: () => void;
};

export function SearchResultList({
  search,
  selectedMemoryId,
  onOpenResult,
  onEndReached,
}: SearchResultListProps): ReactNode {
  const { text, area, hits, totalCount, correctedQuery } = search;
  const listRef = useRef<FlashListRef<SearchHit>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, area]);

  return (
    <FlashList
      ref={listRef}
      testID="search-results"
      data={hits}
      keyExtractor={(hit) => hit.summary.id}
      renderItem={({ item: hit }) => (
        <View style={styles.item}>
          <MemoryListItem
            summary={hit.summary}
            hit={omitRepeatedTitle(hit)}
            isSelected={hit.summary.id === selectedMemoryId}
            onPress={() => onOpenResult(hit.summary.id, correctedQuery ?? text)}
          />
        </View>
      )}
      ListHeaderComponent={
        <SearchResultCount totalCount={totalCount} correctedQuery={correctedQuery} />
      }
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      // The default follows the first visible row when a new query moves it down the list.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  item: { paddingBottom: spacing.sm },
});
