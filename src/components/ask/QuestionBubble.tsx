import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import { ThemedText } from "../base/ThemedText";

export function QuestionBubble({ text }: { text: string }): ReactNode {
  const colors = useThemeColors();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.selected }]}>
      <ThemedText selectable>{text}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: "flex-end",
    maxWidth: "86%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.xl,
    borderBottomRightRadius: spacing.xs,
  },
});
