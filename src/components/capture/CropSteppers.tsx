import { capitalize } from "es-toolkit";
import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import type { CropEdge, CropInsets } from "../../types/captureDraft";
import { IconButton } from "../base/IconButton";
import { ThemedText } from "../base/ThemedText";
import type { IconName } from "../../theme/appearance";
import { insetEdge } from "./cropGeometry";

type CropSteppersProps = { crop: CropInsets; onChange: (crop: CropInsets) => void };

const STEP_FRACTION = 0.02;
const STEPPER_MIN_WIDTH = 150;
const STEPPERS: { edge: CropEdge; outwardIcon: IconName; inwardIcon: IconName }[] = [
  { edge: "top", outwardIcon: "chevron-up", inwardIcon: "chevron-down" },
  { edge: "bottom", outwardIcon: "chevron-down", inwardIcon: "chevron-up" },
  { edge: "left", outwardIcon: "chevron-back", inwardIcon: "chevron-forward" },
  { edge: "right", outwardIcon: "chevron-forward", inwardIcon: "chevron-back" },
];

/** Moves each edge with buttons, for screen readers and for anyone who finds dragging hard. */
export function CropSteppers({ crop, onChange }: CropSteppersProps): ReactNode {
  const colors = useThemeColors();
  const flexBasis = STEPPER_MIN_WIDTH * useWindowDimensions().fontScale;

  function stepEdge(edge: CropEdge, distance: number): void {
    const newCrop = insetEdge(crop, edge, distance);
    onChange(newCrop);
    AccessibilityInfo.announceForAccessibility(
      `${Math.round(newCrop[edge] * 100)}% trimmed from the ${edge}`,
    );
  }

  return (
    <View style={styles.grid}>
      {STEPPERS.map(({ edge, outwardIcon, inwardIcon }) => (
        <View
          key={edge}
          style={[
            styles.stepper,
            (edge === "bottom" || edge === "right") && styles.reversed,
            { flexBasis, backgroundColor: colors.tile },
          ]}
        >
          <IconButton
            icon={outwardIcon}
            label={`Move ${edge} edge out`}
            onPress={() => stepEdge(edge, -STEP_FRACTION)}
          />
          <ThemedText aria-hidden variant="secondaryStrong">
            {capitalize(edge)}
          </ThemedText>
          <IconButton
            icon={inwardIcon}
            label={`Move ${edge} edge in`}
            onPress={() => stepEdge(edge, STEP_FRACTION)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  stepper: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "45%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    borderRadius: radii.md,
  },
  reversed: { flexDirection: "row-reverse" },
});
