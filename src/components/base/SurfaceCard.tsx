import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";

/** The look of a card, for cards that are also controls. */
export function useCardStyle(isSelected = false): StyleProp<ViewStyle> {
  const colors = useThemeColors();
  return [
    styles.card,
    {
      backgroundColor: colors.card,
      borderColor: isSelected ? colors.link : colors.divider,
      boxShadow: `0 1px 4px ${colors.shadow}`,
    },
  ];
}

export function SurfaceCard({ style, ...viewProps }: ViewProps): ReactNode {
  const cardStyle = useCardStyle();
  return <View {...viewProps} style={[cardStyle, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radii.lg },
});
