import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_SCAN_PAGE_COUNT } from "../../../domain/limits";
import { AnnouncedText } from "../../components/base/AnnouncedText";
import { ThemedText } from "../../components/base/ThemedText";
import { PageStrip, THUMBNAIL_SIZE } from "../../components/capture/PageStrip";
import { darkColors } from "../../theme/colors";
import { spacing } from "../../theme/tokens";
import type { CaptureDraft } from "../../types/captureDraft";
import { DraftPageImage } from "./DraftPageImage";

type CameraPageStripProps = { draft: CaptureDraft; onSelect: (pageIndex: number) => void };

/** Keeps its height while empty, so that the viewfinder does not move after the first page. */
export function CameraPageStrip({ draft, onSelect }: CameraPageStripProps): ReactNode {
  const pageCount = draft.pages.length;
  if (pageCount === 0) {
    return (
      <View style={styles.row}>
        <ThemedText variant="secondary" style={styles.hint}>
          Take one picture of each page, up to {MAX_SCAN_PAGE_COUNT}.{"\n"}You can crop and reorder
          them afterwards.
        </ThemedText>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <PageStrip
        pages={draft.pages}
        selectedIndex={pageCount - 1}
        colors={darkColors}
        renderThumbnail={(page) => (
          <DraftPageImage draftId={draft.id} page={page} variant="thumbnail" />
        )}
        onSelect={onSelect}
      />
      <AnnouncedText
        variant="secondaryStrong"
        text={`${pageCount} of ${MAX_SCAN_PAGE_COUNT}`}
        style={styles.count}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: THUMBNAIL_SIZE.height,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  hint: { flex: 1, color: darkColors.mutedText, textAlign: "center" },
  count: { flexShrink: 0, color: darkColors.text, fontVariant: ["tabular-nums"] },
});
