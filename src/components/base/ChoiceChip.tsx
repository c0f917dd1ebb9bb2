import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "react-native-paper";

import type { IconName } from "../../theme/appearance";
import { useThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import { ThemedIcon } from "./ThemedIcon";
import { TouchTarget } from "./TouchTarget";

type ChoiceChipProps = { label: string; icon?: IconName; isSelected: boolean; onPress: () => void };

/** The chip is smaller than a touch target, so a TouchTarget around it is the control. */
export function ChoiceChip({ label, icon, isSelected, onPress }: ChoiceChipProps): ReactNode {
  const colors = useThemeColors();
  const chipColors = isSelected
    ? { backgroundColor: colors.selected, borderColor: colors.link }
    : { backgroundColor: colors.tile, borderColor: colors.tile };
  return (
    <TouchTarget
      aria-label={label}
      aria-selected={isSelected}
      style={styles.target}
      onPress={onPress}
    >
      <View aria-hidden style={styles.content}>
        <Chip
          accessibilityRole="none"
          icon={
            icon &&
            (() => <ThemedIcon name={icon} size={17} color={isSelected ? "text" : "mutedText"} />)
          }
          textStyle={{
            color: colors.text,
            marginLeft: icon ? spacing.xs : spacing.md,
            marginRight: spacing.md,
          }}
          style={[styles.chip, chipColors]}
        >
          {label}
        </Chip>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", paddingVertical: spacing.xs },
  content: { pointerEvents: "none" },
  chip: { padding: 2, borderRadius: radii.pill, borderWidth: 1 },
});
