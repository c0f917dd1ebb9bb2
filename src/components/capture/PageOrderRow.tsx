import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { useThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import { IconButton } from "../base/IconButton";
import { useCardStyle } from "../base/SurfaceCard";
import { ThemedIcon } from "../base/ThemedIcon";
import { ThemedText } from "../base/ThemedText";

type PageOrderRowProps = {
  pageIndex: number;
  pageCount: number;
  thumbnail: ReactNode;
  onMove: (toIndex: number) => void;
};

const DRAG_DELAY_MS = 200;

/** A row of a ReorderableList. Its buttons move the page without a drag. */
export function PageOrderRow({
  pageIndex,
  pageCount,
  thumbnail,
  onMove,
}: PageOrderRowProps): ReactNode {
  const colors = useThemeColors();
  const cardStyle = useCardStyle();
  const startDrag = useReorderableDrag();
  const pageNumber = pageIndex + 1;
  return (
    <Pressable
      // An accessible row would hide its buttons from VoiceOver.
      accessible={false}
      delayLongPress={DRAG_DELAY_MS}
      style={[cardStyle, styles.row]}
      onLongPress={() => {
        void selectionAsync();
        startDrag();
      }}
    >
      <ThemedIcon name="reorder-two-outline" color="mutedText" />
      <View style={[styles.thumbnail, { backgroundColor: colors.tile }]}>{thumbnail}</View>
      <ThemedText variant="heading" style={styles.label}>
        Page {pageNumber}
      </ThemedText>
      <IconButton
        icon="arrow-up"
        label={`Move page ${pageNumber} up`}
        fill="tile"
        disabled={pageIndex === 0}
        onPress={() => onMove(pageIndex - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move page ${pageNumber} down`}
        fill="tile"
        disabled={pageNumber === pageCount}
        onPress={() => onMove(pageIndex + 1)}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.sm,
  },
  thumbnail: { width: 78, height: 104, overflow: "hidden", borderRadius: radii.sm },
  label: { flex: 1, paddingLeft: spacing.xs },
});
