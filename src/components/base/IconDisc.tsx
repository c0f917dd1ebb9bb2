import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "../../theme/appearance";
import { useThemeColors, type ColorToken } from "../../theme/colors";
import { radii } from "../../theme/tokens";
import { ThemedIcon } from "./ThemedIcon";

type IconDiscProps = { icon: IconName; size?: number; fill?: ColorToken; color?: ColorToken };

export function IconDisc({
  icon,
  size = 48,
  fill = "tile",
  color = "text",
}: IconDiscProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <ThemedIcon name={icon} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
