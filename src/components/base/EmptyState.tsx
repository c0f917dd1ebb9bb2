import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { IconName } from "../../theme/appearance";
import { spacing } from "../../theme/tokens";
import { IconDisc } from "./IconDisc";
import { PocketLogo } from "./PocketLogo";
import { ThemedText } from "./ThemedText";

type EmptyStateProps = {
  /** The logo is shown when there is no icon. */
  icon?: IconName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
};

/** Fills a screen or pane that has nothing to show, or that failed to load. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {icon ? <IconDisc icon={icon} size={80} color="gold" /> : <PocketLogo size={120} />}
      <ThemedText role="heading" variant="subtitle" style={[styles.text, styles.title]}>
        {title}
      </ThemedText>
      <ThemedText color="mutedText" style={styles.text}>
        {message}
      </ThemedText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xl,
  },
  text: { maxWidth: 340, textAlign: "center" },
  title: { marginTop: spacing.md },
  actions: { minWidth: 200, maxWidth: "100%", gap: spacing.sm, marginTop: spacing.lg },
});
