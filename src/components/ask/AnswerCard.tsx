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
import { SurfaceCard } from "../base/SurfaceCard";
import { ThemedText } from "../base/ThemedText";

type AnswerActions = {
  isSpeaking: boolean;
  onCopy: () => void;
  onToggleSpeech: () => void;
  onMakeTask: () => void;
};

type AnswerCardProps = {
  answer: string;
  emphasisRanges: TextRange[];
  /** Null when every source has been deleted. */
  actions: AnswerActions | null;
  /** The source chips. */
  children: ReactNode;
};

export function AnswerCard({
  answer,
  emphasisRanges,
  actions,
  children,
}: AnswerCardProps): ReactNode {
  // A no-break space keeps each citation marker on the line of the word before it.
  const text = answer.replace(/ (?=\[\d+\])/g, "\u00A0");
  return (
    <SurfaceCard testID="answer">
      <ThemedText selectable style={styles.answer}>
        <HighlightedText text={text} ranges={emphasisRanges} highlightStyle={styles.emphasis} />
      </ThemedText>
      <View style={styles.sources}>{children}</View>
      {actions && <AnswerActionBar {...actions} />}
    </SurfaceCard>
  );
}

function AnswerActionBar({
  isSpeaking,
  onCopy,
  onToggleSpeech,
  onMakeTask,
}: AnswerActions): ReactNode {
  return (
    <View style={styles.actions}>
      <IconButton
        icon="copy-outline"
        label="Copy the answer"
        color="mutedText"
        iconSize={20}
        onPress={onCopy}
      />
      <IconButton
        icon={isSpeaking ? "stop-circle-outline" : "volume-medium-outline"}
        label={isSpeaking ? "Stop reading" : "Read aloud"}
        color="mutedText"
        onPress={onToggleSpeech}
      />
      <ActionButton
        variant="text"
        icon="add"
        label="Make a task"
        aria-label="Make a task from the answer"
        style={styles.taskButton}
        onPress={onMakeTask}
      />
    </View>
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
    flexWrap: "wrap",
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    marginLeft: -spacing.md,
  },
  taskButton: { marginLeft: "auto" },
  pending: { flexDirection: "row", alignItems: "center" },
  pendingText: { flex: 1 },
});
