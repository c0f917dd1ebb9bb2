import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { describeLength, describeStatus } from "../../../domain/describeMemory";
import { formatLocation } from "../../../domain/format";
import type { MemoryStatus } from "../../../domain/memory";
import { MEMORY_KIND_LABELS, type MemorySummary } from "../../../domain/memorySummary";
import { AREA_APPEARANCE, MEMORY_KIND_ICONS, type IconName } from "../../theme/appearance";
import { useThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import type { SearchHit } from "../../types/memoryIndex";
import { ActionButton } from "../base/ActionButton";
import { HighlightedText } from "../base/HighlightedText";
import { IconDisc } from "../base/IconDisc";
import { useCardStyle } from "../base/SurfaceCard";
import { ThemedIcon } from "../base/ThemedIcon";
import { ThemedText } from "../base/ThemedText";
import { TouchTarget } from "../base/TouchTarget";
import { useScaledLineCount } from "../base/useScaledLineCount";

type MemoryListRowProps = {
  summary: MemorySummary;
  /** Replaces the preview with the hit's snippet. */
  hit?: SearchHit;
  thumbnailUri: string | null;
  timeLabel: string;
  isSelected: boolean;
  onPress: () => void;
  onRetry: () => void;
};

const PICTURE_SIZE = 52;

export const STATUS_ICONS: Record<MemoryStatus, IconName> = {
  local: "phone-portrait-outline",
  uploading: "cloud-upload-outline",
  processing: "hourglass-outline",
  ready: "checkmark-circle-outline",
  failed: "alert-circle-outline",
};

export function MemoryListRow({
  summary,
  hit,
  thumbnailUri,
  timeLabel,
  isSelected,
  onPress,
  onRetry,
}: MemoryListRowProps): ReactNode {
  const colors = useThemeColors();
  const cardStyle = useCardStyle(isSelected);
  const area = AREA_APPEARANCE[summary.area];
  const label = [
    MEMORY_KIND_LABELS[summary.kind],
    hit && summary.kind !== "photo" && formatLocation(hit.location),
  ];
  const metadata = [summary.area !== "none" && area.label, timeLabel, describeLength(summary)];
  const titleLineCount = useScaledLineCount(2);
  const excerpt = hit ? hit.snippet : summary.preview;
  return (
    <View style={[cardStyle, styles.card]}>
      <TouchTarget
        testID="memory-row"
        aria-selected={isSelected}
        style={styles.row}
        onPress={onPress}
      >
        {thumbnailUri ? (
          <Image
            source={thumbnailUri}
            recyclingKey={summary.id}
            cachePolicy="memory"
            // The picture can be a whole page, which iOS would decode and cache at full size.
            enforceEarlyResizing
            style={[styles.thumbnail, { borderColor: colors.divider }]}
          />
        ) : (
          <IconDisc icon={MEMORY_KIND_ICONS[summary.kind]} size={PICTURE_SIZE} fill={area.tint} />
        )}
        <View style={styles.text}>
          <ThemedText variant="label" color="gold">
            {label.filter(Boolean).join(" · ")}
          </ThemedText>
          <ThemedText variant="heading" numberOfLines={hit ? undefined : titleLineCount}>
            <HighlightedText text={summary.displayTitle} ranges={hit?.titleHighlights ?? []} />
          </ThemedText>
          {excerpt !== "" && (
            <ThemedText variant="secondary" color="mutedText" numberOfLines={hit ? undefined : 2}>
              <HighlightedText text={excerpt} ranges={hit?.snippetHighlights ?? []} />
            </ThemedText>
          )}
          <ThemedText variant="metadata" color="mutedText" style={styles.metadata}>
            {metadata.filter(Boolean).join(" · ")}
          </ThemedText>
          <StatusLine summary={summary} />
        </View>
      </TouchTarget>
      {summary.status === "failed" && summary.failedStep !== null && (
        <ActionButton
          variant="secondary"
          icon="refresh"
          label="Retry"
          style={styles.retry}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

function StatusLine({ summary }: { summary: MemorySummary }): ReactNode {
  const description = describeStatus(summary);
  if (!description) return null;
  const color = summary.status === "failed" ? "danger" : "link";
  return (
    <View style={styles.status}>
      <ThemedIcon name={STATUS_ICONS[summary.status]} size={15} color={color} />
      <ThemedText variant="metadata" color={color} style={styles.statusText}>
        {description}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  row: { flexDirection: "row", gap: spacing.md, padding: spacing.md },
  thumbnail: { width: PICTURE_SIZE, height: 68, borderWidth: 1, borderRadius: radii.sm },
  text: { flex: 1, gap: 2 },
  metadata: { marginTop: 2 },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginTop: 2 },
  statusText: { flexShrink: 1, fontWeight: "600" },
  retry: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
