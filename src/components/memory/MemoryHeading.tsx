import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { describeLength } from "../../../domain/describeMemory";
import { formatDayAndTime } from "../../../domain/formatDate";
import { MEMORY_KIND_LABELS, type MemorySummary } from "../../../domain/memorySummary";
import { AREA_APPEARANCE } from "../../theme/appearance";
import { useThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import { ThemedIcon } from "../base/ThemedIcon";
import { ThemedText } from "../base/ThemedText";

const MAX_LARGE_TITLE_LENGTH = 48;

export function MemoryHeading({
  summary,
  now,
}: {
  summary: MemorySummary;
  now: number;
}): ReactNode {
  const colors = useThemeColors();
  const area = AREA_APPEARANCE[summary.area];
  const { title, kind } = summary;
  // An untitled note would show its first sentence twice, one above the other.
  const showsTitle = Boolean(title) || kind !== "note";
  const titleVariant = title && title.length <= MAX_LARGE_TITLE_LENGTH ? "title" : "subtitle";
  return (
    <View style={styles.heading}>
      <ThemedText variant="label" color="gold">
        {[MEMORY_KIND_LABELS[kind], describeLength(summary)].filter(Boolean).join(" · ")}
      </ThemedText>
      {showsTitle && (
        <ThemedText role="heading" variant={titleVariant}>
          {summary.displayTitle}
        </ThemedText>
      )}
      <View style={styles.metadata}>
        {summary.area !== "none" && (
          <View style={[styles.area, { backgroundColor: colors[area.tint] }]}>
            <ThemedIcon name={area.icon} size={15} />
            <ThemedText variant="metadata">{area.label}</ThemedText>
          </View>
        )}
        <ThemedText variant="metadata" color="mutedText">
          {formatDayAndTime(summary.createdAt, now)}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  metadata: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  area: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
