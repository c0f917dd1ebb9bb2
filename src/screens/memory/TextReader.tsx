import { useNavigation } from "@react-navigation/native";
import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { memo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { summarizeMemory } from "../../../domain/memorySummary";
import { findSectionIndex, type PositionedSection } from "../../../domain/memoryText";
import { ActionButton } from "../../components/base/ActionButton";
import { MemoryHeading } from "../../components/memory/MemoryHeading";
import { MissingTextCard } from "../../components/memory/MissingTextCard";
import { ReaderToolbar } from "../../components/memory/ReaderToolbar";
import { SectionRow } from "../../components/memory/SectionRow";
import type { HighlightCursor } from "../../hooks/memory/useHighlights";
import { useReaderScroll } from "../../hooks/memory/useReaderScroll";
import { useTextSelection } from "../../hooks/memory/useTextSelection";
import { useMakeTask } from "../../hooks/tasks/useMakeTask";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { clipToSection } from "../../services/memory/highlightRanges";
import { spacing } from "../../theme/tokens";
import type { MemoryContent } from "../../types/memoryIndex";
import { MemoryTasks } from "../tasks/MemoryTasks";

export type ReaderProps = { content: MemoryContent; cursor: HighlightCursor };

type TextReaderProps = ReaderProps & {
  /** Shows only this page's text, under `media`. A highlight marked on the image needs no scroll. */
  page?: { index: number; media: ReactNode; isMarkedOnImage: boolean };
  playingSection?: PositionedSection;
  onPlayFrom?: (startSec: number) => void;
};

// Later sections start collapsed, so that the tasks under a long text stay within reach.
const COLLAPSED_TEXT_LENGTH = 2_000;

/** The heading, the text in a virtualised reading card, and the memory's tasks. */
export const TextReader = memo(function TextReader({
  content,
  cursor,
  page,
  playingSection,
  onPlayFrom,
}: TextReaderProps): ReactNode {
  const { memory, memoryText } = content;
  const navigation = useNavigation();
  const { SelectableText } = useServices();
  const now = useNow();
  const makeTask = useMakeTask();
  const { selectedText, selectRange } = useTextSelection();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && (cursor.activeHighlight || playingSection)) setIsExpanded(true);

  const sections = memoryText.sections.filter((section) =>
    page ? section.pageIndex === page.index : isExpanded || section.start < COLLAPSED_TEXT_LENGTH,
  );
  const activeSection =
    memoryText.sections[findSectionIndex(memoryText, cursor.activeHighlight?.start ?? -1)];
  const { listRef, listHandlers, setHighlightOffsetY } = useReaderScroll({
    activeHighlight: page?.isMarkedOnImage ? undefined : cursor.activeHighlight,
    highlightRowIndex: sections.findIndex((section) => section === activeSection),
    playingRowIndex: sections.findIndex((section) => section === playingSection),
  });

  function renderSection({
    item: section,
    index,
  }: ListRenderItemInfo<PositionedSection>): ReactElement {
    const correctSection = (): void =>
      navigation.navigate("CorrectionEditor", {
        memoryId: memory.id,
        sectionIndex: memoryText.sections.indexOf(section),
      });
    return (
      <SectionRow
        section={section}
        highlights={clipToSection(cursor.highlights, section)}
        isFirst={index === 0}
        isLast={index === sections.length - 1}
        isPlaying={section === playingSection}
        SelectableText={SelectableText}
        onSelect={(range) => selectRange(section, range)}
        onLocateHighlight={setHighlightOffsetY}
        onCorrect={memory.kind === "note" ? undefined : correctSection}
        onPlayFrom={onPlayFrom}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        {...listHandlers}
        data={sections}
        keyExtractor={(section) => String(section.start)}
        renderItem={renderSection}
        maintainVisibleContentPosition={{ disabled: page !== undefined }}
        keyboardShouldPersistTaps="handled"
        // Android would scroll to a section's edge when a long press focuses it.
        scrollsChildToFocus={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {page?.media}
            <MemoryHeading summary={summarizeMemory(memory, memoryText.text)} now={now} />
          </View>
        }
        ListEmptyComponent={<MissingTextCard memory={memory} />}
        ListFooterComponent={
          <View style={styles.footer}>
            {!page && sections.length < memoryText.sections.length && (
              <ActionButton
                variant="secondary"
                icon="chevron-down"
                label="Show the rest"
                onPress={() => setIsExpanded(true)}
              />
            )}
            <MemoryTasks content={content} />
          </View>
        }
      />
      <ReaderToolbar
        hasSelection={selectedText !== ""}
        matchIndex={cursor.activeIndex}
        matchCount={cursor.highlights.length}
        onChangeMatch={cursor.setActiveIndex}
        onMakeTask={() => makeTask(selectedText, memory)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  header: { gap: spacing.md, paddingBottom: spacing.lg },
  footer: { gap: spacing.lg, paddingTop: spacing.lg },
});
