import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { spacing } from "../../theme/tokens";
import { ThemedText } from "./ThemedText";

export function LoadingState({ message }: { message: string }): ReactNode {
  const colors = useThemeColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.link} />
      <ThemedText variant="secondary" color="mutedText">
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
});
