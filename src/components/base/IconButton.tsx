import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "../../theme/appearance";
import { useThemeColors, type ColorToken } from "../../theme/colors";
import { radii } from "../../theme/tokens";
import { ThemedIcon } from "./ThemedIcon";
import { TouchTarget, type TouchTargetProps } from "./TouchTarget";

type IconButtonProps = Omit<TouchTargetProps, "children"> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorToken;
  fill?: ColorToken;
  iconSize?: number;
};

export function IconButton({
  icon,
  label,
  color,
  fill,
  iconSize,
  style,
  ...targetProps
}: IconButtonProps): ReactNode {
  const colors = useThemeColors();
  return (
    <TouchTarget
      {...targetProps}
      aria-label={label}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      <ThemedIcon name={icon} size={iconSize} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
