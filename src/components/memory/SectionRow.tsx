import { noop } from "es-toolkit";
import type { ComponentType, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDuration } from "../../../domain/format";
import type { PositionedSection } from "../../../domain/memoryText";
import type { TextRange } from "../../../domain/textSection";
import { useThemeColors } from "../../theme/colors";
import { MIN_TOUCH_TARGET, radii, spacing } from "../../theme/tokens";
import type { Highlight } from "../../types/highlight";
import type { SelectableTextProps } from "../../types/readerServices";
import { HighlightedText } from "../base/HighlightedText";
import { IconButton } from "../base/IconButton";
import { NoticeBanner } from "../base/NoticeBanner";
import { ThemedIcon } from "../base/ThemedIcon";
import { ThemedText } from "../base/ThemedText";
import { TouchTarget } from "../base/TouchTarget";

type SectionRowProps = {
  section: PositionedSection;
  /** Ranges of `section.text`. */
  highlights: Highlight[];
  /** Consecutive rows form one card. */
  isFirst: boolean;
  isLast: boolean;
  isPlaying: boolean;
  SelectableText: ComponentType<SelectableTextProps>;
  onSelect: (range: TextRange) => void;
  /** Reports how far below the top of the row the active highlight starts. */
  onLocateHighlight: (offsetY: number) => void;
  /** Absent for a note, whose text is the user's own. */
  onCorrect?: () => void;
  onPlayFrom?: (startSec: number) => void;
};

const UNCLEAR_PAGE_MESSAGE =
  "Some of this page was too unclear to read. Retake it flat and in good light, or correct the text.";
const UNCLEAR_SPEECH_MESSAGE =
  "Some of this was unclear. Listen back and correct it if you need to.";

export function SectionRow(props: SectionRowProps): ReactNode {
  const {
    section,
    highlights,
    isFirst,
    isLast,
    isPlaying,
    SelectableText,
    onSelect,
    onLocateHighlight,
    onCorrect,
  } = props;
  const colors = useThemeColors();
  const activeHighlight = highlights.find(({ isActive }) => isActive);
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { backgroundColor: isPlaying ? colors.selected : colors.card, borderColor: colors.divider },
      ]}
    >
      {onCorrect ? <SectionHeader {...props} /> : <View style={styles.headerSpacer} />}
      {section.isUnclear && (
        <NoticeBanner
          variant="warning"
          message={section.startSec === null ? UNCLEAR_PAGE_MESSAGE : UNCLEAR_SPEECH_MESSAGE}
          style={styles.notice}
        />
      )}
      {section.text === "" ? (
        <ThemedText color="mutedText">No text found</ThemedText>
      ) : (
        <View>
          {activeHighlight && (
            // Text reports no position for a range, but the text before the range has a height.
            // On iOS a plain Text would allocate one bitmap of that whole height.
            <View
              key={`highlight-${section.start + activeHighlight.start}`}
              aria-hidden
              style={styles.measurement}
              onLayout={(event) => onLocateHighlight(event.nativeEvent.layout.height)}
            >
              <SelectableText onSelect={noop}>
                {section.text.slice(0, activeHighlight.start + 1)}
              </SelectableText>
            </View>
          )}
          <SelectableText
            // iOS can ignore new highlights while the characters stay the same.
            key={[section.start, section.text.length, activeHighlight?.start].join()}
            onSelect={onSelect}
          >
            <HighlightedText text={section.text} ranges={highlights} />
          </SelectableText>
        </View>
      )}
    </View>
  );
}

function SectionHeader({ section, isFirst, onCorrect, onPlayFrom }: SectionRowProps): ReactNode {
  const { startSec, pageIndex, isCorrected } = section;
  const title = pageIndex === null ? "Text" : "Text on this page";
  const labels = [isFirst && startSec === null && title, isCorrected && "Corrected"];
  return (
    <View style={styles.header}>
      {startSec !== null && (
        <TouchTarget
          aria-label={`Play from ${formatDuration(startSec)}`}
          style={styles.time}
          onPress={() => onPlayFrom?.(startSec)}
        >
          <ThemedIcon name="play-circle-outline" size={20} color="link" />
          <ThemedText variant="secondaryStrong" color="link">
            {formatDuration(startSec)}
          </ThemedText>
        </TouchTarget>
      )}
      <ThemedText variant="label" color="gold" style={styles.label}>
        {labels.filter(Boolean).join(" · ")}
      </ThemedText>
      <IconButton
        icon="pencil-outline"
        label="Correct the text"
        color="mutedText"
        iconSize={18}
        onPress={onCorrect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: {
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    marginRight: -spacing.md,
  },
  headerSpacer: { height: spacing.lg },
  time: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  label: { flex: 1 },
  notice: { marginBottom: spacing.md },
  measurement: { position: "absolute", left: 0, right: 0, opacity: 0, pointerEvents: "none" },
});
