import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "react-native-paper";

import type { IconName } from "../../theme/appearance";
import { useThemeColors } from "../../theme/colors";
import { MIN_TOUCH_TARGET, radii, typography } from "../../theme/tokens";
import { ThemedIcon } from "./ThemedIcon";

type ChoiceChipProps = { label: string; icon?: IconName; isSelected: boolean; onPress: () => void };

const BORDER_WIDTH = 1;

export function ChoiceChip({ label, icon, isSelected, onPress }: ChoiceChipProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Chip
      selected={isSelected}
      showSelectedCheck={false}
      icon={
        icon &&
        (() => <ThemedIcon name={icon} size={17} color={isSelected ? "text" : "mutedText"} />)
      }
      onPress={onPress}
      textStyle={[styles.label, { color: colors.text }]}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.selected, borderColor: colors.link }
          : { backgroundColor: colors.tile, borderColor: colors.tile },
      ]}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radii.pill, borderWidth: BORDER_WIDTH },
  label: {
    marginVertical: (MIN_TOUCH_TARGET - typography.secondary.lineHeight) / 2 - BORDER_WIDTH,
  },
});
