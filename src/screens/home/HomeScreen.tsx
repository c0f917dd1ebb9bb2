import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { isSameDay } from "date-fns";
import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay, formatTime } from "../../../domain/formatDate";
import type { MemorySummary } from "../../../domain/memorySummary";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { ThemedText } from "../../components/base/ThemedText";
import { useMemoryList } from "../../hooks/memory/useMemoryList";
import { useMemorySelection } from "../../hooks/useMemorySelection";
import { useNow } from "../../hooks/useNow";
import { spacing } from "../../theme/tokens";
import { MemoryPaneLayout } from "../memory/MemoryPaneLayout";
import { HomeEmptyState } from "./HomeEmptyState";
import { HomeHeader } from "./HomeHeader";
import { MemoryListItem } from "./MemoryListItem";

export function HomeScreen(): ReactNode {
  const { query, area, setArea, loadMore } = useMemoryList();
  const selection = useMemorySelection();
  const now = useNow();
  const listRef = useRef<FlashListRef<MemorySummary>>(null);
  useScrollToTop(listRef);
  const summaries = query.data ?? [];

  function renderRow({ item: summary, index }: ListRenderItemInfo<MemorySummary>): ReactElement {
    const previousSummary = summaries[index - 1];
    const startsDay = !previousSummary || !isSameDay(previousSummary.createdAt, summary.createdAt);
    return (
      <View style={styles.item}>
        {startsDay && (
          <ThemedText role="heading" variant="label" color="mutedText" style={styles.day}>
            {formatDay(summary.createdAt, now)}
          </ThemedText>
        )}
        <MemoryListItem
          summary={summary}
          timeLabel={formatTime(summary.createdAt)}
          isSelected={selection.target?.memoryId === summary.id}
          onPress={() => selection.openMemory({ memoryId: summary.id })}
        />
      </View>
    );
  }

  return (
    <ScreenLayout hasTabBar>
      <MemoryPaneLayout selection={selection}>
        <FlashList
          ref={listRef}
          data={summaries}
          keyExtractor={(summary) => summary.id}
          renderItem={renderRow}
          ListHeaderComponent={<HomeHeader area={area} onChangeArea={setArea} />}
          ListEmptyComponent={
            <HomeEmptyState query={query} area={area} onClearArea={() => setArea(null)} />
          }
          onEndReached={loadMore}
          // A new memory must appear at the top, not above the visible rows.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      </MemoryPaneLayout>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  day: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
