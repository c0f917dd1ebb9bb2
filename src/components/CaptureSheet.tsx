import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { MemoryKind } from "../../domain/memory";
import { MEMORY_KIND_LABELS } from "../../domain/memorySummary";
import { MEMORY_KIND_ICONS } from "../theme/appearance";
import { useThemeColors, type ColorToken } from "../theme/colors";
import { radii, spacing } from "../theme/tokens";
import { IconDisc } from "./base/IconDisc";
import { SheetModal } from "./base/SheetModal";
import { ThemedText } from "./base/ThemedText";
import { TouchTarget } from "./base/TouchTarget";

type CaptureSheetProps = {
  isOpen: boolean;
  onSelect: (kind: MemoryKind) => void;
  onClose: () => void;
};

const CAPTURE_OPTIONS: { kind: MemoryKind; hint: string; tint: ColorToken }[] = [
  { kind: "voice", hint: "Say it before it goes", tint: "selected" },
  { kind: "meeting", hint: "Up to three hours", tint: "ideasTint" },
  { kind: "note", hint: "Jot something down", tint: "moneyTint" },
  { kind: "photo", hint: "Camera or library", tint: "familyTint" },
  { kind: "scan", hint: "Letters and receipts", tint: "healthTint" },
  { kind: "document", hint: "PDF, Word or text", tint: "homeTint" },
];
const SINGLE_COLUMN_FONT_SCALE = 1.5;

export function CaptureSheet({ isOpen, onSelect, onClose }: CaptureSheetProps): ReactNode {
  const colors = useThemeColors();
  const tileBasis = useWindowDimensions().fontScale >= SINGLE_COLUMN_FONT_SCALE ? "100%" : "40%";
  return (
    <SheetModal isOpen={isOpen} title="Tuck something away" onClose={onClose}>
      <View style={styles.grid}>
        {CAPTURE_OPTIONS.map(({ kind, hint, tint }) => (
          <TouchTarget
            key={kind}
            aria-label={MEMORY_KIND_LABELS[kind]}
            accessibilityHint={hint}
            style={[styles.tile, { flexBasis: tileBasis, backgroundColor: colors.page }]}
            onPress={() => onSelect(kind)}
          >
            <IconDisc icon={MEMORY_KIND_ICONS[kind]} size={52} fill={tint} />
            <ThemedText variant="heading" style={styles.name}>
              {MEMORY_KIND_LABELS[kind]}
            </ThemedText>
            <ThemedText variant="metadata" color="mutedText" style={styles.hint}>
              {hint}
            </ThemedText>
          </TouchTarget>
        ))}
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.lg,
  },
  name: { marginTop: spacing.sm },
  hint: { textAlign: "center" },
});
