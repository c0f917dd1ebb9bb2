import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EditorLayout } from "../../components/base/EditorLayout";
import { IconButton } from "../../components/base/IconButton";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { DraftDetailsFields } from "../../components/capture/DraftDetailsFields";
import { PageStrip, THUMBNAIL_SIZE } from "../../components/capture/PageStrip";
import { PageCarousel } from "../../components/memory/PageCarousel";
import { useCaptureDraft } from "../../hooks/capture/useCaptureDrafts";
import { useDraftForm } from "../../hooks/capture/useDraftForm";
import { createPageLimitError, getRemainingPageCount } from "../../services/capture/pageLimit";
import { dismissToast, showToast } from "../../stores/feedbackStore";
import { useThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import type { RootScreenProps } from "../../types/navigation";
import { DraftPageImage } from "./DraftPageImage";
import { PageReviewTools } from "./PageReviewTools";

// Leaves room for the tools, the thumbnails and the title on the first screenful.
const PAGE_HEIGHT_FRACTION = 0.44;

export function PageReviewScreen({ navigation, route }: RootScreenProps<"PageReview">): ReactNode {
  const { draftId } = route.params;
  const colors = useThemeColors();
  const draft = useCaptureDraft(draftId);
  const { control, ...editorProps } = useDraftForm(draft);
  const { pages } = draft;
  const pageIndex = Math.min(route.params.pageIndex ?? 0, pages.length - 1);

  function selectPage(newPageIndex: number): void {
    navigation.setParams({ pageIndex: newPageIndex });
  }

  function openCamera(): void {
    if (getRemainingPageCount(draft) === 0) return showToast(createPageLimitError().userMessage);
    dismissToast();
    // Selects the first page that the camera adds.
    selectPage(pages.length);
    navigation.navigate("Camera", { draftId, isFromReview: true });
  }

  function renderPage(index: number): ReactNode {
    const page = pages[index];
    return page && <DraftPageImage key={page.id} draftId={draftId} page={page} variant="image" />;
  }

  return (
    <ScreenLayout>
      <EditorLayout title={`Review ${draft.kind}`} {...editorProps}>
        <View style={styles.pages}>
          <PageCarousel
            pageCount={pages.length}
            pageIndex={pageIndex}
            hasStepper={false}
            heightFraction={PAGE_HEIGHT_FRACTION}
            renderPage={renderPage}
            onChangePage={selectPage}
            onZoom={() => {
              if (!editorProps.isSaving) navigation.navigate("PageZoom", { draftId, pageIndex });
            }}
          />
          <PageReviewTools draft={draft} pageIndex={pageIndex} isDisabled={editorProps.isSaving} />
          {draft.kind === "scan" && (
            <View style={styles.stripRow}>
              <PageStrip
                pages={pages}
                selectedIndex={pageIndex}
                colors={colors}
                renderThumbnail={(page) => (
                  <DraftPageImage draftId={draftId} page={page} variant="thumbnail" />
                )}
                onSelect={selectPage}
              />
              <IconButton
                icon="add"
                label="Add pages"
                iconSize={28}
                color="link"
                fill="selected"
                disabled={editorProps.isSaving}
                style={styles.addButton}
                onPress={openCamera}
              />
            </View>
          )}
        </View>
        <DraftDetailsFields control={control} />
      </EditorLayout>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  pages: { gap: spacing.md },
  stripRow: { flexDirection: "row", gap: spacing.sm },
  addButton: { width: THUMBNAIL_SIZE.width, marginVertical: spacing.xs, borderRadius: radii.md },
});
