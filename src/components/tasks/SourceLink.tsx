import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MEMORY_KIND_LABELS, type MemorySummary } from "../../../domain/memorySummary";
import { AREA_APPEARANCE, MEMORY_KIND_ICONS } from "../../theme/appearance";
import { spacing } from "../../theme/tokens";
import { IconDisc } from "../base/IconDisc";
import { useCardStyle } from "../base/SurfaceCard";
import { ThemedIcon } from "../base/ThemedIcon";
import { ThemedText } from "../base/ThemedText";
import { TouchTarget } from "../base/TouchTarget";

export function SourceLink({
  summary,
  onPress,
}: {
  summary: MemorySummary;
  onPress: () => void;
}): ReactNode {
  const cardStyle = useCardStyle();
  return (
    <TouchTarget role="link" style={[cardStyle, styles.link]} onPress={onPress}>
      <IconDisc
        icon={MEMORY_KIND_ICONS[summary.kind]}
        size={40}
        fill={AREA_APPEARANCE[summary.area].tint}
      />
      <View style={styles.text}>
        <ThemedText
          variant="label"
          color="gold"
        >{`From your ${MEMORY_KIND_LABELS[summary.kind].toLowerCase()}`}</ThemedText>
        <ThemedText variant="heading" numberOfLines={2}>
          {summary.displayTitle}
        </ThemedText>
      </View>
      <ThemedIcon name="chevron-forward" size={18} color="gold" />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", padding: spacing.md },
  text: { flex: 1 },
});
