import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { countPageImages } from "../../../domain/describeMemory";
import { isRecordingKind } from "../../../domain/memory";
import { IconButton } from "../../components/base/IconButton";
import { MenuRow } from "../../components/base/MenuRow";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { ScreenHeader } from "../../components/base/ScreenHeader";
import { SheetModal } from "../../components/base/SheetModal";
import { useHighlights } from "../../hooks/memory/useHighlights";
import { useMemoryActions } from "../../hooks/memory/useMemoryActions";
import { dismissToast } from "../../stores/feedbackStore";
import { spacing } from "../../theme/tokens";
import type { MemoryContent } from "../../types/memoryIndex";
import type { MemoryTarget } from "../../types/navigation";
import { MemoryLoader } from "./MemoryLoader";
import { MemoryStatusNotice } from "./MemoryStatusNotice";
import { PagedReader } from "./PagedReader";
import { RecordingReader } from "./RecordingReader";
import { TextReader } from "./TextReader";

type MemoryDetailPaneProps = { target: MemoryTarget; isSidePane?: boolean; onClose: () => void };

const MAX_READING_WIDTH = 760;

/** Memory detail, as a whole screen on a phone or as the second pane on a tablet. */
export function MemoryDetailPane(props: MemoryDetailPaneProps): ReactNode {
  return (
    <View style={styles.pane}>
      <MemoryLoader
        memoryId={props.target.memoryId}
        isSidePane={props.isSidePane}
        onBack={props.onClose}
      >
        {(content) => <MemoryDetail {...props} content={content} />}
      </MemoryLoader>
    </View>
  );
}

function MemoryDetail({
  content,
  target,
  isSidePane,
  onClose,
}: MemoryDetailPaneProps & { content: MemoryContent }): ReactNode {
  const { memory, memoryText } = content;
  const cursor = useHighlights(memoryText.text, target);
  const { editMemory, menuActions } = useMemoryActions(content, onClose);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isPassageMissing =
    Boolean(target.passage?.quote) && memoryText.sections.length > 0 && !cursor.activeHighlight;

  function openMenu(): void {
    dismissToast();
    setIsMenuOpen(true);
  }

  function renderReader(): ReactNode {
    if (isRecordingKind(memory.kind)) return <RecordingReader content={content} cursor={cursor} />;
    if (countPageImages(memory) > 0)
      return <PagedReader content={content} cursor={cursor} target={target} />;
    return <TextReader content={content} cursor={cursor} />;
  }

  return (
    <>
      <ScreenHeader isSidePane={isSidePane} onBack={onClose}>
        <IconButton icon="create-outline" label="Edit" onPress={editMemory} />
        <IconButton
          icon="ellipsis-horizontal"
          label="More actions"
          style={styles.lastAction}
          onPress={openMenu}
        />
      </ScreenHeader>
      <MemoryStatusNotice memory={memory} style={styles.notice} />
      {isPassageMissing && (
        <NoticeBanner
          message="This text has changed since the answer, so the passage isn't marked."
          style={styles.notice}
        />
      )}
      {renderReader()}
      <SheetModal isOpen={isMenuOpen} title="This memory" onClose={() => setIsMenuOpen(false)}>
        {menuActions.map((action) => (
          <MenuRow
            key={action.label}
            {...action}
            onPress={() => {
              setIsMenuOpen(false);
              action.onPress();
            }}
          />
        ))}
      </SheetModal>
    </>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, alignSelf: "center", width: "100%", maxWidth: MAX_READING_WIDTH },
  lastAction: { marginRight: -spacing.sm },
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
