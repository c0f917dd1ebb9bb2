import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import ReorderableList from "react-native-reorderable-list";

import { ActionButton } from "../../components/base/ActionButton";
import { ScreenHeader } from "../../components/base/ScreenHeader";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { ThemedText } from "../../components/base/ThemedText";
import { PageOrderRow } from "../../components/capture/PageOrderRow";
import { useCaptureContext } from "../../hooks/capture/useCaptureContext";
import { useCaptureDraft } from "../../hooks/capture/useCaptureDrafts";
import { useShowWriteError } from "../../hooks/capture/useShowWriteError";
import { movePage } from "../../services/capture/pageEdits";
import { MAX_CONTENT_WIDTH, spacing } from "../../theme/tokens";
import type { RootScreenProps } from "../../types/navigation";
import { DraftPageImage } from "./DraftPageImage";

export function PageOrderScreen({ navigation, route }: RootScreenProps<"PageOrder">): ReactNode {
  const { draftId } = route.params;
  const context = useCaptureContext();
  const showWriteError = useShowWriteError();
  const { pages } = useCaptureDraft(draftId);

  function handleMove(fromIndex: number, toIndex: number): void {
    movePage(context, draftId, fromIndex, toIndex).catch(showWriteError);
    AccessibilityInfo.announceForAccessibility(`Now page ${toIndex + 1} of ${pages.length}`);
  }

  return (
    <ScreenLayout>
      <View style={styles.column}>
        <ScreenHeader title="Reorder pages" onBack={navigation.goBack}>
          <ActionButton label="Done" onPress={navigation.goBack} />
        </ScreenHeader>
        <ThemedText variant="secondary" color="mutedText" style={styles.hint}>
          Hold a page and drag it, or use the arrows.
        </ThemedText>
        <ReorderableList
          data={pages}
          keyExtractor={(page) => page.id}
          onReorder={({ from, to }) => handleMove(from, to)}
          renderItem={({ item: page, index }) => (
            <PageOrderRow
              pageIndex={index}
              pageCount={pages.length}
              thumbnail={<DraftPageImage draftId={draftId} page={page} variant="thumbnail" />}
              onMove={(toIndex) => handleMove(index, toIndex)}
            />
          )}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
