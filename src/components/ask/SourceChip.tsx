import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import { ThemedIcon } from "../base/ThemedIcon";
import { ThemedText } from "../base/ThemedText";
import { TouchTarget } from "../base/TouchTarget";
import { useScaledLineCount } from "../base/useScaledLineCount";

type SourceChipProps = {
  citationNumber: number;
  title: string;
  /** Page or time, and date. */
  details?: string[];
  /** Absent when the source cannot be opened. */
  onPress?: () => void;
};

export function SourceChip({
  citationNumber,
  title,
  details = [],
  onPress,
}: SourceChipProps): ReactNode {
  const colors = useThemeColors();
  const titleLineCount = useScaledLineCount(1);
  const style = [styles.chip, { backgroundColor: colors.page }];
  const content = (
    <>
      <View style={[styles.badge, { backgroundColor: onPress ? colors.primary : colors.tile }]}>
        <ThemedText
          variant="secondaryStrong"
          color={onPress ? "onPrimary" : "mutedText"}
          maxFontSizeMultiplier={1.3}
        >
          {citationNumber}
        </ThemedText>
      </View>
      <View style={styles.text}>
        <ThemedText
          variant="secondaryStrong"
          color={onPress ? "text" : "mutedText"}
          numberOfLines={titleLineCount}
        >
          {title}
        </ThemedText>
        {details.length > 0 && (
          <ThemedText variant="metadata" color="mutedText">
            {details.join(" · ")}
          </ThemedText>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <TouchTarget
      aria-label={`Source ${citationNumber}: ${[title, ...details].join(", ")}`}
      style={style}
      onPress={onPress}
    >
      {content}
      <ThemedIcon name="chevron-forward" size={18} color="gold" />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    // Fits both lines, so that an answer keeps its height when its sources have loaded.
    minHeight: 54,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 26,
    minHeight: 26,
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
