import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { useThemeColors, type ColorToken } from "../../theme/colors";
import { typography, type TextVariant } from "../../theme/tokens";

type ThemedTextProps = TextProps & { variant?: TextVariant; color?: ColorToken };

// Display sizes are already large, so they scale less than body text, as the systems' own do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  subtitle: 1.6,
  timer: 1.2,
};

export function ThemedText({
  variant = "body",
  color = "text",
  style,
  ...textProps
}: ThemedTextProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
