import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { NO_SOURCES_MESSAGE } from "../../../domain/question";
import type { TextRange } from "../../../domain/textSection";
import { useThemeColors } from "../../theme/colors";
import { spacing } from "../../theme/tokens";
import { ActionButton } from "../base/ActionButton";
import { AnnouncedText } from "../base/AnnouncedText";
import { HighlightedText } from "../base/HighlightedText";
import { IconButton } from "../base/IconButton";
import type { MenuAction } from "../base/MenuRow";
import { SurfaceCard } from "../base/SurfaceCard";
import { ThemedText } from "../base/ThemedText";

type AnswerCardProps = {
  answer: string;
  emphasisRanges: TextRange[];
  actions: MenuAction[];
  /** The source chips. */
  children: ReactNode;
};

export function AnswerCard({
  answer,
  emphasisRanges,
  actions,
  children,
}: AnswerCardProps): ReactNode {
  return (
    <SurfaceCard testID="answer">
      <ThemedText selectable style={styles.answer}>
        <HighlightedText text={answer} ranges={emphasisRanges} highlightStyle={styles.emphasis} />
      </ThemedText>
      <View style={styles.sources}>{children}</View>
      <View style={styles.actions}>
        {actions.map(({ icon, label, onPress }) => (
          <IconButton
            key={icon}
            icon={icon}
            label={label}
            color="mutedText"
            iconSize={20}
            onPress={onPress}
          />
        ))}
      </View>
    </SurfaceCard>
  );
}

export function NoSourcesCard({ onSearch }: { onSearch: () => void }): ReactNode {
  return (
    <SurfaceCard testID="answer">
      <View>
        <ThemedText variant="heading">{NO_SOURCES_MESSAGE}</ThemedText>
        <ThemedText variant="secondary" color="mutedText">
          If you saved it, try the words it used.
        </ThemedText>
      </View>
      <ActionButton
        variant="secondary"
        icon="search-outline"
        label="Search instead"
        onPress={onSearch}
      />
    </SurfaceCard>
  );
}

export function PendingAnswerCard(): ReactNode {
  const colors = useThemeColors();
  return (
    <SurfaceCard style={styles.pending}>
      <ActivityIndicator aria-hidden color={colors.link} />
      <AnnouncedText
        color="mutedText"
        text="Looking through your memories"
        style={styles.pendingText}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  answer: { fontSize: 17, lineHeight: 26 },
  emphasis: { fontWeight: "700" },
  sources: { gap: spacing.sm },
  actions: {
    flexDirection: "row",
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    marginLeft: -spacing.md,
  },
  pending: { flexDirection: "row", alignItems: "center" },
  pendingText: { flex: 1 },
});
