import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import type { IconName } from "../../theme/appearance";
import { useThemeColors, type ColorToken } from "../../theme/colors";

type ThemedIconProps = { name: IconName; size?: number; color?: ColorToken };

/** Decorative: the control or text beside it carries the accessible name. */
export function ThemedIcon({ name, size = 22, color = "text" }: ThemedIconProps): ReactNode {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
