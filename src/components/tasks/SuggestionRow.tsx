import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import { IconButton } from "../base/IconButton";
import { ThemedIcon } from "../base/ThemedIcon";
import { ThemedText } from "../base/ThemedText";
import { TouchTarget } from "../base/TouchTarget";

type SuggestionRowProps = { title: string; onPress: () => void; onDismiss: () => void };

export function SuggestionRow({ title, onPress, onDismiss }: SuggestionRowProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View style={[styles.row, { backgroundColor: colors.selected }]}>
      <TouchTarget aria-label={`Make a task: ${title}`} style={styles.body} onPress={onPress}>
        <ThemedIcon name="add-circle-outline" size={26} color="link" />
        <ThemedText style={styles.title}>{title}</ThemedText>
      </TouchTarget>
      <IconButton
        icon="close"
        label={`Dismiss: ${title}`}
        color="mutedText"
        iconSize={18}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderRadius: radii.lg },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
});
