import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import type { LifeArea } from "../../../domain/area";
import { AreaFilter } from "../../components/base/AreaChips";
import { IconButton } from "../../components/base/IconButton";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { RecentSearchList } from "../../components/search/RecentSearchList";
import { SearchField } from "../../components/search/SearchField";
import { useRecentSearches } from "../../hooks/search/useRecentSearches";
import { useMemorySelection } from "../../hooks/useMemorySelection";
import { MAX_SEARCH_QUERY_LENGTH } from "../../services/search/parseQuery";
import { spacing } from "../../theme/tokens";
import type { RootScreenProps } from "../../types/navigation";
import { MemoryPaneLayout } from "../memory/MemoryPaneLayout";
import { SearchResultsView } from "./SearchResultsView";

export function SearchScreen({ navigation, route }: RootScreenProps<"Search">): ReactNode {
  const initialText = route.params?.query ?? "";
  const [text, setText] = useState(initialText);
  const [area, setArea] = useState<LifeArea | null>(null);
  const selection = useMemorySelection();
  const { queries: recentQueries, addSearch, removeSearches } = useRecentSearches();
  const query = text.trim();

  function openResult(memoryId: string, searchQuery: string): void {
    Keyboard.dismiss();
    addSearch(searchQuery);
    selection.openMemory({ memoryId, searchQuery });
  }

  function submitQuery(): void {
    if (query !== "") addSearch(query);
  }

  return (
    <ScreenLayout>
      <MemoryPaneLayout
        selection={selection}
        emptyMessage="Choose a result and it will open here, at the match."
      >
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.column}>
          <View style={styles.header}>
            <IconButton
              icon="chevron-back"
              label="Back"
              iconSize={24}
              onPress={() => navigation.goBack()}
            />
            <SearchField
              value={text}
              maxLength={MAX_SEARCH_QUERY_LENGTH}
              autoFocus={initialText === ""}
              onChangeText={setText}
              onSubmit={submitQuery}
            />
          </View>
          <AreaFilter value={area} onChange={setArea} />
          {query === "" && recentQueries && (
            <RecentSearchList
              queries={recentQueries}
              onSelect={setText}
              onRemove={removeSearches}
            />
          )}
          {query !== "" && (
            <SearchResultsView
              query={query}
              area={area}
              selectedMemoryId={selection.target?.memoryId ?? null}
              onOpenResult={openResult}
              onClearArea={() => setArea(null)}
              onAsk={() => navigation.popTo("Main", { screen: "Ask", params: { question: query } })}
            />
          )}
        </KeyboardAvoidingView>
      </MemoryPaneLayout>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
