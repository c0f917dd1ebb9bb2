import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { darkColors, type ThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import type { DraftPage } from "../../types/captureDraft";
import { ThemedText } from "../base/ThemedText";
import { TouchTarget } from "../base/TouchTarget";

type PageStripProps = {
  pages: DraftPage[];
  /** This page is outlined and kept in view. */
  selectedIndex: number;
  colors: ThemeColors;
  renderThumbnail: (page: DraftPage) => ReactNode;
  onSelect: (pageIndex: number) => void;
};

export const THUMBNAIL_SIZE = { width: 56, height: 72 };

const THUMBNAIL_STRIDE = THUMBNAIL_SIZE.width + spacing.sm;
const PRECEDING_THUMBNAIL_COUNT = 1.5;

export function PageStrip({
  pages,
  selectedIndex,
  colors,
  renderThumbnail,
  onSelect,
}: PageStripProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const x = Math.max(0, (selectedIndex - PRECEDING_THUMBNAIL_COUNT) * THUMBNAIL_STRIDE);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x, animated });
  }, [x, animated]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      // A new page is laid out after the effect has run.
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x, animated })}
    >
      {pages.map((page, pageIndex) => (
        <TouchTarget
          key={page.id}
          aria-label={`Page ${pageIndex + 1}`}
          aria-selected={pageIndex === selectedIndex}
          style={[styles.thumbnail, pageIndex === selectedIndex && { borderColor: colors.link }]}
          onPress={() => onSelect(pageIndex)}
        >
          <View style={[styles.image, { backgroundColor: colors.tile }]}>
            {renderThumbnail(page)}
          </View>
          <View style={styles.badge}>
            <ThemedText variant="label" maxFontSizeMultiplier={1.4} style={styles.badgeText}>
              {pageIndex + 1}
            </ThemedText>
          </View>
        </TouchTarget>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.md,
    borderColor: "transparent",
  },
  image: { flex: 1, overflow: "hidden", borderRadius: radii.sm },
  badge: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: darkColors.card,
  },
  badgeText: { color: darkColors.text, letterSpacing: 0, textAlign: "center" },
});
