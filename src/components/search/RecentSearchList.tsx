import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { spacing } from "../../theme/tokens";
import { ActionButton } from "../base/ActionButton";
import { EmptyState } from "../base/EmptyState";
import { IconButton } from "../base/IconButton";
import { SurfaceCard } from "../base/SurfaceCard";
import { ThemedIcon } from "../base/ThemedIcon";
import { ThemedText } from "../base/ThemedText";
import { TouchTarget } from "../base/TouchTarget";

type RecentSearchListProps = {
  queries: string[];
  onSelect: (query: string) => void;
  onRemove: (queries: string[]) => void;
};

export function RecentSearchList({
  queries,
  onSelect,
  onRemove,
}: RecentSearchListProps): ReactNode {
  const colors = useThemeColors();
  if (queries.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="Find anything you've saved"
        message="Search notes, recordings, scans and documents, even offline. Put words in “quotes” for an exact phrase."
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <ThemedText role="heading" variant="label" color="gold" style={styles.text}>
          Recent searches
        </ThemedText>
        <ActionButton variant="text" label="Clear all" onPress={() => onRemove(queries)} />
      </View>
      <SurfaceCard style={styles.card}>
        {queries.map((query, queryIndex) => (
          <View
            key={query}
            style={[styles.row, queryIndex > 0 && styles.divided, { borderColor: colors.divider }]}
          >
            <TouchTarget style={styles.query} onPress={() => onSelect(query)}>
              <ThemedIcon name="time-outline" size={20} color="mutedText" />
              <ThemedText numberOfLines={2} style={styles.text}>
                {query}
              </ThemedText>
            </TouchTarget>
            <IconButton
              icon="close"
              iconSize={20}
              color="mutedText"
              label={`Remove ${query} from recent searches`}
              onPress={() => onRemove([query])}
            />
          </View>
        ))}
      </SurfaceCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { flexDirection: "row", alignItems: "center" },
  card: { gap: 0, padding: 0 },
  row: { flexDirection: "row", alignItems: "center", marginLeft: spacing.lg },
  divided: { borderTopWidth: 1 },
  query: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
