import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "../../theme/appearance";
import { darkColors } from "../../theme/colors";
import { radii } from "../../theme/tokens";
import { TouchTarget, type TouchTargetProps } from "../base/TouchTarget";

type CameraButtonProps = Omit<TouchTargetProps, "children"> & {
  icon: IconName;
  label: string;
  isHighlighted?: boolean;
};

/** An icon button for the camera, which is dark in both themes. */
export function CameraButton({
  icon,
  label,
  isHighlighted,
  style,
  ...targetProps
}: CameraButtonProps): ReactNode {
  const color = isHighlighted ? darkColors.onPrimary : darkColors.text;
  return (
    <TouchTarget
      {...targetProps}
      aria-label={label}
      style={[styles.button, isHighlighted && styles.highlighted, style]}
    >
      <Ionicons aria-hidden name={icon} size={24} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  highlighted: { backgroundColor: darkColors.gold },
});
