import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "../../theme/appearance";
import { spacing } from "../../theme/tokens";
import { IconDisc } from "./IconDisc";
import { ThemedText } from "./ThemedText";
import { TouchTarget } from "./TouchTarget";

export type MenuAction = {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
};

export function MenuRow({ icon, label, isDestructive, onPress }: MenuAction): ReactNode {
  const color = isDestructive ? "danger" : "text";
  return (
    <TouchTarget style={styles.row} onPress={onPress}>
      <IconDisc icon={icon} size={40} color={color} fill={isDestructive ? "dangerFill" : "tile"} />
      <ThemedText color={color} style={styles.label}>
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
});
